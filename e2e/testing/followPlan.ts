import type { Locator, Page } from '@playwright/test';
import { button, expect, screenOf } from './fixtures';

// These need `page.clock.install()` before the app is opened.

export function planDayOnToday(page: Page, week: number, day: number): Locator {
  return button(screenOf(page), new RegExp(`^Week ${week} · Day ${day} `));
}

export function streakOf(page: Page, days: number): Locator {
  return button(page, days === 1 ? 'Streak: 1 day' : `Streak: ${days} days`);
}

export async function saveLog(page: Page, rpe: number) {
  await page.getByRole('radio', { name: `RPE ${rpe}`, exact: true }).click();
  await button(page, 'Save workout').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
}

/** Lets the timed steps run out and logs counted sets as suggested, until the log opens. */
export async function playWorkout(page: Page, { mostSets = Infinity } = {}) {
  const logSet = button(page, 'Log set');
  const save = button(page, 'Save workout');
  await button(page, 'Workout options').waitFor();
  for (let sets = 0; sets < mostSets; sets += 1) {
    await page.clock.fastForward('25:00');
    await logSet.or(save).waitFor();
    if (await save.isVisible()) return;
    await logSet.click();
  }
  await button(page, 'Workout options').click();
  await button(page, /^Finish early/).click();
}
