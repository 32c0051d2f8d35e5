import type { CommunityPost, PostComment, ReportReason } from '#domain';
import { showToast } from '@/components/toast';
import { attempt } from '@/hooks/useAction';
import { t } from '@/i18n';
import {
  commentsOf,
  FEED,
  removeComment,
  removePost,
  reportPost,
  setLike,
} from '@/services/api/community';
import { askToConfirm } from '@/stores/confirmation';
import { dropFromList, editList, refreshList } from '@/stores/pagedLists';

let lastLike: Promise<unknown> = Promise.resolve();

function changePost(id: string, change: (post: CommunityPost) => Partial<CommunityPost>): void {
  editList(FEED, (posts) =>
    posts.map((post) => (post.id === id ? { ...post, ...change(post) } : post)),
  );
}

function showLike(id: string, likedByMe: boolean): void {
  changePost(id, (post) => ({
    likedByMe,
    likeCount: post.likeCount + Number(likedByMe) - Number(post.likedByMe),
  }));
}

/** Shows at once. Requests go in order, so that quick taps end as they were made. */
export function toggleLike({ id, likedByMe }: CommunityPost): void {
  showLike(id, !likedByMe);
  lastLike = lastLike.then(async () => {
    if (!(await attempt(() => setLike(id, !likedByMe)))) showLike(id, likedByMe);
  });
}

export function countComment(postId: string, by: 1 | -1): void {
  changePost(postId, ({ commentCount }) => ({ commentCount: commentCount + by }));
}

export async function sendReport(id: string, reason: ReportReason): Promise<void> {
  if (!(await attempt(() => reportPost(id, reason)))) return;
  changePost(id, () => ({ reportedByMe: true }));
  showToast(t('community.reportSent'));
  await refreshList(FEED);
}

async function deleteOnceConfirmed(title: string, remove: () => Promise<void>): Promise<boolean> {
  const message = t('community.cannotUndo');
  const question = { title, message, confirmLabel: t('common.delete'), destructive: true };
  return (await askToConfirm(question)) && attempt(remove);
}

export async function confirmDeletePost(id: string): Promise<boolean> {
  const deleted = await deleteOnceConfirmed(t('community.deletePostTitle'), () => removePost(id));
  if (deleted) dropFromList(FEED, id);
  return deleted;
}

export async function confirmDeleteComment(comment: PostComment): Promise<void> {
  const title = t('community.deleteCommentTitle');
  if (!(await deleteOnceConfirmed(title, () => removeComment(comment)))) return;
  dropFromList(commentsOf(comment.postId), comment.id);
  countComment(comment.postId, -1);
}
