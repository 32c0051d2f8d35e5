import type { Page } from '@playwright/test';
import { newEmail } from '../tools/testing/apiMember';
import { button, expect, openTab, screenOf, test } from './testing/fixtures';
import { planDayOnToday, playWorkout, saveLog, streakOf } from './testing/followPlan';
import { continueTo, signInByCode } from './testing/signIn';

const DAY_ONE = '/workouts/strength-foundation-a?plan=strength&day=w1d1';

function choose(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

function exerciseRow(page: Page, name: string) {
  return button(screenOf(page), new RegExp(`^(Swapped [a-z ]+)?${name} \\d`, 'i'));
}

async function filterBy(page: Page, filter: string, option: string) {
  await button(page, filter).click();
  await choose(page, option);
}

test('Acceptance check 1: Enrollment', async ({ page, server }) => {
  await page.goto('/');
  await signInByCode(page, server, newEmail());
  await continueTo(page, 'Your plan');
  await button(page, 'Start plan').click();
  await button(page, 'Close').click();

  await expect(planDayOnToday(page, 1, 1)).toBeVisible();
  await expect(button(page, 'Start workout')).toBeInViewport({ ratio: 1 });
});

test('Acceptance check 2: Plan advance', async ({ page, join }) => {
  await page.clock.install({ time: new Date().setUTCHours(6, 0, 0, 0) });
  await join();
  await button(page, 'Start plan').click();
  await expect(streakOf(page, 0)).toBeVisible();
  await planDayOnToday(page, 1, 1).click();
  await button(page, 'Start workout').click();
  await playWorkout(page);
  await saveLog(page, 7);

  await expect(planDayOnToday(page, 1, 2)).toBeVisible();
  await expect(streakOf(page, 1)).toBeVisible();

  await test.step('a second plan workout that day gets a word of advice', async () => {
    await button(page, 'Rest done').click();
    await expect(planDayOnToday(page, 1, 3)).toBeVisible();
    await expect(streakOf(page, 1)).toBeVisible();
    await button(page, 'Start it today').click();
    await expect(page.getByRole('dialog', { name: 'You have trained today' })).toBeVisible();
    await button(page, 'Train anyway').click();
    await button(page, 'Pause and leave').click();
    await expect(button(page, 'Resume workout')).toBeVisible();
  });

  await test.step('the log shows in the history of its exercises', async () => {
    await page.goto(DAY_ONE);
    await button(page, /Aim for/)
      .first()
      .click();
    await expect(screenOf(page).getByText('Most reps', { exact: true })).toBeVisible();
  });
});

test('Acceptance check 7: Paywall', async ({ page, join }) => {
  await join({ access: 'expired', path: '/train' });
  await button(page, /^Build Strength/).click();
  await expect(page.getByRole('heading', { name: 'Week 1 · Foundation' })).toBeVisible();
  await choose(page, 'Week 2, locked');
  await expect(button(page, 'Restore purchase')).toBeVisible();

  for (const link of [
    '/plans/strength?week=2',
    DAY_ONE.replace('w1d1', 'w2d1'),
    '/workouts/twenty-ten',
  ]) {
    await page.goto(link);
    await expect(page).toHaveURL(/\/paywall/);
  }
  await page.goto(DAY_ONE);
  await expect(button(page, 'Start workout')).toBeEnabled();
});

test('switching and restarting ask first, and keep the earlier runs', async ({ page, join }) => {
  const member = await join();
  await button(page, 'Start plan').click();
  await openTab(page, 'Train');
  await button(page, /^Lean and Fit/).click();
  await button(page, 'Switch to this plan').click();
  await button(page, 'Cancel').click();
  await button(page, 'Switch to this plan').click();
  await button(page, 'Switch plan').click();
  await expect(planDayOnToday(page, 1, 1)).toContainText('Base Circuit A');

  await button(page, /^Lean and Fit, week 1/).click();
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume plan')).toBeVisible();
  await button(page, 'Restart').click();
  await button(page, 'Restart from day 1').click();
  await expect(button(page, 'Start workout')).toBeVisible();
  await expect.poll(async () => (await member.records('enrollment')).length).toBe(3);
});

test('a workout adapts to the place, the time and the swaps', async ({ page, join }) => {
  await join({ profile: { level: 'intermediate', equipment: ['dumbbells'] } });
  await button(page, 'Start plan').click();
  await planDayOnToday(page, 1, 1).click();
  await expect(screenOf(page)).not.toContainText(/Barbell|Bench|Machine/);

  await choose(page, 'Gym today');
  await page.getByRole('switch', { name: /^20-minute version/ }).click();
  await button(page, 'Swap Barbell Back Squat').click();
  await button(page, /^Hack Squat/).click();
  await expect(exerciseRow(page, 'Hack Squat')).toContainText('Swapped today');
  await button(page, 'Swap Barbell Bench Press').click();
  await choose(page, 'For good');
  await button(page, /^Easier Dumbbell Bench Press/i).click();
  await button(page, 'Back').click();
  await expect(planDayOnToday(page, 1, 1)).toContainText(/\D(1\d|20) min · .*Machine/);

  await page.goto(DAY_ONE);
  await expect(exerciseRow(page, 'Hack Squat')).toContainText('Swapped today');
  await button(page, 'Undo the swap to Dumbbell Bench Press').click();
  await expect(exerciseRow(page, 'Barbell Bench Press')).toBeVisible();
});

test('a beginner at home gets a gym workout without its kit, and easier swaps first', async ({
  page,
  join,
}) => {
  await join({ profile: { level: 'beginner', equipment: [] }, path: '/workouts/barbell-basics' });
  await expect(page.getByRole('radio', { name: 'Home today' })).toBeChecked();
  await expect(screenOf(page).getByText('No equipment', { exact: true })).toBeVisible();
  await button(page, 'Swap Incline Push-Up').click();
  await expect(button(page, /^(Easier|Harder) /i)).toContainText(['Wall Push-Up', 'Knee Push-Up']);
});

test('the library filters workouts and finds a mistyped exercise', async ({ page, join }) => {
  await join({ path: '/train' });
  await choose(page, 'Workouts');
  await page.getByRole('checkbox', { name: 'HIIT' }).click();
  await filterBy(page, 'Equipment', 'Kettlebell');
  await filterBy(page, 'Location', 'Home');
  await expect(screenOf(page).getByRole('status')).toHaveText('1 workout');
  await expect(button(page, /Kettlebell Engine/)).toBeVisible();

  await choose(page, 'Exercises');
  await page.getByLabel('Search exercises').fill('goblet sqaut');
  await filterBy(page, 'Muscle', 'Chest');
  await expect(screenOf(page).getByText('No matches')).toBeVisible();
  await filterBy(page, 'Chest', 'Quads');
  await button(page, /^Dumbbell Goblet Squat/).click();
  await expect(page.getByRole('heading', { name: 'Muscles worked' })).toBeVisible();
  await button(page, /^Harder/i).click();
  await expect(page.getByRole('heading', { name: 'Dumbbell Front Squat' })).toBeVisible();
});
