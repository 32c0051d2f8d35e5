import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import type { Account } from '#domain';
import { STORAGE_FORMAT } from '../src/services/storage/folder';
import { type ApiMember, createMember } from '../tools/testing/apiMember';
import { cutOffApi, type DeviceStore, writeDeviceStore } from './testing/deviceStore';
import { button, expect, openTab, screenOf, test } from './testing/fixtures';
import { line } from './testing/shoppingList';

const FIXTURES = join(__dirname, 'fixtures');
const CAPTURED_AT = '2025-11-05T12:05:00Z';

/** What each fixture holds, confirmed and unsent together, apart from its one refused record. */
const RECORD_COUNTS = {
  ...{ profile: 1, foodRestrictions: 1, progressEntry: 2, nutritionSettings: 1 },
  ...{ enrollment: 1, planEvent: 1, sessionLog: 1, exerciseSwap: 1 },
  ...{ mealPlan: 1, mealWeekChoice: 1, fittedWeek: 1, favouriteRecipe: 1 },
  ...{ shoppingList: 1, manualItem: 1, shoppingTick: 1 },
};

/** Only the account's id and token change, to those of a member of this server. */
function storeOf(member: ApiMember, format: number): DeviceStore {
  const text = readFileSync(join(FIXTURES, `device-format-${format}.json`), 'utf8');
  const { localStorage } = JSON.parse(text) as DeviceStore;
  const { user } = (JSON.parse(localStorage['device/account'] ?? '') as { value: Account }).value;
  const stored = JSON.parse(text.replaceAll(user.id, member.signIn.user.id)) as DeviceStore;
  return { ...stored, localStorage: { ...stored.localStorage, token: member.signIn.token } };
}

async function expectWholeOffline(page: Page) {
  await page.goto('/shopping');
  await expect(line(page, 'milk 2 cup')).toBeChecked();
  await expect(line(page, '5 spice powder')).toBeVisible();
  await button(page, 'Review').click();
  await expect(page.getByRole('dialog')).toContainText('name must be at most 80 characters.');

  await page.goto('/');
  await expect(button(page, 'Build Strength, week 1: 1 of 7 days done')).toBeVisible();
  await expect(screenOf(page)).toContainText('Classic porridge');
  await openTab(page, 'Progress');
  await expect(button(page, /Weight 74 kg/)).toBeVisible();
  await expect(button(page, /Weight 73\.5 kg/)).toBeVisible();
  await expect(button(page, /^Photo of/).locator('img')).toHaveAttribute('src', /^data:/);
  await openTab(page, 'Today');
  await button(page, 'Resume workout').click();
  await expect(screenOf(page).getByText(/2 of 19 sets/)).toBeVisible();

  await page.goto('/downloads');
  await expect(screenOf(page)).toContainText('Dumbbell Full Body');
}

for (let format = 1; format <= STORAGE_FORMAT; format += 1) {
  test(`a device store of format ${format} opens whole offline, then sends its queue`, async ({
    page,
    server,
  }) => {
    // The server has none of the records, so all that it ends up with came from the fixture.
    const member = await createMember(server, { profile: null });
    await page.clock.setSystemTime(CAPTURED_AT);
    await writeDeviceStore(page, storeOf(member, format));
    await cutOffApi(page);
    await expectWholeOffline(page);

    await page.unrouteAll();
    await page.reload();
    await expect
      .poll(() => member.records('progressEntry'))
      .toContainEqual(expect.objectContaining({ weightKg: 73.5, photoKey: expect.any(String) }));
    for (const [type, count] of Object.entries(RECORD_COUNTS)) {
      expect(await member.records(type), type).toHaveLength(count);
    }
    expect(await member.records('foodRestrictions')).toMatchObject([{ allergens: ['peanut'] }]);
    await expect(screenOf(page)).toContainText('Ready offline');
    await expect(screenOf(page)).toContainText('1 change could not be synced.');
  });
}
