import { expect } from '@playwright/test';

import { test } from './support/fixtures';

async function completeSprintLadder(app) {
  await app.pressButton('Complete Sprint ladder');
  await app.pressButton('Save');
}

test('at phone width only the app shows', async ({ app }) => {
  await app.openPreview();

  await expect(app.getByRole('complementary', 'Preview controls')).toBeHidden();
});

test('a second tab says that the preview is already open', async ({ app, page, context }) => {
  await app.openPreview();

  const secondPage = await context.newPage();
  await secondPage.goto(page.url());

  await expect(secondPage.getByText('The preview is already open in another tab.')).toBeVisible();
});

test.describe('the controls of a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });
  test.beforeEach(({ app }) => app.openPreview());

  test('a pending reminder opens its session', async ({ app }) => {
    await app.pressButton('Sprint ladder Wed, Mar 17, 17:00');

    await expect(app.getByRole('dialog', 'Sprint ladder')).toBeVisible();
  });

  test('"Mark done" logs the planned minutes', async ({ app }) => {
    await app.pressButton('Mark done');

    await expect(app.getByRole('button', 'Sprint ladder, done')).toBeVisible();
  });

  test('denying the permission cancels the reminders and shows the banner', async ({ app }) => {
    await app.pressRadio('Denied');

    await app.expectText('Reminders are off — enable notifications in Settings');
    await app.expectText('Pending reminders: 0 (click to tap)');
  });

  test('"Fail the next write" fails one save', async ({ app }) => {
    await app.pressButton('Fail the next write');

    await completeSprintLadder(app);
    await app.expectText("Couldn't save, try again");
    await app.pressButton('Save');

    await expect(app.getByRole('button', 'Sprint ladder, done')).toBeVisible();
  });

  test('"Reset this data" seeds the scenario again', async ({ app }) => {
    await completeSprintLadder(app);
    await app.expectText('1 session to go');

    await app.pressButton('Reset this data');

    await app.expectText('2 sessions to go');
  });

  test('choosing a scenario opens its data', async ({ app }) => {
    await app.pressRadio('Fresh install');

    await app.expectText('No sessions today');
  });
});
