import type { Locator, Page } from '@playwright/test';
import type { ApiMember } from '../../tools/testing/apiMember';
import { startServerProcess } from '../../tools/testing/serverProcess';
import { openAs } from '../../tools/testing/signedInPage';
import { button, expect, test as base } from './fixtures';

const COACHES = Array.from({ length: 20 }, (_, index) => `coach-${index}@example.com`);
const unusedCoaches = [...COACHES];

interface Fixtures {
  /** Opens the app as a member of staff whose address no other test uses. */
  joinAsCoach: (path: string) => Promise<ApiMember>;
  /** Opens the app as a member, on a second device. */
  openElsewhere: (member: ApiMember, path: string) => Promise<Page>;
}

/** These tests change the catalogue, so they have a server apart from the others. */
export const test = base.extend<Fixtures>({
  server: [
    async ({}, provide) => {
      const server = await startServerProcess({ STAFF_EMAILS: COACHES.join() });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
  joinAsCoach: ({ join }, provide) =>
    provide((path) => join({ email: unusedCoaches.pop(), access: 'none', path })),
  openElsewhere: async ({ browser, server }, provide) => {
    const device = await browser.newContext();
    await provide(async (member, path) => {
      const page = await device.newPage();
      await openAs(page, server.url, member, path);
      return page;
    });
    await device.close();
  },
});

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens a picker with the button called `opener`, searches, and takes the row called `title`. */
export async function pick(
  page: Page,
  opener: string | RegExp,
  title: string,
  query = title,
): Promise<void> {
  await button(page, opener).click();
  const picker = page.getByRole('dialog');
  await picker.getByLabel('Search', { exact: true }).fill(query);
  await picker.getByText(title, { exact: true }).click();
}

export async function upload(
  page: Page,
  opener: string,
  name: string,
  buffer: Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Publishes, and waits until the editor has closed. */
export async function publish(page: Page): Promise<void> {
  const editorUrl = page.url();
  await button(page, 'Publish').click();
  await expect(page).not.toHaveURL(editorUrl);
}

/** What a phone does when the member returns to the app. */
export async function bringToFront(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
