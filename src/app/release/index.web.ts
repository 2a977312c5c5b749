import { logAs } from '@/services/errors';
import { storage } from '@/services/storage';

// Only https pages have workers, and the development server has none to give.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

/** Has the browser fetch and keep the whole build, so that the app starts with no network. */
export function keepForOffline(): void {
  workers?.register('/service-worker.js').catch(logAs('keeping the app for offline use'));
}

let replaced = false;

/** Starts the app again as a newer release, if one has been fetched. Otherwise it looks for one. */
export async function takeNewRelease(stillResting: () => boolean): Promise<void> {
  const registration = await workers?.getRegistration();
  if (!workers?.controller || !registration) return;

  if (registration.waiting && stillResting()) {
    registration.waiting.postMessage('take over');
    await new Promise((done) => workers.addEventListener('controllerchange', done, { once: true }));
    replaced = true;
  }
  // With no network there is nothing to find.
  if (!replaced) return void registration.update().catch(() => {});

  await storage.settled();
  if (stillResting() && !document.querySelector('input, textarea, [role=dialog]'))
    location.reload();
}
