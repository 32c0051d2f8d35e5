import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  cancelEntitlement,
  entitlementAt,
  expireEntitlement,
  GRACE_MS,
  grantEntitlement,
  hasFullAccess,
  isNearItsEnd,
  lastKnownEntitlement,
  NO_ENTITLEMENT,
  purchaseEntitlement,
  purchaseTerms,
  startTrial,
} from './access';
import { DAY_MS } from './dates';
import type { Entitlement, Product, User } from './member/account';

const NOW = Date.parse('2027-01-31T12:00:00Z');
const user: User = { id: 'a', email: null, role: 'member', displayName: 'A', createdAt: '' };
const trial = purchaseEntitlement(NO_ENTITLEMENT, 'monthly', NOW);
const annual = purchaseEntitlement(trial, 'annual', NOW);

function after(days: number): number {
  return NOW + days * DAY_MS;
}

describe('purchases', () => {
  it('start with the trial, whose month ends on the last day of a shorter one', () => {
    expect(trial).toEqual({
      status: 'trial',
      product: 'monthly',
      trialEndsAt: '2027-02-07T12:00:00.000Z',
      expiresAt: '2027-02-28T12:00:00.000Z',
      renews: true,
      openedAt: '2027-01-31T12:00:00.000Z',
    });
  });

  it('are active from a trial or after a lapse', () => {
    expect(annual).toMatchObject({ status: 'active', expiresAt: '2028-01-31T12:00:00.000Z' });
    expect(purchaseEntitlement(expireEntitlement(trial, NOW), 'monthly', NOW).status).toBe(
      'active',
    );
  });

  it('never shorten paid time, and nor do grants', () => {
    expect(purchaseEntitlement(annual, 'monthly', NOW).expiresAt).toBe(annual.expiresAt);
    expect(grantEntitlement(annual, 5, NOW)).toEqual(annual);
  });
});

describe('a grant', () => {
  it('outlasts a trial that is then cancelled', () => {
    const annualTrial = purchaseEntitlement(NO_ENTITLEMENT, 'annual', NOW);
    const cancelled = cancelEntitlement(grantEntitlement(annualTrial, 30, NOW), NOW);
    const statuses = [29, 30].map((days) => entitlementAt(cancelled, after(days)).status);
    expect(statuses).toEqual(['trial', 'expired']);
  });

  it('dates the opening of the library only for a member who had no access', () => {
    const openings = [NO_ENTITLEMENT, trial].map(
      (held) => grantEntitlement(held, 30, after(2)).openedAt,
    );
    expect(openings).toEqual([new Date(after(2)).toISOString(), trial.openedAt]);
  });

  it('puts off a renewal, and does not end it', () => {
    const granted = grantEntitlement(purchaseEntitlement(trial, 'monthly', NOW), 90, NOW);
    expect(granted).toMatchObject({ expiresAt: new Date(after(90)).toISOString(), renews: true });
  });
});

describe('purchaseTerms', () => {
  const cancelled = cancelEntitlement(annual, NOW);
  const yearEnd = annual.expiresAt;

  it.each<[string, Entitlement, Product, object]>([
    [
      'a new member',
      NO_ENTITLEMENT,
      'annual',
      { kind: 'trial', chargedAt: '2027-02-08T12:00:00.000Z' },
    ],
    ['a trial', trial, 'annual', { kind: 'endsTrial' }],
    ['a lapse', expireEntitlement(annual, NOW), 'annual', { kind: 'today' }],
    ['a move up', purchaseEntitlement(trial, 'monthly', NOW), 'annual', { kind: 'today' }],
    ['a move down', annual, 'monthly', { kind: 'afterPaidTime', chargedAt: yearEnd }],
    ['a cancelled year', cancelled, 'annual', { kind: 'afterPaidTime', chargedAt: yearEnd }],
    ['the plan that is held', annual, 'annual', { kind: 'held', chargedAt: yearEnd }],
  ])('dates the charge for %s', (_name, held, product, terms) => {
    expect(purchaseTerms(held, product, after(1))).toEqual(terms);
  });
});

describe('entitlementAt', () => {
  it.each<[string, Entitlement, number, Entitlement['status']]>([
    ['a trial on its last day', trial, 6.9, 'trial'],
    ['a trial at its end', trial, 7, 'active'],
    ['a cancelled trial at its end', cancelEntitlement(trial, NOW), 7, 'expired'],
    ['a trial with no store at its end', startTrial('annual', NOW), 7, 'expired'],
    ['a cancelled year within it', cancelEntitlement(annual, NOW), 364, 'active'],
    ['a cancelled year after it', cancelEntitlement(annual, NOW), 365, 'expired'],
    ['a grant after its days', grantEntitlement(NO_ENTITLEMENT, 30, NOW), 30, 'expired'],
  ])('gives the status of %s', (_name, entitlement, days, status) => {
    expect(entitlementAt(entitlement, after(days)).status).toBe(status);
  });

  it('renews a subscription that was not cancelled', () => {
    expect(entitlementAt(trial, after(100)).expiresAt).toBe('2027-05-28T12:00:00.000Z');
  });

  it('opens everything to staff', () => {
    expect(hasFullAccess({ user, entitlement: NO_ENTITLEMENT }, NOW)).toBe(false);
    const staff: User = { ...user, role: 'staff' };
    expect(hasFullAccess({ user: staff, entitlement: NO_ENTITLEMENT }, NOW)).toBe(true);
  });
});

describe('lastKnownEntitlement', () => {
  it('gives 72 hours past the end, however often it is asked on the way', () => {
    const end = Date.parse(annual.expiresAt ?? '');
    const offsets = fc.array(fc.integer({ min: -GRACE_MS, max: 2 * GRACE_MS }), { minLength: 1 });
    const property = fc.property(offsets, (unsorted) => {
      let entitlement = annual;
      for (const offset of [...unsorted].sort((first, second) => first - second)) {
        entitlement = lastKnownEntitlement(entitlement, end + offset);
        expect(hasFullAccess({ user, entitlement }, end + offset)).toBe(offset < GRACE_MS);
        expect(entitlement.status === 'grace').toBe(offset >= 0 && offset < GRACE_MS);
      }
    });
    fc.assert(property, { seed: 1 });
  });

  it('gives nothing to a member who had no access', () => {
    const lapsed = expireEntitlement(annual, NOW);
    expect(lastKnownEntitlement(lapsed, NOW + 1)).toEqual(lapsed);
    expect(lastKnownEntitlement(NO_ENTITLEMENT, NOW)).toEqual(NO_ENTITLEMENT);
  });
});

describe('notice of an ending', () => {
  const isGivenOn = (held: Entitlement, day: number): boolean =>
    isNearItsEnd(entitlementAt(held, after(day)), after(day));

  it.each([
    ['a trial that will be charged', trial],
    ['a cancelled trial', cancelEntitlement(trial, NOW)],
    [
      'a trial that staff lengthened',
      grantEntitlement(purchaseEntitlement(NO_ENTITLEMENT, 'annual', after(-3)), 7, NOW),
    ],
    ['access given by staff', grantEntitlement(NO_ENTITLEMENT, 7, NOW)],
  ])('covers the last two days of %s', (_, held) => {
    expect([4.9, 5, 6.9, 7].map((day) => isGivenOn(held, day))).toEqual([false, true, true, false]);
  });

  it('is not given before a renewal, or in preview', () => {
    expect(isGivenOn(annual, 364)).toBe(false);
    expect(isGivenOn(NO_ENTITLEMENT, 0)).toBe(false);
  });
});
