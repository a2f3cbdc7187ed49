// Runs the scripts that drive the browser preview, with the server of the browser tests.
const baseConfig = require('../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: '.',
  outputDir: '../test-results',
  timeout: 600_000,
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '..' },
};
