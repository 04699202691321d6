import { toDay } from '../../lib/calendarDate';

/**
 * Returns the ascending training `days` of `range`, each one's `minutes`, and the totals. A null
 * `range` means all time: without a filter, the scan compares no bounds and count(*) reads no rows.
 */
export async function getDailyTotals(connection, range) {
  const filter = range ? 'WHERE day BETWEEN $firstDay AND $lastDay' : '';
  const row = await connection.getFirstAsync(
    `SELECT json_group_array(day) AS days, json_group_array(minutes) AS minutes,
       (SELECT count(*) FROM completions ${filter}) AS sessionCount,
       coalesce(sum(minutes), 0) AS totalMinutes
     FROM (SELECT day, sum(minutes) AS minutes FROM completions ${filter} GROUP BY day ORDER BY day)`,
    range ? { $firstDay: toDay(range.firstDate), $lastDay: toDay(range.lastDate) } : [],
  );
  return { ...row, days: JSON.parse(row.days), minutes: JSON.parse(row.minutes) };
}

/** Returns one row for each of `categoryIds`, most minutes first. */
export function listCategoryTotals(connection, categoryIds, { firstDate, lastDate }) {
  return connection.getAllAsync(
    `SELECT categories.value AS category, count(day) AS sessionCount,
       coalesce(sum(minutes), 0) AS minutes
     FROM json_each(?) AS categories
     LEFT JOIN completions ON completions.category = categories.value AND day BETWEEN ? AND ?
     GROUP BY categories.rowid ORDER BY minutes DESC, categories.rowid`,
    [JSON.stringify(categoryIds), toDay(firstDate), toDay(lastDate)],
  );
}

export function findLongestCompletion(connection) {
  return connection.getFirstAsync(
    'SELECT title, occurrenceDate, minutes FROM completions ORDER BY minutes DESC, day LIMIT 1',
  );
}

/** Returns mean mood and energy per 7-day block of the range; a block without entries has no row. */
export function listWeeklyRatings(connection, { firstDate, lastDate }) {
  return connection.getAllAsync(
    `SELECT (unixepoch(date) - unixepoch($firstDate)) / (7 * 86400) AS weekIndex,
       avg(mood) AS mood, avg(energy) AS energy
     FROM journalEntries WHERE date BETWEEN $firstDate AND $lastDate GROUP BY weekIndex`,
    { $firstDate: firstDate, $lastDate: lastDate },
  );
}
