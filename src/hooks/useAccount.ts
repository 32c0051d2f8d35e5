import { useShallow } from 'zustand/react/shallow';
import {
  type Account,
  type Entitlement,
  entitlementAt,
  hasFullAccess,
  lastKnownEntitlement,
} from '#domain';
import { useClockStore } from '@/stores/clock';
import { useSessionStore } from '@/stores/session';

/** For screens behind the sign-in. */
export function useAccount(): Account {
  const account = useSessionStore((state) => state.account);
  if (!account) throw new Error('No account is open.');
  return account;
}

/** The entitlement as it stands now, with grace while the purchase service can't be reached. */
export function useEntitlement(): Entitlement {
  const { entitlement } = useAccount();
  const standing = useSessionStore((state) => state.storeReached)
    ? entitlementAt
    : lastKnownEntitlement;
  return useClockStore(useShallow(({ now }) => standing(entitlement, now)));
}

/** False in preview: week 1 of each plan, ten recipes and a read-only community. */
export function useFullAccess(): boolean {
  const { user } = useAccount();
  const entitlement = useEntitlement();
  return useClockStore(({ now }) => hasFullAccess({ user, entitlement }, now));
}
