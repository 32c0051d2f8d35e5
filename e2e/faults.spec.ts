import type { Page } from '@playwright/test';
import { createMember } from '../tools/testing/apiMember';
import { openAs } from '../tools/testing/signedInPage';
import { cutOffApi, readDeviceStore, writeDeviceStore } from './testing/deviceStore';
import { button, expect, screenOf, test } from './testing/fixtures';
import { addPhoto, cameraPhoto } from './testing/photos';
import { finishEarly, saveWorkout, startAtMainWork } from './testing/workout';

const path = '/progress';
const NOT_SAVED = /^Not saved: this device is out of space/;
const NO_COPY = /The app may not work offline/;

const weightField = (page: Page) => page.getByRole('textbox', { name: 'Weight' });
const entryOf = (page: Page, weight: number) => button(page, new RegExp(`Weight ${weight} kg`));

async function typeWeight(page: Page, weight: number) {
  await button(page, 'Add entry').click();
  await weightField(page).fill(String(weight));
}

async function addWeight(page: Page, weight: number) {
  await typeWeight(page, weight);
  await button(page, 'Save').click();
  await entryOf(page, weight).waitFor();
}

function fillLocalStorage() {
  for (let size = 2 ** 22, count = 0; size >= 1;) {
    try {
      localStorage.setItem(`filler-${count++}`, 'x'.repeat(size));
    } catch {
      size /= 2;
    }
  }
}

test('a log whose reply is lost is sent again: one log, one day advanced', async ({
  page,
  join,
}) => {
  const member = await join();
  await button(page, 'Start plan').click();
  await expect.poll(() => member.records('enrollment')).toHaveLength(1);
  await page.route('**/api/sync/push', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await startAtMainWork(page);
  await finishEarly(page);
  await saveWorkout(page);
  await expect(screenOf(page)).toContainText('Offline. 2 changes');
  expect(await member.records('sessionLog')).toHaveLength(1);

  await page.unrouteAll({ behavior: 'wait' });
  await Promise.all([page.waitForResponse('**/api/sync/push'), page.reload()]);
  await expect(button(page, /week 1: 1 of 7 days done$/)).toBeVisible();
  expect(await member.records('sessionLog')).toHaveLength(1);
  expect(await member.records('planEvent')).toHaveLength(1);
});

test('with localStorage full, a save says so, keeps the form and works once there is room', async ({
  page,
  join,
}) => {
  const member = await join({ path });
  await typeWeight(page, 71);
  await page.evaluate(fillLocalStorage);
  await button(page, 'Save').click();
  await expect(page.getByText(NOT_SAVED)).toBeVisible();
  await expect(weightField(page)).toHaveValue('71');
  expect(await member.records('progressEntry')).toEqual([]);

  await page.evaluate(() => localStorage.removeItem('filler-0'));
  await button(page, 'Save').click();
  await expect.poll(() => member.records('progressEntry')).toMatchObject([{ weightKg: 71 }]);
});

test('with IndexedDB full, records sync, and a photo is refused until there is room', async ({
  page,
  context,
  server,
  join,
}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 1 });
  const member = await join({ path });
  await expect(screenOf(page).getByText(NO_COPY)).toBeVisible();
  await typeWeight(page, 71);
  await addPhoto(page, await cameraPhoto());
  await button(page, 'Remove photo').waitFor();
  await button(page, 'Save').click();
  await expect(page.getByText(NOT_SAVED)).toBeVisible();
  await expect(button(page, 'Remove photo')).toBeVisible();

  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
  await button(page, 'Save').click();
  await expect
    .poll(() => member.records('progressEntry'))
    .toMatchObject([{ weightKg: 71, photoKey: expect.any(String) }]);
  await expect(screenOf(page).getByText(NO_COPY)).toBeHidden();
});

