const {defineConfig} = require('@playwright/test');
const {mkdtempSync} = require('node:fs');
const {tmpdir} = require('node:os');
const {join} = require('node:path');
const {launchOptions} = require('./e2e/support/chromium');

const PORT = process.env.E2E_PORT ?? '8788';
const baseURL = `http://127.0.0.1:${PORT}`;

// Workers load this file again, and inherit the folder.
process.env.E2E_DATA_DIR ??= mkdtempSync(join(tmpdir(), 'planner-e2e-'));

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that needs its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL,
    launchOptions,
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    serviceWorkers: 'block',
    // A sliding sheet can seem still on a busy machine, and move away under a click.
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm start',
    url: `${baseURL}/health`,
    timeout: 300_000,
    env: {
      PORT,
      HOST: '127.0.0.1',
      DATA_DIR: process.env.E2E_DATA_DIR,
      DATABASE_URL: '',
      RATE_LIMITS: 'off',
    },
  },
});
