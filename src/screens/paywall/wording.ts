import { type Entitlement, localDate, periodEnd, type PurchaseTerms } from '#domain';
import { t } from '@/i18n';
import { showDate, showTime } from '@/i18n/format';
import type { Offer } from '@/services/billing/billing';

/** With the time, since access that ends at dawn is gone for the whole of that day. */
function showDeadline(instant: string, timeZone: string): string {
  const date = showDate(localDate(instant, timeZone), 'withYear');
  return t('paywall.deadline', { date, time: showTime(instant, timeZone) });
}

/** Such as "$14.99 a month". Null where nothing can be bought. */
export function showPrice({ product, price }: Offer): string | null {
  return price && t(`paywall.price.${product}`, { total: price.total });
}

export function describeTerms(terms: PurchaseTerms, price: string, timeZone: string): string {
  const date = 'chargedAt' in terms ? showDeadline(terms.chargedAt, timeZone) : '';
  return t(`paywall.terms.${terms.kind}`, { price, date });
}

/** When the trial or the period ends. Null if the member has had neither. */
export function showPeriodEnd(entitlement: Entitlement, timeZone: string): string | null {
  const instant = periodEnd(entitlement);
  return instant && showDeadline(instant, timeZone);
}

export function describeStanding({ status, renews }: Entitlement, date: string | null): string {
  if (date === null) return t('subscription.preview');
  if (status === 'grace') return t('subscription.grace', { date });
  if (status === 'expired') return t('subscription.ended', { date });
  if (!renews) return t('subscription.ends', { date });
  return t(status === 'trial' ? 'subscription.trialRenews' : 'subscription.renews', { date });
}