test('with no IndexedDB, the app opens from the server, saves and deletes', async ({
  page,
  join,
}) => {
  await page.addInitScript(() => Object.defineProperty(window, 'indexedDB', { value: undefined }));
  const member = await join({ path });
  await expect(screenOf(page).getByText(NO_COPY)).toBeVisible();
  await addWeight(page, 71);
  await page.reload();
  await entryOf(page, 71).click();
  await expect.poll(() => member.records('progressEntry')).toHaveLength(1);
  await button(page, 'Delete entry').click();
  await expect(screenOf(page).getByText('No entries yet')).toBeVisible();
  await expect.poll(() => member.records('progressEntry')).toEqual([]);
});

test('with every stored value damaged, it fetches again and reports the unsent work', async ({
  page,
  join,
}) => {
  const member = await join({ path });
  await addWeight(page, 71);
  await expect.poll(() => member.records('progressEntry')).toHaveLength(1);
  await page.route('**/api/sync/push', (route) => route.abort());
  await addWeight(page, 72);

  const stored = await readDeviceStore(page);
  const folder = `account/${member.signIn.user.id}/`;
  for (const name of ['photos/entry', 'workout/active', 'downloads/week']) {
    stored.indexedDB[folder + name] = '{"format":1,"value":{"of":"no use"}}';
  }
  for (const values of [stored.localStorage, stored.indexedDB]) {
    for (const [key, text] of Object.entries(values)) {
      if (key.startsWith(folder)) values[key] = text.slice(0, 40);
    }
  }
  await writeDeviceStore(page, stored);
  await page.unrouteAll();
  await page.goto(path);

  await expect(entryOf(page, 71)).toBeVisible();
  await button(page, 'Review').click();
  await expect(page.getByRole('dialog')).toContainText('A change waiting on this device can’t');
  await expect(page.getByRole('dialog')).toContainText('A progress photo waiting on this device');
  await expect(page.getByRole('dialog')).toContainText('A workout that was in progress');
  await button(page, 'Discard').click();
  await expect(screenOf(page).getByText(/could not be synced/)).toBeHidden();
});

test('two tabs edit offline, and the one left open sends the work of both', async ({
  page,
  context,
  join,
}) => {
  const member = await join({ path });
  await button(page, 'Add entry').waitFor();
  const other = await context.newPage();
  await other.goto(path);
  await button(other, 'Add entry').waitFor();
  await context.setOffline(true);
  await Promise.all([addWeight(page, 71), addWeight(other, 72)]);
  await other.close();
  await expect(entryOf(page, 72)).toBeVisible();
  await expect(screenOf(page)).toContainText('Offline. 2 changes');

  await context.setOffline(false);
  await expect.poll(() => member.records('progressEntry')).toHaveLength(2);
});

test('a tab left open follows another member’s sign-in, and gives them nothing', async ({
  page,
  context,
  server,
  join,
}) => {
  const first = await join({ path });
  await button(page, 'Add entry').waitFor();
  await cutOffApi(page);
  await addWeight(page, 71);

  const second = await createMember(server);
  await openAs(await context.newPage(), server.url, second, path);
  await page.unrouteAll();
  await expect(screenOf(page).getByText('No entries yet')).toBeVisible();
  await addWeight(page, 72);
  await expect.poll(() => second.records('progressEntry')).toMatchObject([{ weightKg: 72 }]);
  expect(await first.records('progressEntry')).toEqual([]);
});

test('a failing server is asked less and less often, and gets the work when it is back', async ({
  page,
  join,
}) => {
  await page.clock.install();
  const member = await join({ path });
  let pushes = 0;
  await page.route('**/api/sync/push', (route) =>
    route.fulfill({ status: pushes++ % 2 ? 429 : 503 }),
  );
  await addWeight(page, 71);
  await expect(screenOf(page)).toContainText('The server has a problem. 1 change is on this');
  const passSeconds = async (seconds: number) => {
    for (let passed = 0; passed < seconds; passed += 5) {
      await page.clock.fastForward(5000);
      await page.waitForTimeout(40);
    }
  };
  await passSeconds(150);
  expect(pushes).toBeGreaterThan(2);
  expect(pushes).toBeLessThanOrEqual(7);

  await page.unrouteAll();
  await passSeconds(60);
  await expect.poll(() => member.records('progressEntry')).toHaveLength(1);
  await expect(screenOf(page).getByText(/^The server has a problem/)).toBeHidden();
});
