import { addDays, listDates, toDay } from '../../lib/calendarDate';
import { sumValues } from '../../lib/sumValues';
import { listCompletions, listTrainingDays } from '../completions/completionRepository';
import { loadJournalStatus } from '../journal/journalQueries';
import { loadCurrentStreakTimelines } from '../occurrences/occurrenceQueries';
import { countOccurrences, getOccurrenceStatus } from '../occurrences/timeline';
import { calculateStreaks, loadCurrentDailyStreak } from '../streaks/streaks';
import { findFirstHistoryDate } from './todayRepository';

const STRIP_DAY_COUNT = 7;

function buildAgenda(date, timelines, completions) {
  const day = toDay(date);
  const occurrences = timelines
    .map((timeline) => ({
      schedule: timeline.schedule,
      date,
      status: getOccurrenceStatus(timeline, day),
      completion: completions.find(({ scheduleId }) => scheduleId === timeline.schedule.id) ?? null,
      streak: timeline.streak,
    }))
    .filter(({ status }) => status !== null && status !== 'paused');
  const plannedOccurrences = occurrences.filter(({ status }) => status !== 'skipped');
  return {
    date,
    occurrences,
    quickLogs: completions.filter(({ scheduleId }) => scheduleId === null),
    ...countOccurrences(occurrences.map(({ status }) => status)),
    plannedMinutes: sumValues(plannedOccurrences, ({ schedule }) => schedule.plannedMinutes),
    doneMinutes: sumValues(completions, ({ minutes }) => minutes),
  };
}

/** Returns everything that the Today tab shows, with one agenda for each day of its strip. */
export async function loadToday(connection, { today }) {
  const firstDate = addDays(today, 1 - STRIP_DAY_COUNT);
  // Started together, so that their round trips to the native module overlap.
  const [completions, streakTimelines, trainingStreak, journal, firstHistoryDate] =
    await Promise.all([
      listCompletions(connection, { firstDate, lastDate: today }),
      loadCurrentStreakTimelines(connection, today),
      loadCurrentDailyStreak(
        (firstDay, lastDay) => listTrainingDays(connection, firstDay, lastDay),
        toDay(today),
      ),
      loadJournalStatus(connection, { today }),
      findFirstHistoryDate(connection),
    ]);
  const timelines = streakTimelines.map((timeline) => ({
    ...timeline,
    streak: calculateStreaks(timeline.statuses).current,
  }));
  return {
    today,
    schedules: timelines.map(({ schedule }) => schedule),
    agendas: listDates(firstDate, today).map((date) =>
      buildAgenda(
        date,
        timelines,
        completions.filter(({ occurrenceDate }) => occurrenceDate === date),
      ),
    ),
    trainingStreak,
    journal,
    firstHistoryDate,
  };
}
