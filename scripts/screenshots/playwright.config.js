const baseConfig = require('../../playwright.config');

function createProject(width, height, safeAreaInsets, fontScale = 1) {
  const suffix = fontScale === 1 ? '' : `-text${fontScale * 100}`;
  return {
    name: `${width}x${height}${suffix}`,
    use: { viewport: { width, height }, deviceScaleFactor: 1.5 },
    metadata: { safeAreaInsets, fontScale },
  };
}

// The insets are those of the iPhones with these screen sizes.
module.exports = {
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  projects: [
    createProject(390, 844, { top: 47, bottom: 34 }),
    createProject(320, 568, { top: 20, bottom: 0 }),
    createProject(390, 844, { top: 47, bottom: 34 }, 2),
    createProject(430, 932, { top: 59, bottom: 34 }),
  ],
};
