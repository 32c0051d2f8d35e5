import type { MediaKind, UploadTicket } from '#domain';
import type { LocalPhoto } from '../photos/pickPhoto';
import { http } from './client';
import { SERVER_URL } from './serverUrl';

// Megabytes over a weak signal take longer than any other request may.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Resolves to the key of the stored file. */
export async function uploadMedia(kind: MediaKind, bytes: ArrayBuffer): Promise<string> {
  const ticket = await http.post<UploadTicket>('/media', { kind, size: bytes.byteLength });
  await http.put(SERVER_URL + ticket.data.uploadUrl, bytes, {
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return ticket.data.key;
}

export function uploadPhoto(kind: MediaKind, photo: LocalPhoto): Promise<string> {
  const binary = atob(photo.slice(photo.indexOf(',') + 1));
  return uploadMedia(kind, Uint8Array.from(binary, (byte) => byte.charCodeAt(0)).buffer);
}
