import type { Locator, Page } from '@playwright/test';
import { expect } from './fixtures';

const MOST_STOPS = 80;

/** Presses Tab, or Shift+Tab when the control comes earlier, until it has the focus. */
export async function tabTo(control: Locator): Promise<void> {
  for (let stops = 0; stops < MOST_STOPS; stops += 1) {
    const key = await control.evaluate((element) => {
      const focused = document.activeElement ?? document.body;
      if (element === focused) return null;
      const isEarlier = element.compareDocumentPosition(focused) & Node.DOCUMENT_POSITION_FOLLOWING;
      return isEarlier ? 'Shift+Tab' : 'Tab';
    });
    if (!key) return;
    await control.page().keyboard.press(key);
  }
  throw new Error(`Tab never reached ${control}`);
}

/** Tabs to a control, which must then be in view and ringed, and presses a key on it. */
export async function activate(control: Locator, key = 'Enter'): Promise<void> {
  await tabTo(control);
  await expect(control).toBeInViewport();
  await expect(control).toHaveCSS('outline-style', 'solid');
  await control.page().keyboard.press(key);
}

/** The screen with this heading has named the page and taken the focus. */
export async function expectArrival(page: Page, heading: string | RegExp): Promise<void> {
  const title = page.getByRole('heading', { level: 1, name: heading, exact: true });
  await expect(title).toBeFocused();
  await expect(page).toHaveTitle(`${await title.textContent()} · Home Workout Meal Plan`);
}
