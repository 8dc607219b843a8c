import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import { getSiteKey } from '../sites/siteQueries';

export type RollCall = Schemas['RollCall'];
export type RollCallPage = Schemas['RollCallPage'];
export type RollCallPerson = Schemas['RollCallPerson'];
export type RollCallSummary = Schemas['RollCallSummary'];

export function buildRollCallsQuery(api: ApiClient, siteId: string) {
  return infiniteQueryOptions({
    queryKey: [...getSiteKey(siteId), 'rollCalls'],
    queryFn: ({ pageParam }) =>
      api.get('/sites/{siteId}/roll-calls', {
        path: { siteId },
        query: { cursor: pageParam },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  });
}

export function buildRollCallQuery(
  api: ApiClient,
  siteId: string,
  rollCallId: string,
) {
  return queryOptions({
    queryKey: [...getSiteKey(siteId), 'rollCall', rollCallId],
    queryFn: () =>
      api.get('/sites/{siteId}/roll-calls/{rollCallId}', {
        path: { siteId, rollCallId },
      }),
  });
}
