import type { Page } from '@playwright/test';
import type { ServerProcess } from '../../tools/testing/serverProcess';
import { button } from './fixtures';

export async function signInByCode(page: Page, server: ServerProcess, email: string) {
  await page.getByLabel('Email').fill(email);
  const code = server.nextCodeFor(email.trim().toLowerCase());
  await button(page, 'Send me a code').click();
  await page.getByLabel('Six-digit code').fill(await code);
  await button(page, 'Sign in').click();
}

/** Takes the answers that are already chosen, up to the step with the given title. */
export async function continueTo(page: Page, title: string) {
  await page.getByText(/^Step \d of \d$/).waitFor();
  while (!(await page.getByRole('heading', { name: title, exact: true }).isVisible())) {
    await button(page, 'Next').click();
  }
}
