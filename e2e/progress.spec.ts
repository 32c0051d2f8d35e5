import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { addDays, nextStamp } from '#domain';
import { button, expect, screenOf, test } from './testing/fixtures';
import { addPhoto, cameraPhoto, denyPhotoAccess } from './testing/photos';

const weightField = (page: Page) => page.getByRole('textbox', { name: 'Weight' });

async function addWeight(page: Page, typed: string) {
  await button(page, 'Add entry').click();
  await weightField(page).fill(typed);
  await button(page, 'Save').click();
}

test('Acceptance check 9: Progress validation', async ({ page, join }) => {
  const member = await join({ path: '/progress' });
  await addWeight(page, '900');
  await expect(page.getByRole('alert')).toHaveText('Enter 20 to 400 kg.');
  await weightField(page).fill('');
  await button(page, 'Save').click();
  await expect(page.getByText('Add a weight, a measurement, a photo or a note.')).toBeVisible();

  await page.goto('/progress');
  await expect(page.getByText('No entries yet')).toBeVisible();
  expect(await member.records('progressEntry')).toEqual([]);
});

test('Acceptance check 11: Photo permission', async ({ page, join }) => {
  await denyPhotoAccess(page);
  const member = await join({ path: '/progress' });
  await button(page, 'Add entry').click();
  await button(page, 'Add a photo').click();
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await button(page, 'Not now').click();
  await weightField(page).fill('72.5');
  await button(page, 'Save').click();
  await expect
    .poll(() => member.records('progressEntry'))
    .toMatchObject([{ weightKg: 72.5, photoKey: null }]);
});

test('an entry is added, redated, deleted and brought back offline', async ({
  page,
  context,
  join,
}) => {
  const member = await join({ path: '/progress' });
  await button(page, 'Add entry').waitFor();
  await context.setOffline(true);
  await addWeight(page, '72,5');
  await button(page, /Weight 72\.5 kg/).click();
  await button(page, /^Date/i).click();
  await page.getByRole('checkbox').first().click();
  await page.getByRole('textbox', { name: 'Waist' }).fill('81');
  await button(page, 'Save').click();

  await button(page, /Waist 81 cm/).click();
  await button(page, 'Delete entry').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /Weight 72\.5 kg · Waist 81 cm/)).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => member.records('progressEntry'))
    .toMatchObject([{ weightKg: 72.5, waistCm: 81 }]);
  const [entry] = await member.records('progressEntry');
  expect(Date.parse(String(entry?.date))).toBeLessThan(Date.now() - 27 * 86_400_000);
});

test('pounds come back as typed, within the limits', async ({ page, join }) => {
  await join({ path: '/progress', profile: { units: 'imperial' } });
  await addWeight(page, '44');
  await expect(page.getByRole('alert')).toHaveText('Enter 45 to 881 lb.');
  await weightField(page).fill('45');
  await button(page, 'Save').click();
  await button(page, /Weight 45 lb/).click();
  await weightField(page).fill('181');
  await button(page, 'Save').click();
  await button(page, /Weight 181 lb/).waitFor();

  for (const [units, shown] of [
    ['Metric', /Weight 82\.1 kg/],
    ['Imperial', /Weight 181 lb/],
  ] as const) {
    await page.goto('/settings/profile');
    await page.getByRole('radio', { name: units }).click();
    await button(page, 'Save').click();
    await page.getByRole('heading', { name: 'Settings' }).waitFor();
    await page.goto('/progress');
    await expect(button(page, shown)).toBeVisible();
  }
});

test('a photo that fails to upload stays queued across a reload', async ({ page, join }) => {
  const member = await join({ path: '/entries/new' });
  await page.route('**/api/media', (route) => route.fulfill({ status: 503 }));
  await weightField(page).fill('70');
  await addPhoto(page, await cameraPhoto());
  await button(page, 'Remove photo').waitFor();
  await button(page, 'Save').click();
  await expect
    .poll(() => member.records('progressEntry'))
    .toMatchObject([{ weightKg: 70, photoKey: null }]);

  await page.goto('/settings');
  await button(page, /^Sign out/).click();
  await expect(page.getByText('1 change is only on this device.')).toBeVisible();
  await page.goto('/progress');
  await expect(page.getByText('1 photo is kept on this device')).toBeVisible();
  const tile = button(page, /^Photo of/);
  await expect(tile.locator('img')).toHaveAttribute('src', /^data:/);

  await page.unroute('**/api/media');
  await button(page, 'Try again').click();
  await expect(tile.locator('img').last()).toHaveAttribute('src', /^blob:/);
  await expect
    .poll(() => member.records('progressEntry'))
    .toMatchObject([{ photoKey: expect.any(String) }]);
  const [entry] = await member.records('progressEntry');
  const headers = { authorization: `Bearer ${member.signIn.token}` };
  const stored = await page.request.get(`/api/media/${entry?.photoKey}`, { headers });
  expect((await sharp(await stored.body()).metadata()).width).toBe(1600);
});

test('five years of workouts are counted, and listed a screenful at a time', async ({
  page,
  join,
}) => {
  const member = await join();
  const changes = Array.from({ length: 900 }, (_, index) => {
    const date = addDays('2021-01-01', index * 2);
    const data = {
      workoutId: 'gone',
      date,
      completedAt: `${date}T08:00:00.000Z`,
      durationSec: 1800,
      entries: [],
      rpe: 7,
    };
    return {
      type: 'sessionLog',
      id: `log-${index}`,
      data,
      stamp: nextStamp(null, Date.now(), 'test'),
    };
  });
  for (let from = 0; from < changes.length; from += 100) {
    await member.call('POST', '/sync/push', { changes: changes.slice(from, from + 100) });
  }
  await page.goto('/progress');
  await expect(screenOf(page).getByText('900', { exact: true })).toBeVisible();
  await button(page, 'See all').click();
  await page.getByRole('heading', { name: 'Workout history' }).waitFor();
  const rows = button(page, /effort 7 of 10/);
  await expect(rows.first()).toContainText('4 Dec 2025');
  expect(await rows.count()).toBeLessThan(60);
});
