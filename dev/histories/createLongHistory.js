import { listDays, toDay } from '../../src/lib/calendarDate';
import {
  createCompletionRecord,
  createGoalRecords,
  createJournalRecord,
  createPauseRecord,
  createScheduleRecord,
  DAYS_PER_YEAR,
  getHistoryFirstDay,
  isAttended,
} from './historyRecords';
import { SESSIONS } from './sampleText';

const COMPLETION_RATE = 0.9;
const BREAK_OFFSET_DAYS = 170;
const BREAK_DAY_COUNT = 14;

/**
 * Ten daily schedules at 90% completion, a daily journal, five goals a month and two weeks off
 * each year. The latest year is the same for every `yearCount`. Nothing is logged on `today`.
 */
export function createLongHistory({ today, yearCount }) {
  const firstDay = getHistoryFirstDay(today, yearCount);
  const breakFirstDays = Array.from(
    { length: yearCount },
    (_, yearIndex) => firstDay + yearIndex * DAYS_PER_YEAR + BREAK_OFFSET_DAYS,
  );
  const activeDays = listDays(firstDay, toDay(today) - 1).filter(
    (day) => !breakFirstDays.some((start) => day >= start && day < start + BREAK_DAY_COUNT),
  );
  const schedules = SESSIONS.map((values, index) => createScheduleRecord(index, firstDay, values));

  return {
    schedules,
    schedulePauses: breakFirstDays.flatMap((day) =>
      schedules.map((schedule, index) => createPauseRecord(schedule, index, day, BREAK_DAY_COUNT)),
    ),
    completions: activeDays.flatMap((day) =>
      schedules.flatMap((schedule, index) =>
        isAttended(index, day, COMPLETION_RATE) ? createCompletionRecord(schedule, index, day) : [],
      ),
    ),
    journalEntries: activeDays.map(createJournalRecord),
    goals: createGoalRecords(firstDay, today),
  };
}
