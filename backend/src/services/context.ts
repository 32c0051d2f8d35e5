import type { Config } from '../config';
import type { Database } from '../db/database';
import type { CodeSender } from '../mail/codeSender';
import type { MediaStore } from '../media/store';
import type { AppleClient } from './appleClient';
import type { Catalogue } from './catalogue';

/** What the services work with. */
export interface Context extends Database {
  config: Config;
  now(): number;
  codeSender: CodeSender;
  mediaStore: MediaStore;
  catalogue: Catalogue;
  /** Null when Apple sign-in isn't set up. */
  apple: AppleClient | null;
  /** For a failure that doesn't fail the request. */
  warn(error: unknown, message: string): void;
}
