import { randomUUID } from 'node:crypto';
import type { SelectQueryBuilder } from 'kysely';
import type { NewComment, Paged, PageQuery, PostComment, User } from '#domain';
import { insertOnce } from '../db/insertOnce';
import { mapPage, readPage } from '../db/paging';
import type { CommentRow, Queries, Tables } from '../db/schema';
import { idTaken, notFound } from '../errors';
import { assertMayDelete, AUTHOR_COLUMNS, toAuthored, type Author } from './authored';
import type { Context } from './context';
import { readPost } from './posts';

type ShownCommentRow = CommentRow & Author;

function selectComments(
  db: Queries,
  postId: string,
): SelectQueryBuilder<Tables, 'comments' | 'users', ShownCommentRow> {
  return db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.authorId')
    .selectAll('comments')
    .select(AUTHOR_COLUMNS)
    .where('postId', '=', postId);
}

function findComment(
  db: Queries,
  postId: string,
  id: string,
): Promise<ShownCommentRow | undefined> {
  return selectComments(db, postId).where('comments.id', '=', id).executeTakeFirst();
}

function toComment(context: Context, row: ShownCommentRow): PostComment {
  return { ...toAuthored(context, row), postId: row.postId };
}

export async function readComments(
  context: Context,
  viewer: User,
  postId: string,
  page: PageQuery,
): Promise<Paged<PostComment>> {
  await readPost(context, viewer, postId);
  const rows = await readPage(selectComments(context.db, postId), 'comments', 'asc', page);
  return mapPage(rows, (row) => toComment(context, row));
}

export async function createComment(
  context: Context,
  author: User,
  postId: string,
  { id = randomUUID(), body }: NewComment,
): Promise<PostComment> {
  await readPost(context, author, postId);
  const row = { id, postId, authorId: author.id, body, createdAt: context.now() };
  await insertOnce(context, 'comments', row);
  const stored = await findComment(context.db, postId, id);
  if (stored?.authorId !== author.id) throw idTaken();
  return toComment(context, stored);
}

export async function deleteComment(
  { db }: Context,
  caller: User,
  postId: string,
  id: string,
): Promise<void> {
  const comment = await findComment(db, postId, id);
  if (!comment) throw notFound('comment');
  assertMayDelete(caller, comment, 'comment');
  await db.deleteFrom('comments').where('id', '=', id).execute();
}
