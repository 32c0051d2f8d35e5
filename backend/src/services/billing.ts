import {
  canStartTrial,
  entitlementAt,
  grantEntitlement,
  startTrial,
  type Entitlement,
  type GrantReply,
  type GrantRequest,
  type Product,
} from '#domain';
import { ApiError, notFound } from '../errors';
import type { Context } from './context';
import { lockUser, toUser, USER_COLUMNS } from './users';

export function changeEntitlement(
  context: Context,
  userId: string,
  change: (held: Entitlement, now: number) => Entitlement,
): Promise<Entitlement> {
  return context.db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) throw notFound('member');
    const now = context.now();
    const changed = change(entitlementAt(JSON.parse(user.entitlement) as Entitlement, now), now);
    await transaction
      .updateTable('users')
      .set({ entitlement: JSON.stringify(changed) })
      .where('id', '=', userId)
      .execute();
    return changed;
  });
}

/** Asking again while access lasts changes nothing, so a retry is safe. */
export function beginTrial(
  context: Context,
  userId: string,
  product: Product,
): Promise<Entitlement> {
  return changeEntitlement(context, userId, (held, now) => {
    if (canStartTrial(held)) return startTrial(product, now);
    if (held.status !== 'expired') return held;
    throw new ApiError(409, 'trialUsed', 'The free trial is for new members, once each.');
  });
}

export async function grantAccess(context: Context, grant: GrantRequest): Promise<GrantReply> {
  const member = await context.db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', grant.email)
    .executeTakeFirst();
  if (!member) {
    const message = 'No member has that address. They need to sign in once first.';
    throw new ApiError(404, 'unknownMember', message, { fields: { email: 'unknownMember' } });
  }
  const entitlement = await changeEntitlement(context, member.id, (held, now) =>
    grantEntitlement(held, grant.days, now),
  );
  return { user: toUser(context, member), entitlement };
}
