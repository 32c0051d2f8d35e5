import { randomUUID } from 'node:crypto';
import { type Account, DAY_MS, localDate } from '#domain';
import { button, expect, screenOf, test } from './testing/fixtures';

test('Acceptance check 8: Purchase', async ({ page, join }) => {
  const member = await join({ access: 'trial', path: '/subscription' });
  await expect(screenOf(page)).toContainText('Free trial');
  await button(page, 'See the options').click();
  await page.getByRole('radio', { name: 'Annual' }).click();
  await expect(screenOf(page)).toContainText('This ends your trial. You pay $89.99 a year');
  await button(page, 'Subscribe annually').click();
  await expect(screenOf(page)).toContainText('Active');

  const { entitlement } = await member.call<Account>('GET', '/me');
  expect(entitlement).toMatchObject({ status: 'active', product: 'annual' });
  const daysAhead = (Date.parse(entitlement.expiresAt ?? '') - Date.now()) / DAY_MS;
  expect(daysAhead).toBeGreaterThan(364);
  expect(daysAhead).toBeLessThan(367);

  await button(page, 'See the options').click();
  await expect(page.getByRole('radio', { name: 'Annual' })).toContainText('Current');
});

test('buying goes on to what was tapped, or linked to', async ({ page, join }) => {
  await join({ access: 'none', path: '/community' });
  await button(page, 'New post').click();
  await button(page, 'Start 7-day free trial').click();
  await expect(page.getByLabel('Your post')).toBeVisible();

  const path = '/recipes/bircher-muesli?servings=3&portion=1.5';
  await join({ access: 'expired', path });
  await button(page, 'Subscribe annually').click();
  await expect(page.getByRole('heading', { name: 'Bircher muesli' })).toBeVisible();
  await expect(page).toHaveURL(path);
});

test('a cancelled or unreachable purchase changes nothing', async ({ page, join }) => {
  const member = await join({ access: 'none', path: '/subscription' });
  for (const [behaviour, message] of [
    ['Cancels', 'Purchase cancelled'],
    ['Unreachable', 'The store can’t be reached'],
  ]) {
    await page.getByRole('radio', { name: behaviour }).click();
    await button(page, 'See the options').click();
    await button(page, 'Start 7-day free trial').click();
    await expect(page.getByText(message)).toBeVisible();
    await button(page, 'Close').click();
  }
  expect((await member.call<Account>('GET', '/me')).entitlement.status).toBe('none');
});

test('restore finds a subscription bought on another device', async ({ page, join }) => {
  const member = await join({ access: 'none', path: '/paywall' });
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('There is no subscription to restore.')).toBeVisible();
  await member.call('POST', '/billing/local/purchase', { product: 'annual' });
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('Your subscription is restored.')).toBeVisible();
});

test('with the store unreachable, access lasts 72 hours past its end', async ({ page, join }) => {
  const member = await join({ path: '/subscription' });
  await button(page, 'Cancel subscription').click();
  await button(page.getByRole('dialog'), 'Cancel subscription').click();
  await expect(screenOf(page)).toContainText('Your access ends on');
  await page.getByRole('radio', { name: 'Unreachable' }).click();

  const end = Date.parse(member.signIn.entitlement.trialEndsAt ?? '');
  await page.clock.setFixedTime(end + 2.9 * DAY_MS);
  await expect(screenOf(page)).toContainText('Grace period');
  await page.clock.setFixedTime(end + 3.1 * DAY_MS);
  await expect(screenOf(page)).toContainText('Expired');
});

test('Today gives notice of a lapse, then keeps the place and week 1', async ({ page, join }) => {
  const member = await join();
  const [enrollmentId, at, date] = [
    randomUUID(),
    new Date().toISOString(),
    localDate(Date.now(), 'UTC'),
  ];
  await member.save('enrollment', enrollmentId, {
    planId: 'strength',
    startedAt: date,
    createdAt: at,
  });
  await member.save('planEvent', randomUUID(), {
    enrollmentId,
    kind: 'dayDone',
    planDay: 'w1d7',
    date,
    at,
  });
  await member.call('POST', '/billing/local/cancel');
  await page.clock.setFixedTime(Date.now() + 6 * DAY_MS);
  await page.reload();
  await expect(screenOf(page).getByRole('status')).toContainText('Your access ends on');

  await page.clock.setFixedTime(Date.now() + 8 * DAY_MS);
  await expect(button(page, /^Week 2 · Day 1/)).toContainText('Your access has ended');
  await button(page, 'Repeat a week 1 workout').click();
  await expect(page.getByRole('heading', { name: 'Week 1 · Foundation' })).toBeVisible();
});
