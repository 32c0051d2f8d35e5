import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { SQLITE_FILE } from '../db/database';
import type { Context } from '../services/context';
import { keysInBucket } from './bucket';

async function tableNames({ db, engine }: Context): Promise<string[]> {
  const query =
    engine === 'sqlite'
      ? sql<{ name: string }>`select name from sqlite_master where type = 'table'`
      : sql<{
          name: string;
        }>`select tablename as name from pg_tables where schemaname = current_schema()`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** Every row of every table, the name of every file, and the raw bytes of SQLite's files. */
export async function everythingStored(context: Context): Promise<string> {
  const parts = context.config.s3 ? await keysInBucket(context.config.s3) : [];
  for (const name of await tableNames(context)) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(context.db);
    parts.push(JSON.stringify(rows));
  }
  for (const name of await readdir(context.config.dataDir, { recursive: true })) {
    const filePath = path.join(context.config.dataDir, name);
    if ((await stat(filePath)).isFile()) parts.push(name);
    if (name.startsWith(SQLITE_FILE)) parts.push(await readFile(filePath, 'latin1'));
  }
  return parts.join('\n');
}
