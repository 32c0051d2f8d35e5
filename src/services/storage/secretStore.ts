import * as SecureStore from 'expo-secure-store';
import type { KeyValueStore } from './keyValue';

// A workout goes on syncing while the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStore: Omit<KeyValueStore, 'keys'> = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: async (keys) => {
    await Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, options)));
  },
};
