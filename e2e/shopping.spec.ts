import type { Page } from '@playwright/test';
import { SOLE_RECORD_ID } from '#domain';
import { openAs } from '../tools/testing/signedInPage';
import { addRecipes } from './testing/extraRecipes';
import { button, expect, screenOf } from './testing/fixtures';
import { MONDAY, slot, test } from './testing/mealWeeks';
import { addItem, line, makeList, remakeList } from './testing/shoppingList';

const path = '/shopping';
const PORRIDGE = 'classic-porridge';
const KORMA = 'quick-lentil-and-spinach-korma';
const slots = [
  slot(3, 'breakfast', PORRIDGE),
  slot(4, 'breakfast', PORRIDGE),
  slot(3, 'lunch', 'tuna-and-white-bean-salad'),
  slot(3, 'dinner', KORMA),
];

/** Swaps a recipe in on the Wednesday, and returns to the list. */
async function planForToday(page: Page, recipeId: string, meal: string): Promise<void> {
  await page.goto(`/recipes/${recipeId}`);
  await button(page, 'Add to plan').click();
  await page.getByRole('radio', { name: meal }).click();
  await button(page, /^Add for/).click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.goto(path);
}

test('Acceptance check 4: List merge', async ({ page, joinToEat }) => {
  await joinToEat({ path, slots });
  await expect(screenOf(page)).toContainText('No list for this week yet');
  await makeList(page);
  await expect(line(page, /milk/)).toHaveText(['milk 2 cup']);
  await expect(page.getByRole('group', { name: 'Dairy' })).toContainText('milk 2 cup');
  await expect(page.getByRole('group', { name: 'Check you have' })).toContainText('salt');

  await button(page, 'Meals that need milk').click();
  await expect(button(page, /^Classic porridge/)).toHaveText([/Wed,? 5 Nov/, /Thu,? 6 Nov/]);
});

test('Acceptance check 5: List regenerate', async ({ page, joinToEat }) => {
  await joinToEat({ path, slots });
  await makeList(page);
  await addItem(page, '5 spice powder');
  await line(page, 'spinach 200 g').click();
  await line(page, 'oats 400 g').click();
  await planForToday(page, PORRIDGE, 'Lunch');

  await expect(screenOf(page)).toContainText('Your meal plan has changed');
  await button(page, 'Update list').click();
  await expect(line(page, /tuna/)).toHaveCount(0);
  await remakeList(page);
  await expect(screenOf(page)).not.toContainText('Your meal plan has changed');
  await expect(line(page, '5 spice powder')).not.toBeChecked();
  await expect(line(page, 'spinach 200 g')).toBeChecked();
  await expect(line(page, 'oats 600 g 200 g more')).toBeChecked();

  await button(page, 'Hide ticked').click();
  await expect(line(page, /^spinach/)).toHaveCount(0);
  await line(page, /^oats/).click();
  await expect(line(page, 'oats 600 g')).toBeChecked();
});

