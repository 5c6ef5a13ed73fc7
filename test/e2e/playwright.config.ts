import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '../emulator/chromium';
import { getRunPath, getStack } from '../emulator/environment';

export default defineConfig({
  testDir: '.',
  testMatch: '**/*.spec.ts',
  outputDir: getRunPath('e2e-results'),
  // The tests share one Firebase project and one server clock.
  workers: 1,
  // A notice can slide over a control in mid-click. A test that needs a retry is listed as flaky.
  retries: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: getStack().appUrl,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
