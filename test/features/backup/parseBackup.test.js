import {
  InvalidBackupError,
  parseBackup,
  readBackupFile,
} from '../../../src/features/backup/parseBackup';
import { readFixture } from '../../support/readFixture';

const FIXTURE_TEXT = readFixture('backup-v1.json');
const FIXTURE = JSON.parse(FIXTURE_TEXT);

function changeFile(changes) {
  return JSON.stringify({ ...FIXTURE, ...changes });
}

function changeFirstRecord(listName, changes) {
  const [firstRecord, ...otherRecords] = FIXTURE[listName];
  return changeFile({ [listName]: [{ ...firstRecord, ...changes }, ...otherRecords] });
}

function appendCopyOfFirstRecord(listName, changes) {
  const records = FIXTURE[listName];
  return changeFile({ [listName]: [...records, { ...records[0], ...changes }] });
}

async function getRefusalMessage(text) {
  const error = await parseBackup(text).catch((reason) => reason);
  expect(error).toBeInstanceOf(InvalidBackupError);
  return error.message;
}

test.each([
  ['without whitespace', JSON.stringify(FIXTURE)],
  ['indented with tabs', JSON.stringify(FIXTURE, null, '\t')],
  ['with CRLF line ends', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['with a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
  ['with escaped accents', FIXTURE_TEXT.replaceAll('é', '\\u00e9')],
  ['with reordered keys', JSON.stringify(Object.fromEntries(Object.entries(FIXTURE).reverse()))],
  ['with an unknown field', changeFirstRecord('schedules', { paused: true })],
])('a backup %s reads like the original', async (_, text) => {
  expect(await parseBackup(text)).toEqual(await parseBackup(FIXTURE_TEXT));
});

test('dates in the future are accepted', async () => {
  const text = changeFirstRecord('completions', { occurrenceDate: '2031-01-01' });
  expect((await parseBackup(text)).records.completions[0].occurrenceDate).toBe('2031-01-01');
});

test('two quick logs may share a date', async () => {
  const text = appendCopyOfFirstRecord('completions', {
    id: 'second-quick-log',
    scheduleId: null,
    occurrenceDate: '2027-03-14',
  });
  expect((await parseBackup(text)).records.completions).toHaveLength(7);
});

test.each([
  ['is empty', ' \n', 'This file is empty. Copy the backup again.'],
  [
    'is truncated',
    FIXTURE_TEXT.slice(0, 2000),
    'This backup is cut off or damaged. Copy it again, or save a new one.',
  ],
  [
    'is not JSON',
    'date,minutes\n2027-03-01,30',
    "This file isn't a Keepup backup, or it wasn't saved as UTF-8 text.",
  ],
  [
    "is another app's JSON",
    '{"habits":[]}',
    "This file isn't a Keepup backup. Look for one named keepup-backup.",
  ],
  ['is JSON null', 'null', "This file isn't a Keepup backup. Look for one named keepup-backup."],
  [
    'has a newer version',
    changeFile({ version: 2 }),
    'This backup is from a newer Keepup (backup version 2). Update the app first.',
  ],
  [
    'has an invalid version',
    changeFile({ version: '1' }),
    'This backup has version "1", which Keepup never wrote.',
  ],
  ['lacks a list', changeFile({ goals: undefined }), 'This backup has no goals list.'],
  ['lacks its time', changeFile({ exportedAt: undefined }), 'This backup has no exportedAt.'],
  ['lacks settings', changeFile({ settings: undefined }), 'This backup has no settings.'],
  [
    'has an invalid setting',
    changeFile({ settings: { ...FIXTURE.settings, weekStart: 3 } }),
    'The settings part has weekStart 3. Must be 1 for Monday or 0 for Sunday.',
  ],
  [
    'has null for a record',
    changeFile({ schedules: [null] }),
    'Session 1 is null, which is not a record.',
  ],
  ['has a number for a record', changeFile({ goals: [7] }), 'Goal 1 is 7, which is not a record.'],
])('refuses a file that %s', async (_, text, expected) => {
  expect(await getRefusalMessage(text)).toBe(expected);
});

test.each([
  [
    'completions',
    { minutes: 601 },
    'Logged session 1 ("Juggling", "2027-03-01") has minutes 601. Enter whole minutes from 1 to 600.',
  ],
  [
    'completions',
    { minutes: undefined },
    'Logged session 1 ("Juggling", "2027-03-01") has no minutes.',
  ],
  [
    'completions',
    { occurrenceDate: '2027-02-30' },
    'Logged session 1 ("Juggling", "2027-02-30") has occurrenceDate "2027-02-30". Must be a real date, like 2027-03-01.',
  ],
  [
    'schedules',
    { category: 'tennis' },
    'Session 1 ("Juggling") has category "tennis". Pick one of the seven categories.',
  ],
  [
    'schedules',
    { recurrence: 'weekly' },
    'Session 1 ("Juggling") has weekdays []. Pick at least one day.',
  ],
  [
    'schedules',
    { reminderOn: 1 },
    'Session 1 ("Juggling") has reminderOn 1. Must be true or false.',
  ],
  [
    'recurrenceRevisions',
    { weekdays: [2, 7] },
    'Schedule change 1 has weekdays [2,7]. Weekdays go from 0 to 6.',
  ],
  [
    'schedulePauses',
    { endDate: '2027-03-04' },
    'Pause 1 has endDate "2027-03-04". Must be after the start date.',
  ],
  [
    'journalEntries',
    { mood: 6 },
    'Journal entry 1 ("2027-03-15") has mood 6. Pick a number from 1 to 5.',
  ],
  [
    'journalEntries',
    { gratitude: 'a'.repeat(2001) },
    `Journal entry 1 ("2027-03-15") has gratitude "${'a'.repeat(39)}…. Keep it to 2,000 characters or fewer.`,
  ],
  [
    'goals',
    { progress: 101 },
    'Goal 1 ("100 juggles in a row", "2027-02") has progress 101. Must be a whole number from 0 to 100.',
  ],
  [
    'goals',
    { targetType: 'hours' },
    'Goal 1 ("100 juggles in a row", "2027-02") has targetType "hours". Must be none, sessions or minutes.',
  ],
  [
    'monthCelebrations',
    { month: '2027-13' },
    'Completed month 1 ("2027-13") has month "2027-13". Must be a month, like 2027-03.',
  ],
])(
  'names the record and the cause of an invalid value in %s (%#)',
  async (listName, changes, expected) => {
    expect(await getRefusalMessage(changeFirstRecord(listName, changes))).toBe(expected);
  },
);

test.each([
  ['completions', 'Logged session 1 ("Juggling", "2027-03-01")'],
  ['recurrenceRevisions', 'Schedule change 1'],
  ['schedulePauses', 'Pause 1'],
  ['scheduleSkips', 'Skipped day 1 ("2027-03-03")'],
])('refuses a dangling scheduleId in %s', async (listName, description) => {
  expect(await getRefusalMessage(changeFirstRecord(listName, { scheduleId: 'unknown' }))).toBe(
    `${description} belongs to a session that isn't in the backup (scheduleId "unknown").`,
  );
});

test.each([
  ['schedules', {}, 'Session 4 ("Juggling") is a duplicate of session 1: they have the same id.'],
  [
    'recurrenceRevisions',
    {},
    'Schedule change 2 is a duplicate of schedule change 1: they have the same scheduleId and endDate.',
  ],
  ['schedulePauses', {}, 'Pause 3 is a duplicate of pause 1: they have the same id.'],
  [
    'scheduleSkips',
    {},
    'Skipped day 2 ("2027-03-03") is a duplicate of skipped day 1: they have the same scheduleId and date.',
  ],
  [
    'completions',
    { id: 'other' },
    'Logged session 7 ("Juggling", "2027-03-01") is a duplicate of logged session 1: they have the same scheduleId and occurrenceDate.',
  ],
  [
    'journalEntries',
    { id: 'other' },
    'Journal entry 3 ("2027-03-15") is a duplicate of journal entry 1: they have the same date.',
  ],
  [
    'goals',
    {},
    'Goal 4 ("100 juggles in a row", "2027-02") is a duplicate of goal 1: they have the same id.',
  ],
  [
    'monthCelebrations',
    {},
    'Completed month 2 ("2027-02") is a duplicate of completed month 1: they have the same month.',
  ],
])('refuses a duplicate in %s', async (listName, changes, expected) => {
  expect(await getRefusalMessage(appendCopyOfFirstRecord(listName, changes))).toBe(expected);
});

describe('a picked file', () => {
  const MAX_SIZE = 104_857_600;

  function buildFile({ text = FIXTURE_TEXT, size = text.length } = {}) {
    const readText = jest.fn(async () => text);
    return { name: 'Copy of my training.txt', size, readText, deleteCopy: jest.fn(async () => {}) };
  }

  test('is read under any name, up to 100 MB', async () => {
    const backup = await readBackupFile(buildFile({ size: MAX_SIZE }));
    expect(backup.exportedAt).toBe('2027-03-17T18:00:00.000Z');
  });

  test('over 100 MB is refused before it is read', async () => {
    const file = buildFile({ size: MAX_SIZE + 1 });
    await expect(readBackupFile(file)).rejects.toThrow(
      'This file is over 100 MB, too big to be a Keepup backup.',
    );
    expect(file.readText).not.toHaveBeenCalled();
  });

  test.each([
    ['valid', FIXTURE_TEXT],
    ['invalid', '{'],
  ])('has its cached copy deleted when it is %s', async (_, text) => {
    const file = buildFile({ text });
    await Promise.allSettled([readBackupFile(file)]);
    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  test('is still read when its cached copy cannot be deleted', async () => {
    const file = buildFile();
    file.deleteCopy.mockRejectedValue(new Error('delete failed'));
    expect((await readBackupFile(file)).records.schedules).toHaveLength(3);
  });
});
