import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button } from './fixtures';

/** Larger than the app may upload, so that it has to be resized. */
export function cameraPhoto(): Promise<Buffer> {
  const create = { width: 3000, height: 2000, channels: 3, background: '#3a7ca5' } as const;
  return sharp({ create }).jpeg().toBuffer();
}

export async function addPhoto(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Chromium has no setting for this, so the picker throws what a refusing browser throws. */
export async function denyPhotoAccess(page: Page): Promise<void> {
  await page.addInitScript(() => {
    HTMLInputElement.prototype.showPicker = () => {
      throw new DOMException('Blocked', 'NotAllowedError');
    };
  });
}
