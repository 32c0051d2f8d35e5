import { randomInt, randomUUID } from 'node:crypto';
import {
  entitlementAt,
  NO_ENTITLEMENT,
  startingName,
  type Account,
  type Entitlement,
  type User,
} from '#domain';
import type { Queries, UserRow } from '../db/schema';
import type { Context } from './context';

export const USER_COLUMNS = [
  'users.id',
  'users.email',
  'users.role',
  'users.displayName',
  'users.createdAt',
] as const;

type UserFields = Pick<UserRow, 'id' | 'email' | 'role' | 'displayName' | 'createdAt'>;

export function toInstant(time: number): string {
  return new Date(time).toISOString();
}

/** Worked out on each request, so the local coach is not staff once the data is in production. */
export function isStaff(
  { config }: Pick<Context, 'config'>,
  row: Pick<UserRow, 'email' | 'role'>,
): boolean {
  return row.role === 'staff' || (row.email !== null && config.staffEmails.has(row.email));
}

export function toUser(context: Context, row: UserFields): User {
  return {
    id: row.id,
    email: row.email,
    role: isStaff(context, row) ? 'staff' : 'member',
    displayName: row.displayName,
    createdAt: toInstant(row.createdAt),
  };
}

export function toAccount(context: Context, row: UserFields & { entitlement: string }): Account {
  return {
    user: toUser(context, row),
    entitlement: entitlementAt(JSON.parse(row.entitlement) as Entitlement, context.now()),
    billing: context.config.mode === 'local' ? 'local' : 'trialOnly',
  };
}

/** Other members see the name, so it never comes from the address. */
export function newUserRow(
  context: Pick<Context, 'config' | 'now'>,
  email: string | null,
): UserRow {
  const named = isStaff(context, { email, role: 'member' });
  return {
    id: randomUUID(),
    email,
    appleSubject: null,
    appleRefreshToken: null,
    role: 'member',
    displayName: named ? 'Coach' : startingName(randomInt(1000, 10_000)),
    entitlement: JSON.stringify(NO_ENTITLEMENT),
    syncCounter: 0,
    createdAt: context.now(),
  };
}

export function findOrCreateUser(context: Context, db: Queries, email: string): Promise<UserRow> {
  return db
    .insertInto('users')
    .values(newUserRow(context, email))
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** First in a transaction, this keeps other writes for the member waiting, on either database. */
export function lockUser(transaction: Queries, userId: string): Promise<UserRow | undefined> {
  return transaction
    .updateTable('users')
    .set((row) => ({ syncCounter: row.ref('syncCounter') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
}
