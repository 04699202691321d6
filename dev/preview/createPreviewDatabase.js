import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { insertRecords } from '../../src/features/backup/backupRepository';
import { updateSettings } from '../../src/features/settings/settingsRepository';
import { toLocalDate } from '../../src/lib/calendarDate';
import { connectDatabase } from '../../src/lib/database/connectDatabase';
import { selectValue } from '../../src/lib/database/statements';
import { SCENARIOS } from './scenarios';

/** Real expo-sqlite, stored in the browser, with one database per scenario. */
export function createPreviewDatabase(scenario, clock) {
  const databaseName = `keepup-${scenario}.db`;
  let connection = null;

  async function seedDatabase() {
    const today = toLocalDate(clock.getNow());
    const { settings, ...records } = SCENARIOS[scenario].createRecords({ today });
    const database = await connectDatabase(async () => connection);
    await database.write(async () => {
      await insertRecords(connection, records);
      if (settings) {
        await updateSettings(connection, settings);
      }
    });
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
