// Takes the README's picture of the running app: npm run build && npx tsx tools/screenshots.ts
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { palette } from '../src/constants/palette';
import { findBrowser, PHONE_VIEWPORT } from './browser';
import { createMember } from './testing/apiMember';
import { startServerProcess } from './testing/serverProcess';
import { openAs } from './testing/signedInPage';

const SCALE = 1.5;
const GAP = 12;
const PICTURES_SETTLE_MS = 2500;

async function takeShots(page: Page): Promise<Buffer[]> {
  const press = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name, exact: true }).first().click();
  const shoot = async (): Promise<Buffer> => {
    await page.waitForTimeout(PICTURES_SETTLE_MS);
    return page.screenshot();
  };

  await press('Start plan');
  const today = await shoot();

  await page.getByRole('tab', { name: 'Eat' }).click();
  const week = await shoot();
  await press('Shopping list');
  await press('Make my list');
  for (const line of [0, 1, 3]) await page.getByRole('checkbox').nth(line).click();
  const list = await shoot();
  await press('Back');

  await page.getByRole('tab', { name: 'Today' }).click();
  await press('Start workout');
  while (!(await page.getByRole('button', { name: 'Log set' }).isVisible())) {
    await press(/^Skip( set)?$/);
  }
  return [today, await shoot(), week, list];
}

async function main(): Promise<void> {
  const server = await startServerProcess();
  const browser = await chromium.launch({ executablePath: findBrowser() });
  try {
    const page = await browser.newPage({ viewport: PHONE_VIEWPORT, deviceScaleFactor: SCALE });
    const member = await createMember(server, {
      profile: { equipment: ['dumbbells'], sex: 'female', birthYear: 1990, heightCm: 168 },
    });
    const date = new Date().toISOString().slice(0, 10);
    const blanks = { waistCm: null, hipsCm: null, chestCm: null, photoKey: null, note: null };
    await member.save('progressEntry', 'weigh-in', { date, weightKg: 64, ...blanks });
    await openAs(page, server.url, member);
    const shots = await takeShots(page);
    await sharp(shots, { join: { across: shots.length, shim: GAP, background: palette.edge } })
      .webp({ quality: 85 })
      .toFile('docs/screens.webp');
  } finally {
    await browser.close();
    await server.stop();
  }
}

void main();
