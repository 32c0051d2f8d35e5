import { create } from 'zustand';
import type { Account, Entitlement } from '#domain';
import { fetchAccount } from '@/services/api/account';
import { billingFor } from '@/services/billing';
import { type AccountFolders, accountFolders } from '@/services/storage/accountFolders';
import { storeAccount } from '@/services/storage/savedSignIn';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn' | 'storageFailed';
  /** Outlives the sign-in, so that screens on their way out can still draw. */
  account: Account | null;
  /** Whether the purchase service answered when it was last asked. */
  storeReached: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'starting',
  account: null,
  storeReached: false,
}));

export function currentAccount(): Account {
  const { account } = useSessionStore.getState();
  if (!account) throw new Error('No account is open.');
  return account;
}

/** Where the signed-in account keeps caches and drafts. Signing out clears them. */
export function currentFolders(): AccountFolders {
  return accountFolders(currentAccount().user.id);
}

/** Ignores a reply for an account that has since signed out. */
export async function updateAccount(account: Account): Promise<void> {
  const { status, account: held } = useSessionStore.getState();
  if (status !== 'signedIn' || held?.user.id !== account.user.id) return;
  if (JSON.stringify(account) === JSON.stringify(held)) return;
  useSessionStore.setState({ account });
  // It is only a copy of what the server holds, so a full device loses nothing.
  await storeAccount(account).catch(() => undefined);
}

export async function updateEntitlement(ask: () => Promise<Entitlement>): Promise<Entitlement> {
  const account = currentAccount();
  const entitlement = await ask();
  useSessionStore.setState({ storeReached: true });
  await updateAccount({ ...account, entitlement });
  return entitlement;
}

/** Keeps the last known entitlement when the purchase service can't be reached. */
export async function refreshAccount(): Promise<void> {
  const before = currentAccount();
  const [account, entitlement] = await Promise.all([
    fetchAccount().catch(() => before),
    billingFor(before)
      .getEntitlement()
      .catch(() => null),
  ]);
  // A purchase or a new name that landed meanwhile is newer than these replies.
  if (currentAccount() !== before) return;
  useSessionStore.setState({ storeReached: entitlement !== null });
  await updateAccount({ ...account, entitlement: entitlement ?? before.entitlement });
}
