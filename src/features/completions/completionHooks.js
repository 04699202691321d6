import {
  useDatabaseMutation,
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../settings/settingsHooks';
import {
  createCompletion,
  deleteCompletion,
  listCompletionPage,
  listRecentTitles,
  restoreCompletion,
  updateCompletion,
} from './completionRepository';

const RECENT_TITLE_COUNT = 6;

/** Returns an `onSuccess` handler that plays the sound and the haptic for a new completion. */
export function useCompletionFeedback() {
  const { soundPlayer, haptics } = useServices();
  const { soundOn } = useSettings();

  return function playCompletionFeedback(completionId) {
    if (completionId === null) {
      return;
    }
    haptics.playSuccess();
    if (soundOn) {
      soundPlayer.playCompletionSound();
    }
  };
}

export function useCreateCompletion() {
  return useDatabaseMutation(createCompletion, { onSuccess: useCompletionFeedback() });
}

export const useUpdateCompletion = () => useDatabaseMutation(updateCompletion);
export const useDeleteCompletion = () => useDatabaseMutation(deleteCompletion);
export const useRestoreCompletion = () => useDatabaseMutation(restoreCompletion);

export function useRecentTitles() {
  return useDatabaseQuery('recentTitles', listRecentTitles, RECENT_TITLE_COUNT);
}

/** `category` is null for every category. */
export function useCompletionHistory(category) {
  return usePagedDatabaseQuery('completionHistory', listCompletionPage, { category });
}