test('own items are checked, edited, removed with Undo and copied', async ({ page, joinToEat }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await joinToEat({ path, slots });
  await button(page, 'Add item').click();
  await page.getByLabel('Amount').fill('a few');
  await button(page, 'Add').click();
  await expect(page.getByRole('alert')).toHaveText(['Fill this in.', /^Enter a number/]);
  await page.getByLabel('Item', { exact: true }).fill('Bananas');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Amount').fill('6');
  await button(page, 'Add another').click();
  await expect(page.getByLabel('Amount')).toHaveValue('');
  await button(page, 'Close').click();
  await expect(page.getByRole('group', { name: 'Produce' })).toContainText('Bananas ×6');

  await makeList(page);
  await button(page, 'Edit Bananas').click();
  await page.getByLabel('Amount').fill('1,5');
  await page.getByLabel('Unit').fill('kg');
  await button(page, 'Save').click();
  await line(page, 'Bananas 1.5 kg').click();
  await button(page, 'Edit Bananas').click();
  await button(page, 'Remove').click();
  await expect(line(page, /Bananas/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(line(page, 'Bananas 1.5 kg')).toBeChecked();

  await button(page, 'Share or copy').click();
  await button(page, 'Copy as text').click();
  await expect(page.getByText('List copied')).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toContain('Produce\n☑ Bananas 1.5 kg\n');
  expect(copied).toContain('Dairy\n☐ milk 2 cup\n');
});

test('two devices that tick offline both keep their ticks', async ({
  page,
  browser,
  server,
  joinToEat,
}) => {
  const member = await joinToEat({ path, slots });
  await makeList(page);
  await expect.poll(() => member.records('shoppingList')).toHaveLength(1);
  const other = await browser.newPage();
  await openAs(other, server.url, member, `${path}?week=${MONDAY}`);
  await expect(line(other, 'milk 2 cup')).toBeVisible();

  const devices = [page, other];
  for (const device of devices) await device.context().setOffline(true);
  await line(page, 'milk 2 cup').click();
  await line(other, 'oats 400 g').click();
  for (const device of devices) {
    await expect(screenOf(device)).toContainText('1 change will sync');
    await device.context().setOffline(false);
  }
  await expect.poll(() => member.records('shoppingTick')).toHaveLength(2);
  for (const device of devices) {
    await device.reload();
    await expect(device.getByRole('checkbox', { checked: true })).toHaveText([
      'milk 2 cup',
      'oats 400 g',
    ]);
  }
  await other.close();
});

test('with no signal the list reloads whole, and a tick is queued', async ({ page, joinToEat }) => {
  const member = await joinToEat({ path, slots });
  await makeList(page);
  await expect.poll(() => member.records('shoppingList')).toHaveLength(1);
  const lines = await line(page, /./).allTextContents();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await expect(line(page, /./)).toHaveText(lines);

  const milk = line(page, 'milk 2 cup');
  await milk.scrollIntoViewIfNeeded();
  const place = await milk.boundingBox();
  await milk.click();
  await expect(screenOf(page)).toContainText('1 change will sync');
  expect(await milk.boundingBox()).toEqual(place);
  await page.context().setOffline(false);
  await expect.poll(() => member.records('shoppingTick')).toMatchObject([{ checked: true }]);
});

test('a range may cross weeks, and shop for another plan', async ({ page, joinToEat }) => {
  const leftovers = slot(4, 'lunch', KORMA, { leftoverOf: { day: 3, meal: 'dinner' } });
  const member = await joinToEat({
    path,
    slots: [...slots, leftovers],
    now: '2025-11-09T20:00:00Z',
  });
  await makeList(page);
  await expect(screenOf(page)).toContainText(/Mon,? 3 Nov – Sun,? 9 Nov/);

  await button(page, 'Choose plan and days').click();
  await page.getByRole('checkbox', { name: /Thursday,? 6 November/ }).click();
  await page.getByRole('checkbox', { name: /Tuesday,? 11 November/ }).click();
  await expect(page.getByRole('dialog')).toContainText(
    'leftovers of an earlier day: Thursday lunch',
  );
  await page.getByRole('radio', { name: 'Coach’s plan' }).click();
  await button(page, 'Update list').click();
  await expect
    .poll(() => member.records('shoppingList'))
    .toMatchObject([{ from: '2025-11-06', to: '2025-11-11' }]);
  expect(await member.records('mealWeekChoice')).toEqual([{ id: MONDAY, mealPlanId: null }]);
  expect(await member.records('fittedWeek')).toHaveLength(2);
});

test('a new allergy flags the list, and its meals are replaced in one tap', async ({
  page,
  joinToEat,
}) => {
  const member = await joinToEat({ path, slots });
  await makeList(page);
  await member.save('foodRestrictions', SOLE_RECORD_ID, { dietPref: 'none', allergens: ['milk'] });
  await page.reload();
  await expect(screenOf(page)).toContainText('This list buys for meals that don’t suit');
  await expect(line(page, /^milk/)).toContainText('Contains milk');
  await button(screenOf(page), 'Fix').click();
  await button(screenOf(page), 'Replace all').click();
  await expect(screenOf(page)).not.toContainText('Contains milk');
  await button(screenOf(page), 'Shopping list').click();
  await button(page, 'Update list').click();
  await expect(line(page, /^milk/)).toHaveCount(0);
  await expect(screenOf(page)).not.toContainText('don’t suit');
});

test('a new diet names the coach’s leftovers that may be in the fridge', async ({
  page,
  joinToEat,
}) => {
  const member = await joinToEat({ path, hasTargets: true });
  await makeList(page);
  await member.save('foodRestrictions', SOLE_RECORD_ID, { dietPref: 'vegan', allergens: [] });
  await page.goto('/');
  await expect(screenOf(page)).toContainText(/”.+Don’t serve (its|their) leftovers/);
  await button(screenOf(page), 'Shopping list').click();
  await button(page, 'Update list').click();
  await button(page, 'Back').click();
  await expect(screenOf(page)).toContainText('Today’s meals');
  await expect(screenOf(page)).not.toContainText('Don’t serve');
});

test('in preview, the locked list leads to a plan of the member’s own', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path, access: 'none' });
  await button(page, 'Create a plan').click();
  await button(page, /^Start empty/).click();
  await button(page, 'Fill the gaps for me').click();
  await button(page, 'Back').click();
  await makeList(page);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a list over the night that the clocks change has each day once', async ({
    page,
    joinToEat,
  }) => {
    const member = await joinToEat({
      path,
      now: '2027-11-06T16:00:00Z',
      profile: { timeZone: 'America/New_York' },
    });
    const daily = [1, 2, 3, 4, 5, 6, 7].map((day) => slot(day, 'breakfast', PORRIDGE));
    for (const weekStart of ['2027-11-01', '2027-11-08']) {
      await member.save('mealPlan', weekStart, {
        kind: 'custom',
        title: 'Oats',
        weekStart,
        slots: daily,
      });
      await member.save('mealWeekChoice', weekStart, { mealPlanId: weekStart });
    }
    await page.reload();
    await button(page, /Oats.*Change$/).click();
    await page.getByRole('checkbox', { name: /Saturday,? 6 November/ }).click();
    await page.getByRole('checkbox', { name: /Tuesday,? 9 November/ }).click();
    await button(page.getByRole('dialog'), 'Make my list').click();
    await expect(line(page, 'milk 4 cup')).toBeVisible();
    await button(page, 'Meals that need milk').click();
    await expect(button(page, /^Classic porridge/)).toHaveText([
      /6 Nov/,
      /7 Nov/,
      /8 Nov/,
      /9 Nov/,
    ]);
  });
});

