import { AppText } from '../../components/AppText';
import { ReminderToggle } from '../../components/forms/ReminderToggle';
import { TimeButton } from '../../components/forms/TimeButton';
import { Hint } from '../../components/Hint';
import { SettingRow } from '../../components/SettingRow';
import { usePermissionRepair, useReminderStatus } from '../../features/reminders/reminderHooks';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useServices } from '../../hooks/useServices';
import { formatInlineDate } from '../../lib/formatDate';
import { SettingsGroup } from './SettingsGroup';
import { useSetting } from './useSetting';

const PERMISSION_LABELS = { granted: 'On', denied: 'Off', undetermined: 'Not set' };

export function ReminderSettings() {
  const { system } = useServices();
  const today = useCurrentDate();
  const { permission, lastReminderDate } = useReminderStatus();
  const repairPermission = usePermissionRepair();
  return (
    <>
      <SettingsGroup title="Reminders">
        <SettingRow icon="notebook-outline" label="Journal">
          <TimeButton label="Journal reminder time" {...useSetting('journalReminderTime')} />
          <ReminderToggle label="Journal reminder" {...useSetting('journalReminderOn')} />
        </SettingRow>
        <SettingRow icon="bell-outline" label="Notifications" onPress={repairPermission}>
          <AppText variant="secondary">{PERMISSION_LABELS[permission]}</AppText>
        </SettingRow>
        {system.openAlarmSettings && (
          <SettingRow
            icon="alarm"
            label="Alarms & reminders"
            details="Allow this so reminders arrive on time"
            onPress={() => system.openAlarmSettings()}
          />
        )}
      </SettingsGroup>
      {lastReminderDate && (
        <Hint icon="calendar-check-outline">
          Reminders are set through {formatInlineDate(lastReminderDate, today)}. Opening Keepup
          extends them.
        </Hint>
      )}
    </>
  );
}
