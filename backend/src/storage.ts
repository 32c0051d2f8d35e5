import path from 'node:path';
import { reasonOf, SetupError, type Config } from './config';
import { openDatabase, type Database } from './db/database';
import { migrate } from './db/migrate';
import { createDiskStore } from './media/diskStore';
import { createS3Store } from './media/s3Store';
import type { MediaStore } from './media/store';

/** Where an installation keeps its database and uploads. */
export type Storage = Pick<Config, 'dataDir' | 'databaseUrl' | 's3'>;

export const MEDIA_FOLDER = 'media';

export function folderStorage(dataDir: string): Storage {
  return { dataDir, databaseUrl: null, s3: null };
}

/** For messages. DATABASE_URL holds a password, so only its name is given. */
export function databasePlace({ databaseUrl, dataDir }: Storage): string {
  return databaseUrl ? 'at DATABASE_URL' : `in ${dataDir}`;
}

/** Opens the database and runs `prepare` on it, which by default creates or upgrades its tables. */
export async function prepareDatabase(
  storage: Storage,
  prepare: (database: Database) => Promise<unknown> = migrate,
): Promise<Database> {
  let database: Database | undefined;
  try {
    database = openDatabase(storage);
    await prepare(database);
    return database;
  } catch (cause) {
    await database?.db.destroy();
    if (cause instanceof SetupError) throw cause;
    const problem = `The database ${databasePlace(storage)} can't be opened: ${reasonOf(cause)}`;
    throw new SetupError(problem, { cause });
  }
}

export function createMediaStore({ s3, dataDir }: Storage): MediaStore {
  return s3 ? createS3Store(s3) : createDiskStore(path.join(dataDir, MEDIA_FOLDER));
}
