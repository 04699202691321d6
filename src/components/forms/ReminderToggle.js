import { useState } from 'react';

import { usePermissionRequest } from '../../features/reminders/reminderHooks';
import { useSaveSettingTimestamp, useSettings } from '../../features/settings/settingsHooks';
import { useServices } from '../../hooks/useServices';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Toggle } from './Toggle';

/** Turning it on asks for notification permission and, once on Android, offers exact alarms. */
export function ReminderToggle({ label, value, onChange }) {
  const { system } = useServices();
  const { alarmPromptShownAt } = useSettings();
  const requestPermission = usePermissionRequest();
  const timestampMutation = useSaveSettingTimestamp();
  const [isOfferingAlarms, setIsOfferingAlarms] = useState(false);

  async function changeReminder(isOn) {
    onChange(isOn);
    if (isOn) {
      const permission = await requestPermission();
      const canOfferAlarms = system.openAlarmSettings !== null && alarmPromptShownAt === null;
      setIsOfferingAlarms(permission === 'granted' && canOfferAlarms);
    }
  }

  function closeAlarmOffer() {
    setIsOfferingAlarms(false);
    timestampMutation.mutate('alarmPromptShownAt');
  }

  function acceptAlarmOffer() {
    closeAlarmOffer();
    system.openAlarmSettings();
  }

  return (
    <>
      <Toggle label={label} value={value} onChange={changeReminder} />
      {isOfferingAlarms && (
        <ConfirmDialog
          title="Get reminders on time"
          message="Android can hold a reminder back for up to an hour. Allow Alarms & reminders for Keepup so that it arrives on the minute."
          confirmLabel="Open Alarms & reminders"
          confirmVariant="primary"
          cancelLabel="Not now"
          onConfirm={acceptAlarmOffer}
          onCancel={closeAlarmOffer}
        />
      )}
    </>
  );
}
