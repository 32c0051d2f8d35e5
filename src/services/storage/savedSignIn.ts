import type { Account } from '#domain';
import { Folder } from './folder';
import { queueStore } from './queueStore';
import { secretStore } from './secretStore';

const TOKEN_KEY = 'token';
const device = new Folder(queueStore, 'device/');

export async function readSignIn(): Promise<{ token: string; account: Account } | null> {
  const [token, account] = await Promise.all([
    secretStore.get(TOKEN_KEY),
    device.read<Account>('account'),
  ]);
  return token && account ? { token, account } : null;
}

export function storeAccount(account: Account): Promise<void> {
  return device.write('account', account);
}

export async function storeSignIn(token: string, account: Account): Promise<void> {
  // The old token goes first, so that a kill in between can't pair it with another account.
  await secretStore.remove([TOKEN_KEY]);
  await storeAccount(account);
  await secretStore.set(TOKEN_KEY, token);
}

export async function forgetSignIn(): Promise<void> {
  await Promise.all([secretStore.remove([TOKEN_KEY]), device.remove('account')]);
}
