import { ctx as routes } from 'expo-router/_ctx';

declare global {
  /** How the bundler's runtime fetches the file behind a route. */
  var __loadBundleAsync: (url: string) => Promise<void>;
}

// The build takes the code that routes share out of the first load, and leaves its address.
const sharedCode = document.querySelector('meta[name=shared-code]')?.getAttribute('content');
if (sharedCode) {
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = (url) => load(sharedCode).then(() => load(url));
}

/** Never rejects: a screen that fails to arrive is asked for again when it is opened. */
export async function fetchScreens({ staff }: { staff: boolean }): Promise<void> {
  const wanted = routes.keys().filter((file) => staff || !file.includes('/staff/'));
  await Promise.allSettled(wanted.map(async (file) => routes(file)));
}

/** Whether the page was opened at a screen that the first load lacks. */
export function needsFetchedScreen(): boolean {
  return location.pathname !== '/';
}

/** React never asks twice for such a screen, so only `restartApp` brings it. */
export function wasScreenMissing(failure: Error): boolean {
  return failure.name === 'AsyncRequireError';
}

export function restartApp(): void {
  location.reload();
}
