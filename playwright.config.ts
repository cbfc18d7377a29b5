import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  // Each worker runs a server and several people's windows.
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 360, height: 640 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
