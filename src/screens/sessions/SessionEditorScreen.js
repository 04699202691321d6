import { CategoryField } from '../../components/forms/CategoryField';
import { DateField } from '../../components/forms/DateField';
import { FieldPair } from '../../components/forms/FieldPair';
import { TextField } from '../../components/forms/TextField';
import { Hint } from '../../components/Hint';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { DeleteButton } from '../../components/overlays/DeleteButton';
import { useExitGuard } from '../../components/overlays/useExitGuard';
import {
  useCreateSchedule,
  useDeleteSchedule,
  useUpdateSchedule,
} from '../../features/schedules/scheduleHooks';
import { getScheduleFormValues, scheduleFormSchema } from '../../features/schedules/scheduleSchema';
import { useOpeningDate } from '../../hooks/useCurrentDate';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showMessage } from '../../lib/toast';
import { RecurrenceFields } from './RecurrenceFields';
import { ReminderFields } from './ReminderFields';

/** `route.params.schedule` is a stored schedule to edit, or a starter without an id. */
export function SessionEditorScreen({ navigation, route }) {
  const { schedule = {}, hasCompletions = false } = route.params ?? {};
  const today = useOpeningDate();
  const createMutation = useCreateSchedule();
  const updateMutation = useUpdateSchedule();
  const deleteMutation = useDeleteSchedule();

  const { form, submitForm } = useValidatedForm({
    schema: scheduleFormSchema,
    defaultValues: getScheduleFormValues(schedule, today),
    saveValues: (values) =>
      schedule.id
        ? updateMutation.mutateAsync({ id: schedule.id, ...values })
        : createMutation.mutateAsync(values),
    onSaved() {
      exitScreen();
      showMessage('Session saved');
    },
  });
  const { exitScreen, discardDialog } = useExitGuard(form.formState.isDirty);
  const { control } = form;

  function deleteSchedule() {
    deleteMutation.mutate(schedule.id, { onSuccess: () => exitScreen(navigation.popToTop) });
  }

  return (
    <EditorScreen
      title={schedule.id ? 'Edit session' : 'New session'}
      action={
        schedule.id && (
          <DeleteButton
            label="Delete session"
            title="Delete this session?"
            message="Its reminders stop and its streak goes. What you already logged stays in your history and stats."
            onDelete={deleteSchedule}
          />
        )
      }
      control={control}
      saveLabel="Save session"
      onSave={submitForm}
    >
      <TextField control={control} name="title" label="Title" placeholder="Name this session" />
      <CategoryField control={control} />
      <FieldPair>
        <TextField control={control} name="plannedMinutes" label="Minutes" inputMode="numeric" />
        <DateField control={control} name="startDate" label="Starts" isLocked={hasCompletions} />
      </FieldPair>
      {hasCompletions && (
        <Hint icon="lock-outline">
          The start date is locked because you have logged this session. New days apply from today.
        </Hint>
      )}
      <RecurrenceFields control={control} />
      <ReminderFields control={control} />
      {discardDialog}
    </EditorScreen>
  );
}
