import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDatabaseMutation, useDatabaseQuery } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { toLocalDate } from '../../lib/calendarDate';
import { formatMinutes } from '../../lib/formatText';
import { showError, showMessage, showUndoMessage } from '../../lib/toast';
import { useCompletionFeedback, useDeleteCompletion } from '../completions/completionHooks';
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

  return function readOccurrence({ scheduleId, date }, onLoaded) {
    const today = toLocalDate(clock.getNow());
    database
      .read((connection) => loadOccurrence(connection, { scheduleId, date, today }))
      .then(onLoaded, () => showError("Couldn't open that session, try again"));
  };
}

export function useCompleteOccurrence() {
  const playCompletionFeedback = useCompletionFeedback();
  return useDatabaseMutation(completeOccurrence, {
    onSuccess(completionId, { schedule }) {
      playCompletionFeedback(completionId);
      if (completionId === null) {
        showMessage(`${schedule.title} is already done`);
      }
    },
  });
}

/** Returns a function that logs an occurrence's planned minutes at once and offers Undo. */
export function useLogPlannedMinutes() {
  const completeMutation = useCompleteOccurrence();
  const deleteMutation = useDeleteCompletion();

  return function logPlannedMinutes({ schedule, date }) {
    const minutes = schedule.plannedMinutes;
    const offerUndo = (completionId) => {
      if (completionId !== null) {
        showUndoMessage(`${schedule.title}: ${formatMinutes(minutes)} logged`, () =>
          deleteMutation.mutate(completionId),
        );
      }
    };
    completeMutation.mutate({ schedule, date, minutes, note: null }, { onSuccess: offerUndo });
  };
}
