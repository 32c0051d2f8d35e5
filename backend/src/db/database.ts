import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, sql, SqliteDialect, type SqliteDatabase } from 'kysely';
import type { Config } from '../config';
import { groupCommits, type Commit } from './groupCommit';
import { createPool } from './postgresPool';
import type { Queries, Tables } from './schema';

export const SQLITE_FILE = 'app.sqlite';

const STATEMENTS_KEPT = 500;
/** The system caches the file as well, so more would only hold the same pages twice. */
const PAGE_CACHE_KIB = 4096;

export interface Database {
  engine: 'sqlite' | 'postgres';
  db: Queries;
  /** For frequent small writes. */
  commit: Commit;
  /** Clears copies of deleted rows out of the database's own log, where it allows that. */
  scrub(): Promise<void>;
}

// Kysely prepares each statement anew, which costs more than running most of them.
function reusingStatements(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
    prepare(text) {
      if (statements.size > STATEMENTS_KEPT) statements.clear();
      const statement = statements.get(text) ?? sqlite.prepare(text);
      statements.set(text, statement);
      return statement;
    },
  };
}

function openSqlite(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(path.join(dataDir, SQLITE_FILE));
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  const dialect = new SqliteDialect({ database: reusingStatements(sqlite) });
  const db = new Kysely<Tables>({ dialect });
  const scrub = async (): Promise<void> => {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  };
  return { engine: 'sqlite', db, commit: groupCommits(db), scrub };
}

function openPostgres(connectionString: string, { timeLimits = false } = {}): Database {
  const dialect = new PostgresDialect({ pool: () => createPool(connectionString, timeLimits) });
  const db = new Kysely<Tables>({ dialect });
  return {
    engine: 'postgres',
    db,
    // PostgreSQL groups commits by itself.
    commit: (work) => db.transaction().execute(work),
    scrub: async () => undefined,
  };
}

export function openDatabase(config: Pick<Config, 'databaseUrl' | 'dataDir'>): Database {
  return config.databaseUrl ? openPostgres(config.databaseUrl) : openSqlite(config.dataDir);
}

/**
 * The same database, with time limits on PostgreSQL's answers. Migrations, the clean-up and the
 * commands may rightly take long, so they go without.
 */
export function forRequests(database: Database, { databaseUrl }: Config): Database {
  return databaseUrl ? openPostgres(databaseUrl, { timeLimits: true }) : database;
}
