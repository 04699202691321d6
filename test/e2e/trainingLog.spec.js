import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { addJugglingSession, EMPTY_MONDAY } from './support/journeySteps';

async function expectJugglingDone(app) {
  await expect(app.getByRole('button', 'Juggling, done')).toBeVisible();
  const row = app.getByRole('button', /^Juggling 25 min done/);
  await expect(row.getByLabel('Current streak: 1').getByTestId('fire-icon')).toBeVisible();
}

test('a session completed from its reminder starts a streak that survives a reload', async ({
  app,
  page,
}) => {
  await app.openPreview(EMPTY_MONDAY);
  await addJugglingSession(app);
  await expect(app.getByRole('button', /^Juggling Mon, Thu · 5:00\sPM/)).toBeVisible();

  // 17:00 in New York on the nine Mondays and Thursdays from March 1 to March 30.
  await expect.poll(() => app.listPendingReminders()).toHaveLength(9);
  const [reminder] = await app.listPendingReminders();
  expect(reminder).toMatchObject({ title: 'Juggling', fireDate: new Date('2027-03-01T22:00Z') });

  await app.tapReminder(reminder.id);
  await expect(app.getByRole('textbox', 'Minutes')).toHaveValue('20');
  await app.fillField('Minutes', '25');
  await app.pressButton('Save');
  await expectJugglingDone(app);

  await page.reload();
  await expectJugglingDone(app);
  await app.openTab('Stats');
  await app.expectFigures(['Total sessions: 1', 'Total minutes: 25', 'Current streak: 1']);
});
