import { ApiError } from './api/apiError';
import { http, REQUEST_TIMEOUT_MS } from './api/client';

// Some browsers read the address only after the click has returned.
const KEEP_ADDRESS_MS = 60_000;

/** It may take any time, as long as bytes keep coming. */
async function fetchLargeBlob(route: string): Promise<Blob> {
  const stalled = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const waitForMore = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => stalled.abort(), REQUEST_TIMEOUT_MS);
  };
  const patience = { timeout: 0, signal: stalled.signal, onDownloadProgress: waitForMore };
  waitForMore();
  try {
    return (await http.get<Blob>(route, { responseType: 'blob', ...patience })).data;
  } catch (failure) {
    throw stalled.signal.aborted ? new ApiError('timeout', 'The download stalled.') : failure;
  } finally {
    clearTimeout(timer);
  }
}

/** The browser has the only copy. */
export function forgetSavedDownloads(): void {}

export async function saveZipDownload(route: string, name: string): Promise<void> {
  const href = URL.createObjectURL(await fetchLargeBlob(route));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}
