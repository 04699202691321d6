import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { SettingRow } from '../../components/SettingRow';
import { useExportBackup } from '../../features/backup/backupHooks';
import { useSettings } from '../../features/settings/settingsHooks';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { toLocalDate } from '../../lib/calendarDate';
import { formatShortDate } from '../../lib/formatDate';
import { colors } from '../../theme/tokens';
import { EraseSheet } from './EraseSheet';
import { SettingsGroup } from './SettingsGroup';

function describeLastExport(lastExportedAt, today) {
  if (lastExportedAt === null) {
    return 'Not exported yet';
  }
  return `Last exported ${formatShortDate(toLocalDate(new Date(lastExportedAt)), today)}`;
}

export function DataSettings() {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const { lastExportedAt } = useSettings();
  const exportMutation = useExportBackup();
  const [isErasing, setIsErasing] = useState(false);
  return (
    <>
      <SettingsGroup title="Your data">
        <SettingRow
          icon="tray-arrow-up"
          label="Save a backup"
          details={describeLastExport(lastExportedAt, today)}
          isBusy={exportMutation.isPending}
          onPress={() => exportMutation.mutate()}
        />
        <SettingRow
          icon="tray-arrow-down"
          label="Restore from a backup"
          onPress={() => navigation.navigate('Restore')}
        />
        <SettingRow
          icon="trash-can-outline"
          label="Erase all data"
          color={colors.error}
          onPress={() => setIsErasing(true)}
        />
      </SettingsGroup>
      {isErasing && <EraseSheet onClose={() => setIsErasing(false)} />}
    </>
  );
}
