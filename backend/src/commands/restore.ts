import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SetupError } from '../config';
import { readInstallation, startNewSyncEpoch } from '../db/installation';
import type { Queries, UploadRow } from '../db/schema';
import {
  createMediaStore,
  databasePlace,
  folderStorage,
  prepareDatabase,
  type Storage,
} from '../storage';
import { copyFiles } from './copyFiles';
import { copyRows } from './copyRows';
import { takeSnapshot, withDatabase } from './databases';
import { keepDeletions, readDeletions } from './keepDeletions';
import {
  countAccounts,
  describeAccounts,
  describeMissing,
  describeUploads,
  type Print,
} from './report';

export interface RestoreOptions {
  /** Whether a database that has accounts may be overwritten. */
  replace: boolean;
  print: Print;
}

async function withSnapshot(folder: string, work: (db: Queries) => Promise<void>): Promise<void> {
  const scratch = await mkdtemp(path.join(tmpdir(), 'workout-restore-'));
  try {
    await withDatabase(takeSnapshot(folderStorage(folder), scratch), work);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

async function assertUnused(db: Queries, target: Storage): Promise<void> {
  const accounts = await countAccounts(db);
  if (accounts === 0) return;
  const holds = `The database ${databasePlace(target)} already has ${describeAccounts(accounts)}.`;
  throw new SetupError(`${holds} Nothing was changed. Add --replace to overwrite it.`);
}

/**
 * Devices send their newer entries again, but not the photos, whose files are still in the store.
 * An upload whose owner the backup doesn't know is left for the clean-up to remove.
 */
async function keepNewerUploads(db: Queries, uploads: readonly UploadRow[]): Promise<void> {
  for (const upload of uploads) {
    const users = db.selectFrom('users').select('id');
    const owner = await users.where('id', '=', upload.ownerId).executeTakeFirst();
    await db
      .insertInto('uploads')
      .values(owner ? upload : { ...upload, ownerId: null, state: 'discarded' })
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet({ state: upload.state })
          .where('uploads.state', '=', 'requested'),
      )
      .execute();
  }
}

/**
 * One transaction, so a restore that fails leaves the database as it was. Returns how many of the
 * backup's accounts stay deleted.
 */
function replaceRows(snapshot: Queries, db: Queries): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    const uploads = await transaction.selectFrom('uploads').selectAll().execute();
    const versions = [await readInstallation(transaction), await readInstallation(snapshot)];
    const deletions = await readDeletions(transaction);
    await copyRows(snapshot, transaction);
    await keepNewerUploads(transaction, uploads);
    // A server that was left running must not take its cached catalogue for the restored one.
    const contentVersion = Math.max(...versions.map((row) => row.contentVersion)) + 1;
    await transaction.updateTable('installation').set({ contentVersion }).execute();
    await startNewSyncEpoch(transaction);
    return keepDeletions(transaction, deletions);
  });
}

async function restoreFiles(
  snapshot: Queries,
  folder: string,
  target: Storage,
  print: Print,
): Promise<void> {
  const store = createMediaStore(target);
  await store.check();
  const files = await copyFiles(snapshot, createMediaStore(folderStorage(folder)), store);
  print(`Copied ${describeUploads(files)} to ${target.s3 ? 'S3_URL' : target.dataDir}.`);
  if (files.missing.length > 0) print(describeMissing(files.missing, folder));
}

/** `folder` is a backup or a DATA_DIR, of this release or an earlier one. It is only read. */
export async function restore(
  folder: string,
  target: Storage,
  { replace, print }: RestoreOptions,
): Promise<void> {
  // In a move, the database or the uploads may stay where they are.
  const isDataDir = folder === target.dataDir;
  const [movesRows, movesFiles] = [!isDataDir || target.databaseUrl, !isDataDir || target.s3];
  if (!movesRows && !movesFiles) {
    throw new SetupError(`The data is in ${folder}. To move it, set DATABASE_URL, S3_URL or both.`);
  }
  await withSnapshot(folder, async (snapshot) => {
    if (!movesRows) return restoreFiles(snapshot, folder, target, print);
    await withDatabase(prepareDatabase(target), async (db) => {
      if (!replace) await assertUnused(db, target);
      // Files first, so that no row ever names a file that has yet to arrive.
      if (movesFiles) await restoreFiles(snapshot, folder, target, print);
      const deleted = await replaceRows(snapshot, db);
      const accounts = describeAccounts(await countAccounts(db));
      print(`Copied ${accounts} to the database ${databasePlace(target)}.`);
      if (deleted > 0) print(`Left out ${describeAccounts(deleted)} deleted since the backup.`);
    });
  });
}
