// Checks the release bundles and the generated native configuration. Needs no native SDK.

const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { checkBundles } = require('./native/checkBundles');
const { checkConfiguration } = require('./native/checkConfiguration');

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'keepup-native-'));

try {
  const results = [
    ...checkConfiguration(path.join(temporaryDirectory, 'project')),
    ...checkBundles(path.join(temporaryDirectory, 'export')),
  ];
  for (const [description, hasPassed] of results) {
    console.log(`${hasPassed ? 'PASS' : 'FAIL'} ${description}`);
  }
  process.exitCode = results.every(([, hasPassed]) => hasPassed) ? 0 : 1;
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true, force: true });
}
