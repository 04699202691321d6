import {
  addMonths,
  DAYS_PER_WEEK,
  getMonth,
  getWeekFirstDay,
  toDate,
  toDay,
} from '../../lib/calendarDate';

// `dailyTotals` is `{ days, minutes }`: parallel arrays, ascending by day.

const HEATMAP_DAY_COUNT = 365;
const HEATMAP_MAX_LEVEL = 4;

export function sumMinutes({ days, minutes }, { firstDate, lastDate }) {
  const firstDay = toDay(firstDate);
  const lastDay = toDay(lastDate);
  let total = 0;
  for (let index = days.length - 1; index >= 0 && days[index] >= firstDay; index -= 1) {
    if (days[index] <= lastDay) {
      total += minutes[index];
    }
  }
  return total;
}

/** `getNextPeriodDay(day)` is the first day after the period of `day`. The earliest tie wins. */
function findBiggestPeriod({ days, minutes }, getNextPeriodDay) {
  let biggest = { day: days[0], minutes: 0 };
  let index = 0;
  while (index < days.length) {
    const day = days[index];
    const nextPeriodDay = getNextPeriodDay(day);
    let total = 0;
    for (; days[index] < nextPeriodDay; index += 1) {
      total += minutes[index];
    }
    if (total > biggest.minutes) {
      biggest = { day, minutes: total };
    }
  }
  return { date: toDate(biggest.day), minutes: biggest.minutes };
}

/** Returns the week's `minutes` and a `date` inside it. Requires at least one training day. */
export function findBiggestWeek(dailyTotals, weekStart) {
  return findBiggestPeriod(dailyTotals, (day) => getWeekFirstDay(day, weekStart) + DAYS_PER_WEEK);
}

/** Returns the month's `minutes` and a `date` inside it. Requires at least one training day. */
export function findBiggestMonth(dailyTotals) {
  return findBiggestPeriod(dailyTotals, (day) =>
    toDay(`${addMonths(getMonth(toDate(day)), 1)}-01`),
  );
}

/** Returns 0 without training, 4 for a big day, and 1 to 3 by thirds of a big day. */
function getHeatmapLevel(minutes, bigDayMinutes) {
  if (minutes >= bigDayMinutes) {
    return HEATMAP_MAX_LEVEL;
  }
  return Math.ceil((minutes * (HEATMAP_MAX_LEVEL - 1)) / bigDayMinutes);
}

/**
 * Returns one level per day of the past year.
 * A big day is the 90th percentile, so that one tournament does not dim the whole year.
 */
export function buildHeatmap({ days, minutes }, todayDay) {
  const firstDay = todayDay - HEATMAP_DAY_COUNT + 1;
  const dailyMinutes = new Array(HEATMAP_DAY_COUNT).fill(0);
  for (let index = days.length - 1; index >= 0 && days[index] >= firstDay; index -= 1) {
    if (days[index] <= todayDay) {
      dailyMinutes[days[index] - firstDay] = minutes[index];
    }
  }
  const sortedMinutes = Uint32Array.from(dailyMinutes.filter(Boolean)).sort();
  const bigDayMinutes = sortedMinutes[Math.floor(sortedMinutes.length * 0.9)] ?? 1;
  return {
    firstDay,
    levels: dailyMinutes.map((value) => getHeatmapLevel(value, bigDayMinutes)),
    trainingDayCount: sortedMinutes.length,
    totalMinutes: sortedMinutes.reduce((total, value) => total + value, 0),
  };
}
