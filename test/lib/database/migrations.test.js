import { parseBackup } from '../../../src/features/backup/parseBackup';
import { createTestDatabase } from '../../support/createTestDatabase';
import { readFixture } from '../../support/readFixture';

// The constraints are the last guard behind the form and backup schemas.

let connection;

beforeAll(async () => {
  const { records } = await parseBackup(readFixture('backup-v1.json'));
  ({ connection } = await createTestDatabase(records));
});

function updateFirstRow(table, assignments) {
  return connection.runAsync(`UPDATE ${table} SET ${assignments} WHERE rowid = 1`);
}

test.each([
  ['schedules', "title = ''"],
  ['schedules', "title = printf('%.61c', 'a')"],
  ['schedules', "category = 'tennis'"],
  ['schedules', 'plannedMinutes = 601'],
  ['schedules', "recurrence = 'yearly'"],
  ['schedules', "recurrence = 'weekly', weekdays = '[]'"],
  ['schedules', "recurrence = 'monthly', monthDay = NULL"],
  ['schedules', 'monthDay = 32'],
  ['schedules', "startDate = '2027-02-30'"],
  ['schedules', "reminderTime = '5pm'"],
  ['schedules', 'reminderOffsetMin = 10'],
  ['recurrenceRevisions', "endDate = 'March 12'"],
  ['schedulePauses', 'endDate = startDate'],
  ['scheduleSkips', "date = '2027-3-3'"],
  ['completions', 'minutes = 0'],
  ['completions', 'minutes = 601'],
  ['completions', "note = printf('%.501c', 'a')"],
  ['journalEntries', 'mood = 6'],
  ['journalEntries', 'energy = 0'],
  ['journalEntries', "gratitude = printf('%.2001c', 'a')"],
  ['goals', "month = '2027-13'"],
  ['goals', 'progress = 101'],
  ['goals', "targetType = 'minutes', targetValue = NULL"],
  ['goals', "targetType = 'none', targetValue = 5"],
  ['goals', "targetType = 'minutes', targetValue = 0"],
  ['settings', 'weekStart = 2'],
  ['settings', 'id = 2'],
])('a check constraint of %s rejects %s', async (table, assignments) => {
  await expect(updateFirstRow(table, assignments)).rejects.toThrow('CHECK constraint failed');
});

test.each([
  ['completions', "day = unixepoch('2027-03-02') / 86400"],
  ['journalEntries', "date = '2027-03-16'"],
])('a unique constraint of %s rejects a second row with %s', async (table, assignments) => {
  await expect(updateFirstRow(table, assignments)).rejects.toThrow('UNIQUE constraint failed');
});

test.each(['completions', 'recurrenceRevisions', 'schedulePauses', 'scheduleSkips'])(
  '%s rejects an unknown scheduleId',
  async (table) => {
    await expect(updateFirstRow(table, "scheduleId = 'unknown'")).rejects.toThrow(
      'FOREIGN KEY constraint failed',
    );
  },
);

test('an integer column rejects a fraction', async () => {
  await expect(updateFirstRow('completions', 'minutes = 12.5')).rejects.toThrow(
    'cannot store REAL value',
  );
});
