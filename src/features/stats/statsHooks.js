import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDatabaseQuery } from '../../hooks/useDatabase';
import { useSettings } from '../settings/settingsHooks';
import { loadAllTimeCategoryTotals, loadPeriodStats, loadStatsOverview } from './statsQueries';

export function useStatsOverview() {
  const today = useCurrentDate();
  const { weekStart } = useSettings();
  return useDatabaseQuery('statsOverview', loadStatsOverview, { today, weekStart });
}

export function usePeriodStats(period) {
  const today = useCurrentDate();
  const { weekStart } = useSettings();
  return useDatabaseQuery('periodStats', loadPeriodStats, { period, today, weekStart });
}

export function useAllTimeCategoryTotals({ enabled }) {
  return useDatabaseQuery('allTimeCategoryTotals', loadAllTimeCategoryTotals, null, { enabled });
}
