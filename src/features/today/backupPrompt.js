import { countDaysBetween, toLocalDate } from '../../lib/calendarDate';

const BACKUP_PROMPT_INTERVAL_DAYS = 30;

/** True when the first record, the last export and the last dismissal are all 30 days old. */
export function isBackupPromptDue({ firstHistoryDate, settings, today }) {
  if (firstHistoryDate === null) {
    return false;
  }
  const actionDates = [settings.lastExportedAt, settings.backupPromptDismissedAt]
    .filter(Boolean)
    .map((timestamp) => toLocalDate(new Date(timestamp)));
  return [firstHistoryDate, ...actionDates].every(
    (date) => countDaysBetween(date, today) >= BACKUP_PROMPT_INTERVAL_DAYS,
  );
}
