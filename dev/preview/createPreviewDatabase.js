import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { insertRecords } from '../../src/features/backup/backupRepository';
import { toLocalDate } from '../../src/lib/calendarDate';
import { connectDatabase } from '../../src/lib/database/connectDatabase';
import { selectValue } from '../../src/lib/database/statements';
import { SCENARIOS } from './scenarios';

/** Real expo-sqlite, stored in the browser, with one database per scenario. */
export function createPreviewDatabase(scenario) {
  const databaseName = `keepup-${scenario}.db`;
  let connection = null;

  async function seedDatabase() {
    const records = SCENARIOS[scenario].createRecords({ today: toLocalDate(new Date()) });
    const database = await connectDatabase(async () => connection);
    await database.write(() => insertRecords(connection, records));
  }

  return {
    async openConnection() {
      connection = await openDatabaseAsync(databaseName);
      if ((await selectValue(connection, 'PRAGMA user_version')) === 0) {
        await seedDatabase();
      }
      return connection;
    },
    async deleteDatabase() {
      await connection.closeAsync();
      await deleteDatabaseAsync(databaseName);
    },
  };
}
