const { defineConfig } = require('@playwright/test');

const { METRO_PORT } = require('./dev/ports');
const { getChromiumLaunchOptions } = require('./test/support/chromium');

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.js',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  // Real players, cores and focus events make these tests sensitive to a busy machine. A test that
  // passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { baseURL: `http://localhost:${METRO_PORT}`, launchOptions: getChromiumLaunchOptions() },
  webServer: {
    command: 'npm run dev',
    // Waiting for the bundle keeps its first, slow build out of a test's timeout.
    url: `http://localhost:${METRO_PORT}/dev/index.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    // CI turns off Metro's file watching and its interactive menu.
    env: { CI: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
