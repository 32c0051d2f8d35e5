import type { IncomingHttpHeaders } from 'node:http';

/** A folder that holds the file under its key, or a remote store's reply to pass on. */
export type MediaSource = { folder: string } | { response: Response };

export interface MediaStore {
  /** Resolves once the bytes are durable. */
  put(key: string, bytes: Buffer): Promise<void>;
  /** `headers` may ask for a range or name a cached copy. */
  open(key: string, headers: IncomingHttpHeaders): Promise<MediaSource>;
  /** The whole file, or null when there is none. */
  read(key: string): Promise<Buffer | null>;
  /** Throws a `SetupError` when the settings are wrong, and any other error when the store is away. */
  check(): Promise<void>;
  /** Succeeds when the file is already gone. */
  remove(key: string): Promise<void>;
}
