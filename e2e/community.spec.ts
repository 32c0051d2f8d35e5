import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { CommunityPost, Paged } from '#domain';
import { createMember, STAFF_EMAIL } from '../tools/testing/apiMember';
import { button, expect, openTab, screenOf, test } from './testing/fixtures';
import { addPhoto, cameraPhoto } from './testing/photos';

test('a member posts with a photo, likes, comments and deletes', async ({ page, join }) => {
  const email = `${randomUUID()}@example.com`;
  const member = await join({ email, path: '/community' });
  const body = `<b>Day one</b> {{done}} ${randomUUID()}`;
  await button(page, 'New post').click();
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toHaveText('Write something before you post.');
  await page.getByLabel('Your post').fill(body);
  await addPhoto(page, Buffer.from('not a picture'));
  await expect(page.getByText(/isn’t a picture/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Set name').click();
  await page.getByLabel('Display name').fill('Early Riser');
  await button(page, 'Save').click();
  await expect(screenOf(page)).toContainText('Other members see you as Early Riser.');
  await addPhoto(page, await cameraPhoto());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Post').click();

  const post = page.getByRole('article').filter({ hasText: body });
  await expect(post.getByRole('img', { name: /^Photo by/ })).toBeVisible();
  await expect(screenOf(page)).not.toContainText(email);
  await post.getByRole('checkbox', { name: /^Like/ }).click();
  await button(post, '0 comments').click();
  await page.getByLabel('Add a comment').fill('Same again on Friday');
  await button(page, 'Send').click();
  await expect(page.getByLabel('Add a comment')).toHaveValue('');

  const feed = await member.call<Paged<CommunityPost>>('GET', '/posts');
  const stored = feed.items.find((item) => item.body === body);
  expect(stored).toMatchObject({ authorName: 'Early Riser', likeCount: 1, commentCount: 1 });
  const photo = await page.request.get(`/api/media/${stored?.photoKey}`, {
    headers: { authorization: `Bearer ${member.signIn.token}` },
  });
  expect(await sharp(await photo.body()).metadata()).toMatchObject({ width: 1600 });

  await page.reload();
  await expect(screenOf(page)).toContainText('Same again on Friday');
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Community' })).toBeVisible();
  await expect(post).toHaveCount(0);
});

test('the browser asks before Back or a reload loses a draft', async ({ page, join }) => {
  await join({ path: '/community' });
  await button(page, 'New post').click();
  await expect(page).toHaveURL('/posts/new');
  await page.reload();
  await page.getByLabel('Your post').pressSequentially('Half');
  const pressBack = async () => {
    await page.evaluate(() => history.back());
    await expect(button(page, 'Keep editing')).toBeVisible();
    await expect(page).toHaveURL('/posts/new');
  };
  await pressBack();
  await button(page, 'Keep editing').click();

  const warning = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await warning).dismiss();
  await expect(page.getByLabel('Your post')).toHaveValue('Half');

  await pressBack();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Community' })).toBeVisible();
  await expect(page).toHaveURL('/community');
});

test('the preview reads the feed and meets the paywall', async ({ page, server, join }) => {
  const body = `Week two done ${randomUUID()}`;
  await (await createMember(server)).call('POST', '/posts', { body });
  await join({ access: 'none', path: '/community' });
  const post = page.getByRole('article').filter({ hasText: body });
  await post.getByRole('checkbox', { name: /^Like/ }).click();
  await expect(page).toHaveURL(/paywall/);
});

test('offline, the cached feed shows with a banner and posting is off', async ({ page, join }) => {
  const member = await join();
  const body = `Cached ${randomUUID()}`;
  await member.call('POST', '/posts', { body });
  await openTab(page, 'Community');
  await expect(screenOf(page)).toContainText(body);
  await page.context().route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(screenOf(page)).toContainText(body);
  await expect(screenOf(page)).toContainText('Offline.');
  await expect(button(page, 'New post')).toBeDisabled();
});

test('a support reply is marked unread until the member reads it', async ({
  page,
  server,
  join,
}) => {
  const member = await join({ path: '/support' });
  await page.getByLabel('Message', { exact: true }).fill('Is my back flat here?');
  await addPhoto(page, await cameraPhoto());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Send').click();
  await expect(page.getByRole('img', { name: 'Image from You' })).toBeVisible();
  await page.goto('/api/health');

  const coach = await createMember(server, { email: STAFF_EMAIL, access: 'none', profile: null });
  await coach.call('POST', `/staff/support/${member.signIn.user.id}/messages`, { body: 'It is.' });
  await page.goto('/community');
  await button(page, /1 new reply/).click();
  await expect(screenOf(page)).toContainText('It is.');
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});
