import { eraseAllData } from '../../../src/features/settings/eraseRepository';
import { getSettings } from '../../../src/features/settings/settingsRepository';
import { eraseFormSchema } from '../../../src/features/settings/settingsSchema';
import { connectDatabase } from '../../../src/lib/database/connectDatabase';
import { createSqlConnection } from '../../support/createSqlConnection';
import { createTestDatabase } from '../../support/createTestDatabase';
import { dumpDatabase } from '../../support/dumpDatabase';
import { getFieldErrors } from '../../support/getFieldErrors';
import { readFixture } from '../../support/readFixture';

async function openFullDatabase() {
  const connection = await createSqlConnection();
  await connection.execAsync(readFixture('database-v1.sql'));
  return connectDatabase(async () => connection);
}

test.each([
  ['ERASE', {}],
  [' erase ', {}],
  ['', { confirmation: 'Type ERASE to confirm' }],
  ['erase all', { confirmation: 'Type ERASE to confirm' }],
])('the confirmation %j reports %j', (confirmation, expected) => {
  expect(getFieldErrors(eraseFormSchema, { confirmation })).toEqual(expected);
});

test('erasing leaves every table as on a fresh install', async () => {
  const database = await openFullDatabase();
  await database.write(eraseAllData);
  const { connection } = await createTestDatabase();
  expect(await database.read(dumpDatabase)).toEqual(await dumpDatabase(connection));
});

test('erasing returns the settings to their defaults', async () => {
  const database = await openFullDatabase();
  await database.write(eraseAllData);
  expect(await database.read(getSettings)).toMatchObject({
    soundOn: true,
    journalReminderOn: false,
    journalReminderTime: '20:00',
    weekStart: 1,
  });
});

test('compacting releases the pages that held erased text', async () => {
  const database = await openFullDatabase();
  const countFreePages = async (connection) =>
    (await connection.getFirstAsync('PRAGMA freelist_count')).freelist_count;
  await database.write((connection) =>
    connection.runAsync('UPDATE journalDrafts SET highlights = ?', ['private '.repeat(2000)]),
  );
  await database.write(eraseAllData);
  expect(await database.read(countFreePages)).toBeGreaterThan(0);

  await database.compact();
  expect(await database.read(countFreePages)).toBe(0);
});
