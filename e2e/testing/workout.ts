import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { PROJECT_ROOT } from '../../tools/testing/serverProcess';
import { button, expect, screenOf } from './fixtures';

function cueNamesByHash(): Map<string, string> {
  const folder = join(PROJECT_ROOT, 'content/media/cues');
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return new Map(
    files
      .filter((file) => file.endsWith('.mp3'))
      .map((file) => [
        createHash('sha1')
          .update(readFileSync(join(folder, file)))
          .digest('hex'),
        basename(file, '.mp3'),
      ]),
  );
}

/** Collects the name of each cue that really starts to play, and "buzz" for each vibration. */
export async function listen(page: Page): Promise<{ cues: string[]; buzzes: string[] }> {
  const names = cueNamesByHash();
  const heard = { cues: [] as string[], buzzes: [] as string[] };
  await page.exposeFunction('heardCue', (hash: string) => heard.cues.push(names.get(hash) ?? hash));
  await page.exposeFunction('feltBuzz', () => heard.buzzes.push('buzz'));
  await page.addInitScript(() => {
    const report = window as unknown as { heardCue(hash: string): void; feltBuzz(): void };
    const { play } = HTMLMediaElement.prototype;
    HTMLAudioElement.prototype.play = async function () {
      const bytes = fetch(this.src).then((reply) => reply.arrayBuffer());
      await play.call(this);
      const hash = new Uint8Array(await crypto.subtle.digest('SHA-1', await bytes));
      report.heardCue([...hash].map((byte) => byte.toString(16).padStart(2, '0')).join(''));
    };
    navigator.vibrate = () => {
      report.feltBuzz();
      return true;
    };
  });
  return heard;
}

export async function expectDemoToPlay(page: Page) {
  const time = () =>
    screenOf(page)
      .locator('video')
      .evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(time).toBeGreaterThan(0);
  const before = await time();
  await expect.poll(time).not.toBe(before);
}

export function skipButton(page: Page): Locator {
  return button(page, /^Skip( set)?$/);
}

/** Starts the workout whose detail is on screen, and skips to the first main set. */
export async function startAtMainWork(page: Page) {
  await button(page, 'Start workout').click();
  await skipButton(page).waitFor();
  while (
    !(await screenOf(page)
      .getByText(/^(Set|Round) 1 of/)
      .first()
      .isVisible())
  ) {
    await skipButton(page).click();
  }
  if (await button(page, 'Skip').isVisible()) await button(page, 'Skip').click();
}

export async function finishEarly(page: Page) {
  await button(page, 'Workout options').click();
  await button(page, /^Finish early/).click();
  await page.getByRole('heading', { name: 'Log session' }).waitFor();
}

export async function saveWorkout(page: Page, rpe = 7) {
  await page.getByRole('radio', { name: `RPE ${rpe}`, exact: true }).click();
  await button(page, 'Save workout').click();
  await page.getByRole('heading', { name: 'Today', exact: true }).waitFor();
}
