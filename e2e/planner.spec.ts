import type { Page } from '@playwright/test';
import { button, expect, openTab, screenOf } from './testing/fixtures';
import { calories, caloriesShown, cells, MONDAY, slot, test } from './testing/mealWeeks';

const KORMA = 'quick-lentil-and-spinach-korma';
const WEDNESDAY = [
  slot(3, 'breakfast', 'classic-porridge'),
  slot(3, 'lunch', 'tuna-and-white-bean-salad', { portion: 1.25 }),
  slot(3, 'dinner', KORMA),
];

async function searchAndChoose(page: Page, query: string, title: RegExp): Promise<void> {
  await page.getByLabel('Search by name or ingredient').fill(query);
  await button(page.getByRole('dialog'), title).click();
}

async function turnTo(page: Page, day: string): Promise<void> {
  await page.getByRole('radio', { name: day }).click();
}

test('editing the coach’s week makes a copy, which can be renamed and deleted', async ({
  page,
  joinToEat,
}) => {
  const member = await joinToEat({ path: '/eat' });
  const screen = screenOf(page);
  const coachLunch = (await cells(page, 'Wednesday lunch').textContent()) ?? '';
  await button(screen, 'Edit plan').click();
  await button(screen, 'Remove lunch').click();
  await button(page, 'Undo').click();
  await expect(screen).toContainText('The coach’s week.');
  await button(screen, 'Remove lunch').click();
  await expect(screen).toContainText('(my copy)');

  await button(screen, 'Plan options').click();
  await page.getByLabel('Plan name').fill(' ');
  await button(page, 'Rename').click();
  await expect(page.getByRole('alert')).toHaveText('Fill this in.');
  await page.getByLabel('Plan name').fill('Busy week');
  await button(page, 'Rename').click();
  await expect
    .poll(() => member.records('mealPlan'))
    .toMatchObject([{ kind: 'custom', title: 'Busy week', weekStart: MONDAY }]);

  await button(screen, 'Back').click();
  await expect(cells(page, 'Wednesday lunch')).toHaveText('Add lunch');
  await screen.getByRole('radio', { name: 'Coach’s plan' }).click();
  await expect(cells(page, 'Wednesday lunch')).toHaveText(coachLunch);
  await screen.getByRole('radio', { name: 'My plans' }).click();
  await button(screen, 'Edit plan').click();
  await button(screen, 'Plan options').click();
  await button(page, 'Delete plan').click();
  await expect(cells(page, 'Wednesday lunch')).toHaveText(coachLunch);
  await button(page, 'Undo').click();
  await expect(screen.getByRole('heading', { name: 'Busy week' })).toBeVisible();
});

test('a plan starts empty and has its gaps filled, or copies an earlier week', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path: '/eat?week=2025-11-10', hasTargets: true, slots: WEDNESDAY });
  const screen = screenOf(page);
  await screen.getByRole('radio', { name: 'My plans' }).click();
  await button(screen, 'Create a plan').click();
  await button(page, /^Start empty/).click();
  await button(screen, /^Add dinner/).click();
  await searchAndChoose(page, 'lentil kroma', /^Quick lentil and spinach korma/);
  await expect(button(screen, 'Serves 2: change dinner')).toBeVisible();
  await button(screen, 'Fill the gaps for me').click();
  await expect(page.getByRole('radio', { name: '4 of 4 meals planned' })).toHaveCount(7);
  await expect(button(screen, /^Dinner Quick lentil and spinach korma/)).toBeVisible();
  expect(Math.abs((await caloriesShown(screen)) - 1600)).toBeLessThanOrEqual(80);

  await button(screen, 'Back').click();
  await button(screen, 'New plan').click();
  await button(page, /^Family week/).click();
  await button(screen, 'Back').click();
  await expect(cells(page, 'Wednesday lunch')).toContainText('Tuna and white bean salad');
  await screen.getByRole('radio', { name: 'My week' }).click();
  await expect(cells(page, 'Monday dinner')).toContainText('korma');
});

