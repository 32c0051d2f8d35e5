import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { MemberOptions } from '../tools/testing/apiMember';
import { button, expect, screenOf, test } from './testing/fixtures';
import {
  expectDemoToPlay,
  finishEarly,
  listen,
  saveWorkout,
  startAtMainWork,
} from './testing/workout';

const profile: MemberOptions['profile'] = { level: 'intermediate', equipment: ['dumbbells'] };
const LIFTING = { profile, path: '/workouts/dumbbell-full-body' };
const INTERVALS = { profile, path: '/workouts/core-and-cardio' };
const SQUAT = 'Dumbbell Goblet Squat';
const DAY_MS = 86_400_000;

function squatLog(weightKg: number) {
  const completedAt = new Date(Date.now() - 2 * DAY_MS).toISOString();
  const set = { exerciseId: 'dumbbell-goblet-squat', reps: 8, weightKg };
  return {
    ...{ workoutId: 'dumbbell-full-body', date: completedAt.slice(0, 10), completedAt },
    ...{ durationSec: 1800, rpe: 7, entries: [1, 2].map((number) => ({ ...set, set: number })) },
  };
}

async function typeWeight(page: Page, weight: string) {
  await button(page, /(weight|kg|lb)\. Type another number$/).click();
  await page.getByLabel('Weight', { exact: true }).fill(weight);
  await button(page, 'Done').click();
}

async function stopTheClock(page: Page) {
  await button(page, 'Start workout').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
}

async function expectWholeAndAccessible(page: Page) {
  const overflows = await screenOf(page).evaluate((main) =>
    [...main.querySelectorAll('div')].some(
      (part) =>
        getComputedStyle(part).overflowY === 'auto' && part.scrollHeight > part.clientHeight + 1,
    ),
  );
  expect(overflows).toBe(false);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );
}

test('one tap logs a set as suggested on a small phone, and a new best is called out', async ({
  page,
  join,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const member = await join(LIFTING);
  await member.save('sessionLog', 'earlier', squatLog(20));
  await page.reload();
  await expect(screenOf(page).getByText('20 kg').first()).toBeVisible();
  await startAtMainWork(page);
  await expect(screenOf(page).getByText('Last time: 20 kg × 8, 8')).toBeVisible();
  await expect(screenOf(page).getByText('Aim for a little more than last time.')).toBeVisible();
  await expectWholeAndAccessible(page);

  await button(page, 'Log set').click();
  await expect(screenOf(page).getByText(/1 of 19 sets/)).toBeVisible();
  await expectWholeAndAccessible(page);
  await finishEarly(page);
  await expect(page.getByText('20 kg × 10, up from 20 kg × 8')).toBeVisible();

  await saveWorkout(page);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await button(screenOf(page), /20 kg × 10 Up from 20 kg × 8/).click();
  await expect(screenOf(page).getByText('27 kg', { exact: true }).first()).toBeVisible();
});

test('the next weight is typed while the rest runs on, and a slip is questioned', async ({
  page,
  join,
}) => {
  await page.clock.install();
  await join({ ...LIFTING, profile: { ...profile, units: 'imperial' } });
  await stopTheClock(page);
  await startAtMainWork(page);
  await button(page, 'Log set').click();
  await button(page, 'Change the next set').click();
  const weight = page.getByLabel('Weight', { exact: true });
  await weight.fill('550');
  await button(page, 'Done').click();
  await expect(page.getByText(/^550 lb is far more than usual/)).toBeVisible();
  await page.clock.fastForward('05:00');
  await weight.fill('55');
  await button(page, 'Done').click();
  await expect(button(page, /^Per dumbbell: 55 lb/)).toBeVisible();
  await expect(button(page, 'Log set')).toBeVisible();
});

test('killed after four sets, it resumes at the fifth with the entered weights', async ({
  page,
  join,
}) => {
  await join(LIFTING);
  await startAtMainWork(page);
  await typeWeight(page, '22,5');
  for (let set = 1; set <= 4; set += 1) {
    if (set === 4) await button(page, 'Increase weight').click();
    await button(page, 'Log set').click();
    await button(page, 'Skip').click();
  }
  await expectDemoToPlay(page);
  await page.goto('/');
  await button(page, 'Resume workout').click();
  await expect(screenOf(page).getByText(/4 of 19 sets/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Single-Arm Dumbbell Row' })).toBeVisible();
  await button(page, 'Resume').click();

  await finishEarly(page);
  await expect(page.getByLabel(`${SQUAT}, set 3: weight`)).toHaveValue('22.5');
  await expect(page.getByLabel(`${SQUAT}, set 4: weight`)).toHaveValue('24');
});

test('a workout left days ago shows its date, and can be discarded from Today', async ({
  page,
  join,
}) => {
  await join(LIFTING);
  await startAtMainWork(page);
  await page.clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await page.goto('/');
  await expect(screenOf(page)).toContainText('Left on');
  await button(page, 'Discard workout').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Start plan')).toBeVisible();
});

test.describe('with no service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('an exercise with no video or poster shows its form tips', async ({ page, join }) => {
    await page.route('**/api/exercises', async (route) => {
      const response = await route.fetch({
        headers: { ...route.request().headers(), 'if-none-match': '' },
      });
      const items = (await response.json()).items.map((item: object) => ({
        ...item,
        videoKey: null,
        posterKey: null,
      }));
      await route.fulfill({ headers: { etag: response.headers().etag }, json: { items } });
    });
    await join(LIFTING);
    await startAtMainWork(page);
    await expect(screenOf(page)).toContainText('No video yet');
    await expect(button(page, 'Try again')).toHaveCount(0);
  });
});

