import { existsSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { reasonOf, SetupError } from '../config';
import { SQLITE_FILE, type Database } from '../db/database';
import { readInstallation } from '../db/installation';
import type { Queries } from '../db/schema';
import { databasePlace, folderStorage, prepareDatabase, type Storage } from '../storage';
import { copyRows } from './copyRows';

/** Closes the database once `work` is over. */
export async function withDatabase<Result>(
  opening: Promise<Database>,
  work: (db: Queries) => Promise<Result>,
): Promise<Result> {
  const { db } = await opening;
  return work(db).finally(() => db.destroy());
}

function assertExists(storage: Storage): void {
  if (storage.databaseUrl || existsSync(path.join(storage.dataDir, SQLITE_FILE))) return;
  throw new SetupError(`There is no database ${databasePlace(storage)}.`);
}

/** Neither creates nor upgrades it, so a wrong setting or a newer command changes nothing. */
export async function openAsItIs(storage: Storage): Promise<Database> {
  assertExists(storage);
  return prepareDatabase(storage, ({ db }) => readInstallation(db));
}

function copySqliteFile(source: Storage, folder: string): void {
  assertExists(source);
  let sqlite: Sqlite.Database | undefined;
  try {
    sqlite = new Sqlite(path.join(source.dataDir, SQLITE_FILE), { readonly: true });
    // An empty or foreign file must not pass for an installation without members.
    sqlite.prepare('select syncEpoch from installation').get();
    sqlite.prepare('vacuum into ?').run(path.join(folder, SQLITE_FILE));
  } catch (cause) {
    const problem = `The database ${databasePlace(source)} can't be copied: ${reasonOf(cause)}`;
    throw new SetupError(problem, { cause });
  } finally {
    sqlite?.close();
  }
}

async function migrationsOf(db: Queries): Promise<string> {
  const { rows } = await sql`select name from kysely_migration order by name`.execute(db);
  return JSON.stringify(rows);
}

async function copyPostgres(source: Queries, target: Queries): Promise<void> {
  if ((await migrationsOf(source)) !== (await migrationsOf(target))) {
    throw new SetupError('Another release last served this database. Back it up with that one.');
  }
  await source
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((moment) => target.transaction().execute((copy) => copyRows(moment, copy)));
}

/**
 * Copies the database, as it is at one moment, to SQLite in an empty folder, and upgrades the copy
 * to this release. The source is only read, and servers may go on writing to it.
 */
export async function takeSnapshot(source: Storage, folder: string): Promise<Database> {
  if (!source.databaseUrl) copySqliteFile(source, folder);
  const snapshot = await prepareDatabase(folderStorage(folder));
  try {
    if (source.databaseUrl) {
      await withDatabase(openAsItIs(source), (db) => copyPostgres(db, snapshot.db));
    }
    return snapshot;
  } catch (error) {
    await snapshot.db.destroy();
    throw error;
  }
}
