import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    // No screen may depend on the device's zone.
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
});