test('locked 10 s into 40 s of work and unlocked at 50 s, it is in the rest with no old cues', async ({
  page,
  join,
}) => {
  const { cues } = await listen(page);
  await page.clock.install();
  await join(INTERVALS);
  await stopTheClock(page);
  await startAtMainWork(page);
  const clock = page.getByRole('timer');
  await expect(clock).toHaveText('0:40');
  await expect.poll(() => cues.at(-1)).toBe('start');
  await page.clock.runFor(10_000);
  await expect(clock).toHaveText('0:30');

  cues.length = 0;
  await page.clock.fastForward(40_000);
  await expect(screenOf(page).getByText('Rest', { exact: true })).toBeVisible();
  await expect(clock).toHaveText('0:10');
  await expect(clock).toHaveCSS('color', 'rgb(255, 169, 77)');
  await page.clock.runFor(7100);
  await expect.poll(() => cues).toEqual(['three']);

  await button(page, '+15 s').click();
  await expect(clock).toHaveText('0:18');
  await button(page, 'Pause').click();
  await page.clock.fastForward(60_000);
  await expect(clock).toHaveText('0:18');
});

test('finishing 20 s into a rest leaves no later cue or buzz', async ({ page, join }) => {
  const heard = await listen(page);
  await page.clock.install();
  await join(LIFTING);
  await stopTheClock(page);
  await startAtMainWork(page);
  await button(page, 'Log set').click();
  await expect.poll(() => heard.cues.at(-1)).toBe('rest');
  await page.clock.runFor(20_000);
  await page.clock.resume();
  await finishEarly(page);

  const before = structuredClone(heard);
  expect(before.buzzes).not.toEqual([]);
  await page.clock.runFor(75_000);
  await saveWorkout(page);
  expect(heard).toEqual(before);
});

test('a failed video shows the form tips and a retry, and the workout goes on', async ({
  page,
  join,
}) => {
  await page.route('**/api/media/demos/*', (route) => route.fulfill({ body: 'not a video' }));
  await join(LIFTING);
  await startAtMainWork(page);
  await expect(page.getByText('The video didn’t load.')).toBeVisible();
  await expect(page.getByText(/^Hold one dumbbell upright/)).toBeVisible();
  await button(page, 'Log set').click();
  await expect(screenOf(page).getByText(/1 of 19 sets/)).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expectDemoToPlay(page);
});

test('muted, a member goes back, swaps an exercise and discards the workout', async ({
  page,
  join,
}) => {
  const { cues } = await listen(page);
  const member = await join(LIFTING);
  await startAtMainWork(page);
  await expect.poll(() => cues.at(-1)).toBe('start');
  await button(page, 'Mute voice').click();
  cues.length = 0;
  await button(page, 'Log set').click();
  await button(page, 'Previous set').click();
  await expect(screenOf(page).getByText(/0 of 19 sets/)).toBeVisible();

  await button(page, 'Swap').click();
  await button(page.getByRole('dialog'), /Bodyweight Squat/).click();
  await expect(page.getByRole('heading', { name: 'Bodyweight Squat' })).toBeVisible();
  await expect(button(page, 'Pause')).toBeVisible();
  await expectDemoToPlay(page);
  expect(cues).toEqual([]);

  await button(page, 'Workout options').click();
  await button(page, 'Discard workout').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(button(page, 'Resume workout')).toBeHidden();
  expect(await member.records('sessionLog')).toEqual([]);
});

test('the log names each limit beside its field, and a reload loses nothing', async ({
  page,
  join,
}) => {
  const member = await join({ ...LIFTING, profile: { ...profile, units: 'imperial' } });
  await button(page, 'Start workout').click();
  await finishEarly(page);
  await button(page, `Add set to ${SQUAT}`).click();
  await page.getByLabel(`${SQUAT}, set 1: weight`).fill('45');
  for (let set = 2; set <= 21; set += 1) await button(page, `Add set to ${SQUAT}`).click();
  await expect(page.getByText('An exercise can have at most 20 sets.')).toBeVisible();
  await button(page, `Remove set 20 of ${SQUAT}`).click();
  const reps = page.getByLabel(`${SQUAT}, set 1: reps`);
  await reps.fill('201');
  await button(page, 'Save workout').click();
  await expect(page.getByText('Enter a number from 0 to 200.')).toBeVisible();
  await expect(page.getByText('Choose how hard it was, from 1 to 10.')).toBeVisible();

  await page.reload();
  await expect(reps).toHaveValue('201');
  await reps.fill('200');
  await saveWorkout(page, 10);
  await expect.poll(() => member.records('sessionLog')).toHaveLength(1);
  const [log] = await member.records('sessionLog');
  expect(log).toMatchObject({ rpe: 10, entries: { 0: { reps: 200, weightKg: 45 * 0.45359237 } } });
  expect(log?.entries).toHaveLength(19);
});

test('a saved log can be corrected, deleted and brought back', async ({ page, join }) => {
  const member = await join();
  await member.save('sessionLog', 'earlier', squatLog(20));
  await page.goto('/logs/earlier');
  await page.getByLabel(`${SQUAT}, set 2: weight`).fill('18');
  await button(page, 'Save changes').click();
  const corrected = [{ entries: [{ weightKg: 20 }, { weightKg: 18 }] }];
  await expect.poll(() => member.records('sessionLog')).toMatchObject(corrected);

  // A phone's browser at 200% zoom.
  await page.setViewportSize({ width: 195, height: 422 });
  await page.goto('/logs/earlier');
  const weight = await page.getByLabel(`${SQUAT}, set 2: weight`).boundingBox();
  expect(weight?.width).toBeGreaterThan(60);
  await button(page, 'Delete log').click();
  await expect.poll(() => member.records('sessionLog')).toEqual([]);
  await button(page, 'Undo').click();
  await expect.poll(() => member.records('sessionLog')).toMatchObject(corrected);
});
