import { useEffect, useSyncExternalStore } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDatabaseQuery } from '../../hooks/useDatabase';
import { useForeground } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useServices';
import { hasReminderAfterPause } from './pauseForecast';

/** Rebuilds the reminders on launch, on a new day and on foreground. */
export function useReminderRefresh() {
  const { reminderScheduler } = useServices();
  const today = useCurrentDate();

  useEffect(() => {
    reminderScheduler.rebuildReminders();
  }, [reminderScheduler, today]);
  useForeground(() => reminderScheduler.rebuildReminders());
}

export function useReminderStatus() {
  const { reminderScheduler } = useServices();
  return useSyncExternalStore(reminderScheduler.subscribe, reminderScheduler.getStatus);
}

/** Returns a function that shows the OS prompt if it still can, and resolves to the permission. */
export function usePermissionRequest() {
  const { notifier, reminderScheduler } = useServices();

  return async function requestPermission() {
    const permission = await notifier.requestPermission();
    reminderScheduler.rebuildReminders();
    return permission;
  };
}

/** Returns a function that opens the OS prompt while it is available, and else system settings. */
export function usePermissionRepair() {
  const { system } = useServices();
  const { permission } = useReminderStatus();
  const requestPermission = usePermissionRequest();
  return permission === 'undetermined' ? requestPermission : () => system.openSettings();
}

export function useHasReminderAfterPause(pause) {
  const { clock } = useServices();
  return useDatabaseQuery(
    'hasReminderAfterPause',
    (connection) => hasReminderAfterPause(connection, pause, clock.getNow()),
    pause,
  );
}
