import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from '../../src/services/openDatabase';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens keepup.db in the default directory', async () => {
  await openDatabase();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('keepup.db');
});

test('opens the database again after a failure', async () => {
  const database = { databasePath: 'SQLite/keepup.db' };
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));
  openDatabaseAsync.mockResolvedValueOnce(database);

  await expect(openDatabase()).rejects.toThrow('disk I/O error');
  await expect(openDatabase()).resolves.toBe(database);
});
