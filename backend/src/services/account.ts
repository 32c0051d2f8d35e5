import type { Account } from '#domain';
import type { Queries } from '../db/schema';
import { revokeAppleSignIns } from './appleSignIn';
import type { Context } from './context';
import { sha256 } from './hash';
import type { Caller } from './tokens';
import { MEMBER_MEDIA_KINDS, removeDiscarded } from './uploads';
import { lockUser } from './users';

export async function renameMember(
  { db }: Context,
  caller: Caller,
  displayName: string,
): Promise<Account> {
  await db.updateTable('users').set({ displayName }).where('id', '=', caller.user.id).execute();
  return { ...caller, user: { ...caller.user, displayName } };
}

/** The member's own photos, and those that staff sent them and nobody else. */
async function discardPhotos(db: Queries, userId: string): Promise<string[]> {
  const sentImages = db.selectFrom('supportMessages').select('imageKey');
  const toOthers = sentImages.where('threadUserId', '!=', userId).where('imageKey', 'is not', null);
  const discarded = await db
    .updateTable('uploads')
    .set({ state: 'discarded' })
    .where('kind', 'in', MEMBER_MEDIA_KINDS)
    .where((row) =>
      row('ownerId', '=', userId).or(
        row('key', 'in', sentImages.where('threadUserId', '=', userId)).and(
          'key',
          'not in',
          toOthers,
        ),
      ),
    )
    .returning('key')
    .execute();
  return discarded.map(({ key }) => key);
}

export async function noteDeletion(db: Queries, idHash: string): Promise<void> {
  await db
    .insertInto('deletedAccounts')
    .values({ idHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Every device's sign-in goes too. Returns what is left to deal with, or null if already deleted. */
export async function deleteMemberRows(
  transaction: Queries,
  userId: string,
  now: number,
): Promise<{ photoKeys: string[]; refreshToken: string | null } | null> {
  const user = await lockUser(transaction, userId);
  if (!user) return null;
  const { email, appleRefreshToken: refreshToken } = user;
  const photoKeys = await discardPhotos(transaction, userId);
  if (refreshToken) {
    const revocation = { refreshToken, createdAt: now };
    await transaction.insertInto('appleRevocations').values(revocation).execute();
  }
  if (email) await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
  await noteDeletion(transaction, sha256(userId));
  return { photoKeys, refreshToken };
}

/**
 * The rows go in one transaction. Files and Apple's token are dealt with straight after, or by a
 * later clean-up if their service is away.
 */
export async function deleteMember(context: Context, userId: string): Promise<void> {
  const deleted = await context.db
    .transaction()
    .execute((transaction) => deleteMemberRows(transaction, userId, context.now()));
  if (!deleted) return;
  try {
    await removeDiscarded(context, deleted.photoKeys);
    if (deleted.refreshToken) await revokeAppleSignIns(context, deleted.refreshToken);
    await context.scrub();
  } catch (error) {
    context.warn(error, 'The last steps of deleting an account wait for the next clean-up');
  }
}
