import Storage from 'expo-sqlite/kv-store';
import { keyValueStoreOver } from './keyValue';

/** For history and the catalogue, which outgrow async-storage. */
export const bulkStore = keyValueStoreOver(Storage);
