import { defineConfig } from '@playwright/test';
import { sync as findExecutable } from 'which';

import { API_PORT, DATABASE_URL, PREVIEW_PORT } from './e2e/support/addresses';

// Records that the tests build in Node have the same dates as in the browser.
process.env.TZ = 'UTC';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  globalSetup: './e2e/support/buildBundle.ts',
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 400_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // Phones draw text without hinting.
      args: ['--font-render-hinting=none'],
      executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium'),
    },
  },
  webServer: {
    command: 'npm run dev',
    url: `http://localhost:${PREVIEW_PORT}/status`,
    timeout: 600_000,
    env: { API_PORT, DATABASE_URL, RCT_METRO_PORT: PREVIEW_PORT },
    reuseExistingServer: !process.env.CI,
  },
});
