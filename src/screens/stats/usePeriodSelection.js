import { useCallback, useState } from 'react';

import { useSettings } from '../../features/settings/settingsHooks';
import { getPeriod } from '../../features/stats/periods';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { addDays } from '../../lib/calendarDate';

/** The week or month on show. It follows the current date until the player steps back. */
export function usePeriodSelection() {
  const today = useCurrentDate();
  const { weekStart } = useSettings();
  const [unit, selectUnit] = useState('week');
  const [pastDate, setPastDate] = useState(null);
  const period = getPeriod(unit, pastDate ?? today, weekStart);
  const { firstDate, lastDate } = period;

  const stepPeriod = useCallback(
    (direction) => {
      const date = addDays(direction < 0 ? firstDate : lastDate, direction);
      setPastDate(getPeriod(unit, date, weekStart).lastDate < today ? date : null);
    },
    [firstDate, lastDate, unit, weekStart, today],
  );

  return { period, selectUnit, stepPeriod };
}
