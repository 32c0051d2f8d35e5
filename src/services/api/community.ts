import type { CommunityPost, NewComment, NewPost, PostComment, ReportReason } from '#domain';
import { http } from './client';
import { listAt, type PagedList } from './pages';

export const FEED = listAt<CommunityPost>('/posts');

function postPath(id: string): string {
  return `/posts/${encodeURIComponent(id)}`;
}

export function commentsOf(postId: string): PagedList<PostComment> {
  return listAt(`${postPath(postId)}/comments`);
}

export async function fetchPost(id: string): Promise<CommunityPost> {
  return (await http.get<CommunityPost>(postPath(id))).data;
}

export async function sendPost(post: NewPost): Promise<CommunityPost> {
  return (await http.post<CommunityPost>(FEED.path, post)).data;
}

export async function removePost(id: string): Promise<void> {
  await http.delete(postPath(id));
}

export async function setLike(id: string, liked: boolean): Promise<void> {
  await http.request({ method: liked ? 'put' : 'delete', url: `${postPath(id)}/like` });
}

export async function reportPost(id: string, reason: ReportReason): Promise<void> {
  await http.post(`${postPath(id)}/reports`, { reason });
}

export async function sendComment(postId: string, comment: NewComment): Promise<PostComment> {
  return (await http.post<PostComment>(commentsOf(postId).path, comment)).data;
}

export async function removeComment({ postId, id }: PostComment): Promise<void> {
  await http.delete(`${commentsOf(postId).path}/${id}`);
}
