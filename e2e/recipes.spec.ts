import type { Locator, Page } from '@playwright/test';
import { addRecipes } from './testing/extraRecipes';
import { button, expect, screenOf } from './testing/fixtures';
import { slot, test } from './testing/mealWeeks';

// Playwright can't intercept what a service worker fetches.
test.use({ serviceWorkers: 'block' });

const PORRIDGE = '/recipes/classic-porridge';

function amountOf(page: Page, name: string): Locator {
  const ingredient = screenOf(page)
    .getByRole('listitem')
    .filter({ hasText: new RegExp(`^${name}`) });
  return ingredient.locator('> :last-child');
}

function tiles(page: Page, title = ''): Locator {
  return screenOf(page).getByRole('button', { name: new RegExp(`^${title}.*kcal`) });
}

async function chooseFilter(page: Page, filter: string, option: string): Promise<void> {
  await button(screenOf(page), filter).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

test('Acceptance check 3: Portion scaling', async ({ page, joinToEat }) => {
  await joinToEat({ path: PORRIDGE, profile: { householdSize: 2 } });
  await expect(amountOf(page, 'oats')).toHaveText('200 g');
  await button(page, 'Increase servings').click({ clickCount: 3 });
  await expect(page.getByRole('group', { name: 'Servings' })).toContainText('5');
  await expect(amountOf(page, 'oats')).toHaveText('500 g');
});

test('a recipe opens at its slot’s servings, with the same macros', async ({ page, joinToEat }) => {
  const ingredients = [{ foodId: 'red-lentils', qty: 300 }];
  await addRecipes(page, [{ id: 'dal', baseServings: 4, ingredients }]);
  await joinToEat({ path: '/', profile: { householdSize: 4 }, slots: [slot(3, 'dinner', 'dal')] });
  await button(screenOf(page), /^Dinner dal/).click();
  await expect(amountOf(page, 'dried red lentils')).toHaveText('150 g');
  const calories = screenOf(page).getByRole('group', { name: /^Calories/ });
  const perServing = (await calories.textContent()) ?? '';
  await button(page, 'Increase servings').click({ clickCount: 2 });
  await expect(amountOf(page, 'dried red lentils')).toHaveText('300 g');
  await expect(calories).toHaveText(perServing);
});

test('the own plate and leftovers reach the cooking view, which keeps the screen awake', async ({
  page,
  joinToEat,
}) => {
  await page.addInitScript(() => {
    const mark = (state: string): void =>
      document.documentElement.setAttribute('data-awake', state);
    const request = async (): Promise<object> => {
      mark('yes');
      return { release: () => mark('no') };
    };
    Object.defineProperty(navigator, 'wakeLock', { value: { request } });
  });
  await joinToEat({
    path: `${PORRIDGE}?servings=2&portion=1.5&leftovers=2`,
    profile: { units: 'imperial' },
  });
  await expect(screenOf(page)).toContainText('These amounts make 4½ servings');
  await expect(amountOf(page, 'oats')).toHaveText('15.9 oz');
  await page.getByRole('switch', { name: /^Cook extra/ }).click();

  await button(page, 'Start cooking').click();
  await expect(page.locator('html')).toHaveAttribute('data-awake', 'yes');
  await button(page, 'Next').click();
  await expect(screenOf(page)).toContainText('Step 1 of 3');
  await expect(amountOf(page, 'oats')).toHaveText('8.8 oz');
  await expect(amountOf(page, 'honey')).toHaveCount(0);
  await button(page, 'Next').click({ clickCount: 2 });
  await button(page, 'Done').click();
  await expect(button(page, 'Start cooking')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-awake', 'no');
});

test('search forgives accents and typos, and the filters narrow it', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path: '/recipes', restrictions: { allergens: ['milk'] } });
  const search = page.getByLabel('Search by name or ingredient');
  await search.fill('jalapeno');
  await expect(tiles(page).first()).toContainText(/jalapeño/i);
  await search.fill('porrdige honey');
  await expect(tiles(page, 'Classic porridge')).toContainText('Contains milk');
  await page.getByRole('checkbox', { name: 'Suits my household' }).click();
  await expect(tiles(page, 'Classic porridge')).toHaveCount(0);

  await search.fill('korma');
  await chooseFilter(page, 'Diet', 'Vegan');
  await chooseFilter(page, 'Meal', 'Dinner');
  await expect(tiles(page, 'Quick lentil and spinach korma')).toBeVisible();
  await chooseFilter(page, 'Time', 'Up to 10 min');
  await expect(screenOf(page)).toContainText('No recipe matches');
  await button(page, 'Show all recipes').click();
  await expect(search).toHaveValue('');
  await expect(screenOf(page)).toContainText(/\d{3} recipes/);
});

test('a recipe warns of an allergen, and can be kept and planned', async ({ page, joinToEat }) => {
  const member = await joinToEat({
    path: PORRIDGE,
    restrictions: { allergens: ['milk'] },
    slots: [],
  });
  await expect(screenOf(page)).toContainText('Contains milk, which your household avoids.');
  await button(page, 'Add to favourites').click();
  await button(page, 'Increase servings').click();
  await button(page, 'Add to plan').click();
  await page.getByRole('checkbox', { name: /Friday,? 7 November/ }).click();
  await page.getByRole('radio', { name: 'Snack' }).click();
  await button(page, 'Add for 3 servings').click();
  await expect
    .poll(() => member.records('mealPlan'))
    .toMatchObject([{ slots: [slot(5, 'snack', 'classic-porridge', { servings: 3 })] }]);

  await page.goto('/recipes');
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await expect(tiles(page)).toHaveText([/^Classic porridge/]);
});

test('in preview the open recipes come first, and the rest open the Paywall', async ({
  page,
  joinToEat,
}) => {
  await joinToEat({ path: '/recipes', access: 'none' });
  await expect(screenOf(page)).toContainText('10 open in preview');
  await expect(tiles(page).first()).not.toHaveAccessibleName(/Locked/);
  await page.getByLabel('Search by name or ingredient').fill('moussaka');
  await expect(tiles(page, 'Lentil moussaka')).toHaveAccessibleName(/Locked/);
  await tiles(page, 'Lentil moussaka').click();
  await expect(page).toHaveURL(/\/paywall/);
  await page.goto('/recipes/lentil-moussaka/cook');
  await expect(page).toHaveURL(/\/paywall/);
  await page.goto('/recipes/no-such-dish');
  await expect(screenOf(page)).toContainText('Nothing here');
});

test('a scrolled library waits behind a recipe as it was, and typing keeps the field', async ({
  joinToEat,
  page,
}) => {
  await joinToEat({ path: '/recipes' });
  await tiles(page).first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(screenOf(page).getByRole('status')).not.toBeInViewport();

  await tiles(page).nth(2).dispatchEvent('click');
  await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
  await button(page, 'Increase servings').click();
  expect(await page.locator('button', { hasText: /kcal/ }).count()).toBeLessThan(40);
  await button(page, 'Back').click();
  await expect(screenOf(page).getByRole('status')).not.toBeInViewport();

  const search = page.getByLabel('Search by name or ingredient');
  await search.pressSequentially('oats', { delay: 150 });
  await expect(search).toHaveValue('oats');
  await expect(screenOf(page).getByRole('status')).toBeInViewport();
});
