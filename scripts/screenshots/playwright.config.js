const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const testConfig = require('../../playwright.config');

const ROOT_DIRECTORY = path.join(__dirname, '../..');

module.exports = defineConfig({
  ...testConfig,
  testDir: __dirname,
  testMatch: 'captureScreenshots.js',
  outputDir: path.join(ROOT_DIRECTORY, 'test-results/screenshots'),
  fullyParallel: true,
  // The first scene of a library also fills it.
  timeout: 300_000,
  webServer: { ...testConfig.webServer, cwd: ROOT_DIRECTORY },
});
