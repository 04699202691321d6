import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ItemSummary } from '../../components/ItemSummary';
import { useExportBackup } from '../../features/backup/backupHooks';
import { useSaveSettingTimestamp, useSettings } from '../../features/settings/settingsHooks';
import { isBackupPromptDue } from '../../features/today/backupPrompt';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { colors } from '../../theme/tokens';

/** Links to restore on a fresh install, and suggests a backup once one is due. */
export function BackupPrompt({ firstHistoryDate, hasSchedules }) {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const settings = useSettings();
  const exportMutation = useExportBackup();
  const timestampMutation = useSaveSettingTimestamp();

  if (firstHistoryDate === null && !hasSchedules) {
    return (
      <Button
        label="New phone? Restore a backup"
        icon="tray-arrow-down"
        variant="link"
        isSmall
        onPress={() => navigation.navigate('Restore')}
      />
    );
  }
  if (!isBackupPromptDue({ firstHistoryDate, settings, today })) {
    return null;
  }
  return (
    <Card>
      <ItemSummary
        tile={<IconTile icon="shield-check-outline" color={colors.accent} />}
        title="Keep your season safe"
        details="It lives only on this phone."
        trailing={
          <IconButton
            icon="close"
            label="Dismiss backup reminder"
            onPress={() => timestampMutation.mutate('backupPromptDismissedAt')}
          />
        }
      />
      <Button
        label="Save a backup"
        variant="outline"
        isSmall
        isBusy={exportMutation.isPending}
        onPress={() => exportMutation.mutate()}
      />
    </Card>
  );
}
