import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createMember, newEmail, STAFF_EMAIL } from '../tools/testing/apiMember';
import { fillRoutes, routesIn, WORKOUT_ROUTES } from '../tools/testing/routes';
import { startServerProcess } from '../tools/testing/serverProcess';
import { openAs } from '../tools/testing/signedInPage';
import { button, expect, screenOf, test as base } from './testing/fixtures';
import { activate, expectArrival, tabTo } from './testing/keyboard';
import { finishEarly, skipButton, startAtMainWork } from './testing/workout';

// The tour posts to the feed and needs a coach who is new, so it has a server apart from the others.
const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
});

const VISITED_ON_THE_WAY = ['/welcome', '/onboarding', ...WORKOUT_ROUTES];

async function expectAccessible(page: Page, where: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect.soft(page, where).toHaveTitle(/. · Home Workout Meal Plan$/);
  // The legacy mode saves opening a second page for each check, and the app has no frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const faults = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(faults, where).toEqual([]);
}

/** Goes to an address without loading the page again. */
async function visit(page: Page, address: string) {
  const previous = await screenOf(page).elementHandle();
  await page.evaluate((path) => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await expect
    .poll(() => screenOf(page).evaluate((main, old) => main === old, previous))
    .toBe(false);
}

async function checkSheet(page: Page, opener: string) {
  await button(page, opener).click();
  await page.getByRole('dialog').waitFor();
  await expectAccessible(page, opener);
  await page.keyboard.press('Escape');
}

test('axe finds nothing serious on any route', async ({ page, server }) => {
  test.slow();
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');
  await page.getByLabel('Email').waitFor();
  await expectAccessible(page, '/welcome');

  const coach = await createMember(server, { email: STAFF_EMAIL, profile: null });
  const addressOf = await fillRoutes(coach);
  await openAs(page, server.url, coach);
  for (let step = 1; step <= 7; step += 1) {
    await page.getByText(`Step ${step} of 7`).waitFor();
    await expectAccessible(page, `/onboarding, step ${step}`);
    await button(page, /^(Next|Start plan)$/).click();
  }

  await button(page, 'Start workout').waitFor();
  for (const route of routesIn('app').filter((each) => !VISITED_ON_THE_WAY.includes(each))) {
    if (route !== '/') await visit(page, addressOf(route));
    await expectAccessible(page, route);
  }

  await visit(page, '/shopping');
  await button(page, 'Make my list').click();
  await button(page, 'Hide ticked').waitFor();
  await expectAccessible(page, '/shopping, with a list');
  await checkSheet(page, 'Add item');
  await checkSheet(page, 'Choose plan and days');

  await visit(page, addressOf('/workouts/[id]'));
  await startAtMainWork(page);
  await expectAccessible(page, '/player');
  await button(page, 'Log set').click();
  await checkSheet(page, 'Workout options');
  await finishEarly(page);
  await expectAccessible(page, '/log');
  await checkSheet(page, 'Discard workout');
});

test('the main path works by keyboard alone', async ({ page, server }) => {
  const { keyboard } = page;
  const email = newEmail();
  const code = server.nextCodeFor(email);
  await page.goto('/');
  await expectArrival(page, /^Train today/);
  await tabTo(page.getByLabel('Email'));
  await keyboard.type(`${email}\n`);
  await expect(page.getByLabel('Six-digit code')).toBeFocused();
  await keyboard.type(`${await code}\n`);

  await expectArrival(page, 'What’s your goal?');
  await activate(page.getByRole('radio', { name: 'Get stronger' }), 'Space');
  for (let step = 1; step <= 6; step += 1) {
    await page.getByText(`Step ${step} of 7`).waitFor();
    if (step > 1) await expectArrival(page, /./);
    await activate(button(page, 'Next'));
  }
  await expectArrival(page, 'Your plan');
  await activate(button(page, 'Start plan'));
  await expectArrival(page, 'Open everything');
  await activate(button(page, 'Start 7-day free trial'));

  await expectArrival(page, 'Today');
  await activate(button(page, 'Start workout'));
  await skipButton(page).waitFor();
  await expectArrival(page, /./);
  while (!(await button(page, 'Log set').isVisible())) await activate(skipButton(page));
  await activate(button(page, 'Log set'), 'Space');
  await activate(button(page, 'Workout options'));
  await activate(button(page, /^Finish early/));
  await expectArrival(page, 'Log session');
  await activate(page.getByRole('radio', { name: 'RPE 7', exact: true }), 'Space');
  await activate(button(page, 'Save workout'));

  await expect(page).toHaveTitle(/^Today/);
  await activate(page.getByRole('tab', { name: 'Eat' }));
  await expectArrival(page, 'Eat');
  const breakfast = button(screenOf(page), /breakfast/i).first();
  await activate(breakfast);
  await button(page, 'Start cooking').waitFor();
  await expectArrival(page, /./);
  await activate(button(page, 'Back'));
  await expect(breakfast).toBeFocused();

  await activate(button(page, 'Shopping list'));
  await expectArrival(page, 'Shopping list');
  await activate(button(page, 'Add item'));
  await expect(page.getByLabel('Item', { exact: true })).toBeFocused();
  await keyboard.press('Escape');
  await expect(button(page, 'Add item')).toBeFocused();
  await activate(button(page, 'Make my list'));
  const firstLine = screenOf(page).getByRole('checkbox').first();
  await activate(firstLine, 'Space');
  await expect(firstLine).toBeChecked();
});
