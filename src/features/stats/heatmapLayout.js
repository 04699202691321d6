import {
  DAYS_PER_WEEK,
  getMonthDay,
  getWeekFirstDay,
  listDays,
  toDate,
} from '../../lib/calendarDate';

export const HEATMAP_COLUMN_COUNT = 27;

const BLOCK_DAY_COUNT = HEATMAP_COLUMN_COUNT * DAYS_PER_WEEK;

/**
 * Lays the year out as two half-year blocks, which keeps the cells legible on a phone. A column is
 * a week. `monthStarts` has the columns whose week begins in the first seven days of a month.
 */
export function layOutHeatmap({ firstDay, levels }, weekStart) {
  const lastDay = firstDay + levels.length - 1;
  const gridEndDay = getWeekFirstDay(lastDay, weekStart) + DAYS_PER_WEEK;

  return [gridEndDay - 2 * BLOCK_DAY_COUNT, gridEndDay - BLOCK_DAY_COUNT].map((blockFirstDay) => {
    const cells = listDays(
      Math.max(firstDay, blockFirstDay),
      Math.min(lastDay, blockFirstDay + BLOCK_DAY_COUNT - 1),
    ).map((day) => ({
      day,
      column: Math.floor((day - blockFirstDay) / DAYS_PER_WEEK),
      row: (day - blockFirstDay) % DAYS_PER_WEEK,
      level: levels[day - firstDay],
    }));
    const monthStarts = cells
      .filter(({ row }) => row === 0)
      .map(({ day, column }) => ({ column, date: toDate(day) }))
      .filter(({ date }) => getMonthDay(date) <= DAYS_PER_WEEK);
    return { cells, monthStarts };
  });
}
