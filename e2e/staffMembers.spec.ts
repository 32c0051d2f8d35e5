import { randomUUID } from 'node:crypto';
import type { Account, CommunityPost } from '#domain';
import { createMember } from '../tools/testing/apiMember';
import { button, expect, screenOf } from './testing/fixtures';
import { field, test } from './testing/staff';

test('Acceptance check 10: Moderation threshold', async ({
  page,
  server,
  joinAsCoach,
  openElsewhere,
}) => {
  const body = `Cheap pills ${randomUUID()}`;
  const author = await createMember(server);
  const { id } = await author.call<CommunityPost>('POST', '/posts', { body });
  for (const reason of ['spam', 'abuse']) {
    await (await createMember(server)).call('POST', `/posts/${id}/reports`, { reason });
  }
  const feed = await openElsewhere(await createMember(server), '/community');
  const inFeed = feed.getByRole('article').filter({ hasText: body });
  await button(inFeed, 'Report post').click();
  await button(feed, 'Spam').click();
  await expect(inFeed).toHaveCount(0);

  await joinAsCoach('/settings');
  await button(page, /^Staff console/).click();
  await button(page, /1 post to review/).click();
  const queued = page.getByRole('article').filter({ hasText: body });
  await expect(queued).toContainText('Hidden until reviewed');
  await expect(queued).toContainText('Spam × 2');
  await button(queued, 'Restore').click();
  await expect(queued).toHaveCount(0);
  await feed.reload();
  await expect(inFeed).toBeVisible();

  await (await createMember(server)).call('POST', `/posts/${id}/reports`, { reason: 'other' });
  await button(page, 'Back').click();
  await button(page, /^Reported posts/).click();
  await expect(queued).toContainText('Still in the feed');
  await button(queued, 'Hide').click();
  await expect(queued).toContainText('Hidden by staff');
  expect(await author.call('GET', '/posts')).toMatchObject({ items: [] });
  await button(queued, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(screenOf(page)).toContainText('Nothing to review');
});

test('staff answer a support message, which the member reads', async ({
  page,
  server,
  joinAsCoach,
  openElsewhere,
}) => {
  const member = await createMember(server);
  await member.call('POST', '/support/messages', { body: 'Lunges hurt my knee.' });
  await joinAsCoach('/community');
  await button(page, /1 waiting in the staff console/).click();
  await button(page, /1 unread thread/).click();
  await expect(screenOf(page).getByRole('img', { name: 'Unread' })).toBeVisible();
  await button(page, /Lunges hurt my knee/).click();
  await button(page, 'Give access').click();
  await expect(field(page, 'Member’s email')).toHaveValue(member.signIn.user.email ?? '');
  await button(page, 'Back').click();
  await field(page, 'Message').waitFor();
  await button(page, 'Back').click();
  await button(page, /Lunges hurt my knee. No reply/).click();
  await field(page, 'Message').fill('Swap them for glute bridges.');
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
  await button(page, 'Back').click();
  await expect(button(page, /Coach team: Swap them/)).toBeVisible();
  await expect(screenOf(page).getByRole('img', { name: 'Unread' })).toHaveCount(0);

  const phone = await openElsewhere(member, '/community');
  await button(phone, /1 new reply/).click();
  await expect(screenOf(phone)).toContainText('Swap them for glute bridges.');
});

test('staff give a lapsed member access', async ({ page, server, joinAsCoach }) => {
  const member = await createMember(server, { access: 'expired' });
  const email = member.signIn.user.email ?? '';
  await joinAsCoach('/staff/access');
  await field(page, 'Member’s email').fill('nobody@example.com');
  await button(page, 'Give access').click();
  await expect(page.getByRole('alert')).toContainText('No member has that address');
  await field(page, 'Member’s email').fill(email.toUpperCase());
  await page.getByRole('radio', { name: '90 days' }).click();
  await button(page, 'Give access').click();
  await expect(screenOf(page)).toContainText(`${email} has access until`);
  expect((await member.call<Account>('GET', '/me')).entitlement.status).toBe('active');
});

test('a member finds no staff console', async ({ page, join }) => {
  await join({ path: '/staff' });
  await expect(screenOf(page)).toContainText('Nothing here');
  await page.goto('/staff/recipes/classic-porridge');
  await button(page, 'Go to Today').click();
  await button(page, 'Settings').click();
  await expect(button(page, /^Sign out/)).toBeVisible();
  await expect(button(page, /^Staff console/)).toHaveCount(0);
});
