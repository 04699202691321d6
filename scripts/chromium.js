const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'chromium.exe'];

function findChromiumPath() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(`PATH contains none of these executables: ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return executablePath;
}

/** Returns Playwright launch options for the system's Chromium, so no browser is downloaded. */
function getChromiumLaunchOptions() {
  return { executablePath: findChromiumPath(), args: ['--disable-background-networking'] };
}

module.exports = { getChromiumLaunchOptions };
