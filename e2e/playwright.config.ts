import { defineConfig } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import which from 'which';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath = BROWSERS.map(name => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath)
  throw new Error(`The browser tests need one of ${BROWSERS.join(', ')} on PATH.`);

export default defineConfig({
  globalSetup: fileURLToPath(import.meta.resolve('@florin/api/testing/global-setup')),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  // Each worker runs its own API and browser.
  workers: process.env.CI ? 2 : 1,
  // A test that passes only when tried again is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    launchOptions: { executablePath },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
