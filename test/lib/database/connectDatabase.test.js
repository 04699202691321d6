import { createBackupText } from '../../../src/features/backup/backupTransfer';
import { findJournalDraft } from '../../../src/features/journal/journalRepository';
import { getSettings, updateSettings } from '../../../src/features/settings/settingsRepository';
import { connectDatabase } from '../../../src/lib/database/connectDatabase';
import { NewerDatabaseError } from '../../../src/lib/database/migrateDatabase';
import { createSqlConnection } from '../../support/createSqlConnection';
import { createTestDatabase } from '../../support/createTestDatabase';
import { dumpDatabase } from '../../support/dumpDatabase';
import { readFixture } from '../../support/readFixture';

async function openVersion1Connection() {
  const connection = await createSqlConnection();
  await connection.execAsync(readFixture('database-v1.sql'));
  return connection;
}

describe('migrations', () => {
  test('a new database reaches version 1', async () => {
    const { connection } = await createTestDatabase();
    expect(await connection.getFirstAsync('PRAGMA user_version')).toEqual({ user_version: 1 });
  });

  test('opening again changes nothing', async () => {
    const { connection } = await createTestDatabase({ settings: { weekStart: 0 } });
    const initialDump = await dumpDatabase(connection);
    await connectDatabase(async () => connection);
    expect(await dumpDatabase(connection)).toEqual(initialDump);
  });

  test('a version 1 database opens with every record', async () => {
    const database = await connectDatabase(openVersion1Connection);
    const text = await database.read((connection) =>
      createBackupText(connection, '2027-03-17T18:00:00.000Z'),
    );
    expect(JSON.parse(text)).toEqual(JSON.parse(readFixture('backup-v1.json')));
  });

  test('a version 1 database opens with its draft', async () => {
    const database = await connectDatabase(openVersion1Connection);
    const draft = await database.read((connection) => findJournalDraft(connection, '2027-03-17'));
    expect(draft.highlights).toBe('Half a thou');
  });

  test('a version 1 database ends with the same schema as a new one', async () => {
    const upgradedDatabase = await connectDatabase(openVersion1Connection);
    const { connection } = await createTestDatabase();
    const { schema } = await dumpDatabase(connection);
    expect((await upgradedDatabase.read(dumpDatabase)).schema).toEqual(schema);
  });
});

describe('a database from a newer app', () => {
  let connection;

  beforeEach(async () => {
    connection = await openVersion1Connection();
    await connection.execAsync('PRAGMA user_version = 99');
  });

  test('is refused', async () => {
    await expect(connectDatabase(async () => connection)).rejects.toThrow(NewerDatabaseError);
  });

  test('receives no statement that could write', async () => {
    jest.spyOn(connection, 'execAsync');
    jest.spyOn(connection, 'runAsync');
    await connectDatabase(async () => connection).catch(() => {});
    expect(connection.execAsync).not.toHaveBeenCalled();
    expect(connection.runAsync).not.toHaveBeenCalled();
  });

  test('is closed', async () => {
    jest.spyOn(connection, 'closeAsync');
    await connectDatabase(async () => connection).catch(() => {});
    expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  });
});

describe('the queue', () => {
  async function muteSoundAndFail(connection) {
    await updateSettings(connection, { soundOn: false });
    throw new Error('task failed');
  }

  test('a write resolves to the result of its task', async () => {
    const { database } = await createTestDatabase();
    expect(await database.write(async () => 'result')).toBe('result');
  });

  test('a write rejects with the error of its task', async () => {
    const { database } = await createTestDatabase();
    await expect(database.write(muteSoundAndFail)).rejects.toThrow('task failed');
  });

  test('overlapping writes commit in call order', async () => {
    const { database } = await createTestDatabase();
    await Promise.all(
      ['18:00', '19:00', '21:00'].map((journalReminderTime) =>
        database.write((connection) => updateSettings(connection, { journalReminderTime })),
      ),
    );
    expect((await database.read(getSettings)).journalReminderTime).toBe('21:00');
  });

  test('a read never sees a write that is rolled back', async () => {
    const { database } = await createTestDatabase();
    const [, read] = await Promise.allSettled([
      database.write(muteSoundAndFail),
      database.read(getSettings),
    ]);
    expect(read.value.soundOn).toBe(true);
  });

  test('a failed write does not roll back the write queued after it', async () => {
    const { database } = await createTestDatabase();
    await Promise.allSettled([
      database.write(muteSoundAndFail),
      database.write((connection) => updateSettings(connection, { weekStart: 0 })),
    ]);
    expect(await database.read(getSettings)).toMatchObject({ soundOn: true, weekStart: 0 });
  });
});

describe('the database file', () => {
  let database;
  let execSpy;

  beforeEach(async () => {
    const connection = await createSqlConnection();
    execSpy = jest.spyOn(connection, 'execAsync');
    database = await connectDatabase(async () => connection);
  });

  test('uses a write-ahead log', () => {
    expect(execSpy).toHaveBeenCalledWith(expect.stringContaining('PRAGMA journal_mode = WAL'));
  });

  test('has its log truncated after it is compacted', async () => {
    await database.compact();

    expect(execSpy).toHaveBeenLastCalledWith('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
  });
});
