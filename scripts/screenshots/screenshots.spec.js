// Writes screenshots/<size>/<state>.png. Playwright's filters select part of the set:
//   npm run screenshots -- --project 320x568 --grep "goals-celebration$"

import fs from 'node:fs';
import path from 'node:path';

import { STATES } from '../../test/e2e/states';
import { reachState } from '../../test/e2e/states/reachState';
import { test } from '../../test/e2e/support/fixtures';
import { scaleText } from './scaleText';
import { scrollContent } from './scrollContent';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const SCROLL_DESTINATIONS = ['page', 'page', 'page', 'page', 'end'];
// A virtualized list renders its next rows after the scroll event.
const SCROLL_WAIT_MS = 150;

function deleteScreenshots(directory, stateName) {
  fs.mkdirSync(directory, { recursive: true });
  fs.readdirSync(directory)
    .filter((fileName) => fileName.startsWith(`${stateName}.`))
    .forEach((fileName) => fs.rmSync(path.join(directory, fileName)));
}

async function emulatePhone(page, { safeAreaInsets, fontScale }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  if (fontScale !== 1) {
    await page.addInitScript(scaleText, fontScale);
  }
}

/**
 * Saves the state as its steps left it. A long screen also gets `<state>.scroll-<n>.png` down to its
 * end, and `<state>.top.png` if the steps had scrolled it.
 */
async function saveScreenshots(page, pathPrefix) {
  async function saveScrolledScreenshot(destination, suffix) {
    if (await page.evaluate(scrollContent, destination)) {
      await page.waitForTimeout(SCROLL_WAIT_MS);
      await page.screenshot({ path: `${pathPrefix}.${suffix}.png` });
    }
  }

  await page.screenshot({ path: `${pathPrefix}.png` });
  await saveScrolledScreenshot('start', 'top');
  for (const [index, destination] of SCROLL_DESTINATIONS.entries()) {
    await saveScrolledScreenshot(destination, `scroll-${index + 1}`);
  }
}

for (const state of STATES) {
  test(state.name, async ({ app, page }, { project }) => {
    const directory = path.join(OUTPUT_DIRECTORY, project.name);
    deleteScreenshots(directory, state.name);
    await emulatePhone(page, project.metadata);
    await reachState(app, state, { fontScale: project.metadata.fontScale });
    await saveScreenshots(page, path.join(directory, state.name));
  });
}
