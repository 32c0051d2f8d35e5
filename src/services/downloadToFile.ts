import { Directory, File, Paths } from 'expo-file-system';
import { ApiError } from './api/apiError';
import { authHeaders } from './api/client';
import { newId } from './ids';
import { StorageFailed } from './storage/folder';

const LOW_SPACE_BYTES = 30 * 1024 * 1024;
const UNFINISHED = 'unfinished-downloads';

/** An app that is closed part-way through an export leaves the member's photos in one. */
export function forgetUnfinishedDownloads(): void {
  const folder = new Directory(Paths.cache, UNFINISHED);
  if (folder.exists) folder.delete();
}

/**
 * Phones only. The system writes the file, and gives up on a silent line but not on a long one.
 * Android leaves a cut-off download in place, so a file gets its real name only once whole.
 */
export async function downloadToFile(
  url: string,
  target: File,
  signal?: AbortSignal,
): Promise<File> {
  const partial = new File(Paths.cache, UNFINISHED, newId());
  for (const file of [target, partial]) {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
  }
  try {
    await File.downloadFileAsync(url, partial, { headers: authHeaders(), signal });
    await partial.move(target, { overwrite: true });
    return target;
  } catch (cause) {
    const isFull = Paths.availableDiskSpace < LOW_SPACE_BYTES;
    if (partial.exists) partial.delete();
    if (isFull) throw new StorageFailed('The device has no room for a download.', { cause });
    // The file system gives a refusal's status only in its message.
    const status = /status:? (\d{3})/.exec(String(cause))?.[1];
    throw status
      ? new ApiError('unavailable', String(cause), Number(status))
      : new ApiError('offline', String(cause));
  }
}
