const { execFileSync } = require('node:child_process');
const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '..', '..');

/** Runs the Expo CLI offline and returns its standard output. Throws on a non-zero exit code. */
function runExpo(args, { projectDirectory = REPOSITORY_ROOT, appVariant = '' } = {}) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      APP_VARIANT: appVariant,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

module.exports = { REPOSITORY_ROOT, runExpo };
