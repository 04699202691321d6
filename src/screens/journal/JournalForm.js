import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { Hint } from '../../components/Hint';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { DeleteButton } from '../../components/overlays/DeleteButton';
import { useExitGuard } from '../../components/overlays/useExitGuard';
import {
  getJournalFormValues,
  hasJournalText,
  isLateNight,
} from '../../features/journal/journalEntry';
import {
  useDeleteJournalEntry,
  useDraftAutosave,
  useSaveJournalDraft,
  useSaveJournalEntry,
  useSwitchJournalDate,
} from '../../features/journal/journalHooks';
import { journalFormSchema, MAX_JOURNAL_TEXT_LENGTH } from '../../features/journal/journalSchema';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useServices } from '../../hooks/useServices';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { addDays } from '../../lib/calendarDate';
import { formatInlineDate } from '../../lib/formatDate';
import { showMessage } from '../../lib/toast';
import { EntryDateButton } from './EntryDateButton';
import { RatingsCard } from './RatingsCard';

const TEXT_FIELDS = [
  {
    name: 'highlights',
    label: 'Highlights and wins',
    icon: 'trophy-outline',
    placeholder: 'What went well?',
  },
  {
    name: 'improvements',
    label: 'Areas to improve',
    icon: 'trending-up',
    placeholder: 'What would you do differently?',
  },
  {
    name: 'gratitude',
    label: 'Gratitude',
    icon: 'heart-outline',
    placeholder: 'Who or what helped you today?',
  },
  {
    name: 'tomorrowGoals',
    label: 'Goals for tomorrow',
    icon: 'flag-variant-outline',
    placeholder: 'One thing to focus on',
  },
];

function NoTextHint({ control }) {
  const hasText = useWatch({ control, compute: hasJournalText });
  return (
    !hasText && <Hint>Write in at least one box for this day to count towards your streak.</Hint>
  );
}

export function JournalForm({ journalDay, onDateChange }) {
  // A save refetches `journalDay`; the form keeps comparing with what it opened on.
  const [{ date, entry, draft, isPreviousDayWritten }] = useState(journalDay);
  const { clock } = useServices();
  const [isOpenedLateAtNight] = useState(() => isLateNight(clock.getNow()));
  const today = useCurrentDate();
  const saveMutation = useSaveJournalEntry();
  const deleteMutation = useDeleteJournalEntry();
  const draftMutation = useSaveJournalDraft();
  const switchMutation = useSwitchJournalDate();
  const autosaveDraft = useDraftAutosave(date);

  const storedValues = getJournalFormValues(entry);
  const hasChanges = (values) =>
    Object.keys(storedValues).some((name) => values[name] !== storedValues[name]);

  const { form, submitForm } = useValidatedForm({
    schema: journalFormSchema,
    defaultValues: getJournalFormValues(draft ?? entry),
    saveValues: (values) => saveMutation.mutateAsync({ date, ...values }),
    onSaved(_result, values) {
      exitScreen();
      showMessage(
        hasJournalText(values)
          ? 'Entry saved'
          : "Saved. Without text, it doesn't count towards your streak.",
      );
    },
  });
  const { control } = form;
  const isDirty = useWatch({ control, compute: hasChanges });
  const { exitScreen, discardDialog } = useExitGuard(isDirty, {
    onDiscard: () => autosaveDraft(null),
    saveDraft: (onSuccess) => draftMutation.mutate({ date, ...form.getValues() }, { onSuccess }),
  });

  const handleChange = useEffectEvent((values) =>
    autosaveDraft(hasChanges(values) ? values : null),
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && handleChange(values),
      }),
    [form],
  );

  function switchDate(toDate) {
    if (!isDirty || toDate === date) {
      onDateChange(toDate);
      return;
    }
    const onSuccess = (draftDate) => {
      onDateChange(toDate);
      const dateText = formatInlineDate(draftDate, today);
      showMessage(
        draftDate === date
          ? `Your text for ${dateText} is kept as a draft`
          : `Your text moved to ${dateText}`,
      );
    };
    switchMutation.mutate({ fromDate: date, toDate, values: form.getValues() }, { onSuccess });
  }

  const canSwitchToYesterday = date === today && !isPreviousDayWritten && isOpenedLateAtNight;

  return (
    <EditorScreen
      title={<EntryDateButton date={date} onChange={switchDate} />}
      action={
        entry && (
          <DeleteButton
            label="Delete entry"
            title="Delete this entry?"
            message="It can't be brought back, and the day stops counting towards your streak."
            onDelete={() => deleteMutation.mutate(date, { onSuccess: () => exitScreen() })}
          />
        )
      }
      control={control}
      saveLabel="Save entry"
      onSave={submitForm}
    >
      {canSwitchToYesterday && (
        <Button
          label="Up late? Write for yesterday"
          icon="weather-night"
          variant="outline"
          isSmall
          isBusy={switchMutation.isPending}
          onPress={() => switchDate(addDays(today, -1))}
        />
      )}
      {draft && <Hint icon="pencil-outline">This is your draft. Save it to make it count.</Hint>}
      <RatingsCard control={control} />
      {TEXT_FIELDS.map((field) => (
        <TextField
          key={field.name}
          {...field}
          control={control}
          characterLimit={MAX_JOURNAL_TEXT_LENGTH}
          multiline
        />
      ))}
      <NoTextHint control={control} />
      {discardDialog}
    </EditorScreen>
  );
}
