import { useQueryClient } from '@tanstack/react-query';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import {
  useDatabaseMutation,
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';
import { loadJournalDay, loadJournalSummary } from './journalQueries';
import {
  deleteJournalDraft,
  deleteJournalEntry,
  listJournalPage,
  saveJournalDraft,
  saveJournalEntry,
} from './journalRepository';
import { switchJournalDate } from './switchJournalDate';

export function useJournalSummary() {
  return useDatabaseQuery('journalSummary', loadJournalSummary, { today: useCurrentDate() });
}

export function useJournalEntries(searchText) {
  return usePagedDatabaseQuery('journalEntries', listJournalPage, { searchText });
}

/** Never cached: the result seeds a form, and draft autosaves do not invalidate queries. */
export function useJournalDay(date) {
  return useDatabaseQuery('journalDay', loadJournalDay, { date }, { gcTime: 0 });
}

export const useSaveJournalEntry = () => useDatabaseMutation(saveJournalEntry);
export const useDeleteJournalEntry = () => useDatabaseMutation(deleteJournalEntry);
export const useSaveJournalDraft = () => useDatabaseMutation(saveJournalDraft);
export const useSwitchJournalDate = () => useDatabaseMutation(switchJournalDate);

/** Returns a function that stores the draft of `date`, or deletes it when `values` is null. */
export function useDraftAutosave(date) {
  const { database } = useServices();
  const queryClient = useQueryClient();

  return function autosaveDraft(values) {
    database
      .write((connection) =>
        values
          ? saveJournalDraft(connection, { ...values, date })
          : deleteJournalDraft(connection, date),
      )
      .then(() => queryClient.invalidateQueries({ queryKey: ['journalSummary'] }))
      // The text is still in the editor, and the next keystroke writes the whole draft again.
      .catch(() => {});
  };
}
