import type { Schemas } from '../api/types';
import type { BoardSummary } from '../register/boardSummary';
import type { ManagedSite } from './siteGroups';

/** What needs a manager's attention at `site`, most urgent first. A summary may not be loaded. */
export function listSiteAlerts(
  site: ManagedSite,
  board: BoardSummary | undefined,
  inductions: Schemas['InductionSummary'] | undefined,
) {
  const alerts = [
    { kind: 'overdue', tone: 'warning', count: board?.overdueCount },
    {
      kind: 'missingReportAddress',
      tone: 'danger',
      count: site.settings.reportEmail === null ? 1 : 0,
    },
    {
      kind: 'failedReports',
      tone: 'danger',
      count: inductions?.failedReportCount,
    },
    {
      kind: 'expiredCards',
      tone: 'danger',
      count: inductions?.expiredCardCount,
    },
    {
      kind: 'expiringCards',
      tone: 'warning',
      count: inductions?.expiringCardCount,
    },
  ] as const;
  return alerts.filter(({ count = 0 }) => count > 0);
}
