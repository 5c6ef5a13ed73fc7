import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from '../emulator/chromium';
import { getRunPath, getStack } from '../emulator/environment';

export default defineConfig({
  testDir: '.',
  testMatch: '**/*.spec.ts',
  outputDir: getRunPath('e2e-results'),
  // The tests share one Firebase project and one server clock.
  workers: 1,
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
