import { Failure } from '../errors';
import type { FirebaseSettings } from './firebase/settings';
import type { PupilServer } from './pupilServer';
import type { Server } from './server';
import type { Watch } from './types';

/** What the entry point hands the app. */
export interface BackendSetup {
  firebase: FirebaseSettings;
  /** Resolves to a Google ID token, or to null if the person cancels. */
  askGoogle: () => Promise<string | null>;
}

let setup: BackendSetup | null = null;
let server: Promise<Server> | null = null;

/** Null means a build with no backend, which practises and does nothing else. */
export function provideBackend(given: BackendSetup | null): void {
  setup = given;
}

export function hasBackend(): boolean {
  return setup !== null;
}

export function backendSetup(): BackendSetup {
  if (!setup) throw new Failure('notSetUp');
  return setup;
}

/** Loads Firebase on first use. */
export async function reachServer(): Promise<Server> {
  const { firebase } = backendSetup();
  server ??= import('./firebase').then(
    ({ createServer, persistence }) => createServer(firebase, persistence, 'tallyhop'),
    (cause: unknown) => {
      // A browser has to fetch that code, which it can try again later.
      server = null;
      throw new Failure('offline', { cause });
    },
  );
  return server;
}

export async function reachAsPupil(pupilId: string): Promise<PupilServer> {
  return (await reachServer()).asPupil(pupilId);
}

export function reconnectServer(): void {
  server?.then(
    (loaded) => loaded.reconnect(),
    () => {},
  );
}

/** A watch that can be started and stopped before the server that it needs has loaded. */
export function watchWhenReady<Value>(loading: Promise<Watch<Value>>): Watch<Value> {
  return (onValue, onFailure) => {
    let stop: (() => void) | null | undefined;
    loading.then(
      (watch) => stop === null || (stop = watch(onValue, onFailure)),
      (failure: Failure) => stop === null || onFailure(failure),
    );
    return () => {
      stop?.();
      stop = null;
    };
  };
}
