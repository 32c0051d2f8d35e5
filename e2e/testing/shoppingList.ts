import type { Locator, Page } from '@playwright/test';
import { button, expect, screenOf } from './fixtures';

export function line(page: Page, words: string | RegExp): Locator {
  return screenOf(page).getByRole('checkbox', { name: words, exact: true });
}

export async function makeList(page: Page): Promise<void> {
  await button(screenOf(page), 'Make my list').click();
  await expect(button(page, 'Hide ticked')).toBeVisible();
}

export async function addItem(page: Page, name: string): Promise<void> {
  await button(page, 'Add item').click();
  await page.getByLabel('Item', { exact: true }).fill(name);
  await button(page, 'Add').click();
  await expect(line(page, name)).toBeVisible();
}

/** Remakes the list, for the days between two calendar labels if they are given. */
export async function remakeList(page: Page, ...days: RegExp[]): Promise<void> {
  await button(page, 'Choose plan and days').click();
  for (const day of days) await page.getByRole('checkbox', { name: day }).click();
  await button(page.getByRole('dialog'), /^(Update|Make my) list$/).click();
}
