import { addDays, MIN_DATE, toDay } from '../../lib/calendarDate';
import { calculateDailyStreaks, loadCurrentDailyStreak } from '../streaks/streaks';
import { hasJournalText } from './journalEntry';
import {
  countJournalEntries,
  findJournalDraft,
  findJournalEntry,
  listJournalDraftDates,
  listWrittenDays,
} from './journalRepository';

export async function loadJournalSummary(connection, { today }) {
  const writtenDays = await listWrittenDays(connection, toDay(MIN_DATE), toDay(today));
  return {
    entryCount: await countJournalEntries(connection),
    streaks: calculateDailyStreaks(writtenDays, toDay(today)),
    draftDates: await listJournalDraftDates(connection),
  };
}

export async function loadJournalStatus(connection, { today }) {
  const todayEntry = await findJournalEntry(connection, today);
  const yesterdayEntry = await findJournalEntry(connection, addDays(today, -1));
  return {
    isWritten: todayEntry !== null && hasJournalText(todayEntry),
    goalForToday: yesterdayEntry?.tomorrowGoals ?? '',
    streak: await loadCurrentDailyStreak(
      (firstDay, lastDay) => listWrittenDays(connection, firstDay, lastDay),
      toDay(today),
    ),
  };
}

/** Returns what the editor needs for `date`. `entry` and `draft` may be null. */
export async function loadJournalDay(connection, { date }) {
  const previousEntry = await findJournalEntry(connection, addDays(date, -1));
  return {
    date,
    entry: await findJournalEntry(connection, date),
    draft: await findJournalDraft(connection, date),
    isPreviousDayWritten: previousEntry !== null && hasJournalText(previousEntry),
  };
}
