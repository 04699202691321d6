import { CategoryField } from '../../components/forms/CategoryField';
import { DateField } from '../../components/forms/DateField';
import { FieldPair } from '../../components/forms/FieldPair';
import { NoteField } from '../../components/forms/NoteField';
import { TextField } from '../../components/forms/TextField';
import { Hint } from '../../components/Hint';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { EXPIRED_COMPLETION_WARNING } from '../../components/occurrences/CompletionActions';
import { DeleteButton } from '../../components/overlays/DeleteButton';
import { useExitGuard } from '../../components/overlays/useExitGuard';
import { DEFAULT_CATEGORY } from '../../features/categories/categories';
import {
  useCreateCompletion,
  useDeleteCompletion,
  useUpdateCompletion,
} from '../../features/completions/completionHooks';
import { createCompletionFormSchema } from '../../features/completions/completionSchema';
import { getEarliestLoggableDate } from '../../features/completions/lateLogging';
import { useCurrentDate, useOpeningDate } from '../../hooks/useCurrentDate';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatInlineDate } from '../../lib/formatDate';
import { formatMinutes } from '../../lib/formatText';
import { showMessage } from '../../lib/toast';
import { RecentTitles } from './RecentTitles';

function getFormValues({ completion, date }) {
  return {
    title: completion?.title ?? '',
    category: completion?.category ?? DEFAULT_CATEGORY,
    minutes: String(completion?.minutes ?? 30),
    occurrenceDate: completion?.occurrenceDate ?? date,
    note: completion?.note ?? '',
  };
}

/** Edits `route.params.completion`, or makes a quick log on `route.params.date`. */
export function CompletionEditorScreen({ route }) {
  const { completion } = route.params;
  const today = useCurrentDate();
  const openingDate = useOpeningDate();
  const createMutation = useCreateCompletion();
  const updateMutation = useUpdateCompletion();
  const deleteMutation = useDeleteCompletion();

  const { form, submitForm } = useValidatedForm({
    schema: createCompletionFormSchema(openingDate, completion?.occurrenceDate),
    defaultValues: getFormValues(route.params),
    saveValues: (values) =>
      completion
        ? updateMutation.mutateAsync({ id: completion.id, ...values })
        : createMutation.mutateAsync({ scheduleId: null, ...values }),
    onSaved(_id, { minutes, occurrenceDate }) {
      exitScreen();
      if (!completion) {
        showMessage(
          `${formatMinutes(minutes)} logged for ${formatInlineDate(occurrenceDate, today)}`,
        );
      }
    },
  });
  const { exitScreen, discardDialog } = useExitGuard(form.formState.isDirty);
  const { control } = form;

  const isExpired = completion && completion.occurrenceDate < getEarliestLoggableDate(openingDate);
  const isScheduled = Boolean(completion?.scheduleId);

  function applySuggestion({ title, category, minutes }) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('title', title, options);
    form.setValue('category', category, options);
    form.setValue('minutes', String(minutes), options);
  }

  return (
    <EditorScreen
      title={completion ? 'Edit logged session' : 'Quick log'}
      action={
        completion && (
          <DeleteButton
            label="Delete logged session"
            title="Delete this logged session?"
            message={
              isExpired ? EXPIRED_COMPLETION_WARNING : 'It comes off your stats and streaks.'
            }
            onDelete={() => deleteMutation.mutate(completion.id, { onSuccess: () => exitScreen() })}
          />
        )
      }
      control={control}
      saveLabel="Save"
      onSave={submitForm}
    >
      {!completion && <RecentTitles onSelect={applySuggestion} />}
      <TextField control={control} name="title" label="Title" placeholder="What did you do?" />
      <CategoryField control={control} />
      <FieldPair>
        <TextField control={control} name="minutes" label="Minutes" inputMode="numeric" />
        <DateField
          control={control}
          name="occurrenceDate"
          label="Date"
          minimumDate={getEarliestLoggableDate(openingDate)}
          maximumDate={openingDate}
          isLocked={isScheduled || isExpired}
        />
      </FieldPair>
      {(isScheduled || isExpired) && (
        <Hint icon="lock-outline">
          {isScheduled
            ? 'A planned session stays on its own date.'
            : "The date can't change after 7 days."}
        </Hint>
      )}
      <NoteField control={control} />
      {discardDialog}
    </EditorScreen>
  );
}
