import type { Queries } from '../db/schema';
import type { Context } from './context';
import type { Caller } from './tokens';
import { toInstant } from './users';

async function dated(query: { execute(): Promise<{ createdAt: number }[]> }): Promise<object[]> {
  const rows = await query.execute();
  return rows
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((row) => ({ ...row, createdAt: toInstant(row.createdAt) }));
}

async function recordsByType(db: Queries, userId: string): Promise<Record<string, object[]>> {
  const rows = await db
    .selectFrom('records')
    .select(['type', 'id', 'data'])
    .where('userId', '=', userId)
    .orderBy('sequence')
    .execute();
  const records: Record<string, object[]> = {};
  for (const { type, id, data } of rows) {
    if (data !== null) (records[type] ??= []).push({ ...(JSON.parse(data) as object), id });
  }
  return records;
}

/** Everything held about the member. Photos are listed by key. */
export async function exportMember(context: Context, caller: Caller): Promise<object> {
  const { db } = context;
  const { user, entitlement } = caller;
  return {
    exportedAt: toInstant(context.now()),
    user,
    entitlement,
    records: await recordsByType(db, user.id),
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
}
