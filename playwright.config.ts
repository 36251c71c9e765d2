import { defineConfig } from '@playwright/test';

import { chromiumOptions, phoneScreen } from './test/journeys/support/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...phoneScreen,
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
