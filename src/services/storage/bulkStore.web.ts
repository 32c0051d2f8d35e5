import { createStore, delMany, get, keys, promisifyRequest } from 'idb-keyval';
import { keyValueStoreOver } from './keyValue';

const database = createStore('home-workout-meal-plan', 'values');

function setItem(key: string, value: string): Promise<void> {
  return database('readwrite', (store) => {
    store.put(value, key);
    // Left to itself, the write waits for a busy page to go idle, and a reload meanwhile undoes it.
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });
}

export const bulkStore = keyValueStoreOver({
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem,
  multiRemove: (names) => delMany(names, database),
  getAllKeys: () => keys<string>(database),
});

// Any read opens the database, which the browser then does while the rest of the app's code loads.
bulkStore.get('').catch(() => undefined);
