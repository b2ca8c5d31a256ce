import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_OPTIONS } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  // Each worker has a server, database and clock of its own.
  workers: 2,
  // A test that passes only on a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
