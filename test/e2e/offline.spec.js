import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import {
  addJugglingSession,
  addQuickLog,
  EMPTY_MONDAY,
  eraseAllData,
} from './support/journeySteps';

async function completeSession(app) {
  await addJugglingSession(app);
  await app.openTab('Today');
  await app.pressButton('Complete Juggling');
  await app.fillField('Minutes', '25');
  await app.pressButton('Save');
  await app.pressButton('Juggling, done');
  await app.expectText('25 min logged');
  await app.pressButton('Close');
}

async function writeTwoEntries(app) {
  await app.openTab('Journal');
  await app.pressButton('Write entry');
  await app.fillField('Highlights and wins', 'Thirty juggles in a row');
  await app.pressButton('Save entry');
  await app.pressButton('Write entry');
  await app.pickValue('Entry date', '2027-02-28');
  await expect(app.getByRole('textbox', 'Highlights and wins')).toBeEmpty();
  await app.fillField('Gratitude', 'The ride to practice');
  await app.pressButton('Save entry');
  await app.expectFigures(['Current streak: 2', 'Longest streak: 2']);
}

async function trackMinutesGoal(app) {
  await app.openTab('Goals');
  await app.pressButton('Add goal');
  await app.fillField('Title', 'Get faster');
  await app.pressRadio('Physical');
  await app.pressRadio('Minutes');
  await app.fillField('Target minutes', '100');
  await app.pressButton('Save goal');
  await addQuickLog(app, { title: 'Sprints', category: 'Physical', minutes: 50 });
  await app.openTab('Goals');
  await app.pressButton('Use 50%');
  await expect(app.getByRole('img', 'Overall completion: 50%')).toBeVisible();
}

async function dragGoalTo(app, percent) {
  await app.dragSlider('Get faster', percent);
  await expect(app.getByRole('img', `Overall completion: ${percent}%`)).toBeVisible();
}

/** Runs in the page. Confetti closes by itself, so a later assertion could miss a replay. */
function recordConfetti() {
  window.confettiElements = new Set();
  new MutationObserver(() => {
    document
      .querySelectorAll('[data-testid="confetti"]')
      .forEach((element) => window.confettiElements.add(element));
  }).observe(document, { childList: true, subtree: true });
}

async function celebrateGoalOnce(app) {
  await app.page.evaluate(recordConfetti);
  await app.dragSlider('Get faster', 100);
  await app.expectText('Goal crushed!');
  await dragGoalTo(app, 50);
  await dragGoalTo(app, 100);
  await app.openTab('Today');
  await app.openTab('Goals');
  await expect(app.getByRole('img', 'Overall completion: 100%')).toBeVisible();
  expect(await app.page.evaluate(() => window.confettiElements.size)).toBe(1);
}

async function reviewStats(app) {
  await app.openTab('Stats');
  await app.pressRadio('Month');
  await app.expectFigures([
    'Total sessions: 2',
    'Total minutes: 75',
    'Physical: 1 session, 50 minutes',
  ]);
}

async function changeSettings(app) {
  await app.openTab('Today');
  await app.pressButton('Settings');
  await app.pressSwitch('Completion sound');
  await app.pressRadio('Sunday');
  await app.pressSwitch('Journal reminder');
  await expect
    .poll(() => app.listPendingReminders())
    .toContainEqual(expect.objectContaining({ title: 'Journal' }));
  await expect(app.getByRole('switch', 'Completion sound')).not.toBeChecked();
  await expect(app.getByRole('radio', 'Sunday')).toBeChecked();
}

async function eraseData(app) {
  await eraseAllData(app);
  await app.expectText('No sessions today');
  await expect.poll(() => app.listPendingReminders()).toEqual([]);
}

test('every flow works offline and makes no request', async ({ app, page, context, baseURL }) => {
  await app.openPreview(EMPTY_MONDAY);
  await context.setOffline(true);
  const requestUrls = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  page.on('websocket', (socket) => requestUrls.push(socket.url()));

  await completeSession(app);
  await writeTwoEntries(app);
  await trackMinutesGoal(app);
  await celebrateGoalOnce(app);
  await reviewStats(app);
  await changeSettings(app);
  await eraseData(app);

  // The browser fetches the bundled completion sound when it plays; a phone reads it from disk.
  expect(requestUrls.filter((url) => !url.startsWith(`${baseURL}/assets/`))).toEqual([]);
});
