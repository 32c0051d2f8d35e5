import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { keyValueStoreOver } from './keyValue';

const database = createStore('home-workout-meal-plan', 'values');

export const bulkStore = keyValueStoreOver({
  getItem: async (key) => (await get<string>(key, database)) ?? null,
  setItem: (key, value) => set(key, value, database),
  multiRemove: (names) => delMany(names, database),
  getAllKeys: () => keys<string>(database),
});
