import type { Page } from '@playwright/test';
import type { ApiMember } from './apiMember';

/** Opens the app as a device that has just signed in as the member. */
export async function openAs(
  page: Page,
  serverUrl: string,
  member: ApiMember,
  path = '/',
): Promise<void> {
  await page.goto(`${serverUrl}/api/health`);
  await page.evaluate(({ token, ...account }) => {
    localStorage.setItem('token', token);
    localStorage.setItem('device/account', JSON.stringify({ format: 1, value: account }));
  }, member.signIn);
  await page.goto(serverUrl + path);
}
