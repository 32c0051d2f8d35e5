import Storage from 'expo-sqlite/kv-store';
import type { KeyValueStore } from './keyValue';

let writing: Promise<unknown> = Promise.resolve();

/** A write is several native calls on a thread pool, so two at once could land in either order. */
function inTurn(write: () => Promise<void>): Promise<void> {
  const written = writing.then(write);
  writing = written.catch(() => undefined);
  return written;
}

/** Not `multiRemove`: its second connection makes other calls fail with "database is locked". */
async function removeEach(keys: string[]): Promise<void> {
  for (const key of keys) await Storage.removeItem(key);
}

/** For history and the catalogue, which outgrow async-storage. */
export const bulkStore: KeyValueStore = {
  get: (key) => Storage.getItem(key),
  set: (key, value) => inTurn(() => Storage.setItem(key, value)),
  remove: (keys) => inTurn(() => removeEach(keys)),
  async keys(prefix) {
    // Otherwise clearing a folder would miss a value that is waiting its turn.
    await writing;
    return (await Storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  },
};
