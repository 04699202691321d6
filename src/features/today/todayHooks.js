import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDatabaseQuery } from '../../hooks/useDatabase';
import { loadToday } from './todayQueries';

export function useToday() {
  return useDatabaseQuery('today', loadToday, { today: useCurrentDate() });
}
