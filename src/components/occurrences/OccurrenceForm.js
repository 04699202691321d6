import { useEffect } from 'react';

import { occurrenceFormSchema } from '../../features/completions/completionSchema';
import { useSaveOccurrence } from '../../features/occurrences/occurrenceHooks';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { Button } from '../Button';
import { NoteField } from '../forms/NoteField';
import { MinutesStepper } from './MinutesStepper';

/** Logs the occurrence, or edits its completion. */
export function OccurrenceForm({ occurrence, onDirtyChange, onSaved }) {
  const { schedule, date, completion } = occurrence;
  const saveMutation = useSaveOccurrence();
  const { form, submitForm } = useValidatedForm({
    schema: occurrenceFormSchema,
    defaultValues: {
      minutes: String(completion?.minutes ?? schedule.plannedMinutes),
      note: completion?.note ?? '',
    },
    saveValues: (values) => saveMutation.mutateAsync({ schedule, date, ...values }),
    onSaved,
  });

  const { isDirty } = form.formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <>
      <MinutesStepper control={form.control} />
      <NoteField control={form.control} />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}
