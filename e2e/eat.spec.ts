import { button, expect, openTab, screenOf } from './testing/fixtures';
import { calories, caloriesShown, cells, MONDAY, slot, test } from './testing/mealWeeks';

const KORMA = 'quick-lentil-and-spinach-korma';

test('the coach’s week is fitted to a vegan’s target, and says what changed', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path: '/', hasTargets: true, restrictions: { dietPref: 'vegan' } });
  const screen = screenOf(page);
  await expect(
    screen.getByRole('button', { name: /^(Breakfast|Lunch|Dinner|Snack) / }),
  ).toHaveCount(4);
  await expect(calories(screen)).toHaveAccessibleName(/ of 1,600$/);
  const todayKcal = await caloriesShown(screen);
  expect(Math.abs(todayKcal - 1600)).toBeLessThanOrEqual(80);

  await button(screen, 'See the week').click();
  await expect(cells(page)).toHaveCount(28);
  await expect(cells(page).first()).toHaveAccessibleName(/^Wednesday breakfast/);
  await expect(button(screen, /^Edit Wednesday,? 5 November/)).toContainText(
    `${todayKcal.toLocaleString('en-GB')} / 1,600 kcal`,
  );
  await expect(button(screen, 'Shopping list')).toBeInViewport();
  await expect(button(screen, 'Recipes')).toBeInViewport();

  await button(screen, /^Fitted to 1,600 kcal a day \d+ dishes swapped/).click();
  await expect(page.getByRole('dialog')).toContainText(/Instead of .+Suits your diet/);
  await button(page, 'Close').click();

  await button(screen, 'Later week').click();
  await page.reload();
  await expect(screen).toContainText('Next week10 Nov – 16 Nov');
  await button(screen, 'Back to this week').click();
  await button(screen, 'Earlier week').click();
  await expect(screen).toContainText('Last week27 Oct – 2 Nov');

  await page.setViewportSize({ width: 1280, height: 900 });
  await expect(cells(page, 'Sunday breakfast')).toBeInViewport();
});

test('on a Sunday, Today, the grid and the list use the week that began six days ago', async ({
  page,
  joinToEat,
}) => {
  const slots = [slot(7, 'dinner', KORMA)];
  await joinToEat({ path: '/', now: '2025-11-09T22:00:00Z', slots });
  const screen = screenOf(page);
  await expect(button(screen, /^Dinner Quick lentil and spinach korma/)).toBeVisible();
  await button(screen, 'Shopping list').click();
  await expect(page).toHaveURL(`/shopping?week=${MONDAY}`);
  await page.goBack();
  await openTab(page, 'Eat');
  await expect(screen).toContainText('This week3 Nov – 9 Nov');
  await expect(cells(page, 'Sunday dinner')).toContainText('korma');
});

test('a meal opens its recipe at the slot’s servings, with its leftovers', async ({
  page,
  joinToEat,
}) => {
  const slots = [
    slot(3, 'dinner', KORMA, { servings: 3, portion: 1.25 }),
    slot(4, 'lunch', KORMA, { leftoverOf: { day: 3, meal: 'dinner' } }),
  ];
  await joinToEat({ path: '/eat', slots });
  await expect(cells(page, 'Thursday lunch')).toContainText('Leftovers');
  await expect(cells(page, 'Wednesday dinner')).toContainText('×1¼');
  await expect(screenOf(page)).toContainText('18 meals are not planned.');
  await cells(page, 'Wednesday dinner').click();
  await expect(page).toHaveURL(`/recipes/${KORMA}?servings=3&portion=1.25&leftovers=2`);
  await button(screenOf(page), 'Back').click();
  await cells(page, 'Thursday lunch').click();
  await expect(screenOf(page)).toContainText(/Leftovers from Wednesday.+ 74\s°C \/ 165\s°F/);
});

test('Today says what to make tonight for tomorrow', async ({ page, joinToEat }) => {
  await joinToEat({ path: '/', slots: [slot(4, 'breakfast', 'bircher-muesli')] });
  await button(screenOf(page), /^Make tonight, for tomorrow Bircher/).click();
  await expect(screenOf(page)).toContainText('+ 4 h to chill');
});

