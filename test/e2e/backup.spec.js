import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { eraseAllData } from './support/journeySteps';

// For each tab, text that shows once it has loaded the sample season.
const SAMPLE_TEXT_BY_TAB = {
  Today: '2 sessions to go',
  Sessions: '5 active · 1 paused',
  Journal: 'Yesterday',
  Goals: '100 juggles in a row',
  Stats: 'Personal bests',
};

const EMPTY_TEXT_BY_TAB = {
  Sessions: 'Add your first training session.',
  Journal: 'Your first entry starts your streak.',
  Goals: 'Set a goal for this month.',
  Stats: 'Log a session to see stats.',
  Today: 'No sessions today',
};

/** Returns the figures of the current tab: the lines of its accessibility tree that have a digit. */
async function listFigures(page) {
  const snapshot = await page.locator('body').ariaSnapshot();
  return snapshot.split('\n').filter((line) => /\d/.test(line));
}

test('every tab shows the same figures after a backup, an erase and a restore', async ({
  app,
  page,
}) => {
  await app.openPreview();
  const expectedFiguresByTab = {};
  for (const [tab, text] of Object.entries(SAMPLE_TEXT_BY_TAB)) {
    await app.openTab(tab);
    await app.expectText(text);
    expectedFiguresByTab[tab] = await listFigures(page);
    expect(expectedFiguresByTab[tab].length).toBeGreaterThan(5);
  }

  await app.openTab('Today');
  await app.pressButton('Settings');
  const download = await app.downloadFile(/^Save a backup/);
  expect(download.suggestedFilename()).toBe('keepup-backup-2027-03-17.json');

  await eraseAllData(app);
  for (const [tab, text] of Object.entries(EMPTY_TEXT_BY_TAB)) {
    await app.openTab(tab);
    await app.expectText(text);
  }

  await app.pressButton('New phone? Restore a backup');
  await app.chooseBackupFile(await download.path());
  await app.pressButton('Restore');
  await app.expectText('Backup restored');
  for (const [tab, expectedFigures] of Object.entries(expectedFiguresByTab)) {
    await app.openTab(tab);
    // The journal's virtualized list can have rendered more rows than on the first visit.
    await expect
      .poll(() => listFigures(page), `figures on ${tab}`)
      .toEqual(expect.arrayContaining(expectedFigures));
  }
});
