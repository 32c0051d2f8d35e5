// NetInfo's web build listens to `navigator.connection`, which misses some changes.
export function watchConnection(onChange: (connected: boolean) => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.addEventListener('online', () => onChange(true), { signal });
  window.addEventListener('offline', () => onChange(false), { signal });
  return () => listening.abort();
}
