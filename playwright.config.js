const { defineConfig } = require('@playwright/test');
const { findChromium, PHONE_VIEWPORT } = require('./test/browser/support/chromium');

const PORT = process.env.JARFUL_TEST_PORT ?? 8090;
const EXPORT_URL = `http://localhost:${PORT}`;
// The address of a running `npm run dev`. Without it, dev/ is exported and served statically.
const devServerUrl = process.env.JARFUL_DEV_URL;

const exportServer = {
  command: `npm run export:dev && npx serve dev/dist --listen tcp://localhost:${PORT} --no-clipboard`,
  env: { NO_UPDATE_CHECK: '1' },
  url: EXPORT_URL,
  timeout: 600_000,
};

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: devServerUrl ?? EXPORT_URL,
    actionTimeout: 60_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: devServerUrl ? undefined : exportServer,
});
