import { useQuery } from '@tanstack/react-query';

import { useDatabaseMutation } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { eraseAllData } from './eraseRepository';
import { getSettings, updateSettings } from './settingsRepository';

export function getSettingsQueryOptions(database) {
  return { queryKey: ['settings'], queryFn: () => database.read(getSettings), gcTime: Infinity };
}

/** The settings are loaded at startup, so they are always available. */
export function useSettings() {
  const { database } = useServices();
  return useQuery(getSettingsQueryOptions(database)).data;
}

export function useUpdateSettings() {
  return useDatabaseMutation(updateSettings);
}

/** Stores the current time in the setting that the mutation's variable names. */
export function useSaveSettingTimestamp() {
  return useDatabaseMutation((connection, settingName, { timestamp }) =>
    updateSettings(connection, { [settingName]: timestamp }),
  );
}

export function useEraseAllData() {
  const { database, files, notifier } = useServices();
  return useDatabaseMutation(eraseAllData, {
    // The rows are gone by now, so a failed step stops neither the next one nor the erase.
    async onSuccess() {
      // The reminder rebuild that follows every write cancels nothing when its read fails.
      await notifier.cancelAll().catch(() => {});
      await notifier.dismissAll().catch(() => {});
      await files.deleteCachedFiles().catch(() => {});
      await database.compact().catch(() => {});
    },
  });
}
