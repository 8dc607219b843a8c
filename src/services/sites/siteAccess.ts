import {
  useGetInductionStatus,
  type InductionStatus,
} from '../induction/inductionStatus';
import type { Site } from './siteQueries';

/** What the user can do at a site: their induction status, unless something overrides it. */
export type SiteAccess = InductionStatus | 'blocked' | 'archived';

export function useSiteAccess(site: Site): SiteAccess {
  const getInductionStatus = useGetInductionStatus();
  if (site.membership.isBlocked) {
    return 'blocked';
  }
  return site.status === 'archived' ? 'archived' : getInductionStatus(site);
}
