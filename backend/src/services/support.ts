import { randomUUID } from 'node:crypto';
import type { SelectQueryBuilder } from 'kysely';
import type { InboxThread, NewSupportMessage, Paged, PageQuery, SupportMessage } from '#domain';
import { insertOnce } from '../db/insertOnce';
import { mapPage, readPage } from '../db/paging';
import type { Queries, SupportMessageRow, Tables } from '../db/schema';
import { idTaken, notFound } from '../errors';
import type { Context } from './context';
import { assertAttachable } from './uploads';
import { toInstant, toUser } from './users';

/** One member's thread, from their end or from the coach team's. */
export interface ThreadEnd {
  threadUserId: string;
  asStaff: boolean;
}

type ShownMessageRow = SupportMessageRow & { senderName: string };

function selectMessages(
  db: Queries,
): SelectQueryBuilder<Tables, 'supportMessages' | 'users', ShownMessageRow> {
  return db
    .selectFrom('supportMessages')
    .innerJoin('users', 'users.id', 'supportMessages.senderId')
    .selectAll('supportMessages')
    .select('users.displayName as senderName');
}

function toMessage(row: ShownMessageRow): SupportMessage {
  const { id, threadUserId, senderId, senderName, body, imageKey } = row;
  const flags = { fromStaff: row.fromStaff === 1, read: row.read === 1 };
  const createdAt = toInstant(row.createdAt);
  return { id, threadUserId, senderId, senderName, body, imageKey, createdAt, ...flags };
}

export async function staffEndOf({ db }: Context, threadUserId: string): Promise<ThreadEnd> {
  const member = db.selectFrom('users').select('id').where('id', '=', threadUserId);
  if (!(await member.executeTakeFirst())) throw notFound('member');
  return { threadUserId, asStaff: true };
}

export async function readThread(
  { db }: Context,
  { threadUserId }: ThreadEnd,
  page: PageQuery,
): Promise<Paged<SupportMessage>> {
  const thread = selectMessages(db).where('threadUserId', '=', threadUserId);
  return mapPage(await readPage(thread, 'supportMessages', 'desc', page), toMessage);
}

export async function sendSupportMessage(
  context: Context,
  { threadUserId, asStaff }: ThreadEnd,
  senderId: string,
  { id = randomUUID(), body, imageKey = null }: NewSupportMessage,
): Promise<SupportMessage> {
  if (imageKey) {
    const image = { field: 'imageKey', key: imageKey, kind: 'support', ownerId: senderId } as const;
    await assertAttachable(context, image);
  }
  const message = { id, threadUserId, senderId, body, imageKey, createdAt: context.now() };
  await insertOnce(context, 'supportMessages', { ...message, fromStaff: asStaff ? 1 : 0, read: 0 });
  const stored = await selectMessages(context.db)
    .where('supportMessages.id', '=', id)
    .executeTakeFirst();
  if (stored?.senderId !== senderId || stored.threadUserId !== threadUserId) throw idTaken();
  return toMessage(stored);
}

export async function markThreadRead({ db }: Context, end: ThreadEnd, upTo: string): Promise<void> {
  await db
    .updateTable('supportMessages')
    .set({ read: 1 })
    .where('threadUserId', '=', end.threadUserId)
    .where('fromStaff', '=', end.asStaff ? 0 : 1)
    .where('read', '=', 0)
    .where('createdAt', '<=', Date.parse(upTo))
    .execute();
}

export async function countUnreadReplies({ db }: Context, threadUserId: string): Promise<number> {
  const { count } = await db
    .selectFrom('supportMessages')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('threadUserId', '=', threadUserId)
    .where('fromStaff', '=', 1)
    .where('read', '=', 0)
    .executeTakeFirstOrThrow();
  return Number(count);
}

function waitingForStaff(db: Queries): SelectQueryBuilder<Tables, 'supportMessages', object> {
  return db.selectFrom('supportMessages').where('read', '=', 0).where('fromStaff', '=', 0);
}

export async function countUnreadThreads({ db }: Context): Promise<number> {
  const { count } = await waitingForStaff(db)
    .select(({ fn }) => fn.count('threadUserId').distinct().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

async function unreadByThread(db: Queries, threadUserIds: string[]): Promise<Map<string, number>> {
  if (threadUserIds.length === 0) return new Map();
  const rows = await waitingForStaff(db)
    .select(({ fn }) => ['threadUserId', fn.countAll().as('count')])
    .where('threadUserId', 'in', threadUserIds)
    .groupBy('threadUserId')
    .execute();
  return new Map(rows.map(({ threadUserId, count }) => [threadUserId, Number(count)]));
}

/** Each thread's last message, newest first. */
export async function readInbox(context: Context, page: PageQuery): Promise<Paged<InboxThread>> {
  const lastMessages = selectMessages(context.db)
    .innerJoin('users as member', 'member.id', 'supportMessages.threadUserId')
    .select(['member.email', 'member.role', 'member.displayName', 'member.createdAt as joinedAt'])
    .where('supportMessages.id', '=', ({ selectFrom }) =>
      selectFrom('supportMessages as latest')
        .select('latest.id')
        .whereRef('latest.threadUserId', '=', 'supportMessages.threadUserId')
        .orderBy('latest.createdAt', 'desc')
        .orderBy('latest.id', 'desc')
        .limit(1),
    );
  const rows = await readPage(lastMessages, 'supportMessages', 'desc', page);
  const threadUserIds = rows.items.map(({ threadUserId }) => threadUserId);
  const unread = await unreadByThread(context.db, threadUserIds);
  return mapPage(rows, (row) => ({
    member: toUser(context, { ...row, id: row.threadUserId, createdAt: row.joinedAt }),
    lastMessage: toMessage(row),
    unread: unread.get(row.threadUserId) ?? 0,
  }));
}
