import { create } from 'zustand';
import { fetchUnreadCount } from '@/services/api/support';
import { currentAccount } from './session';

/** Unread replies from the coach team, by account. */
export const useSupportUnreadStore = create<Partial<Record<string, number>>>(() => ({}));

/** Never rejects: with no signal the last count stands. */
export async function refreshSupportUnread(): Promise<void> {
  const { id } = currentAccount().user;
  const unread = await fetchUnreadCount().catch(() => null);
  if (unread !== null) useSupportUnreadStore.setState({ [id]: unread });
}
