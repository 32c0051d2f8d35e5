import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join as joinPath } from 'node:path';
import type { Page } from '@playwright/test';
import { DAY_MS } from '#domain';
import { PROJECT_ROOT, startServerProcess } from '../tools/testing/serverProcess';
import { cutOffApi } from './testing/deviceStore';
import { button, expect, screenOf, test } from './testing/fixtures';
import { expectDemoToPlay, finishEarly, listen, saveWorkout } from './testing/workout';

const WORKOUT = '/workouts/first-strength-session';
const planWorkout = (day: string) => `/workouts/strength-foundation-a?plan=strength&day=${day}`;

async function untilStoredForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Leaves only what the app itself stored. */
async function emptyBrowserCache(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
}

function cacheNames(page: Page): Promise<string[]> {
  return page.evaluate(() => caches.keys());
}

test('Acceptance check 6: Offline player', async ({ page, context, join }) => {
  const { cues } = await listen(page);
  const member = await join({ path: WORKOUT });
  await button(page, /^Download About [\d.]+ MB/).click();
  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  await untilStoredForOffline(page);
  await emptyBrowserCache(page);
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  await button(page, 'Start workout').click();
  await expectDemoToPlay(page);
  await expect.poll(() => cues[0]).toBe('march-in-place');
  await button(page, 'Skip').click();
  await expect.poll(() => cues).toContain('start');
  await button(page, 'Skip set').click();
  await expectDemoToPlay(page);
  await finishEarly(page);
  await saveWorkout(page);
  await page.reload();
  await expect(screenOf(page).getByText(/^Offline\. 1 change/)).toBeVisible();
  expect(await member.records('sessionLog')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => member.records('sessionLog')).toMatchObject([{ rpe: 7 }]);
});

test('a broken download is never ready, picks up where it stopped, and can be removed', async ({
  page,
  join,
}) => {
  await page.route('**/api/media/cues/**', (route) => route.abort());
  await join({ path: WORKOUT });
  await button(page, /^Download About/).click();
  await expect(page.getByText('Not ready yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText(/^[1-9]\d* of \d+ files\. It carries on/)).toBeVisible();

  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  await page.unrouteAll();
  await page.goto('/downloads');
  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  expect(fetched.filter((url) => url.includes('/demos/'))).toEqual([]);

  await button(page, /^Remove download of/).click();
  await expect(page.getByText('No downloads')).toBeVisible();
  await page.reload();
  const filesHeld = async () => {
    const name = (await caches.keys()).find((each) => each.startsWith('downloads-')) ?? '';
    return (await (await caches.open(name)).keys()).length;
  };
  await expect.poll(() => page.evaluate(filesHeld)).toBe(0);
});

test('pictures that were seen stay offline, on a route never loaded', async ({
  page,
  context,
  join,
}) => {
  await join({ path: '/downloads' });
  await untilStoredForOffline(page);
  const load = (key: string) =>
    page.evaluate(
      (url) =>
        fetch(url).then(
          ({ ok }) => ok,
          () => false,
        ),
      `/api/media/${key}`,
    );
  expect(await load('dishes/classic-porridge-small.webp')).toBe(true);
  await button(page, 'Find a workout').waitFor();
  await emptyBrowserCache(page);
  await context.setOffline(true);

  await page.goto('/recipes/classic-porridge');
  await expect(page.getByRole('heading', { name: /porridge/i }).first()).toBeVisible();
  expect(await load('dishes/classic-porridge.webp')).toBe(true);
  expect(await load('posters/rowing-machine-small.webp')).toBe(false);
});

test('one reload brings a new release, which then opens with the server gone', async ({
  page,
}, testInfo) => {
  const webDir = testInfo.outputPath('web');
  cpSync(process.env.WEB_DIR ?? joinPath(PROJECT_ROOT, 'dist'), webDir, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  const server = await startServerProcess({ WEB_DIR: webDir });
  const rewrite = (name: string, from: string, to: string) => {
    const file = joinPath(webDir, name);
    writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
  };
  try {
    await page.goto(server.url);
    await untilStoredForOffline(page);
    rewrite('index.html', '<html ', '<html data-release="next" ');
    rewrite('sw.js', '"id":"', '"id":"next');
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
    await expect.poll(() => cacheNames(page)).toContainEqual(expect.stringMatching(/^shell-next/));
    const isTakingOver = async () => {
      const { installing, waiting } = await navigator.serviceWorker.ready;
      return Boolean(installing ?? waiting);
    };
    await expect.poll(() => page.evaluate(isTakingOver)).toBe(false);
    // A tab that is still on the release before finds its screens there.
    expect(await cacheNames(page)).toHaveLength(2);
  } finally {
    await server.stop();
    rmSync(webDir, { recursive: true });
  }
  await emptyBrowserCache(page);
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
  await expect(page.getByLabel('Email')).toBeVisible();
});

test('signing out takes the downloads with it', async ({ page, join }) => {
  const member = await join({ path: WORKOUT });
  const shelf = `downloads-${member.signIn.user.id}`;
  await button(page, /^Download About/).click();
  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  expect(await cacheNames(page)).toContain(shelf);

  await page.goto('/settings');
  await button(page, /^Sign out/).click();
  await expect.poll(() => cacheNames(page)).not.toContain(shelf);
});

test('a plan week’s download can be cancelled, and once whole plays offline', async ({
  page,
  join,
}) => {
  const stalled: string[] = [];
  await page.route('**/api/media/demos/**', (route) => void stalled.push(route.request().url()));
  await join({ path: '/plans/strength' });
  await button(page, /^Download About/).click();
  await expect.poll(() => stalled.length).toBeGreaterThan(0);
  const aborted = page.waitForEvent('requestfailed', (request) => stalled.includes(request.url()));
  await button(page, /^Cancel download of .* · Week 1/).click();
  await aborted;
  await page.unrouteAll();
  await page.reload();

  await button(page, /^Download About/).click();
  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  await emptyBrowserCache(page);
  await cutOffApi(page);
  await page.goto(planWorkout('w1d1'));
  await expect(page.getByText('Ready offline, as part of another download')).toBeVisible();
  await button(page, 'Start workout').click();
  await expectDemoToPlay(page);
});

test('offline, stored content locks 72 hours after access ends', async ({ page, join }) => {
  const member = await join({ path: planWorkout('w2d1') });
  await button(page, /^Download About/).click();
  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  await cutOffApi(page);
  const end = Date.parse(member.signIn.entitlement.expiresAt ?? '');

  await page.clock.setSystemTime(end + 2.9 * DAY_MS);
  await page.reload();
  await expect(page.getByText(/^Ready offline/)).toBeVisible();
  await page.clock.setSystemTime(end + 3.1 * DAY_MS);
  await page.reload();
  await expect(page).toHaveURL(/\/paywall/);
  await page.goto(planWorkout('w1d1'));
  await expect(button(page, 'Start workout')).toBeVisible();
});

test('today’s choices outlast a reload, and end with the day', async ({ page, join }) => {
  await page.clock.setSystemTime('2025-11-05T12:00:00Z');
  await join({ path: planWorkout('w1d1') });
  const gym = page.getByRole('radio', { name: 'Gym today', exact: true });
  const short = page.getByRole('switch', { name: /^20-minute version/ });
  await gym.click();
  await short.click();
  await expect(short).toBeChecked();
  await page.reload();
  await expect(gym).toBeChecked();
  await expect(short).toBeChecked();

  await page.clock.setSystemTime('2025-11-06T00:01:00Z');
  await page.reload();
  await expect(gym).not.toBeChecked();
  await expect(short).not.toBeChecked();
});