test('locked recipes open the Paywall and leave the list as it is', async ({ page, joinToEat }) => {
  await joinToEat({ path, slots, access: 'expired' });
  await makeList(page);
  await line(page, 'milk 2 cup').click();
  await remakeList(page, /Monday,? 3 November/, /Sunday,? 16 November/);
  await expect(page).toHaveURL('/paywall');
  await page.goBack();
  await expect(screenOf(page)).toContainText(/Wed,? 5 Nov – Sun,? 9 Nov/);
  await expect(line(page, 'milk 2 cup')).toBeChecked();
});

test.describe('with requests intercepted', () => {
  test.use({ serviceWorkers: 'block' });

  test('amounts follow the slots, and counts are bought whole', async ({ page, joinToEat }) => {
    await addRecipes(page, [
      { id: 'rice', baseServings: 2, ingredients: [{ foodId: 'basmati-rice', qty: 150 }] },
      { id: 'lemon', baseServings: 3, ingredients: [{ foodId: 'lemon', qty: 1 }] },
    ]);
    const lemons = [3, 4, 5].map((day) => slot(day, 'lunch', 'lemon', { servings: 1 }));
    await joinToEat({ path, slots: [...lemons, slot(3, 'dinner', 'rice', { servings: 6 })] });
    await makeList(page);
    await expect(line(page, /./)).toHaveText(['lemon ×1', 'basmati rice 450 g']);
  });

  test('ticks made while an older reply is on its way all stay', async ({ page, joinToEat }) => {
    const member = await joinToEat({ path, slots });
    await expect(button(page, 'Make my list')).toBeVisible();
    const held: (() => void)[] = [];
    await page.route(
      '**/api/sync/pull*',
      async (route) => {
        const response = await route.fetch();
        await new Promise<void>((release) => held.push(release));
        await route.fulfill({ response });
      },
      { times: 1 },
    );
    await makeList(page);
    await expect.poll(() => held).toHaveLength(1);
    for (const name of [/^spinach/, /^milk/, /^oats/]) await line(page, name).click();
    held[0]?.();
    await expect.poll(() => member.records('shoppingTick')).toHaveLength(3);
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  });
});
