import { randomUUID } from 'node:crypto';
import type { SelectQueryBuilder } from 'kysely';
import type { CommunityPost, NewPost, Paged, PageQuery, User } from '#domain';
import { insertOnce } from '../db/insertOnce';
import { mapPage, readPage } from '../db/paging';
import { prepared } from '../db/prepared';
import type { PostRow, Queries, Tables } from '../db/schema';
import { idTaken, notFound } from '../errors';
import { assertMayDelete, AUTHOR_COLUMNS, toAuthored, type Author } from './authored';
import type { Context } from './context';
import { assertAttachable, removeDiscarded } from './uploads';

// PostgreSQL gives counts as text.
type Counts = Record<'likes' | 'comments' | 'ownLikes' | 'ownReports', unknown>;
export type ShownPostRow = PostRow & Author & Counts;

/** Counts are read rather than stored, so they stay right when an account is deleted. */
export function selectPosts(
  db: Queries,
  viewerId: string,
): SelectQueryBuilder<Tables, 'posts' | 'users', ShownPostRow> {
  return db
    .selectFrom('posts')
    .innerJoin('users', 'users.id', 'posts.authorId')
    .selectAll('posts')
    .select(AUTHOR_COLUMNS)
    .select(({ selectFrom, fn }) => {
      const count = fn.countAll().as('count');
      const likes = selectFrom('likes').select(count).whereRef('postId', '=', 'posts.id');
      const comments = selectFrom('comments').select(count).whereRef('postId', '=', 'posts.id');
      const reports = selectFrom('reports').select(count).whereRef('postId', '=', 'posts.id');
      return [
        likes.as('likes'),
        comments.as('comments'),
        likes.where('userId', '=', viewerId).as('ownLikes'),
        reports.where('reporterId', '=', viewerId).as('ownReports'),
      ];
    });
}

const selectPost = prepared((db, { viewerId, id }: { viewerId: string; id: string }) =>
  selectPosts(db, viewerId).where('posts.id', '=', id),
);

export function toPost(context: Context, row: ShownPostRow): CommunityPost {
  // A spread with fields after it takes V8's slow path, which costs a tenth of a feed request.
  return Object.assign(toAuthored(context, row), {
    photoKey: row.photoKey,
    status: row.status,
    likeCount: Number(row.likes),
    commentCount: Number(row.comments),
    likedByMe: Number(row.ownLikes) > 0,
    reportedByMe: Number(row.ownReports) > 0,
  });
}

export async function readFeed(
  context: Context,
  viewer: User,
  page: PageQuery,
): Promise<Paged<CommunityPost>> {
  const shown = selectPosts(context.db, viewer.id).where('posts.status', '!=', 'hidden');
  return mapPage(await readPage(shown, 'posts', 'desc', page), (row) => toPost(context, row));
}

/** A hidden post exists only for its author and for staff. */
export async function readPost(context: Context, viewer: User, id: string): Promise<CommunityPost> {
  const [row] = await selectPost(context.db, { viewerId: viewer.id, id });
  const seesHidden = viewer.role === 'staff' || row?.authorId === viewer.id;
  if (!row || (row.status === 'hidden' && !seesHidden)) throw notFound('post');
  return toPost(context, row);
}

export async function createPost(
  context: Context,
  author: User,
  { id = randomUUID(), body, photoKey = null }: NewPost,
): Promise<CommunityPost> {
  const authorId = author.id;
  if (photoKey) {
    const photo = { field: 'photoKey', key: photoKey, kind: 'post', ownerId: authorId } as const;
    await assertAttachable(context, photo);
  }
  const row = { id, authorId, body, photoKey, createdAt: context.now() };
  await insertOnce(context, 'posts', { ...row, status: 'visible', reviewed: 0 });
  const [stored] = await selectPost(context.db, { viewerId: authorId, id });
  if (stored?.authorId !== authorId) throw idTaken();
  return toPost(context, stored);
}

export async function deletePost(context: Context, caller: User, id: string): Promise<void> {
  const { authorId, photoKey } = await readPost(context, caller, id);
  assertMayDelete(caller, { authorId }, 'post');
  const discarded = await context.db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('posts').where('id', '=', id).execute();
    if (!photoKey) return [];
    const otherUses = transaction.selectFrom('posts').select('id').where('photoKey', '=', photoKey);
    return transaction
      .updateTable('uploads')
      .set({ state: 'discarded' })
      .where('key', '=', photoKey)
      .where(({ not, exists }) => not(exists(otherUses)))
      .returning('key')
      .execute();
  });
  const keys = discarded.map(({ key }) => key);
  await removeDiscarded(context, keys);
}

export async function setLiked(
  context: Context,
  member: User,
  postId: string,
  liked: boolean,
): Promise<CommunityPost> {
  await readPost(context, member, postId);
  await context.commit(async (transaction) => {
    const change = liked
      ? transaction
          .insertInto('likes')
          .values({ postId, userId: member.id })
          .onConflict((conflict) => conflict.doNothing())
      : transaction
          .deleteFrom('likes')
          .where('postId', '=', postId)
          .where('userId', '=', member.id);
    await change.execute();
  });
  return readPost(context, member, postId);
}
