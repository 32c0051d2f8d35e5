import { defineConfig } from '@playwright/test';
import { findBrowser, PHONE_VIEWPORT } from './tools/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findBrowser({ preferShell: true }) },
  },
});
