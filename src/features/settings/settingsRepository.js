import { updateRow } from '../../lib/database/statements';

const SETTINGS_ROW_ID = 1;

export async function getSettings(connection) {
  const row = await connection.getFirstAsync(
    `SELECT soundOn, journalReminderOn, journalReminderTime, weekStart,
       lastExportedAt, backupPromptDismissedAt, alarmPromptShownAt
     FROM settings`,
  );
  return {
    ...row,
    soundOn: Boolean(row.soundOn),
    journalReminderOn: Boolean(row.journalReminderOn),
  };
}

export async function updateSettings(connection, changes) {
  await updateRow(connection, 'settings', SETTINGS_ROW_ID, changes);
}

/** `notificationIds` maps a schedule id, or "journal", to OS notification ids. */
export function saveNotificationIds(connection, notificationIds) {
  return updateSettings(connection, { notificationIds: JSON.stringify(notificationIds) });
}
