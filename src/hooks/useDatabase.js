import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { toLocalDate } from '../lib/calendarDate';
import { getNextCursor } from '../lib/database/pagination';
import { useServices } from './useServices';

/**
 * A query is enabled only while its screen is focused, so a save refetches only what is on screen.
 * Focus is read on demand and not kept in state, which would re-render two screens per navigation.
 */
function useScreenQueryOptions(name, parameters, isEnabled = true) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  useEffect(() => {
    const filters = { queryKey: [name], type: 'active', predicate: isOutdated };
    return navigation.addListener('focus', () =>
      queryClient.refetchQueries(filters, { cancelRefetch: false }),
    );
  }, [navigation, queryClient, name]);

  return {
    queryKey: [name, parameters],
    enabled: () => isEnabled && navigation.isFocused(),
    placeholderData: keepPreviousData,
  };
}

function isOutdated({ state }) {
  return state.isInvalidated || state.status !== 'success';
}

/** Runs `loadData(connection, parameters)`. Other `options` are passed to useQuery. */
export function useDatabaseQuery(name, loadData, parameters, { enabled, ...options } = {}) {
  const { database } = useServices();
  return useQuery({
    ...useScreenQueryOptions(name, parameters, enabled),
    queryFn: () => database.read((connection) => loadData(connection, parameters)),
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
    ...useScreenQueryOptions(name, parameters),
    queryFn: ({ pageParam: cursor }) =>
      database.read((connection) => listPage(connection, { ...parameters, cursor })),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: joinPages,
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
