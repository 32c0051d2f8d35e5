import type { NewSupportMessage, SupportMessage, UnreadCount } from '#domain';
import { http } from './client';
import { listAt, type PagedList } from './pages';

/** A member's own thread, or for staff the thread of the member with that id. */
export type ThreadRef = string | undefined;

function threadPath(memberId: ThreadRef): string {
  return memberId ? `/staff/support/${encodeURIComponent(memberId)}` : '/support';
}

export function messagesOf(memberId: ThreadRef): PagedList<SupportMessage> {
  return listAt(`${threadPath(memberId)}/messages`);
}

export async function sendSupportMessage(
  memberId: ThreadRef,
  message: NewSupportMessage,
): Promise<SupportMessage> {
  return (await http.post<SupportMessage>(messagesOf(memberId).path, message)).data;
}

export async function markThreadRead(memberId: ThreadRef, upTo: string): Promise<void> {
  await http.post(`${threadPath(memberId)}/read`, { upTo });
}

export async function fetchUnreadCount(): Promise<number> {
  return (await http.get<UnreadCount>('/support/unread')).data.unread;
}
