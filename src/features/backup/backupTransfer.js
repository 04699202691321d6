import * as v from 'valibot';

import { eraseAllData } from '../settings/eraseRepository';
import { getSettings, updateSettings } from '../settings/settingsRepository';
import { settingsRecordSchema } from '../settings/settingsSchema';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backupFormat';
import { insertRecords, listAllRecords } from './backupRepository';

export async function createBackupText(connection, exportedAt) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    ...(await listAllRecords(connection)),
    // Parsing drops the settings that are local to this phone.
    settings: v.parse(settingsRecordSchema, await getSettings(connection)),
  });
}

/** Replaces all data with `backup`, which comes from parseBackup. Run it in one transaction. */
export async function restoreBackup(connection, { backup, onProgress }) {
  const { alarmPromptShownAt } = await getSettings(connection);
  await eraseAllData(connection);
  await insertRecords(connection, backup.records, onProgress);
  // The phone now holds exactly what was exported then, so no new backup is due yet.
  const lastExportedAt = backup.exportedAt;
  await updateSettings(connection, { ...backup.settings, lastExportedAt, alarmPromptShownAt });
}

/** Returns the same figures as countRecords does for the database. */
export function countBackupRecords({ records }) {
  return {
    schedules: records.schedules.length,
    completions: records.completions.length,
    journalEntries: records.journalEntries.length,
    goals: records.goals.length,
    lastTrainingDate:
      records.completions.reduce(
        (lastDate, { occurrenceDate }) => (occurrenceDate > lastDate ? occurrenceDate : lastDate),
        '',
      ) || null,
  };
}
