import Constants from 'expo-constants';

// Not from `process.env`, which Metro inlines and caches: a build could keep an earlier address.
const address = Constants.expoConfig?.extra?.serverUrl as string | undefined;

export const SERVER_URL: string = (address ?? '').replace(/\/+$/, '');
