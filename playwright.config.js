const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./scripts/chromium');

// The port is that of `npm run preview:serve`.
const BASE_URL = 'http://localhost:8090';

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: 'test-results/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run preview:export && npm run preview:serve',
    cwd: __dirname,
    url: BASE_URL,
    // While `npm run preview:serve` is running, a run uses its export and makes no new one.
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
