import { Migrator, sql, type Migration } from 'kysely';
import { SetupError } from '../config';
import type { Database } from './database';
import * as initial from './migrations/001-initial';
import * as staffListIndexes from './migrations/002-staff-list-indexes';
import * as deletedAccounts from './migrations/003-deleted-accounts';
import * as contentTimes from './migrations/004-content-times';

const MIGRATIONS: Record<string, Migration> = {
  '001-initial': initial,
  '002-staff-list-indexes': staffListIndexes,
  '003-deleted-accounts': deletedAccounts,
  '004-content-times': contentTimes,
};

// Left to itself, Kysely takes a migration table in any schema for its own.
async function currentSchema({ db, engine }: Database): Promise<string | undefined> {
  if (engine === 'sqlite') return undefined;
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(db);
  return rows[0]?.name;
}

export async function migrate(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.db,
    provider: { getMigrations: async () => MIGRATIONS },
    migrationTableSchema: await currentSchema(database),
  });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new SetupError('This database was written by a newer release. Run that release instead.');
  }
  if (error) throw error;
}
