import {
  addDays,
  DAYS_PER_WEEK,
  getEarlierDate,
  getWeekFirstDate,
  MAX_DATE,
  MIN_DATE,
  toDate,
  toDay,
} from '../../lib/calendarDate';
import { CATEGORY_IDS } from '../categories/categories';
import { loadTimelines } from '../occurrences/occurrenceQueries';
import { countOccurrences } from '../occurrences/timeline';
import { calculateDailyStreaks } from '../streaks/streaks';
import { buildHeatmap, findBiggestMonth, findBiggestWeek, sumMinutes } from './insights';
import { calculateChangePercent, getComparisonRange, getPeriod, listBarRanges } from './periods';
import {
  findLongestCompletion,
  getDailyTotals,
  listCategoryTotals,
  listWeeklyRatings,
} from './statsRepository';

const ALL_TIME = { firstDate: MIN_DATE, lastDate: MAX_DATE };
const TREND_WEEK_COUNT = 12;

async function loadWeeklyTrend(connection, dailyTotals, { today, weekStart }) {
  const currentWeekDate = getWeekFirstDate(today, weekStart);
  const firstDate = addDays(currentWeekDate, (1 - TREND_WEEK_COUNT) * DAYS_PER_WEEK);
  const ratings = await listWeeklyRatings(connection, { firstDate, lastDate: today });
  return Array.from({ length: TREND_WEEK_COUNT }, (_, weekIndex) => {
    const week = getPeriod('week', addDays(firstDate, weekIndex * DAYS_PER_WEEK), weekStart);
    const rating = ratings.find((row) => row.weekIndex === weekIndex);
    return {
      ...week,
      minutes: sumMinutes(dailyTotals, week),
      mood: rating?.mood ?? null,
      energy: rating?.energy ?? null,
    };
  });
}

/** Returns the all-time figures and the insights, or null when nothing is logged. */
export async function loadStatsOverview(connection, { today, weekStart }) {
  const dailyTotals = await getDailyTotals(connection, null);
  if (dailyTotals.sessionCount === 0) {
    return null;
  }
  return {
    sessionCount: dailyTotals.sessionCount,
    minutes: dailyTotals.totalMinutes,
    firstDate: toDate(dailyTotals.days[0]),
    streaks: calculateDailyStreaks(dailyTotals.days, toDay(today)),
    heatmap: buildHeatmap(dailyTotals, toDay(today)),
    weeklyTrend: await loadWeeklyTrend(connection, dailyTotals, { today, weekStart }),
    personalBests: {
      session: await findLongestCompletion(connection),
      week: findBiggestWeek(dailyTotals, weekStart),
      month: findBiggestMonth(dailyTotals),
    },
  };
}

export function loadAllTimeCategoryTotals(connection) {
  return listCategoryTotals(connection, CATEGORY_IDS, ALL_TIME);
}

/** `period` comes from getPeriod and starts on or before `today`. */
export async function loadPeriodStats(connection, { period, today, weekStart }) {
  const dailyTotals = await getDailyTotals(connection, period);
  const comparisonRange = getComparisonRange(period, today, weekStart);
  const comparisonTotals = await getDailyTotals(connection, comparisonRange);
  const timelines = await loadTimelines(connection, {
    firstDate: period.firstDate,
    lastDate: getEarlierDate(period.lastDate, today),
    today,
  });
  return {
    period,
    isInProgress: today <= period.lastDate,
    sessionCount: dailyTotals.sessionCount,
    minutes: dailyTotals.totalMinutes,
    changePercent: calculateChangePercent(dailyTotals.totalMinutes, comparisonTotals.totalMinutes),
    ...countOccurrences(timelines.flatMap(({ statuses }) => statuses)),
    bars: listBarRanges(period, weekStart).map((range) => ({
      ...range,
      minutes: sumMinutes(dailyTotals, range),
    })),
    categoryTotals: await listCategoryTotals(connection, CATEGORY_IDS, period),
  };
}
