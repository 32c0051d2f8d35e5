import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_MINUTES, type CodeReply, type SignInReply } from '#domain';
import { ApiError, refusedField, unavailable } from '../errors';
import type { Context } from './context';
import { sha256 } from './hash';
import { issueToken } from './tokens';
import { findOrCreateUser } from './users';

const MINUTE_MS = 60_000;
const WINDOW_MS = 60 * MINUTE_MS;
const TRIES_PER_CODE = 5;
/** For one address in one window. Signing in starts the count again. */
const CODES_PER_WINDOW = { production: 5, local: 20 };

function hashCode(email: string, code: string): string {
  return sha256(`${email} ${code}`);
}

/** Replaces the address's code. False when it has been sent too many. */
async function storeCode(context: Context, email: string, code: string): Promise<boolean> {
  const now = context.now();
  const expiresAt = now + SIGN_IN_CODE_MINUTES * MINUTE_MS;
  const fresh = { codeHash: hashCode(email, code), expiresAt, tries: 0 };
  await context.db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('windowEndsAt', '<=', now)
    .execute();
  const stored = await context.db
    .insertInto('signInCodes')
    .values({ email, ...fresh, sent: 1, windowEndsAt: now + WINDOW_MS })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet((row) => ({ ...fresh, sent: row('signInCodes.sent', '+', 1) }))
        .where('signInCodes.sent', '<', CODES_PER_WINDOW[context.config.mode]),
    )
    .returning('email')
    .executeTakeFirst();
  return stored !== undefined;
}

/** A code that never left doesn't count against the address, unless it was guessed at. */
async function takeBackCode({ db }: Context, email: string, code: string): Promise<void> {
  await db
    .updateTable('signInCodes')
    .set((row) => ({ expiresAt: 0, sent: row('sent', '-', 1) }))
    .where('email', '=', email)
    .where('codeHash', '=', hashCode(email, code))
    .where('tries', '=', 0)
    .execute();
}

export async function sendSignInCode(context: Context, email: string): Promise<CodeReply> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  if (!(await storeCode(context, email, code))) {
    const message = 'Too many codes were sent to this address. Use the last one, or wait an hour.';
    throw new ApiError(429, 'tooManyCodes', message);
  }
  try {
    await context.codeSender.send(email, code);
  } catch (cause) {
    await takeBackCode(context, email, code);
    throw unavailable('The mail server', cause);
  }
  return { delivery: context.codeSender.delivery };
}

function codeExpired(): ApiError {
  const message = 'That code has expired, been used or had too many tries. Ask for a new one.';
  return refusedField('code', 'codeExpired', message);
}

export async function signInWithCode(
  context: Context,
  email: string,
  code: string,
): Promise<SignInReply> {
  // The try is counted before the code is compared, so guesses sent at once each use one up.
  const live = await context.db
    .updateTable('signInCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', TRIES_PER_CODE)
    .where('expiresAt', '>', context.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (!live) throw codeExpired();
  if (live.codeHash !== hashCode(email, code)) {
    throw refusedField('code', 'wrongCode', 'That is not the code that was sent last.');
  }
  return context.db.transaction().execute(async (transaction) => {
    const { numDeletedRows } = await transaction
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .where('codeHash', '=', live.codeHash)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw codeExpired();
    return issueToken(context, transaction, await findOrCreateUser(context, transaction, email));
  });
}