test('a slot saved unchanged moves no total, and a removed lunch leaves every one', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path: '/planner', slots: WEDNESDAY });
  const screen = screenOf(page);
  const before = await caloriesShown(screen);
  await button(screen, /change lunch$/).click();
  await button(page.getByRole('dialog'), 'Done').click();
  expect(await caloriesShown(screen)).toBe(before);

  const lunch = (await button(screen, /^Lunch Tuna/).textContent()) ?? '';
  const lunchKcal = Number(/(\d+) kcal/.exec(lunch)?.[1]);
  await button(screen, 'Remove lunch').click();
  await expect(button(screen, /^Add lunch/)).toBeVisible();
  const after = await caloriesShown(screen);
  expect(Math.abs(before - lunchKcal - after)).toBeLessThanOrEqual(1);

  const total = `${after.toLocaleString('en-GB')} kcal`;
  await button(screen, 'Back').click();
  await openTab(page, 'Today');
  await expect(calories(screen)).toHaveAccessibleName(`Calories: ${total}`);
  await openTab(page, 'Eat');
  await expect(button(screen, /^Edit Wednesday/)).toContainText(total);
  await button(screen, 'Shopping list').click();
  await button(screen, 'Make my list').click();
  await expect(screen.getByRole('checkbox', { name: 'spinach' })).toBeVisible();
  await expect(screen.getByRole('checkbox', { name: 'tuna' })).toBeHidden();
});

test('servings and the member’s own portion are set per slot', async ({ page, joinToEat }) => {
  const slots = [...WEDNESDAY, slot(3, 'snack', 'greek-yoghurt-with-honey-and-walnuts')];
  await joinToEat({ path: '/planner', hasTargets: true, slots });
  const screen = screenOf(page);
  const sheet = page.getByRole('dialog');
  const before = await caloriesShown(screen);
  await button(screen, /change dinner$/).click();
  await button(sheet, 'Increase servings').click();
  expect(await caloriesShown(sheet)).toBe(before);
  for (let step = 0; step < 4; step++) await button(sheet, 'Increase your portion').click();
  await expect(button(sheet, 'Increase your portion')).toBeDisabled();
  await expect(sheet).toContainText('Servings to cook and shop for: 4.');
  expect(await caloriesShown(sheet)).toBeGreaterThan(before);
  await button(sheet, 'Done').click();

  await button(screen, 'Size my portions to the target').click();
  await expect(button(screen, 'Size my portions to the target')).toBeHidden();
  expect(Math.abs((await caloriesShown(screen)) - 1600)).toBeLessThanOrEqual(80);
  await expect(button(screen, 'Serves 3: change dinner')).toBeVisible();
});

test('leftovers follow a swap, and are cooked afresh when moved too early', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path: '/planner?date=2025-11-06&meal=lunch', slots: WEDNESDAY });
  const screen = screenOf(page);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Leftovers' }).click();
  await button(sheet, /^Wednesday dinner/).click();
  await expect(button(screen, /^Lunch /)).toContainText(/korma.*Leftovers from Wednesday/);

  await turnTo(page, 'Wednesday');
  await button(screen, 'Swap dinner').click();
  await searchAndChoose(page, 'tikka masala', /^Chicken tikka masala/);
  await expect(button(screen, /^Dinner /)).toContainText(/tikka.*some for Thursday/);

  await button(screen, 'Move dinner').click();
  await button(sheet, 'Friday dinner: Nothing planned').click();
  await turnTo(page, 'Thursday');
  await expect(button(screen, /^Lunch /)).toContainText(/tikka.*some for Friday/);
});

test.describe('in Denver', () => {
  test.use({ timezoneId: 'America/Denver' });

  test('Wednesday’s meal is still Wednesday’s after three saves', async ({ page, joinToEat }) => {
    const profile = { timeZone: 'America/Denver' };
    const member = await joinToEat({
      path: '/planner',
      now: '2025-11-05T22:30:00-07:00',
      slots: [slot(3, 'dinner', KORMA)],
      profile,
    });
    for (const servings of [3, 4, 5]) {
      await button(screenOf(page), /change dinner$/).click();
      await button(page, 'Increase servings').click();
      await expect(page.getByRole('group', { name: 'Servings' })).toContainText(String(servings));
      await page.reload();
      await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Wednesday/);
      await expect(button(screenOf(page), `Serves ${servings}: change dinner`)).toBeVisible();
    }
    await expect
      .poll(() => member.records('mealPlan'))
      .toMatchObject([{ weekStart: MONDAY, slots: [{ day: 3, servings: 5 }] }]);
  });
});
