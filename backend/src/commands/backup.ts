import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { SetupError } from '../config';
import { SQLITE_FILE } from '../db/database';
import { startNewSyncEpoch } from '../db/installation';
import { syncFolder } from '../media/diskStore';
import { isStoredUpload } from '../services/uploads';
import { createMediaStore, folderStorage, MEDIA_FOLDER, type Storage } from '../storage';
import { copyFiles } from './copyFiles';
import { openAsItIs, takeSnapshot, withDatabase } from './databases';
import {
  countAccounts,
  describeAccounts,
  describeMissing,
  describeUploads,
  type Print,
} from './report';

async function prepareFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length === 0) return;
  throw new SetupError(`${folder} is not empty. Name a new folder for each backup.`);
}

/** The database gets its name last, so a backup that was cut short can't be taken for a whole one. */
async function writeBackup(
  source: Storage,
  folder: string,
): Promise<{ contents: string; missing: string[] }> {
  const unfinished = path.join(folder, 'unfinished');
  const [from, to] = [createMediaStore(source), createMediaStore(folderStorage(folder))];
  await mkdir(unfinished, { mode: 0o700 });
  try {
    const written = await withDatabase(takeSnapshot(source, unfinished), async (db) => {
      const files = await copyFiles(db, from, to);
      // For an operator who puts the folder in place by hand.
      await startNewSyncEpoch(db);
      // One file, which can be read from a read-only disk.
      await sql`pragma journal_mode = delete`.execute(db);
      const contents = `${describeAccounts(await countAccounts(db))} and ${describeUploads(files)}`;
      return { contents, missing: files.missing };
    });
    await rename(path.join(unfinished, SQLITE_FILE), path.join(folder, SQLITE_FILE));
    await syncFolder(folder);
    return written;
  } catch (error) {
    await rm(path.join(folder, MEDIA_FOLDER), { recursive: true, force: true });
    throw error;
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
}

/** A member may delete a photo while the backup runs, which is no fault. */
function stillListed(source: Storage, keys: readonly string[]): Promise<string[]> {
  return withDatabase(openAsItIs(source), async (db) => {
    const listed: string[] = [];
    for (const key of keys) if (await isStoredUpload(db, key)) listed.push(key);
    return listed;
  });
}

/** A backup has the layout of DATA_DIR, whichever database and media store it was made from. */
export async function backUp(source: Storage, folder: string, print: Print): Promise<void> {
  await prepareFolder(folder);
  const { contents, missing } = await writeBackup(source, folder);
  print(`Backed up ${contents} to ${folder}.`);
  const lost = missing.length > 0 ? await stillListed(source, missing) : [];
  if (lost.length > 0) throw new SetupError(describeMissing(lost, 'The media store'));
}
