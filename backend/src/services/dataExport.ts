import { Readable } from 'node:stream';
import type { Queries } from '../db/schema';
import type { Context } from './context';
import type { Caller } from './tokens';
import { toInstant } from './users';

const RECORDS_PER_READ = 100;

async function dated(query: { execute(): Promise<{ createdAt: number }[]> }): Promise<object[]> {
  const rows = await query.execute();
  return rows
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((row) => ({ ...row, createdAt: toInstant(row.createdAt) }));
}

async function idsByType(db: Queries, userId: string): Promise<Record<string, string[]>> {
  const rows = await db
    .selectFrom('records')
    .select(['type', 'id'])
    .where('userId', '=', userId)
    .where('data', 'is not', null)
    .orderBy('sequence')
    .execute();
  const ids: Record<string, string[]> = {};
  for (const { type, id } of rows) (ids[type] ??= []).push(id);
  return ids;
}

/** The inside of a JSON list. Records are stored as JSON, so they are joined and never parsed. */
async function* recordsJson(
  db: Queries,
  { userId, type, ids }: { userId: string; type: string; ids: string[] },
): AsyncGenerator<string> {
  let separator = '';
  for (let start = 0; start < ids.length; start += RECORDS_PER_READ) {
    const rows = await db
      .selectFrom('records')
      .select(['id', 'data', 'sequence'])
      .where('userId', '=', userId)
      .where('type', '=', type)
      .where('id', 'in', ids.slice(start, start + RECORDS_PER_READ))
      .execute();
    const records = rows
      .sort((first, second) => first.sequence - second.sequence)
      .flatMap(({ id, data }) => (data ? `{"id":${JSON.stringify(id)},${data.slice(1)}` : []));
    if (records.length === 0) continue;
    yield separator + records.join(',\n');
    separator = ',\n';
  }
}

/** Laid out to be read: the account is indented, and each record has a line. */
async function* withRecords(db: Queries, userId: string, account: object): AsyncGenerator<string> {
  const types = Object.entries(await idsByType(db, userId));
  yield `${JSON.stringify(account, null, 2).slice(0, -2)},\n  "records": {`;
  for (const [index, [type, ids]] of types.entries()) {
    yield `${index > 0 ? ',' : ''}\n    "${type}": [\n`;
    yield* recordsJson(db, { userId, type, ids });
    yield '\n    ]';
  }
  yield '\n  }\n}\n';
}

/**
 * Everything held about the member, as JSON, with photos listed by key. Years of records run to
 * megabytes, so they are read as they are sent.
 */
export async function exportMember(context: Context, caller: Caller): Promise<Readable> {
  const { db } = context;
  const { user, entitlement } = caller;
  const account = {
    exportedAt: toInstant(context.now()),
    user,
    entitlement,
    posts: await dated(
      db
        .selectFrom('posts')
        .select(['id', 'body', 'photoKey', 'status', 'createdAt'])
        .where('authorId', '=', user.id),
    ),
    comments: await dated(db.selectFrom('comments').selectAll().where('authorId', '=', user.id)),
    likes: await db.selectFrom('likes').select('postId').where('userId', '=', user.id).execute(),
    reports: await dated(db.selectFrom('reports').selectAll().where('reporterId', '=', user.id)),
    supportMessages: await dated(
      db
        .selectFrom('supportMessages')
        .select(['id', 'senderId', 'body', 'imageKey', 'createdAt'])
        .where('threadUserId', '=', user.id),
    ),
    media: await dated(
      db
        .selectFrom('uploads')
        .select(['key', 'kind', 'createdAt'])
        .where('ownerId', '=', user.id)
        .where('state', '=', 'stored'),
    ),
  };
  return Readable.from(withRecords(db, user.id, account), { objectMode: false });
}
