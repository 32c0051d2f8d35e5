import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Debian's Chromium without its windows, which runs the tests about a quarter faster. */
export const HEADLESS_SHELL = 'chromium-headless-shell';

function onPath(programs: string[]): string[] {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return programs.flatMap((program) => folders.map((folder) => join(folder, program)));
}

/** An installed Chromium or Chrome. Undefined leaves Playwright to use its own download. */
export function findBrowser({ preferShell = false } = {}): string | undefined {
  const [whole, shell] = [[...onPath(PROGRAMS), MAC_CHROME], onPath([HEADLESS_SHELL])];
  const choices = preferShell ? [...shell, ...whole] : [...whole, ...shell];
  return process.env.CHROMIUM_PATH ?? choices.find((path) => existsSync(path));
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };
