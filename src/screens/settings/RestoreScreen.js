import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { ProgressBar } from '../../components/ProgressBar';
import { usePickBackup, useRestoreBackup } from '../../features/backup/backupHooks';
import { InvalidBackupError } from '../../features/backup/parseBackup';
import { hideToast, showMessage } from '../../lib/toast';
import { colors } from '../../theme/tokens';
import { BackupComparison } from './BackupComparison';
import { useScreenReset } from './useScreenReset';

function describePickError(error) {
  const cause =
    error instanceof InvalidBackupError
      ? error.message
      : "The file couldn't be opened. If it is in cloud storage, download it first.";
  return `${cause}\n\nNothing on this phone was changed.`;
}

function Progress({ title, fraction }) {
  return (
    <EmptyState icon="tray-arrow-down" title={title} message="Leave the app open for a moment.">
      <ProgressBar percent={Math.round(fraction * 100)} label={title} />
    </EmptyState>
  );
}

export function RestoreScreen() {
  const [progress, setProgress] = useState(0);
  const [backup, setBackup] = useState(null);
  const pickMutation = usePickBackup(setProgress);
  const restoreMutation = useRestoreBackup();
  const resetScreens = useScreenReset();

  usePreventRemove(restoreMutation.isPending, () => showMessage('Restoring, one moment'));
  useEffect(() => {
    if (restoreMutation.isSuccess) {
      resetScreens('Backup restored');
    }
  }, [restoreMutation.isSuccess, resetScreens]);

  function pickBackup() {
    setProgress(0);
    pickMutation.mutate(undefined, {
      // A cancelled picker gives null, and the backup that was checked before stays on screen.
      onSuccess: (pickedBackup) => setBackup(pickedBackup ?? backup),
      onError: () => setBackup(null),
    });
  }

  function restoreBackup() {
    // A pending Undo refers to a record that the restore replaces.
    hideToast();
    setProgress(0);
    restoreMutation.mutate({ backup, onProgress: setProgress });
  }

  function renderContent() {
    if (restoreMutation.isPending || restoreMutation.isSuccess) {
      return <Progress title="Restoring your backup" fraction={progress} />;
    }
    if (pickMutation.isPending) {
      return <Progress title="Checking the file" fraction={progress} />;
    }
    if (pickMutation.isError) {
      return (
        <EmptyState
          icon="file-alert-outline"
          iconColor={colors.warning}
          title="That file can't be restored"
          message={describePickError(pickMutation.error)}
        >
          <Button label="Choose another file" onPress={pickBackup} />
        </EmptyState>
      );
    }
    if (backup) {
      return <BackupComparison backup={backup} onRestore={restoreBackup} onPick={pickBackup} />;
    }
    return (
      <EmptyState
        icon="tray-arrow-down"
        title="Bring your history back"
        message="Choose the keepup-backup file you saved. You'll see what is in it before anything changes."
      >
        <Button label="Choose a backup file" onPress={pickBackup} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <StackHeader title="Restore from a backup" />
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
