/** What expo-image, expo-video and both cue players accept. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A source stays valid until it is released. */
export interface OpenMedia {
  source: MediaSource;
  release: () => void;
}

/** One account's downloaded files on this device. */
export interface MediaShelf {
  /** The size in bytes of a file that is held whole; null otherwise. */
  sizeOf(key: string): Promise<number | null>;
  /** Fetches a file and gives its size. Nothing is held unless all of it arrived. */
  save(key: string, signal: AbortSignal): Promise<number>;
  keepOnly(keys: ReadonlySet<string>): Promise<void>;
  /** The downloaded copy if there is one, or else the server's. */
  open(key: string): Promise<OpenMedia>;
  /** Like `open`, but always on the device by the time it resolves, so it plays with no delay. */
  openAhead(key: string): Promise<OpenMedia>;
  clear(): Promise<void>;
}
