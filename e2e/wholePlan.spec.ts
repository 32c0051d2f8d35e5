import type { Page } from '@playwright/test';
import { DAY_MS, orderedPlanDays, type Plan, type PlanDay, planDayKey } from '#domain';
import { createMember } from '../tools/testing/apiMember';
import { openAs } from '../tools/testing/signedInPage';
import { button, expect, screenOf, test } from './testing/fixtures';
import { planDayOnToday, playWorkout, saveLog, streakOf } from './testing/followPlan';

const HOUR_MS = 3_600_000;
const MISSED = { before: 'w2d3', days: 3 };
const PAUSED = { on: 'w5d2', days: 10 };
const OFFLINE = { from: 'w7d1', until: 'w8d1' };
/** The days from the end of the pause to the end of the plan. */
const LAST_RUN = 55;

async function wakeUp(page: Page, daysLater = 1) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(daysLater * DAY_MS - (now % DAY_MS) + 8 * HOUR_MS);
}

async function missDays(page: Page, { week, day }: PlanDay) {
  await expect(streakOf(page, 9)).toBeVisible();
  await wakeUp(page, MISSED.days);
  await expect(streakOf(page, 0)).toBeVisible();
  await expect(planDayOnToday(page, week, day)).toContainText('Welcome back');
}

async function takeABreak(page: Page, { week, day }: PlanDay) {
  await button(page, /^Build Strength, week/).click();
  await button(page, 'Pause').click();
  await button(page, 'Back').click();
  await wakeUp(page, PAUSED.days);
  await expect(streakOf(page, 0)).toBeVisible();
  await expect(planDayOnToday(page, week, day)).toContainText('Plan paused');
  await button(page, 'Resume plan').click();
}

test('a member follows a whole plan to its end', async ({ page, context, server }) => {
  test.setTimeout(240_000);
  const member = await createMember(server);
  member.signIn.entitlement = await member.call('POST', '/billing/local/purchase', {
    product: 'annual',
  });
  const { items } = await member.call<{ items: Plan[] }>('GET', '/plans');
  const days = items.filter(({ id }) => id === 'strength').flatMap(orderedPlanDays);
  const workoutDays = days.filter(({ isRest }) => !isRest).map(planDayKey);
  const syncedDays = async () => (await member.records('sessionLog')).map(({ planDay }) => planDay);

  await page.clock.install({ time: new Date().setUTCHours(8, 0, 0, 0) });
  await openAs(page, server.url, member);
  await button(page, 'Start plan').click();

  for (const day of days) {
    const key = planDayKey(day);
    await expect(planDayOnToday(page, day.week, day.day)).toBeVisible();
    await expect(planDayOnToday(page, day.week, day.day)).not.toContainText('· Tomorrow');
    if (key === MISSED.before) await missDays(page, day);
    if (key === PAUSED.on) await takeABreak(page, day);
    if (key === OFFLINE.from) await context.setOffline(true);
    if (key === OFFLINE.until) {
      await expect(screenOf(page).getByText(/^Offline\. \d+ changes/)).toBeVisible();
      expect(await syncedDays()).not.toContain(OFFLINE.from);
      await context.setOffline(false);
    }

    if (!day.isRest) {
      await button(page, 'Start workout').click();
      await playWorkout(page, { mostSets: 1 });
      await saveLog(page, 6);
    } else if (day.day === 7) {
      // The other rest days are left to end at midnight.
      await button(page, 'Rest done').click();
      await expect(screenOf(page).getByText('Rest day done')).toBeVisible();
    }
    await wakeUp(page);
  }

  await expect.poll(async () => (await syncedDays()).sort()).toEqual(workoutDays.toSorted());
  await page.reload();
  await expect(button(page, /^Plan completed Build Strength/)).toContainText(
    `All 12 weeks, in ${days.length + MISSED.days + PAUSED.days} days`,
  );
  await expect(streakOf(page, LAST_RUN)).toBeVisible();
  await expect(
    screenOf(page)
      .getByText(/^\+\d+%$/)
      .first(),
  ).toBeVisible();

  await button(page, 'Start Lean and Fit').click();
  await expect(planDayOnToday(page, 1, 1)).toContainText('Base Circuit A');
});
