import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getPreparedRevisionKey } from '../../services/induction/inductionDrafts';
import { useSession } from '../../services/session/SessionContext';
import { useRevisionQuery } from '../../services/sites/siteHooks';
import { buildInductionPreparationQuery } from '../../services/sites/siteLookup';
import type { Site } from '../../services/sites/siteQueries';
import { useStoredValue } from '../../services/storage/useStoredValue';

/**
 * The site revision that the induction shows. A newer one replaces it only once its documents are
 * on the phone, so that a lost connection never leaves a required document that cannot be opened.
 */
export function useInductionRevision(site: Site) {
  const session = useSession();
  const isFocused = useIsFocused();
  const revisionQuery = useRevisionQuery(site.id);
  const preparedRevision = useStoredValue(
    session.cacheStore,
    getPreparedRevisionKey(site.id),
  );
  // It runs again on each return from the viewer, which may have shown that a document has changed.
  useQuery({
    ...buildInductionPreparationQuery(session, site),
    staleTime: 0,
    enabled: isFocused && revisionQuery.isSuccess,
  });
  return { revision: preparedRevision ?? revisionQuery.data, revisionQuery };
}
