import { insertRecords } from '../../src/features/backup/backupRepository';
import { updateSettings } from '../../src/features/settings/settingsRepository';
import { connectDatabase } from '../../src/lib/database/connectDatabase';
import { createSqlConnection } from './createSqlConnection';

/** `records` has arrays keyed by table name; `settings` has the values that differ from defaults. */
export async function createTestDatabase({ settings, ...records } = {}) {
  const connection = await createSqlConnection();
  const database = await connectDatabase(async () => connection);
  await insertRecords(connection, records);
  if (settings) {
    await updateSettings(connection, settings);
  }
  return { database, connection };
}
