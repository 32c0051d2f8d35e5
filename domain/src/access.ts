import * as z from 'zod';
import { DAY_MS } from './dates';
import { PRODUCTS, type Account, type Entitlement, type Product } from './member/account';

export const TRIAL_DAYS = 7;
export const GRACE_MS = 3 * DAY_MS;
const NOTICE_MS = 2 * DAY_MS;

export const purchaseRequestSchema = z.object({ product: z.enum(PRODUCTS) });

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  product: null,
  expiresAt: null,
  trialEndsAt: null,
  renews: false,
};

const MONTHS_PER_PERIOD: Record<Product, number> = { monthly: 1, annual: 12 };

function toInstant(time: number): string {
  return new Date(time).toISOString();
}

function toTime(instant: string | null): number {
  return instant === null ? 0 : Date.parse(instant);
}

/** A month after 31 January is the last day of February. */
function addPeriods(time: number, product: Product, periods: number): number {
  const date = new Date(time);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + MONTHS_PER_PERIOD[product] * periods);
  if (date.getUTCDate() !== dayOfMonth) date.setUTCDate(0);
  return date.getTime();
}

function opensContent({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active' || status === 'grace';
}

/** When access stops unless the store renews it. */
function accessEnd({ status, renews, trialEndsAt, expiresAt }: Entitlement): number {
  return toTime(status === 'trial' && !renews ? trialEndsAt : expiresAt);
}

/** The entitlement as time has left it: a trial turns active, and a period renews or runs out. */
export function entitlementAt(entitlement: Entitlement, now: number): Entitlement {
  if (!opensContent(entitlement)) return entitlement;
  const { status, product, renews, trialEndsAt } = entitlement;
  const end = accessEnd(entitlement);
  if (now < end) {
    const trialIsOver = status === 'trial' && now >= toTime(trialEndsAt);
    return trialIsOver ? { ...entitlement, status: 'active' } : entitlement;
  }
  if (!renews || product === null || status === 'grace') return expireEntitlement(entitlement, end);
  let periods = 1;
  while (addPeriods(end, product, periods) <= now) periods += 1;
  const expiresAt = toInstant(addPeriods(end, product, periods));
  return { ...entitlement, status: 'active', expiresAt };
}

export function hasFullAccess(
  account: Pick<Account, 'user' | 'entitlement'>,
  now: number,
): boolean {
  return account.user.role === 'staff' || opensContent(entitlementAt(account.entitlement, now));
}

/**
 * For a device that can't reach the purchase service. It assumes no renewal, and keeps the access
 * that the member had for 72 hours past its end.
 */
export function lastKnownEntitlement(entitlement: Entitlement, now: number): Entitlement {
  const end = accessEnd(entitlement);
  const canEnterGrace = entitlement.status === 'trial' || entitlement.status === 'active';
  if (!canEnterGrace || now < end) return entitlementAt(entitlement, now);
  const expiresAt = toInstant(end + GRACE_MS);
  return entitlementAt({ ...entitlement, status: 'grace', expiresAt }, now);
}

/** In the last two days of a trial, or of access that won't renew. */
export function isNearItsEnd(entitlement: Entitlement, now: number): boolean {
  const { status, renews } = entitlement;
  if (!opensContent(entitlement) || (status === 'active' && renews)) return false;
  return toTime(periodEnd(entitlement)) - now <= NOTICE_MS;
}

export function canStartTrial({ status, trialEndsAt }: Entitlement): boolean {
  return status === 'none' && trialEndsAt === null;
}

function activeUntil(current: Entitlement, end: number, now: number): Entitlement {
  const opening = !opensContent(current) && { openedAt: toInstant(now) };
  return { ...current, ...opening, status: 'active', expiresAt: toInstant(end) };
}

/** The one trial, where nothing can be bought: it simply ends. */
export function startTrial(product: Product, now: number): Entitlement {
  const end = toInstant(now + TRIAL_DAYS * DAY_MS);
  return {
    status: 'trial',
    product,
    expiresAt: end,
    trialEndsAt: end,
    renews: false,
    openedAt: toInstant(now),
  };
}

/**
 * A first purchase starts the trial. A later one is active, and never shortens paid time. Buying
 * what is already paid for only makes it renew.
 */
export function purchaseEntitlement(held: Entitlement, product: Product, now: number): Entitlement {
  const current = entitlementAt(held, now);
  const newEnd = addPeriods(now, product, 1);
  if (canStartTrial(current)) {
    return { ...startTrial(product, now), expiresAt: toInstant(newEnd), renews: true };
  }
  if (current.status === 'active' && current.product === product) {
    return { ...current, renews: true };
  }
  const paidUntil = current.status === 'active' ? accessEnd(current) : 0;
  return { ...activeUntil(current, Math.max(newEnd, paidUntil), now), product, renews: true };
}

export type PurchaseTerms =
  { kind: 'trial' | 'afterPaidTime' | 'held'; chargedAt: string } | { kind: 'today' | 'endsTrial' };

/** When buying the product would next charge the member. `held` means that they already have it. */
export function purchaseTerms(held: Entitlement, product: Product, now: number): PurchaseTerms {
  const current = entitlementAt(held, now);
  const { status, trialEndsAt, expiresAt } = purchaseEntitlement(held, product, now);
  if (status === 'trial' && trialEndsAt) return { kind: 'trial', chargedAt: trialEndsAt };
  if (current.status === 'trial') return { kind: 'endsTrial' };
  if (!expiresAt || expiresAt !== current.expiresAt) return { kind: 'today' };
  const isHeld = current.renews && current.product === product;
  return { kind: isHeld ? 'held' : 'afterPaidTime', chargedAt: expiresAt };
}

/** Access runs to the end of the trial or of the paid period. */
export function cancelEntitlement(held: Entitlement, now: number): Entitlement {
  const cancelled = { ...entitlementAt(held, now), renews: false };
  return cancelled.status === 'trial'
    ? { ...cancelled, expiresAt: cancelled.trialEndsAt }
    : cancelled;
}

export function expireEntitlement(held: Entitlement, now: number): Entitlement {
  return { ...held, status: 'expired', expiresAt: toInstant(now), renews: false };
}

/** When the trial ends, or else the period. */
export function periodEnd({ status, trialEndsAt, expiresAt }: Entitlement): string | null {
  return status === 'trial' ? trialEndsAt : expiresAt;
}

/**
 * Access given by staff for `days` from now. It never shortens what the member has, and a
 * subscription that renews does so when the gift ends.
 */
export function grantEntitlement(held: Entitlement, days: number, now: number): Entitlement {
  const current = entitlementAt(held, now);
  const end = now + days * DAY_MS;
  if (opensContent(current) && toTime(periodEnd(current)) >= end) return current;
  if (current.status !== 'trial' || !current.renews || !current.product)
    return activeUntil(current, end, now);
  // Still a trial, so that the first payment comes with its notice.
  const expiresAt = toInstant(addPeriods(end, current.product, 1));
  return { ...current, trialEndsAt: toInstant(end), expiresAt };
}
