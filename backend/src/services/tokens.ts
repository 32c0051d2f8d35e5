import { randomBytes } from 'node:crypto';
import { DAY_MS, type Account, type SignInReply } from '#domain';
import { prepared } from '../db/prepared';
import type { Queries, UserRow } from '../db/schema';
import type { Context } from './context';
import { sha256 } from './hash';
import { toAccount, USER_COLUMNS } from './users';

const TOKEN_LIFE_MS = 180 * DAY_MS;
const RENEW_AFTER_MS = 7 * DAY_MS;

/** Who is calling, with what else a request needs from the database, all read in one query. */
export interface Caller extends Account {
  tokenHash: string;
  syncCounter: number;
  syncEpoch: string;
  contentVersion: number;
}

const selectCaller = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('authTokens')
    .innerJoin('users', 'users.id', 'authTokens.userId')
    .crossJoin('installation')
    .select(USER_COLUMNS)
    .select(['entitlement', 'syncCounter', 'syncEpoch', 'contentVersion', 'expiresAt'])
    .where('tokenHash', '=', tokenHash),
);

export async function issueToken(
  context: Context,
  db: Queries,
  user: UserRow,
): Promise<SignInReply> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = context.now() + TOKEN_LIFE_MS;
  await db
    .insertInto('authTokens')
    .values({ tokenHash: sha256(token), userId: user.id, expiresAt })
    .execute();
  return { token, ...toAccount(context, user) };
}

// A member can still read while the disk is full.
async function renewToken(context: Context, tokenHash: string): Promise<void> {
  await context.db
    .updateTable('authTokens')
    .set({ expiresAt: context.now() + TOKEN_LIFE_MS })
    .where('tokenHash', '=', tokenHash)
    .execute()
    .catch((error: unknown) => context.warn(error, 'A sign-in could not be renewed'));
}

/** Never cached, so a revoked token stops working on every server at once. */
export async function findCaller(context: Context, token: string): Promise<Caller | null> {
  const tokenHash = sha256(token);
  const [row] = await selectCaller(context.db, { tokenHash });
  const lifeLeft = (row?.expiresAt ?? 0) - context.now();
  if (!row || lifeLeft <= 0) return null;
  if (lifeLeft < TOKEN_LIFE_MS - RENEW_AFTER_MS) await renewToken(context, tokenHash);
  const { user, entitlement, billing } = toAccount(context, row);
  const { syncCounter, syncEpoch, contentVersion } = row;
  return { user, entitlement, billing, tokenHash, syncCounter, syncEpoch, contentVersion };
}

export async function revokeToken({ db }: Context, { tokenHash }: Caller): Promise<void> {
  await db.deleteFrom('authTokens').where('tokenHash', '=', tokenHash).execute();
}
