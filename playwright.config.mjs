import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tests/browser/support/chromium.js';
import { testStack } from './tests/support/testStack.js';

const { isRunning, addresses } = testStack('browser');
const folders = ['acceptance', 'browser', ...(process.env.FAXWREN_OUTSIDE_DIR ? ['outside'] : [])];

export default defineConfig({
  projects: folders.map((name) => ({ name, testDir: `tests/${name}` })),
  testMatch: '*.spec.js',
  globalSetup: isRunning ? undefined : './tests/browser/support/globalSetup.js',
  // The tests share one stack, and so one clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: addresses.webUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
