import fs from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { addQuickLog, EMPTY_MONDAY } from './support/journeySteps';

test.beforeEach(async ({ app }) => {
  await app.openPreview(EMPTY_MONDAY);
  await addQuickLog(app, {
    title: '=1+1 <b>été</b>',
    category: 'Physical',
    minutes: 40,
    note: 'Heavy legs',
  });
  await app.openTab('Stats');
  await app.pressButton('Share with a coach');
});

test('the CSV lists the sessions of the week, with a formula kept as text', async ({ app }) => {
  const download = await app.downloadFile('Share this week as CSV');

  expect(download.suggestedFilename()).toBe('keepup-sessions-2027-03-01-to-2027-03-07.csv');
  expect(await fs.readFile(await download.path(), 'utf8')).toBe(
    '\uFEFFDate,Session,Category,Minutes\r\n2027-03-01,"\'=1+1 <b>été</b>",Physical,40',
  );
});

test('the printable report lists the sessions of the week, with markup kept as text', async ({
  app,
  page,
}) => {
  await app.pressSwitch('Include session notes');
  const popupPromise = page.waitForEvent('popup');
  await app.pressButton('Share PDF report');
  const reportPage = await popupPromise;

  await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText('March 1 – 7, 2027');
  await expect(reportPage.getByRole('row', { name: 'Mon, Mar 1' }).getByRole('cell')).toHaveText([
    'Mon, Mar 1',
    /^=1\+1 <b>été<\/b>\s*Heavy legs$/,
    'Physical',
    '40 min',
  ]);
});
