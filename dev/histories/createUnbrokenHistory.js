import { listDays, toDay } from '../../src/lib/calendarDate';
import {
  createCompletionRecord,
  createGoalRecords,
  createJournalRecord,
  createScheduleRecord,
  getHistoryFirstDay,
} from './historyRecords';
import { SESSIONS } from './sampleText';

const YEAR_COUNT = 10;

/** One daily schedule and the journal, both done on every day of ten years up to yesterday. */
export function createUnbrokenHistory({ today }) {
  const firstDay = getHistoryFirstDay(today, YEAR_COUNT);
  const days = listDays(firstDay, toDay(today) - 1);
  const schedule = createScheduleRecord(0, firstDay, SESSIONS[0]);
  return {
    schedules: [schedule],
    completions: days.map((day) => createCompletionRecord(schedule, 0, day)),
    journalEntries: days.map(createJournalRecord),
    goals: createGoalRecords(firstDay, today),
  };
}
