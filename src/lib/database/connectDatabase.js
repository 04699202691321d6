import { createTaskQueue } from '../createTaskQueue';
import { migrateDatabase } from './migrateDatabase';

/**
 * Opens and migrates the database. expo-sqlite lets any statement on a connection join its open
 * transaction, so every task goes through one queue and receives the connection in its turn.
 */
export async function connectDatabase(openConnection) {
  const connection = await openConnection();
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const enqueueTask = createTaskQueue();

  async function runTransaction(task) {
    let result;
    await connection.withTransactionAsync(async () => {
      result = await task(connection);
    });
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: (task) => enqueueTask(() => runTransaction(task)),
    /** Removes deleted text from the database file and its write-ahead log. */
    compact: () =>
      enqueueTask(() => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
  };
}
