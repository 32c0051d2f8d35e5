import type { Account } from '#domain';
import type { Queries } from '../db/schema';
import { revokeAppleSignIns } from './appleSignIn';
import type { Context } from './context';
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

/**
 * The rows go in one transaction, and with them every device's sign-in. Files and Apple's token are
 * dealt with straight after, or by a later clean-up if their service is away.
 */
export async function deleteMember(context: Context, userId: string): Promise<void> {
  const deleted = await context.db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) return null;
    const { email, appleRefreshToken: refreshToken } = user;
    const photoKeys = await discardPhotos(transaction, userId);
    if (refreshToken) {
      const revocation = { refreshToken, createdAt: context.now() };
      await transaction.insertInto('appleRevocations').values(revocation).execute();
    }
    if (email) await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return { photoKeys, refreshToken };
  });
  if (!deleted) return;
  try {
    await removeDiscarded(context, deleted.photoKeys);
    if (deleted.refreshToken) await revokeAppleSignIns(context, deleted.refreshToken);
    await context.scrub();
  } catch (error) {
    context.warn(error, 'The last steps of deleting an account wait for the next clean-up');
  }
}
