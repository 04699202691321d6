import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDatabaseMutation, useDatabaseQuery } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { toLocalDate } from '../../lib/calendarDate';
import { formatInlineDate } from '../../lib/formatDate';
import { formatMinutes } from '../../lib/formatText';
import { showError, showMessage, showUndoMessage } from '../../lib/toast';
import { CATEGORY_IDS } from '../categories/categories';
import { useCompletionFeedback, useDeleteCompletion } from '../completions/completionHooks';
import { findCompletion, updateCompletion } from '../completions/completionRepository';
import { useSettings } from '../settings/settingsHooks';
import { completeOccurrence } from './completeOccurrence';
import { loadOccurrence, loadScheduleDetail, loadScheduleSummaries } from './occurrenceQueries';

function sortByCategory(summaries) {
  return CATEGORY_IDS.flatMap((category) =>
    summaries.filter(({ schedule }) => schedule.category === category),
  );
}

export function useScheduleSummaries() {
  const today = useCurrentDate();
  return useDatabaseQuery(
    'scheduleSummaries',
    loadScheduleSummaries,
    { today },
    { select: sortByCategory },
  );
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
  const { mutate } = useMutation({
    mutationFn({ scheduleId, date }) {
      const today = toLocalDate(clock.getNow());
      return database.read((connection) => loadOccurrence(connection, { scheduleId, date, today }));
    },
    onSuccess: (occurrence, { onLoaded }) => onLoaded(occurrence),
    onError: () => showError("Couldn't open that session, try again"),
  });

  return useCallback(
    ({ scheduleId, date }, onLoaded) => mutate({ scheduleId, date, onLoaded }),
    [mutate],
  );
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
  const { mutate } = useDatabaseMutation(completeOccurrence, {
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

  return useCallback(
    ({ schedule, date }) =>
      mutate({ schedule, date, minutes: schedule.plannedMinutes, note: null }),
    [mutate],
  );
}
