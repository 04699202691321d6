import { useState } from 'react';

import { isLoggableDate } from '../../features/completions/lateLogging';
import { useCreateSkip, useDeleteSkip } from '../../features/schedules/scheduleHooks';
import { useCurrentDate, useOpeningDate } from '../../hooks/useCurrentDate';
import { formatRelativeDate } from '../../lib/formatDate';
import { formatMinutes, joinDetails } from '../../lib/formatText';
import { showUndoMessage } from '../../lib/toast';
import { Button } from '../Button';
import { Hint } from '../Hint';
import { CategoryTile } from '../IconTile';
import { ItemSummary } from '../ItemSummary';
import { DiscardDialog } from '../overlays/ConfirmDialog';
import { Sheet } from '../overlays/Sheet';
import { CompletionActions } from './CompletionActions';
import { OccurrenceForm } from './OccurrenceForm';

/** Logs, edits, undoes or skips one occurrence, whose status is done, due, missed or skipped. */
export function OccurrenceSheet({ occurrence, onClose }) {
  const { schedule, date, status, completion } = occurrence;
  const { title, category } = completion ?? schedule;
  const today = useCurrentDate();
  const isLoggable = isLoggableDate(date, useOpeningDate());
  const canSkip = isLoggable && (status === 'due' || status === 'missed');
  const [isFormShown, setIsFormShown] = useState(canSkip);
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const createSkipMutation = useCreateSkip();
  const deleteSkipMutation = useDeleteSkip();
  const skip = { scheduleId: schedule.id, date };

  function skipOccurrence() {
    setIsConfirmingSkip(false);
    createSkipMutation.mutate(skip, {
      onSuccess() {
        onClose();
        showUndoMessage('Skipped. Your streak is safe.', () => deleteSkipMutation.mutate(skip));
      },
    });
  }

  function renderContent() {
    if (isFormShown) {
      return (
        <>
          <OccurrenceForm occurrence={occurrence} onDirtyChange={setIsDirty} onSaved={onClose} />
          {canSkip && (
            <Button
              label="Skip this day"
              variant="text"
              onPress={isDirty ? () => setIsConfirmingSkip(true) : skipOccurrence}
            />
          )}
          {isConfirmingSkip && (
            <DiscardDialog onDiscard={skipOccurrence} onCancel={() => setIsConfirmingSkip(false)} />
          )}
        </>
      );
    }
    if (completion) {
      return (
        <CompletionActions
          completion={completion}
          onEdit={() => setIsFormShown(true)}
          onDeleted={onClose}
        />
      );
    }
    if (!isLoggable) {
      return <Hint>Sessions can be logged or skipped up to 7 days back.</Hint>;
    }
    return (
      <>
        <Hint>{"You skipped this day. It doesn't break your streak."}</Hint>
        <Button label="Log it anyway" onPress={() => setIsFormShown(true)} />
        <Button
          label="Undo skip"
          variant="outline"
          onPress={() => deleteSkipMutation.mutate(skip, { onSuccess: onClose })}
        />
      </>
    );
  }

  return (
    <Sheet
      label={title}
      header={
        <ItemSummary
          tile={<CategoryTile category={category} />}
          title={title}
          details={joinDetails(
            formatRelativeDate(date, today),
            `${formatMinutes(schedule.plannedMinutes)} planned`,
          )}
        />
      }
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}
