import { screen } from '@testing-library/react-native';

import {
  buildCompletion,
  buildGoal,
  buildJournalEntry,
  buildSchedule,
} from '../../support/builders';
import { dumpDatabase } from '../../support/dumpDatabase';
import { fillField, longPressButton, openTab, pressButton } from '../../support/playerActions';
import { renderApp, resumeApp } from '../../support/renderApp';
import { submitErase } from '../../support/settingsActions';

const BACKUP_PROMPT = 'Keep your season safe';

const backedUpSchedule = buildSchedule({ title: 'Wall passes', reminderOn: true });
const phoneData = {
  now: '2027-03-10T08:00',
  schedules: [buildSchedule({ title: 'Juggling', reminderOn: true })],
  completions: [buildCompletion({ occurrenceDate: '2027-03-09' })],
};

function buildBackupText(overrides) {
  return JSON.stringify({
    format: 'keepup-backup',
    version: 1,
    exportedAt: '2027-03-05T18:00:00.000Z',
    schedules: [backedUpSchedule],
    recurrenceRevisions: [],
    schedulePauses: [],
    scheduleSkips: [],
    completions: [buildCompletion(), buildCompletion({ occurrenceDate: '2027-03-04' })],
    journalEntries: [buildJournalEntry()],
    goals: [],
    monthCelebrations: [],
    settings: {
      soundOn: true,
      journalReminderOn: false,
      journalReminderTime: '20:00',
      weekStart: 1,
    },
    ...overrides,
  });
}

function createPickedFile(text = buildBackupText(), size = text.length) {
  return {
    name: 'backup.json',
    size,
    readText: jest.fn(async () => text),
    deleteCopy: jest.fn(async () => {}),
  };
}

/** Starts on Today. A null `file` is a cancelled picker. */
async function chooseFile(app, file) {
  app.files.pickFile.mockResolvedValueOnce(file);
  await pressButton('Settings');
  await pressButton('Restore from a backup');
  await pressButton('Choose a backup file');
}

describe('saving a backup', () => {
  test('shares a dated JSON file and shows "Last exported"', async () => {
    const { files } = await renderApp(phoneData);
    await pressButton('Settings');

    await pressButton('Save a backup');

    expect(files.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: 'keepup-backup-2027-03-10.json',
        mimeType: 'application/json',
      }),
    );
    expect(screen.getByText('Last exported Mar 10')).toBeOnTheScreen();
  });

  test('reports a failed share and records no export', async () => {
    const { files } = await renderApp(phoneData);
    files.shareTextFile.mockRejectedValue(new Error('shareTextFile failed on request'));
    await pressButton('Settings');

    await pressButton('Save a backup');

    expect(screen.getByText("Couldn't share the file, try again")).toBeOnTheScreen();
    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  test("brings the data back after an erase, through Today's fresh-install link", async () => {
    const { files } = await renderApp({ ...phoneData, goals: [buildGoal({ progress: 35 })] });
    await pressButton('Settings');
    await pressButton('Save a backup');
    await submitErase('ERASE');
    files.pickFile.mockResolvedValue(
      createPickedFile(files.shareTextFile.mock.lastCall[0].content),
    );

    await pressButton('New phone? Restore a backup');
    await pressButton('Choose a backup file');
    await pressButton('Restore');

    expect(screen.getByRole('button', { name: 'Complete Juggling' })).toBeOnTheScreen();
    await openTab('Goals');
    expect(screen.getByLabelText('Overall completion: 35%')).toBeOnTheScreen();
  });
});

describe("Today's prompt", () => {
  const completions = [buildCompletion({ occurrenceDate: '2027-03-01' })];

  test('appears after 30 days of history without a backup', async () => {
    await renderApp({ now: '2027-03-30T08:00', completions });
    expect(screen.queryByText(BACKUP_PROMPT)).not.toBeOnTheScreen();

    await resumeApp('2027-03-31T08:00');

    expect(screen.getByText(BACKUP_PROMPT)).toBeOnTheScreen();
  });

  test('saves a backup and disappears', async () => {
    const { files } = await renderApp({ now: '2027-03-31T08:00', completions });

    await pressButton('Save a backup');

    expect(files.shareTextFile).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(BACKUP_PROMPT)).not.toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const app = await renderApp({ now: '2027-03-31T08:00', completions });

    await pressButton('Dismiss backup reminder');
    await app.restartApp();

    expect(screen.queryByText(BACKUP_PROMPT)).not.toBeOnTheScreen();
  });
});

