const { defineConfig } = require('@playwright/test');

const { getChromiumLaunchOptions } = require('./test/support/chromium');

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.js',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions() },
});
