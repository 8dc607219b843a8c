import { useGetInductionStatus } from '../induction/inductionStatus';
import { useSitesQuery } from '../sites/siteHooks';

/** The sites at which the user can sign in, and those at which they first need an induction. */
export function useSignInSites() {
  const getInductionStatus = useGetInductionStatus();
  const accessibleSites = (useSitesQuery().data ?? []).filter(
    site => site.status === 'active' && !site.membership.isBlocked,
  );
  const inductedSites = accessibleSites.filter(site =>
    ['inducted', 'pending_upload'].includes(getInductionStatus(site)),
  );
  return {
    inductedSites,
    uninductedSites: accessibleSites.filter(
      site => !inductedSites.includes(site),
    ),
    siteWithDraft: accessibleSites.find(
      site => getInductionStatus(site) === 'in_progress',
    ),
  };
}
