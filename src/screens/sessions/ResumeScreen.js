import { AppText } from '../../components/AppText';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { useExitGuard } from '../../components/overlays/useExitGuard';
import { useResumeSchedules } from '../../features/schedules/scheduleHooks';
import { resumeFormSchema } from '../../features/schedules/scheduleSchema';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatCount } from '../../lib/formatText';
import { showMessage } from '../../lib/toast';
import { colors } from '../../theme/tokens';
import { describePause } from './describePause';
import { listSortedIds, ScheduleChecklist } from './ScheduleChecklist';

/** Resumes any of `route.params.schedules`. */
export function ResumeScreen({ route }) {
  const { schedules } = route.params;
  const today = useCurrentDate();
  const resumeMutation = useResumeSchedules();
  const { form, submitForm } = useValidatedForm({
    schema: resumeFormSchema,
    defaultValues: { scheduleIds: listSortedIds(schedules) },
    saveValues: resumeMutation.mutateAsync,
    onSaved(_result, { scheduleIds }) {
      exitScreen();
      showMessage(`${formatCount(scheduleIds.length, 'session')} resumed`);
    },
  });
  const { exitScreen, discardDialog } = useExitGuard(form.formState.isDirty);

  return (
    <EditorScreen
      title="Back to training"
      control={form.control}
      saveLabel="Resume today"
      onSave={submitForm}
    >
      <AppText color={colors.textSecondary}>
        Your streaks carry on from where you left them.
      </AppText>
      <ScheduleChecklist
        control={form.control}
        label="Sessions to resume"
        schedules={schedules}
        describeSchedule={(schedule) => describePause(schedule, today)}
      />
      {discardDialog}
    </EditorScreen>
  );
}
