const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

module.exports = defineConfig(baseConfig, {
  testDir: __dirname,
  testIgnore: [],
  globalSetup: require.resolve('./seedDatabase'),
  timeout: 600_000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE || 1), contextOptions: { reducedMotion: 'reduce' } },
});
