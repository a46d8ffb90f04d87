import { defineConfig } from '@playwright/test';

import { findChromium } from '../dev/scripts/chromium';
import { ROOT_DIRECTORY } from '../dev/scripts/environment';
import { TEST_APP_ORIGIN } from '../dev/scripts/webBuild';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: TEST_APP_ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // A device outside the UK exposes any use of local time.
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  webServer: {
    command: 'node --import tsx dev/scripts/serveForTests.ts',
    cwd: ROOT_DIRECTORY,
    url: TEST_APP_ORIGIN,
    timeout: 600_000,
  },
});
