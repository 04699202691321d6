import { useWatch } from 'react-hook-form';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DateField } from '../../components/forms/DateField';
import { FieldPair } from '../../components/forms/FieldPair';
import { Hint } from '../../components/Hint';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { useExitGuard } from '../../components/overlays/useExitGuard';
import { useHasReminderAfterPause } from '../../features/reminders/reminderHooks';
import { describeRecurrence } from '../../features/schedules/recurrence';
import { usePauseSchedules } from '../../features/schedules/scheduleHooks';
import {
  createPauseFormSchema,
  getEarliestPauseDate,
} from '../../features/schedules/scheduleSchema';
import { useSettings } from '../../features/settings/settingsHooks';
import { useOpeningDate } from '../../hooks/useCurrentDate';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { addDays } from '../../lib/calendarDate';
import { formatCount } from '../../lib/formatText';
import { showMessage } from '../../lib/toast';
import { colors } from '../../theme/tokens';
import { listSortedIds, ScheduleChecklist } from './ScheduleChecklist';

function ReminderForecast({ pause }) {
  const { data: hasReminder } = useHasReminderAfterPause(pause);
  if (hasReminder === undefined) {
    return null;
  }
  return hasReminder ? (
    <Hint icon="bell-outline">{"Reminders start again by themselves when you're back."}</Hint>
  ) : (
    <Hint icon="bell-alert-outline" iconColor={colors.warning}>
      {
        'Your next session is too far ahead to set reminders now. Open Keepup near your return and they will start again.'
      }
    </Hint>
  );
}

function ReturnDetails({ form, schedules }) {
  const pause = useWatch({ control: form.control });
  if (pause.endDate === null) {
    return null;
  }
  const hasReminders = schedules.some(
    ({ id, reminderOn }) => reminderOn && pause.scheduleIds.includes(id),
  );
  return (
    <>
      {hasReminders && <ReminderForecast pause={pause} />}
      <Button
        label="Clear return date"
        variant="outline"
        isSmall
        onPress={() => form.setValue('endDate', null, { shouldDirty: true })}
      />
    </>
  );
}

/** Pauses any of `route.params.schedules`. */
export function PauseScreen({ route }) {
  const { schedules } = route.params;
  const today = useOpeningDate();
  const { weekStart } = useSettings();
  const pauseMutation = usePauseSchedules();
  const { form, submitForm } = useValidatedForm({
    schema: createPauseFormSchema(today),
    defaultValues: { scheduleIds: listSortedIds(schedules), startDate: today, endDate: null },
    saveValues: pauseMutation.mutateAsync,
    onSaved(_result, { scheduleIds }) {
      exitScreen();
      showMessage(`${formatCount(scheduleIds.length, 'session')} paused`);
    },
  });
  const { exitScreen, discardDialog } = useExitGuard(form.formState.isDirty);
  const { control } = form;

  return (
    <EditorScreen
      title="Take a break"
      control={control}
      saveLabel="Start break"
      onSave={submitForm}
    >
      <AppText color={colors.textSecondary}>
        Injured, ill or away? Paused sessions keep their streaks and send no reminders.
      </AppText>
      <FieldPair>
        <DateField
          control={control}
          name="startDate"
          label="From"
          minimumDate={getEarliestPauseDate(today)}
          maximumDate={today}
        />
        <DateField
          control={control}
          name="endDate"
          label="Back on"
          placeholder="Not sure yet"
          minimumDate={addDays(today, 1)}
        />
      </FieldPair>
      <ReturnDetails form={form} schedules={schedules} />
      <ScheduleChecklist
        control={control}
        label="Sessions to pause"
        schedules={schedules}
        describeSchedule={(schedule) => describeRecurrence(schedule, weekStart)}
      />
      {discardDialog}
    </EditorScreen>
  );
}
