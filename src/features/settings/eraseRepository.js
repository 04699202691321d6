// Completions come before schedules, so that no foreign key action rewrites them first.
const TABLES = [
  'completions',
  'recurrenceRevisions',
  'schedulePauses',
  'scheduleSkips',
  'schedules',
  'journalEntries',
  'journalDrafts',
  'goals',
  'monthCelebrations',
  'settings',
];

/** Empties every table and returns the settings to their defaults. */
export async function eraseAllData(connection) {
  for (const table of TABLES) {
    await connection.runAsync(`DELETE FROM ${table}`);
  }
  await connection.runAsync('INSERT INTO settings DEFAULT VALUES');
}
