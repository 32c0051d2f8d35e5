export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

interface AsyncStorageLike {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export function keyValueStoreOver(storage: AsyncStorageLike): KeyValueStore {
  return {
    get: async (key) => storage.getItem(key),
    set: (key, value) => storage.setItem(key, value),
    remove: async (keys) => (keys.length > 0 ? storage.multiRemove(keys) : undefined),
    keys: async (prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  };
}

/** For a store that the app can open without. If it won't open, it is empty and writes fail. */
export function emptyWhenMissing(store: KeyValueStore): KeyValueStore {
  return { ...store, keys: (prefix) => store.keys(prefix).catch(() => []) };
}
