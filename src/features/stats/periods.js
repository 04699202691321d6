import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getEarlierDate,
  getMonth,
  getMonthRange,
  getWeekFirstDate,
  listDates,
} from '../../lib/calendarDate';
import { formatDateRange, formatMonth } from '../../lib/formatDate';
import { formatNumber } from '../../lib/formatText';

/** Returns the week or month (`unit`) that contains `date`, as `{ unit, firstDate, lastDate }`. */
export function getPeriod(unit, date, weekStart) {
  if (unit === 'month') {
    return { unit, ...getMonthRange(getMonth(date)) };
  }
  const firstDate = getWeekFirstDate(date, weekStart);
  return { unit, firstDate, lastDate: addDays(firstDate, DAYS_PER_WEEK - 1) };
}

/** Returns the date range of each bar: a week's days, or a month's weeks clipped to the month. */
export function listBarRanges({ unit, firstDate, lastDate }, weekStart) {
  if (unit === 'week') {
    return listDates(firstDate, lastDate).map((date) => ({ firstDate: date, lastDate: date }));
  }
  const ranges = [];
  for (let date = firstDate; date <= lastDate; date = addDays(ranges.at(-1).lastDate, 1)) {
    const weekLastDate = getPeriod('week', date, weekStart).lastDate;
    ranges.push({ firstDate: date, lastDate: getEarlierDate(weekLastDate, lastDate) });
  }
  return ranges;
}

/** Returns the previous period, cut to the same elapsed length while `period` is in progress. */
export function getComparisonRange(period, today, weekStart) {
  const { firstDate, lastDate } = getPeriod(period.unit, addDays(period.firstDate, -1), weekStart);
  if (today > period.lastDate) {
    return { firstDate, lastDate };
  }
  const elapsedLastDate = addDays(firstDate, countDaysBetween(period.firstDate, today));
  return { firstDate, lastDate: getEarlierDate(elapsedLastDate, lastDate) };
}

/** Returns null when `previousMinutes` is 0, since no percentage describes that change. */
export function calculateChangePercent(minutes, previousMinutes) {
  if (previousMinutes === 0) {
    return null;
  }
  return Math.round((minutes * 100) / previousMinutes) - 100;
}

export function formatPeriod({ unit, firstDate, lastDate }, today) {
  return unit === 'month'
    ? formatMonth(getMonth(firstDate))
    : formatDateRange(firstDate, lastDate, today);
}

/** "+12% on the week before", or null when `changePercent` is null. */
export function formatChange({ changePercent, period, isInProgress }) {
  if (changePercent === null) {
    return null;
  }
  const comparison = isInProgress ? `this point last ${period.unit}` : `the ${period.unit} before`;
  if (changePercent === 0) {
    return `Level with ${comparison}`;
  }
  const sign = changePercent > 0 ? '+' : '−';
  return `${sign}${formatNumber(Math.abs(changePercent))}% on ${comparison}`;
}
