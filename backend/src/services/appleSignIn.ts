import { DAY_MS, displayNameSchema, type AppleSignIn, type SignInReply } from '#domain';
import type { Queries, UserRow } from '../db/schema';
import { ApiError } from '../errors';
import { invalidAppleToken, type AppleIdentity } from './appleClient';
import type { Context } from './context';
import { sha256 } from './hash';
import { issueToken } from './tokens';
import { newUserRow } from './users';

const REVOCATION_RETRY_MS = 30 * DAY_MS;

/** An identity token that was overheard can't be used a second time. */
async function spendNonce(db: Queries, { nonceHash, expiresAt }: AppleIdentity): Promise<void> {
  const spent = await db
    .insertInto('appleNonces')
    .values({ nonceHash, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('nonceHash')
    .executeTakeFirst();
  if (!spent) throw invalidAppleToken();
}

/** Apple's subject is the key. A first sign-in joins the account that has its verified address. */
async function userFor(
  context: Context,
  db: Queries,
  { subject, email }: AppleIdentity,
  givenName: AppleSignIn['givenName'],
): Promise<UserRow> {
  const known = await db
    .selectFrom('users')
    .selectAll()
    .where('appleSubject', '=', subject)
    .executeTakeFirst();
  if (known) return known;
  const row = newUserRow(context, email);
  const displayName = displayNameSchema.catch(row.displayName).parse(givenName);
  return db
    .insertInto('users')
    .values({ ...row, displayName, appleSubject: subject })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ appleSubject: subject }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function signInWithApple(context: Context, input: AppleSignIn): Promise<SignInReply> {
  const { apple } = context;
  if (!apple) throw new ApiError(404, 'appleNotSetUp', 'This server has no Apple sign-in.');
  const identity = await apple.verify(input.identityToken);
  if (identity.nonceHash !== sha256(input.nonce)) throw invalidAppleToken();

  const appleRefreshToken =
    input.authorizationCode &&
    (await apple
      .refreshTokenFor(input.authorizationCode, identity.subject)
      .catch((error: unknown) => context.warn(error, 'Apple gave no token to revoke later')));

  return context.db.transaction().execute(async (transaction) => {
    await spendNonce(transaction, identity);
    const user = await userFor(context, transaction, identity, input.givenName);
    if (appleRefreshToken) {
      await transaction
        .updateTable('users')
        .set({ appleRefreshToken })
        .where('id', '=', user.id)
        .execute();
    }
    return issueToken(context, transaction, user);
  });
}

/** Tells Apple of deleted accounts. What fails is tried again at each clean-up, for 30 days. */
export async function revokeAppleSignIns(context: Context, only?: string): Promise<void> {
  const { db, apple } = context;
  const all = db.selectFrom('appleRevocations').selectAll();
  const waiting = await (only ? all.where('refreshToken', '=', only) : all).execute();
  for (const { refreshToken, createdAt } of waiting) {
    try {
      await apple?.revoke(refreshToken);
    } catch (error) {
      context.warn(error, 'An Apple sign-in could not be revoked');
      if (context.now() - createdAt < REVOCATION_RETRY_MS) continue;
    }
    await db.deleteFrom('appleRevocations').where('refreshToken', '=', refreshToken).execute();
  }
}
