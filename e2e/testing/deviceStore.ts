import type { Page } from '@playwright/test';

type Values = Record<string, string>;

/** Everything that the web app keeps in a browser, apart from its caches of files. */
export interface DeviceStore {
  localStorage: Values;
  indexedDB: Values;
}

/** Leaves the app for a page of the same origin, so that nothing writes meanwhile. */
async function leaveApp(page: Page) {
  await page.goto('/api/health');
}

export async function readDeviceStore(page: Page): Promise<DeviceStore> {
  await leaveApp(page);
  return page.evaluate(
    () =>
      new Promise<DeviceStore>((done) => {
        const opening = indexedDB.open('home-workout-meal-plan');
        opening.onsuccess = () => {
          const store = opening.result.transaction('values').objectStore('values');
          const [keys, values] = [store.getAllKeys(), store.getAll()];
          values.onsuccess = () => {
            const pairs = keys.result.map((key, index) => [key, values.result[index]]);
            done({ localStorage: { ...localStorage }, indexedDB: Object.fromEntries(pairs) });
          };
        };
      }),
  );
}

export async function writeDeviceStore(page: Page, stored: DeviceStore): Promise<void> {
  await leaveApp(page);
  await page.evaluate(
    (held) =>
      new Promise((done) => {
        Object.assign(localStorage, held.localStorage);
        const opening = indexedDB.open('home-workout-meal-plan');
        opening.onupgradeneeded = () => opening.result.createObjectStore('values');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('values', 'readwrite');
          for (const [key, text] of Object.entries(held.indexedDB)) {
            writing.objectStore('values').put(text, key);
          }
          writing.oncomplete = () => done(null);
        };
      }),
    stored,
  );
}

/** The app's own files still load, so it needs no stored copy of itself. */
export async function cutOffApi(page: Page): Promise<void> {
  await page.route(/\/api\/(?!health)/, (route) => route.abort());
}
