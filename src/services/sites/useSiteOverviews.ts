import { useQueries } from '@tanstack/react-query';
import { useNow } from '../../hooks/useNow';
import { MINUTE_MS } from '../../utils/time';
import { buildBoardQuery } from '../register/boardQueries';
import { summarizeBoard } from '../register/boardSummary';
import { buildInductionSummaryQuery } from '../reports/reportQueries';
import { useSession } from '../session/SessionContext';
import { listSiteAlerts } from './siteAlerts';
import type { ManagedSite } from './siteGroups';

export type SiteOverview = ReturnType<typeof useSiteOverviews>[number];

/** Each site's headcount and alerts. Polling also keeps a recent board saved for an offline roll call. */
export function useSiteOverviews(sites: ManagedSite[]) {
  const { api } = useSession();
  const now = useNow();
  const boardQueries = useQueries({
    queries: sites.map(site => ({
      ...buildBoardQuery(api, site.id),
      refetchInterval: MINUTE_MS,
    })),
  });
  const inductionQueries = useQueries({
    queries: sites.map(site => buildInductionSummaryQuery(api, site.id)),
  });
  return sites.map((site, index) => {
    const board = boardQueries[index]?.data;
    const boardSummary = board && summarizeBoard(board, now);
    return {
      site,
      headcount: boardSummary?.headcount,
      alerts: listSiteAlerts(site, boardSummary, inductionQueries[index]?.data),
    };
  });
}
