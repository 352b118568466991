const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const { CHROMIUM_LAUNCH_OPTIONS } = require('./e2e/support/chromium');
const { PREVIEW_URL, STACK } = require('./e2e/support/stack');

module.exports = defineConfig({
  testDir: path.join(__dirname, 'e2e'),
  testIgnore: 'screenshots/**',
  outputDir: path.join(__dirname, 'test-results', String(STACK.ports.API_PORT)),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-ZA',
    timezoneId: 'Africa/Johannesburg',
    actionTimeout: 20_000,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'exec node e2e/support/startStack.js',
    cwd: __dirname,
    url: PREVIEW_URL,
    // Includes the first web export, which starts with an empty Metro cache.
    timeout: 600_000,
    reuseExistingServer: Boolean(process.env.E2E_REUSE_STACK),
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    stdout: process.env.E2E_SERVER_LOG ? 'pipe' : 'ignore',
  },
});