test('an allergen in the member’s own plan is flagged until it is swapped', async ({
  page,
  joinToEat,
}) => {
  const slots = [slot(5, 'snack', 'greek-yoghurt-with-honey-and-walnuts')];
  await joinToEat({ path: '/eat', slots, restrictions: { allergens: ['treeNut'] } });
  const screen = screenOf(page);
  await expect(cells(page, 'Friday snack')).toContainText('Contains tree nuts');
  await button(screen, 'Fix').click();
  const picker = page.getByRole('dialog', { name: 'Swap Friday snack' });
  await button(picker, / kcal/).first().click();
  await button(screen, 'Back').click();
  await expect(cells(page, 'Friday snack')).not.toContainText('Contains');
  await expect(button(screen, 'Fix')).toBeHidden();
});

test('in preview a locked meal opens the paywall, and a bad week falls back', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path: '/eat?week=2025-02-31', access: 'expired' });
  await expect(screenOf(page)).toContainText('This week');
  await expect(screenOf(page)).toContainText(/\d+ of these meals are locked in preview/);
  await button(screenOf(page), /\. Locked$/)
    .first()
    .click();
  await expect(page).toHaveURL(/\/paywall/);
});

test('a week that was shopped for holds until the member fits it again', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path: '/eat', hasTargets: true });
  const screen = screenOf(page);
  await expect(cells(page)).toHaveCount(28);
  const shopped = await cells(page).allTextContents();
  await button(screen, 'Shopping list').click();
  await button(screen, 'Make my list').click();
  await button(screen, 'Back').click();
  await button(screen, /^Fitted to/).click();
  await button(page, 'Targets and tastes').click();
  for (let step = 0; step < 4; step++) await button(screen, 'Increase calories').click();
  await button(screen, 'Back').click();

  await expect(screen).toContainText('Your target is 1,800 kcal a day');
  await expect(cells(page)).toHaveText(shopped);
  await button(screen, 'Fit again').click();
  await expect(screen).toContainText('Fitted to 1,800 kcal a day');
  await expect(cells(page)).not.toHaveText(shopped);
});

test('targets are explained and adjustable, and the week follows the settings', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path: '/eat', hasTargets: true });
  const screen = screenOf(page);
  await button(screen, /^Fitted to 1,600 kcal a day/).click();
  await button(page, 'Targets and tastes').click();
  await expect(screen).toContainText('You burn about 2,000 kcal a day, so eating 400 less');
  for (let step = 0; step < 8; step++) await button(screen, 'Decrease calories').click();
  await expect(button(screen, 'Decrease calories')).toBeDisabled();
  await expect(screen.getByRole('group', { name: 'Calories' })).toContainText('1,200');
  await button(screen, 'Use the suggested targets').click();
  await button(screen, 'Increase calories').click();

  await screen.getByLabel('Find a food to avoid').fill('garlik');
  const garlic = screen.getByRole('checkbox', { name: 'garlic', exact: true });
  await garlic.click();
  await expect(garlic).toBeChecked();
  await button(screen, 'Back').click();
  await button(screen, /^Fitted to 1,650 kcal a day/).click();
  await expect(page.getByRole('dialog')).toContainText('Avoids a food you dislike');

  await button(page, 'Targets and tastes').click();
  await screen.getByRole('switch', { name: 'Fit meals to my targets' }).click();
  await button(screen, 'Back').click();
  await expect(screen).toContainText('Your target is 1,650 kcal a day');
  await expect(cells(page).filter({ hasText: '×' })).toHaveCount(0);
});

test('without body figures there is no target, and the screen says what to add', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path: '/nutrition', profile: { sex: 'male' } });
  await expect(screenOf(page)).toContainText('Add your birth year, height and weight');
  await button(page, 'Add my figures').click();
  await expect(page).toHaveURL('/settings/body');
});
