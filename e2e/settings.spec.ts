import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { createClient } from '../backend/src/testing/client';
import { upload } from '../backend/src/testing/samples';
import { button, expect, test } from './testing/fixtures';

test('changes in Settings reach the server', async ({ page, join }) => {
  const member = await join({ path: '/settings' });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const save = () => button(page, 'Save').click();

  await button(page, /^Profile and units/).click();
  await field('Display name').fill('Early Riser');
  await field('Time zone').fill('Mars/Olympus');
  await save();
  await expect(page.getByRole('alert')).toContainText('Enter a time zone');
  await field('Time zone').fill('Europe/Berlin');
  await save();
  await expect(button(page, /Early Riser/)).toBeVisible();

  await button(page, /^Goal and training/).click();
  await page.getByRole('radio', { name: 'Lose fat' }).click();
  await page.getByRole('checkbox', { name: 'Dumbbells' }).click();
  await save();

  await button(page, /^Diet and household/).click();
  await page.getByRole('checkbox', { name: 'Peanut' }).click();
  await save();

  await button(page, /^Body and target/).click();
  await field('Weight').fill('80');
  await field('Target weight').fill('74');
  await save();

  await button(page, /^Daily reminder/).click();
  await expect(page.getByText('Reminders ring in the phone app')).toBeVisible();
  await field('Reminder time').fill('25:00');
  await save();
  await expect(page.getByRole('alert')).toContainText('Enter a time');
  await field('Reminder time').fill('7 pm');
  await save();

  await expect
    .poll(() => member.records('profile'))
    .toMatchObject([
      {
        timeZone: 'Europe/Berlin',
        goal: 'fatLoss',
        equipment: ['dumbbells'],
        targetWeightKg: 74,
        reminderTime: '19:00',
      },
    ]);
  expect(await member.records('foodRestrictions')).toMatchObject([{ allergens: ['peanut'] }]);
  await page.goto('/progress');
  await expect(page.getByText('6 kg to your target of 74 kg')).toBeVisible();
});

test('a lapsed member exports their data and photos', async ({ page, join }) => {
  const member = await join({ path: '/settings', access: 'expired' });
  const client = createClient(() => new URL(page.url()).origin, member.signIn.token);
  const photoKey = await upload(client, 'progress');
  const download = page.waitForEvent('download');
  await button(page, /^Export my data/).click();
  const file = await download;
  expect(file.suggestedFilename()).toMatch(/\.zip$/);
  const { 'data.json': json, ...photos } = unzipSync(await readFile(await file.path()));
  expect(Object.keys(photos)).toEqual([photoKey]);
  expect(JSON.parse(strFromU8(json ?? new Uint8Array()))).toMatchObject({
    user: { email: member.signIn.user.email },
    records: { profile: [{ goal: 'strength' }] },
  });
});

test('signing out asks first only while work is unsent', async ({ page, context, join }) => {
  const member = await join({ path: '/settings' });
  await button(page, /^Daily reminder/).click();
  await context.setOffline(true);
  await button(page, 'Save').click();
  await button(page, /^Sign out/).click();
  await expect(page.getByText('1 change is only on this device.')).toBeVisible();
  await button(page, 'Cancel').click();

  const pushed = page.waitForResponse('**/api/sync/push');
  await context.setOffline(false);
  await pushed;
  await expect(page.getByText(/^Offline\./)).toHaveCount(0);
  expect(await member.records('profile')).toMatchObject([{ reminderTime: '07:30' }]);
  await page.reload();
  await button(page, /^Sign out/).click();
  await expect(button(page, 'Send me a code')).toBeVisible();
});

test('deleting the account signs out and leaves nothing on the device', async ({ page, join }) => {
  const member = await join({ path: '/settings' });
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect(member.call('GET', '/me')).rejects.toThrow('401');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    member.signIn.user.id,
  );
});
