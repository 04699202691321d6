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

function isWritten(entry) {
  return entry !== null && hasJournalText(entry);
}

export async function loadJournalSummary(connection, { today }) {
  const [entryCount, writtenDays, draftDates] = await Promise.all([
    countJournalEntries(connection),
    listWrittenDays(connection, toDay(MIN_DATE), toDay(today)),
    listJournalDraftDates(connection),
  ]);
  return { entryCount, streaks: calculateDailyStreaks(writtenDays, toDay(today)), draftDates };
}

export async function loadJournalStatus(connection, { today }) {
  const [todayEntry, yesterdayEntry, streak] = await Promise.all([
    findJournalEntry(connection, today),
    findJournalEntry(connection, addDays(today, -1)),
    loadCurrentDailyStreak(
      (firstDay, lastDay) => listWrittenDays(connection, firstDay, lastDay),
      toDay(today),
    ),
  ]);
  return {
    isWritten: isWritten(todayEntry),
    goalForToday: yesterdayEntry?.tomorrowGoals ?? '',
    streak,
  };
}

/** Returns what the editor needs for `date`. `entry` and `draft` may be null. */
export async function loadJournalDay(connection, { date }) {
  const [entry, draft, previousEntry] = await Promise.all([
    findJournalEntry(connection, date),
    findJournalDraft(connection, date),
    findJournalEntry(connection, addDays(date, -1)),
  ]);
  return { date, entry, draft, isPreviousDayWritten: isWritten(previousEntry) };
}
