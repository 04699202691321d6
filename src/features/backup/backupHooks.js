import { useMutation } from '@tanstack/react-query';

import { useDatabaseMutation, useDatabaseQuery } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { toLocalDate } from '../../lib/calendarDate';
import { showShareError } from '../../lib/toast';
import { useSaveSettingTimestamp } from '../settings/settingsHooks';
import { countRecords } from './backupRepository';
import { createBackupText, restoreBackup } from './backupTransfer';
import { readBackupFile } from './parseBackup';

export function useExportBackup() {
  const { database, files, clock } = useServices();
  const timestampMutation = useSaveSettingTimestamp();

  return useMutation({
    async mutationFn() {
      const now = clock.getNow();
      await files.shareTextFile({
        fileName: `keepup-backup-${toLocalDate(now)}.json`,
        content: await database.read((connection) =>
          createBackupText(connection, now.toISOString()),
        ),
        mimeType: 'application/json',
      });
    },
    onSuccess: () => timestampMutation.mutate('lastExportedAt'),
    onError: showShareError,
  });
}

/** The mutation's `data` is the validated backup, or null when the player cancels the picker. */
export function usePickBackup(onProgress) {
  const { files } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await files.pickFile();
      return file && readBackupFile(file, onProgress);
    },
    gcTime: 0,
  });
}

export function useRestoreBackup() {
  return useDatabaseMutation(restoreBackup, { gcTime: 0 });
}

export function useRecordCounts() {
  return useDatabaseQuery('recordCounts', countRecords, null);
}
