import {
  addDays,
  DAYS_PER_WEEK,
  getWeekFirstDate,
  listDates,
  MIN_DATE,
  toDate,
  toDay,
} from '../../lib/calendarDate';
import { findCompletion, getScheduleTotals } from '../completions/completionRepository';
import { listScheduleHistories } from '../schedules/scheduleRepository';
import { calculateStreaks, generateLookBackDays } from '../streaks/streaks';
import { buildTimeline, countOccurrences, getOccurrenceStatus, isPendingStatus } from './timeline';

const CALENDAR_WEEK_COUNT = 8;
// Two months contain an occurrence of every recurrence, even when the first one is done.
const NEXT_OCCURRENCE_SEARCH_DAYS = 62;

/** `range` is `{ firstDate, lastDate, today }` with optional `scheduleIds`. */
export async function loadTimelines(connection, range) {
  const histories = await listScheduleHistories(connection, range);
  return histories.map((history) => buildTimeline(history, range));
}

/** Returns, per schedule, a timeline that ends today and contains its whole current streak. */
export async function loadCurrentStreakTimelines(connection, today) {
  const timelinesById = new Map();
  let scheduleIds = null;
  for (const firstDay of generateLookBackDays(toDay(today))) {
    const range = { firstDate: toDate(firstDay), lastDate: today, today, scheduleIds };
    const timelines = await loadTimelines(connection, range);
    timelines.forEach((timeline) => timelinesById.set(timeline.schedule.id, timeline));
    scheduleIds = timelines
      .filter((timeline) => !timeline.includesFirstOccurrence)
      .filter((timeline) => !timeline.statuses.includes('missed'))
      .map((timeline) => timeline.schedule.id);
    if (scheduleIds.length === 0) {
      return [...timelinesById.values()];
    }
  }
}

/** Returns `{ schedule, streaks }` for the given schedules, or for all, from the whole history. */
export async function loadScheduleSummaries(connection, { today, scheduleIds }) {
  const range = { firstDate: MIN_DATE, lastDate: today, today, scheduleIds };
  const timelines = await loadTimelines(connection, range);
  return timelines.map(({ schedule, statuses }) => ({
    schedule,
    streaks: calculateStreaks(statuses),
  }));
}

async function loadNextOccurrenceDate(connection, schedule, today) {
  const firstDate = [today, schedule.startDate, schedule.returnDate ?? today].sort().pop();
  const lastDate = addDays(firstDate, NEXT_OCCURRENCE_SEARCH_DAYS);
  const range = { firstDate, lastDate, today, scheduleIds: [schedule.id] };
  const [timeline] = await loadTimelines(connection, range);
  const index = timeline.statuses.findIndex(isPendingStatus);
  return index === -1 ? null : toDate(timeline.firstDay + index);
}

async function loadCalendar(connection, { scheduleId, today, weekStart }) {
  const lastDate = addDays(getWeekFirstDate(today, weekStart), DAYS_PER_WEEK - 1);
  const firstDate = addDays(lastDate, 1 - CALENDAR_WEEK_COUNT * DAYS_PER_WEEK);
  const range = { firstDate, lastDate, today, scheduleIds: [scheduleId] };
  const [timeline] = await loadTimelines(connection, range);
  const cells = listDates(firstDate, lastDate).map((date) => ({
    date,
    status: getOccurrenceStatus(timeline, toDay(date)),
  }));
  const weeks = Array.from({ length: CALENDAR_WEEK_COUNT }, (_, weekIndex) =>
    cells.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
  return { weeks, ...countOccurrences(timeline.statuses) };
}

/** Returns null when the schedule does not exist. */
export async function loadScheduleDetail(connection, { scheduleId, today, weekStart }) {
  const [summary] = await loadScheduleSummaries(connection, { today, scheduleIds: [scheduleId] });
  if (!summary) {
    return null;
  }
  return {
    ...summary,
    totals: await getScheduleTotals(connection, scheduleId),
    nextDate: await loadNextOccurrenceDate(connection, summary.schedule, today),
    calendar: await loadCalendar(connection, { scheduleId, today, weekStart }),
  };
}

/** Returns `{ schedule, date, status, completion }`, or null when the schedule does not exist. */
export async function loadOccurrence(connection, { scheduleId, date, today }) {
  const range = { firstDate: date, lastDate: date, today, scheduleIds: [scheduleId] };
  const [timeline] = await loadTimelines(connection, range);
  if (!timeline) {
    return null;
  }
  return {
    schedule: timeline.schedule,
    date,
    status: getOccurrenceStatus(timeline, toDay(date)),
    completion: await findCompletion(connection, { scheduleId, date }),
  };
}
