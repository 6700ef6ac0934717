const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./scripts/chromium');

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: {executablePath: findChromium()},
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
  },
  webServer: {
    command: 'npm run preview',
    env: {NO_COLOR: '1', FORCE_COLOR: '0'},
    // Vite takes any free port, and Playwright reads its `baseURL` from this variable.
    wait: {stdout: /Local: +(?<PLAYWRIGHT_TEST_BASE_URL>http\S+)/},
    timeout: 300_000,
  },
});
