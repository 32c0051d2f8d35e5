/** Phone builds are given the server's address when they are bundled. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
