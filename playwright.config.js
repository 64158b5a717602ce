import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './tests/e2e/support/browser.js';

export default defineConfig({
  testDir: 'tests/e2e',
  globalSetup: './tests/e2e/support/web-build.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...PHONE, launchOptions },
});
