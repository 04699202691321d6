import { MutationCache, QueryClient } from '@tanstack/react-query';

import { hideToast, showError } from './lib/toast';

/** The one place that reacts to a write: it refreshes screens and reminders, or shows the error. */
export function createQueryClient(reminderScheduler) {
  let hasLastWriteFailed = false;
  const queryClient = new QueryClient({
    defaultOptions: {
      // With the default network mode, queries and mutations stall while the phone is offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      async onSuccess(_result, _variables, _context, mutation) {
        if (mutation.meta?.changesData) {
          if (hasLastWriteFailed) {
            hasLastWriteFailed = false;
            hideToast();
          }
          await queryClient.invalidateQueries();
          reminderScheduler.rebuildReminders();
        }
      },
      onError(_error, _variables, _context, mutation) {
        if (mutation.meta?.changesData) {
          hasLastWriteFailed = true;
          showError("Couldn't save, try again");
        }
      },
    }),
  });
  return queryClient;
}
