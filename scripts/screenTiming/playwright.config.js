const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results/screen-timing',
  // A second browser would compete for the CPU.
  workers: 1,
  timeout: 1_200_000,
  use: { ...baseConfig.use, actionTimeout: 60_000 },
};
