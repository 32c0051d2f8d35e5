import { useSupportUnreadStore } from '@/stores/supportUnread';
import { useAccount } from './useAccount';

export function useSupportUnread(): number {
  const { id } = useAccount().user;
  return useSupportUnreadStore((counts) => counts[id] ?? 0);
}
