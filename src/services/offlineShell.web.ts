/** Browsers allow a service worker only over https and on localhost; elsewhere this does nothing. */
export function keepAppForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
