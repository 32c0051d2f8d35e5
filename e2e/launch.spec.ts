import type { Page } from '@playwright/test';
import { CAN_FREEZE, whileFrozen } from '../tools/testing/frozenServer';
import { button, expect, openTab, screenOf, test } from './testing/fixtures';

const SCRIPTS = '**/_expo/**/*.js';

function recordPaths(page: Page): string[] {
  const paths: string[] = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  return paths;
}

test('Today and the other tabs open while the server answers nothing', async ({
  page,
  context,
  server,
  join,
}) => {
  test.skip(!CAN_FREEZE);
  await join();
  await expect(button(page, 'Start plan')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  // Going to the address that is already open would count as a reload.
  await page.goto('about:blank');
  const askedOfServer: string[] = [];
  context.on('request', (request) => request.serviceWorker() && askedOfServer.push(request.url()));

  await whileFrozen(server, async () => {
    await page.goto('/', { waitUntil: 'commit' });
    await expect(button(page, 'Start plan')).toBeVisible();
    await expect(page).toHaveURL('/');
    await openTab(page, 'Progress');
    await expect(screenOf(page).getByRole('heading', { name: 'Progress' }).first()).toBeVisible();
  });
  expect(askedOfServer.filter((url) => !/\/api\/media\/|sw\.js/.test(url))).toEqual([]);
});

test('Welcome needs only the page’s own script', async ({ page }) => {
  await page.addInitScript(() => (window.requestAnimationFrame = () => 0));
  const paths = recordPaths(page);
  await page.goto('/');
  await page.getByLabel('Email').waitFor({ state: 'attached' });
  expect(paths.filter((path) => path.endsWith('.js'))).toHaveLength(1);
});

test('the first tap loads the cues’ speaker, as Safari requires', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLAudioElement.prototype.load = () => void (document.body.dataset.speaker = 'loaded');
  });
  await page.goto('/');
  await page.getByLabel('Email').click();
  await expect(page.locator('body')).toHaveAttribute('data-speaker', 'loaded');
});

test('a link to a tab keeps its address on a new device', async ({ page, join }) => {
  await join({ path: '/community' });
  await expect(screenOf(page).getByRole('heading', { name: 'Community' })).toBeVisible();
  await expect(page).toHaveURL('/community');
});

test.describe('with no service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('the other screens arrive unasked', async ({ page, join }) => {
    const paths = recordPaths(page);
    await join();
    await expect(button(page, 'Start plan')).toBeVisible();
    await page.waitForLoadState('networkidle');
    await expect(page).toHaveURL('/');
    expect(paths.filter((path) => path === '/api/me')).toHaveLength(1);

    await page.route(SCRIPTS, (route) => route.abort());
    await button(page, 'Settings').click();
    await expect(button(page, /^Sign out/)).toBeVisible();
  });

  test('a reload during the first fetch of content still opens Today', async ({ page, join }) => {
    await page.route('**/api/recipes', (route) => route.abort());
    await join();
    await expect(button(page, 'Try again')).toBeVisible();
    await page.unrouteAll();
    await page.reload();
    await expect(button(page, 'Start plan')).toBeVisible();
  });

  test('a screen that failed to arrive says so, and opens on a retry', async ({ page, join }) => {
    await page.route('**/laterScreens-*.js', (route) => route.abort());
    await join({ path: '/settings' });
    await expect(page.getByText(/^No connection/)).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(button(page, /^Sign out/)).toBeVisible();
  });
});
