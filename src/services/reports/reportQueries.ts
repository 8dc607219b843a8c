import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { SECOND_MS } from '../../utils/time';
import type { ApiClient, Schemas } from '../api/types';
import { transientQueryOptions } from '../session/queryClient';
import { getSiteKey } from '../sites/siteQueries';

export type Report = Schemas['Report'];
export type InductionEvidence = Schemas['InductionEvidence'];

export const reportStatusFilters = ['all', 'queued', 'sent', 'failed'] as const;

export interface InductionFilter {
  search: string;
  status: (typeof reportStatusFilters)[number];
}

const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function getInductionsKey(siteId: string) {
  return [...getSiteKey(siteId), 'inductions'] as const;
}

export function buildInductionSummaryQuery(api: ApiClient, siteId: string) {
  return queryOptions({
    queryKey: [...getInductionsKey(siteId), 'summary'],
    queryFn: () =>
      api.get('/sites/{siteId}/induction-summary', { path: { siteId } }),
  });
}

/** Polls while a listed report is being delivered. Only the unfiltered list is saved for offline use. */
export function buildInductionPagesQuery(
  api: ApiClient,
  siteId: string,
  { search, status }: InductionFilter,
) {
  const isFiltered = search !== '' || status !== 'all';
  return infiniteQueryOptions({
    ...(isFiltered && transientQueryOptions),
    queryKey: [...getInductionsKey(siteId), 'pages', { search, status }],
    queryFn: ({ pageParam: cursor }) =>
      api.get('/sites/{siteId}/inductions', {
        path: { siteId },
        query: {
          search,
          status: status === 'all' ? undefined : status,
          cursor,
        },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    refetchInterval: ({ state }) =>
      state.data?.pages.some(page =>
        page.items.some(item => isInDelivery(item.report)),
      ) && POLL_INTERVAL_MS,
  });
}

/** Polls while the induction is being uploaded or its report is being delivered. */
export function buildInductionDetailQuery(
  api: ApiClient,
  siteId: string,
  inductionId: string,
) {
  return queryOptions({
    queryKey: [...getInductionsKey(siteId), 'detail', inductionId],
    queryFn: () =>
      api.get('/inductions/{inductionId}', { path: { inductionId } }),
    refetchInterval: ({ state: { data } }) =>
      data &&
      (data.evidence.status === 'pending_upload' ||
        isInDelivery(data.report)) &&
      POLL_INTERVAL_MS,
  });
}

function isInDelivery(report: Report | null): boolean {
  return report?.status === 'queued' || report?.status === 'sending';
}
