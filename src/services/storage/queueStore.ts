import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValueStoreOver } from './keyValue';

/** Holds a few megabytes at most, so it is kept for the sign-in and unsent work. */
export const queueStore = keyValueStoreOver(AsyncStorage);
