import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { type ApiMember, createMember, type MemberOptions } from '../../tools/testing/apiMember';
import { type ServerProcess, startServerProcess } from '../../tools/testing/serverProcess';
import { openAs } from '../../tools/testing/signedInPage';

interface Fixtures {
  /** Makes a member through the API and opens the app as them. */
  join: (options?: MemberOptions & { path?: string }) => Promise<ApiMember>;
  noPageErrors: void;
}

export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    async ({}, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  join: ({ server, page }, provide) =>
    provide(async (options = {}) => {
      const member = await createMember(server, options);
      await openAs(page, server.url, member, options.path);
      return member;
    }),
  noPageErrors: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await provide();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** The screen in front. Those behind it stay in the page, hidden from roles but not from text. */
export function screenOf(page: Page): Locator {
  return page.getByRole('main');
}

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
