import { test as base, expect, type Page } from '@playwright/test';
import { trackListeners } from './listeners';

export { expect };

/** `page` is one device. `newDevice` opens another, with storage and sign-ins of its own. */
export const test = base.extend<{
  newDevice: (options?: object) => Promise<Page>;
  crashes: Error[];
}>({
  crashes: [
    async ({ context }, provide) => {
      const crashes = [];
      context.on('weberror', (thrown) => crashes.push(thrown.error()));
      const endListeners = trackListeners(context);
      await provide(crashes);
      await endListeners();
      expect(crashes).toEqual([]);
    },
    { auto: true },
  ],
  newDevice: async ({ browser, crashes }, provide) => {
    const closings = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      context.on('weberror', (thrown) => crashes.push(thrown.error()));
      const endListeners = trackListeners(context);
      closings.push(() => endListeners().then(() => context.close()));
      return context.newPage();
    });
    await Promise.all(closings.map((close) => close()));
  },
});

const named = (role) => (page, name) => page.getByRole(role, { name, exact: true });

export const button = named('button');
export const heading = named('heading');
export const figure = named('img');
export const radio = named('radio');
export const toggle = named('switch');
export const field = named('textbox');

// Screens under the one in front stay in the page, hidden.
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const part = (page, id) => page.getByTestId(id).filter({ visible: true });

/** Taps buttons in turn. An open dialog's button comes last in the page, and is the one meant. */
export async function tap(page, ...names) {
  for (const name of names) await button(page, name).last().click();
}

/** Closes the app and opens it again. A reload would stay on the same screen. */
export const restart = (page) => page.goto('/');

export const openTab = (page, name) => page.getByRole('tab', { name }).click();
export const sees = (page, words) => expect(text(page, words).first()).toBeVisible();

/** Keeps a finger on a button until that has had its effect. */
export async function hold(page, name) {
  const held = await button(page, name).last().elementHandle();
  await held.hover();
  await page.mouse.down();
  await expect
    .poll(
      async () => !(await held.isVisible()) || (await held.getAttribute('aria-busy')) === 'true',
      { intervals: [50] },
    )
    .toBe(true);
  await page.mouse.up();
}

export async function setVisible(page, visible) {
  await page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    visible ? 'visible' : 'hidden',
  );
}

/** The app's records by key, from the browser's database. */
export const storedRecords = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const opening = indexedDB.open('tallyhop');
    opening.onupgradeneeded = () => opening.result.createObjectStore('records');
    const store = (await result(opening)).transaction('records').objectStore('records');
    const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()].map(result));
    opening.result.close();
    return Object.fromEntries(keys.map((key, place) => [key, texts[place]]));
  });

/** All that the browser keeps: the app's records, and the sign-ins in localStorage. */
export const storedText = async (page) =>
  JSON.stringify([await storedRecords(page), await page.evaluate(() => ({ ...localStorage }))]);
