import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { newBucketSettings } from './bucket';

const SCHEMA_LOCK = 7001;

export const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);
/** As under `npm run test:hosted`. */
export const IS_HOSTED = ON_POSTGRES && Boolean(process.env.TEST_S3_URL);

export interface TestStorage {
  /** DATA_DIR, and the settings for PostgreSQL and S3 when the tests run on them. */
  settings: Record<string, string> & { DATA_DIR: string };
  /** Migrating lists every schema's tables, which fails if another test drops one meanwhile. */
  whileNothingIsDropped<Result>(work: () => Promise<Result>): Promise<Result>;
  remove(): Promise<void>;
}

async function withLock<Result>(
  url: string,
  mode: 'lock' | 'lock_shared',
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    await client.query(`select pg_advisory_${mode}(${SCHEMA_LOCK})`);
    return await work(client);
  } finally {
    await client.end();
  }
}

/** An empty folder for SQLite and uploads, whatever services the tests were given. */
export async function createFolderStorage(): Promise<TestStorage> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'workout-test-'));
  return {
    settings: { DATA_DIR: dataDir },
    whileNothingIsDropped: (work) => work(),
    remove: () => rm(dataDir, { recursive: true, force: true }),
  };
}

/** An empty folder, PostgreSQL schema and part of a bucket, as far as the tests have those. */
export async function createTestStorage(): Promise<TestStorage> {
  const folder = await createFolderStorage();
  const settings = { ...folder.settings, ...newBucketSettings() };
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return { ...folder, settings };

  const schema = `test_${randomBytes(6).toString('hex')}`;
  await withLock(serverUrl, 'lock_shared', (client) => client.query(`create schema ${schema}`));
  const url = new URL(serverUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return {
    settings: { ...settings, DATABASE_URL: url.toString() },
    whileNothingIsDropped: (work) => withLock(serverUrl, 'lock_shared', work),
    async remove() {
      await withLock(serverUrl, 'lock', (client) => client.query(`drop schema ${schema} cascade`));
      await folder.remove();
    },
  };
}
