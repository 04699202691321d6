import { createLongHistory } from '../../../dev/histories/createLongHistory';
import { countRecords, listAllRecords } from '../../../src/features/backup/backupRepository';
import {
  countBackupRecords,
  createBackupText,
  restoreBackup,
} from '../../../src/features/backup/backupTransfer';
import { parseBackup } from '../../../src/features/backup/parseBackup';
import { getJournalFormValues } from '../../../src/features/journal/journalEntry';
import { saveJournalDraft } from '../../../src/features/journal/journalRepository';
import { loadScheduleSummaries } from '../../../src/features/occurrences/occurrenceQueries';
import { getSettings } from '../../../src/features/settings/settingsRepository';
import {
  buildCompletion,
  buildGoal,
  buildJournalEntry,
  buildSchedule,
} from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';
import { readFixture } from '../../support/readFixture';

const FIXTURE_TEXT = readFixture('backup-v1.json');
const EXPORTED_AT = '2027-03-17T18:00:00.000Z';

function exportText(store) {
  return store.read((connection) => createBackupText(connection, EXPORTED_AT));
}

describe('restoring the version 1 fixture over other data', () => {
  let store;

  beforeAll(async () => {
    store = await createTestStore({
      today: '2027-03-17',
      schedules: [buildSchedule()],
      completions: [buildCompletion()],
      journalEntries: [buildJournalEntry({ date: '2027-03-16' })],
      goals: [buildGoal()],
      settings: { alarmPromptShownAt: '2027-01-01T12:00:00.000Z' },
    });
    await store.write(saveJournalDraft, { date: '2027-03-17', ...getJournalFormValues(null) });
    await store.write(restoreBackup, { backup: await parseBackup(FIXTURE_TEXT) });
  });

  test('replaces everything, so that an export equals the file', async () => {
    expect(JSON.parse(await exportText(store))).toEqual(JSON.parse(FIXTURE_TEXT));
  });

  test('brings back the streaks and the paused state', async () => {
    expect(await store.read(loadScheduleSummaries)).toMatchObject([
      { schedule: { title: 'Juggling', paused: false }, streaks: { current: 3 } },
      { schedule: { title: 'Team practice', paused: false }, streaks: { current: 2 } },
      { schedule: { title: 'Game video', paused: true }, streaks: { current: 0 } },
    ]);
  });

  test('deletes drafts', async () => {
    expect(await store.listRows('journalDrafts')).toEqual([]);
  });

  test('takes the time of the backup as the last export', async () => {
    expect((await store.read(getSettings)).lastExportedAt).toBe('2027-03-17T18:00:00.000Z');
  });

  test('remembers that this phone has shown the alarm prompt', async () => {
    expect((await store.read(getSettings)).alarmPromptShownAt).toBe('2027-01-01T12:00:00.000Z');
  });

  test('the file and the database give the same summary', async () => {
    const expected = {
      schedules: 3,
      completions: 6,
      journalEntries: 2,
      goals: 3,
      lastTrainingDate: '2027-03-16',
    };
    expect(countBackupRecords(await parseBackup(FIXTURE_TEXT))).toEqual(expected);
    expect(await store.read(countRecords)).toEqual(expected);
  });
});

test('the backup of a fresh install has no last training date', async () => {
  const backup = await parseBackup(await exportText(await createTestStore()));
  expect(countBackupRecords(backup)).toMatchObject({ completions: 0, lastTrainingDate: null });
});

describe('a year of history', () => {
  const records = createLongHistory({ today: '2027-03-17', yearCount: 1 });
  const onParseProgress = jest.fn();
  const onRestoreProgress = jest.fn();
  let store;

  beforeAll(async () => {
    const text = await exportText(await createTestStore(records));
    const backup = await parseBackup(text, onParseProgress);
    store = await createTestStore();
    await store.write(restoreBackup, { backup, onProgress: onRestoreProgress });
  });

  test('is restored whole across several batches', async () => {
    expect(await store.read(listAllRecords)).toMatchObject(records);
  });

  test('reports progress for every 1,000 records checked', () => {
    expect(onParseProgress).toHaveBeenCalledTimes(3);
  });

  test('reports progress up to 1 while it is written', () => {
    expect(onRestoreProgress).toHaveBeenLastCalledWith(1);
  });
});
