import type { Account } from '#domain';
import { Folder } from './folder';
import { queueStore } from './queueStore';
import { secretStore } from './secretStore';

export const TOKEN_KEY = 'token';
const device = new Folder(queueStore, 'device/');

export async function readSignIn(): Promise<{ token: string; account: Account } | null> {
  const [token, account] = await Promise.all([
    secretStore.get(TOKEN_KEY),
    device.read<Account>('account'),
  ]);
  return token && account?.user?.id && account.entitlement ? { token, account } : null;
}

/** Only refreshes it: another tab may since have signed in as someone else, with their token. */
export async function storeAccount(account: Account): Promise<void> {
  const held = await device.read<Account>('account');
  if (held?.user?.id === account.user.id) await device.write('account', account);
}

export async function storeSignIn(token: string, account: Account): Promise<void> {
  // The old token goes first, so that a kill in between can't pair it with another account.
  await secretStore.remove([TOKEN_KEY]);
  await device.write('account', account);
  await secretStore.set(TOKEN_KEY, token);
}

export async function forgetSignIn(): Promise<void> {
  await Promise.all([secretStore.remove([TOKEN_KEY]), device.remove('account')]);
}
