import { randomUUID } from 'node:crypto';
import { sql, type SqlBool } from 'kysely';
import {
  statusAfterReports,
  type Paged,
  type PageQuery,
  type ReportedPost,
  type ReportReason,
  type User,
} from '#domain';
import { mapPage, readPage } from '../db/paging';
import type { PostRow, Queries } from '../db/schema';
import { ApiError, notFound } from '../errors';
import type { Context } from './context';
import { selectPosts, toPost } from './posts';
import { toInstant } from './users';

/** Written out like the condition of the `posts_queued` index, so that the index is used. */
const IS_QUEUED = sql<SqlBool>`"status" != 'visible'`;

/** First in a transaction, this also keeps other reports and decisions on the post waiting. */
async function updatePost(db: Queries, id: string, change: Partial<PostRow>): Promise<PostRow> {
  const post = await db
    .updateTable('posts')
    .set((row) => ({ status: row.ref('status'), ...change }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!post) throw notFound('post');
  return post;
}

/** A member's second report of a post changes nothing. */
export async function reportPost(
  context: Context,
  reporter: User,
  postId: string,
  reason: ReportReason,
): Promise<void> {
  await context.db.transaction().execute(async (transaction) => {
    const post = await updatePost(transaction, postId, {});
    if (post.authorId === reporter.id) {
      throw new ApiError(400, 'ownPost', "You can't report your own post, but you can delete it.");
    }
    const report = { id: randomUUID(), postId, reporterId: reporter.id, reason };
    await transaction
      .insertInto('reports')
      .values({ ...report, createdAt: context.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    if (post.status === 'hidden') return;
    const reports = await transaction
      .selectFrom('reports')
      .select('id')
      .where('postId', '=', postId)
      .execute();
    await updatePost(transaction, postId, { status: statusAfterReports(reports.length) });
  });
}

export async function hidePost({ db }: Context, postId: string): Promise<void> {
  await updatePost(db, postId, { status: 'hidden', reviewed: 1 });
}

/** Its reports are dropped, so only new ones count. */
export async function restorePost({ db }: Context, postId: string): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await updatePost(transaction, postId, { status: 'visible', reviewed: 0 });
    await transaction.deleteFrom('reports').where('postId', '=', postId).execute();
  });
}

/** Reported and hidden posts, newest first. One that staff hid stays, so it can be restored. */
export async function readReportQueue(
  context: Context,
  viewer: User,
  page: PageQuery,
): Promise<Paged<ReportedPost>> {
  const queued = selectPosts(context.db, viewer.id).where(IS_QUEUED);
  const posts = await readPage(queued, 'posts', 'desc', page);
  if (posts.items.length === 0) return { items: [], nextCursor: null };
  const postIds = posts.items.map(({ id }) => id);
  const reports = await context.db
    .selectFrom('reports')
    .selectAll()
    .where('postId', 'in', postIds)
    .orderBy('createdAt')
    .execute();
  return mapPage(posts, (row) => ({
    post: toPost(context, row),
    reviewed: row.reviewed === 1,
    reports: reports
      .filter(({ postId }) => postId === row.id)
      .map(({ reason, createdAt }) => ({ reason, createdAt: toInstant(createdAt) })),
  }));
}

export async function countPostsToReview({ db }: Context): Promise<number> {
  const { count } = await db
    .selectFrom('posts')
    .select(({ fn }) => fn.countAll().as('count'))
    .where(IS_QUEUED)
    .where('reviewed', '=', 0)
    .executeTakeFirstOrThrow();
  return Number(count);
}