describe('restoring', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(phoneData);
  });

  test('first shows the backup beside the phone', async () => {
    await chooseFile(app, createPickedFile());

    expect(
      screen.getAllByLabelText(/in the backup/).map(({ props }) => props['aria-label']),
    ).toEqual([
      'Planned sessions: 1 in the backup, 1 on this phone',
      'Logged sessions: 2 in the backup, 1 on this phone',
      'Journal entries: 1 in the backup, 0 on this phone',
      'Goals: 0 in the backup, 0 on this phone',
      'Last logged: Mar 4 in the backup, Mar 9 on this phone',
    ]);
  });

  test('recovers from a failed read of the phone through "Try again"', async () => {
    app.faults.setReadsFailing(true);
    await chooseFile(app, createPickedFile());

    app.faults.setReadsFailing(false);
    await pressButton('Try again');

    expect(screen.getByText('This backup is ready')).toBeOnTheScreen();
  });

  test('replaces the data and says so on Today', async () => {
    await chooseFile(app, createPickedFile());

    await pressButton('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Complete Wall passes' })).toBeOnTheScreen();
    expect(screen.queryByText('Juggling')).not.toBeOnTheScreen();
  });

  test('rebuilds the reminders', async () => {
    await chooseFile(app, createPickedFile());

    await pressButton('Restore');

    const titles = app.notifier.getState().pendingReminders.map(({ title }) => title);
    expect(titles).toEqual(new Array(30).fill('Wall passes'));
  });

  test('clears drafts', async () => {
    await pressButton('Write today');
    await fillField('Gratitude', 'Half a thought');
    await app.restartApp();
    await chooseFile(app, createPickedFile());

    await pressButton('Restore');
    await pressButton('Write today');

    expect(screen.getByLabelText('Gratitude')).toHaveDisplayValue('');
  });

  test('clears a pending Undo', async () => {
    await longPressButton('Complete Juggling');
    await chooseFile(app, createPickedFile());
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await pressButton('Restore');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('accepts a reformatted file with a byte order mark and other line ends', async () => {
    const text = JSON.stringify(JSON.parse(buildBackupText()), null, 2).replaceAll('\n', '\r\n');

    await chooseFile(app, createPickedFile(`\uFEFF${text}`));

    expect(screen.getByText('This backup is ready')).toBeOnTheScreen();
  });

  test('shows progress while it reads the file', async () => {
    await chooseFile(app, { ...createPickedFile(), readText: () => new Promise(() => {}) });

    expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
  });

  test('shows progress while it writes, and cannot be left until then', async () => {
    await chooseFile(app, createPickedFile());
    const { runAsync } = app.connection;
    jest
      .spyOn(app.connection, 'runAsync')
      .mockImplementation((sql, parameters) =>
        sql.startsWith('INSERT INTO journalEntries')
          ? new Promise(() => {})
          : runAsync(sql, parameters),
      );

    await pressButton('Restore');
    await pressButton('Back');

    const progressBar = screen.getByRole('progressbar', { name: 'Restoring your backup' });
    expect(progressBar).toHaveAccessibilityValue({ now: 75 });
  });

  test('changes nothing when the write fails, and can be tried again', async () => {
    await chooseFile(app, createPickedFile());
    const initialDump = await dumpDatabase(app.connection);

    app.faults.failNextWrite();
    await pressButton('Restore');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(await dumpDatabase(app.connection)).toEqual(initialDump);

    await pressButton('Restore');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  test('shows no error when the picker is cancelled', async () => {
    await chooseFile(app, null);

    expect(screen.getByText('Bring your history back')).toBeOnTheScreen();
  });

  test('keeps the checked backup when the choice of another file is cancelled', async () => {
    await chooseFile(app, createPickedFile());

    await pressButton('Choose another file');

    expect(screen.getByText('This backup is ready')).toBeOnTheScreen();
  });

  test.each([
    ['a truncated file', buildBackupText().slice(0, -20), /^This backup is cut off or damaged/],
    ["another app's JSON", '{"workouts":[]}', /^This file isn't a Keepup backup/],
    ['a newer version', buildBackupText({ version: 2 }), /^This backup is from a newer Keepup/],
    [
      'a duplicate',
      buildBackupText({ journalEntries: [buildJournalEntry(), buildJournalEntry()] }),
      /^Journal entry 2 \("2027-03-01"\) is a duplicate of journal entry 1/,
    ],
    [
      'a dangling scheduleId',
      buildBackupText({ completions: [buildCompletion({ scheduleId: 'missing' })] }),
      /^Logged session 1 .* belongs to a session that isn't in the backup/,
    ],
    [
      'an out-of-range value',
      buildBackupText({ completions: [buildCompletion({ minutes: 601 })] }),
      /^Logged session 1 .* has minutes 601/,
    ],
  ])('refuses %s and changes nothing', async (_description, text, expectedMessage) => {
    const initialDump = await dumpDatabase(app.connection);

    await chooseFile(app, createPickedFile(text));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await dumpDatabase(app.connection)).toEqual(initialDump);
  });

  test('refuses a file over 100 MB without reading it', async () => {
    const file = createPickedFile(buildBackupText(), 100 * 1024 * 1024 + 1);

    await chooseFile(app, file);

    expect(screen.getByText(/^This file is over 100 MB/)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('explains an unreadable file and accepts another', async () => {
    const readText = () => Promise.reject(new Error('readText failed on request'));
    await chooseFile(app, { ...createPickedFile(), readText });
    expect(screen.getByText(/^The file couldn't be opened/)).toBeOnTheScreen();

    app.files.pickFile.mockResolvedValueOnce(createPickedFile());
    await pressButton('Choose another file');

    expect(screen.getByText('This backup is ready')).toBeOnTheScreen();
  });
});
