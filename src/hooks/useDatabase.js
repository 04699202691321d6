import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { toLocalDate } from '../lib/calendarDate';
import { getNextCursor } from '../lib/database/pagination';
import { useServices } from './useServices';

// A query subscribes only while its screen is focused, so a save refetches only what is on screen.

/** Runs `loadData(connection, parameters)`. `options` override those passed to useQuery. */
export function useDatabaseQuery(name, loadData, parameters, options) {
  const { database } = useServices();
  return useQuery({
    queryKey: [name, parameters],
    queryFn: () => database.read((connection) => loadData(connection, parameters)),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    ...options,
  });
}

function joinPages({ pages }) {
  return pages.flat();
}

/** Pages through `listPage(connection, { ...parameters, cursor })`; `data` is one flat array. */
export function usePagedDatabaseQuery(name, listPage, parameters) {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [name, parameters],
    queryFn: ({ pageParam: cursor }) =>
      database.read((connection) => listPage(connection, { ...parameters, cursor })),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

/**
 * Runs `writeData(connection, variables, { today, timestamp, createId })` in one transaction.
 * The query client then refreshes queries and reminders, or reports the failure.
 */
export function useDatabaseMutation(writeData, options) {
  const { database, clock, createId } = useServices();
  return useMutation({
    mutationFn(variables) {
      const now = clock.getNow();
      const context = { today: toLocalDate(now), timestamp: now.toISOString(), createId };
      return database.write((connection) => writeData(connection, variables, context));
    },
    meta: { changesData: true },
    ...options,
  });
}
