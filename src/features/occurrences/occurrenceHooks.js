import { useMutation } from '@tanstack/react-query';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDatabaseMutation, useDatabaseQuery } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { toLocalDate } from '../../lib/calendarDate';
import { formatInlineDate } from '../../lib/formatDate';
import { formatMinutes } from '../../lib/formatText';
import { showError, showMessage, showUndoMessage } from '../../lib/toast';
import { useCompletionFeedback, useDeleteCompletion } from '../completions/completionHooks';
import { findCompletion, updateCompletion } from '../completions/completionRepository';
import { useSettings } from '../settings/settingsHooks';
import { completeOccurrence } from './completeOccurrence';
import { loadOccurrence, loadScheduleDetail, loadScheduleSummaries } from './occurrenceQueries';

export function useScheduleSummaries() {
  return useDatabaseQuery('scheduleSummaries', loadScheduleSummaries, { today: useCurrentDate() });
}

export function useScheduleDetail(scheduleId) {
  const today = useCurrentDate();
  const { weekStart } = useSettings();
  return useDatabaseQuery('scheduleDetail', loadScheduleDetail, { scheduleId, today, weekStart });
}

/** Returns a function that reads one occurrence and passes it, or null, to `onLoaded`. */
export function useOccurrenceReader() {
  const { database, clock } = useServices();
  // A mutation, so that a time zone reload waits for the tap that the read answers.
  const readMutation = useMutation({
    mutationFn({ scheduleId, date }) {
      const today = toLocalDate(clock.getNow());
      return database.read((connection) => loadOccurrence(connection, { scheduleId, date, today }));
    },
    onSuccess: (occurrence, { onLoaded }) => onLoaded(occurrence),
    onError: () => showError("Couldn't open that session, try again"),
  });

  return function readOccurrence({ scheduleId, date }, onLoaded) {
    readMutation.mutate({ scheduleId, date, onLoaded });
  };
}

/**
 * Completes the occurrence and returns the new id, or updates its completion and returns null. The
 * choice is made here because a reminder can complete the occurrence while its form is open.
 */
async function saveOccurrence(connection, { schedule, date, ...values }, context) {
  const completion = await findCompletion(connection, { scheduleId: schedule.id, date });
  if (completion) {
    await updateCompletion(connection, { id: completion.id, ...values });
    return null;
  }
  return completeOccurrence(connection, { schedule, date, ...values }, context);
}

export function useSaveOccurrence() {
  return useDatabaseMutation(saveOccurrence, { onSuccess: useCompletionFeedback() });
}

/** Returns a function that logs an occurrence's planned minutes at once and offers Undo. */
export function useLogPlannedMinutes() {
  const { clock } = useServices();
  const playCompletionFeedback = useCompletionFeedback();
  const deleteMutation = useDeleteCompletion();
  const completeMutation = useDatabaseMutation(completeOccurrence, {
    onSuccess(completionId, { schedule, date, minutes }) {
      if (completionId === null) {
        showMessage(`${schedule.title} is already done`);
        return;
      }
      playCompletionFeedback(completionId);
      const today = toLocalDate(clock.getNow());
      const dateText = date === today ? '' : ` for ${formatInlineDate(date, today)}`;
      showUndoMessage(`${schedule.title}: ${formatMinutes(minutes)} logged${dateText}`, () =>
        deleteMutation.mutate(completionId),
      );
    },
  });

  return function logPlannedMinutes({ schedule, date }) {
    completeMutation.mutate({ schedule, date, minutes: schedule.plannedMinutes, note: null });
  };
}
