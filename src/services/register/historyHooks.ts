import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useReducer } from 'react';
import { useToday } from '../../hooks/useToday';
import type { Schemas } from '../api/types';
import { transientQueryOptions } from '../session/queryClient';
import { useSession } from '../session/SessionContext';
import { getPeriodRange } from './dateRanges';
import {
  emptyCriteria,
  toHistoryParameters,
  updateFilter,
  type HistoryFilter,
} from './historyFilter';

export type HistoryItem = Schemas['HistoryItem'];
export type HistorySummary = Schemas['HistorySummary'];
export type HistoryFilterState = ReturnType<typeof useHistoryFilter>;

/** Starts with the current week in `timeZone`. */
export function useHistoryFilter(siteId: string | null, timeZone: string) {
  const today = useToday(timeZone);
  const [filter, changeFilter] = useReducer(updateFilter, {
    ...emptyCriteria,
    siteId,
    range: getPeriodRange(today, 'isoWeek'),
  });
  return { today, filter, changeFilter };
}

export function useHistoryPagesQuery(filter: HistoryFilter) {
  const { api } = useSession();
  const parameters = toHistoryParameters(filter);
  return useInfiniteQuery({
    ...useHistoryQueryOptions(),
    queryKey: ['history', 'pages', parameters],
    queryFn: ({ pageParam }) =>
      api.get('/history', { query: { ...parameters, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
}

export function useHistorySummaryQuery(filter: HistoryFilter) {
  const { api } = useSession();
  const parameters = toHistoryParameters(filter);
  return useQuery({
    ...useHistoryQueryOptions(),
    queryKey: ['history', 'summary', parameters],
    queryFn: () => api.get('/history/summary', { query: parameters }),
  });
}

/** Refetches on each return to the screen, so that a record corrected meanwhile is current. */
function useHistoryQueryOptions() {
  return { ...transientQueryOptions, staleTime: 0, enabled: useIsFocused() };
}
