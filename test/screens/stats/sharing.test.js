import { screen } from '@testing-library/react-native';

import { buildCompletion, buildGoal, buildJournalEntry } from '../../support/builders';
import { openTab, pressButton, selectOption, setSwitch } from '../../support/playerActions';
import { renderApp } from '../../support/renderApp';

let files;

beforeEach(async () => {
  ({ files } = await renderApp({
    now: '2027-03-10T08:00',
    completions: [
      buildCompletion({ title: '=1+1', occurrenceDate: '2027-02-20' }),
      buildCompletion({ title: '<b>Été</b>', occurrenceDate: '2027-03-09', note: 'Sore ankle' }),
    ],
    goals: [buildGoal({ title: 'Weak foot' })],
    journalEntries: [buildJournalEntry({ date: '2027-03-09', highlights: 'Private thought' })],
  }));
  await openTab('Stats');
});

async function shareReport({ includeNotes = false } = {}) {
  await pressButton('Share with a coach');
  if (includeNotes) {
    await setSwitch('Include session notes', true);
  }
  await pressButton('Share PDF report');
  return files.sharePdf.mock.lastCall[0];
}

describe('the PDF', () => {
  test("has the week's sessions as text and the month's goals, without notes", async () => {
    const { fileName, html } = await shareReport();

    expect(fileName).toBe('keepup-report-2027-03-08-to-2027-03-14.pdf');
    expect(html).toContain('&lt;b&gt;Été&lt;/b&gt;');
    expect(html).toContain('Weak foot');
    expect(html).not.toContain('Sore ankle');
  });

  test('covers the selected month', async () => {
    await selectOption('Month');
    await pressButton('Previous month');

    const { fileName, html } = await shareReport();

    expect(fileName).toBe('keepup-report-2027-02-01-to-2027-02-28.pdf');
    expect(html).toContain('=1+1');
  });

  test('has the notes once they are switched on, but never the journal', async () => {
    const { html } = await shareReport({ includeNotes: true });

    expect(html).toContain('Sore ankle');
    expect(html).not.toContain('Private thought');
  });
});

describe('the CSV', () => {
  test('of the week has the notes once they are switched on', async () => {
    await pressButton('Share with a coach');
    await setSwitch('Include session notes', true);

    await pressButton('Share this week as CSV');

    expect(files.shareTextFile).toHaveBeenCalledWith({
      fileName: 'keepup-sessions-2027-03-08-to-2027-03-14.csv',
      mimeType: 'text/csv',
      content:
        '\uFEFFDate,Session,Category,Minutes,Note\r\n2027-03-09,<b>Été</b>,Ball Skills,30,Sore ankle',
    });
  });

  test('of all sessions keeps a formula as text', async () => {
    await pressButton('Share with a coach');

    await pressButton('Share all sessions as CSV');

    const [{ fileName, content }] = files.shareTextFile.mock.lastCall;
    expect(fileName).toBe('keepup-sessions-all.csv');
    expect(content.split('\r\n')).toEqual([
      '\uFEFFDate,Session,Category,Minutes',
      `2027-02-20,"'=1+1",Ball Skills,30`,
      '2027-03-09,<b>Été</b>,Ball Skills,30',
    ]);
  });
});

test.each([
  ['Share PDF report', 'sharePdf'],
  ['Share this week as CSV', 'shareTextFile'],
])('"%s" reports a failure and stays available', async (buttonName, methodName) => {
  files[methodName].mockRejectedValueOnce(new Error(`${methodName} failed on request`));
  await pressButton('Share with a coach');

  await pressButton(buttonName);

  expect(screen.getByText("Couldn't share the file, try again")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonName })).toBeEnabled();
});

test('the other exports are disabled while one is being prepared', async () => {
  files.sharePdf.mockReturnValueOnce(new Promise(() => {}));

  await shareReport();

  expect(screen.getByRole('button', { name: 'Share all sessions as CSV' })).toBeDisabled();
});
