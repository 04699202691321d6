import { getMonth } from '../../lib/calendarDate';
import { listCompletions } from '../completions/completionRepository';
import { loadMonthGoals } from '../goals/goalQueries';
import { loadPeriodStats } from '../stats/statsQueries';

/**
 * Returns the result of loadPeriodStats with `today`, the period's `completions`, and `goalMonths`:
 * the result of loadMonthGoals for each month that overlaps `period`. The journal is never read.
 */
export async function loadReport(connection, { period, today, weekStart }) {
  const months = [...new Set([period.firstDate, period.lastDate].map(getMonth))];
  return {
    ...(await loadPeriodStats(connection, { period, today, weekStart })),
    today,
    goalMonths: await Promise.all(months.map((month) => loadMonthGoals(connection, { month }))),
    completions: await listCompletions(connection, period),
  };
}
