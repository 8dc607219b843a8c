import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useSession } from '../session/SessionContext';
import {
  buildInductionDetailQuery,
  buildInductionPagesQuery,
  buildInductionSummaryQuery,
  getInductionsKey,
  type InductionFilter,
} from './reportQueries';

export type InductionPagesQuery = ReturnType<typeof useInductionPagesQuery>;

export function useInductionSummaryQuery(siteId: string) {
  return useQuery(buildInductionSummaryQuery(useSession().api, siteId));
}

export function useInductionPagesQuery(
  siteId: string,
  filter: InductionFilter,
) {
  return useInfiniteQuery(
    buildInductionPagesQuery(useSession().api, siteId, filter),
  );
}

export function useInductionDetailQuery(siteId: string, inductionId: string) {
  return useQuery(
    buildInductionDetailQuery(useSession().api, siteId, inductionId),
  );
}

/** Queues the failed report of `inductionId` again or, without one, every failed report of the site. */
export function useResendReports(siteId: string, inductionId?: string) {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: () =>
      inductionId
        ? api.post('/inductions/{inductionId}/report/resend', {
            path: { inductionId },
          })
        : api.post('/sites/{siteId}/reports/resend', { path: { siteId } }),
    onSuccess() {
      // Not awaited: offline, a refetch waits for a connection and would keep the mutation pending.
      queryClient.invalidateQueries({ queryKey: getInductionsKey(siteId) });
    },
  });
}
