import { sql } from 'kysely';
import type { Queries, Tables } from '../db/schema';

/** Each table's primary key. A table comes after those that it refers to. */
const TABLE_KEYS: { [Name in keyof Tables]: (keyof Tables[Name] & string)[] } = {
  installation: ['id'],
  users: ['id'],
  authTokens: ['tokenHash'],
  signInCodes: ['email'],
  appleNonces: ['nonceHash'],
  appleRevocations: ['refreshToken'],
  deletedAccounts: ['idHash'],
  records: ['userId', 'id', 'type'],
  content: ['kind', 'id'],
  uploads: ['key'],
  posts: ['id'],
  likes: ['postId', 'userId'],
  comments: ['id'],
  reports: ['id'],
  supportMessages: ['id'],
};
const TABLE_NAMES = Object.keys(TABLE_KEYS) as (keyof Tables)[];
const BATCH_ROWS = 500;

/** A table's rows in order of their key, a batch at a time, so that memory stays small. */
export async function* batchesOf<Name extends keyof Tables>(
  db: Queries,
  name: Name,
): AsyncGenerator<Tables[Name][]> {
  const key: (keyof Tables[Name] & string)[] = TABLE_KEYS[name];
  const columns = sql.join(key.map((column) => sql.ref(column)));
  let beyond = sql``;
  for (;;) {
    const { rows } = await sql<Tables[Name]>`
      select * from ${sql.table(name)} ${beyond} order by ${columns} limit ${BATCH_ROWS}
    `.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    beyond = sql`where (${columns}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}

/** Makes `target` hold exactly the rows of `source`. Either may be SQLite or PostgreSQL. */
export async function copyRows(source: Queries, target: Queries): Promise<void> {
  for (const name of [...TABLE_NAMES].reverse()) await target.deleteFrom(name).execute();
  for (const name of TABLE_NAMES) {
    for await (const rows of batchesOf(source, name)) {
      await target.insertInto(name).values(rows).execute();
    }
  }
}
