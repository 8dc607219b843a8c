import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE_MS } from '../../utils/time';
import { useSession } from '../session/SessionContext';
import { useSitesQuery } from '../sites/siteHooks';
import type { Site } from '../sites/siteQueries';
import { useStoredValue } from '../storage/useStoredValue';
import { removeSavedFiles } from './documentFiles';
import { buildDocumentsQuery } from './documentQueries';
import { removeObsoleteFiles } from './removeObsoleteFiles';
import { buildSiteDownloadQuery, syncedSiteIdsKey } from './siteDownloads';

const CHECK_INTERVAL_MS = 10 * MINUTE_MS;

/** Keeps each "Save all" site current, and removes the files that are obsolete or inaccessible. */
export function useDocumentSync(): void {
  const session = useSession();
  const sites = useSitesQuery().data;
  const siteIds = useStoredValue(session.cacheStore, syncedSiteIdsKey).filter(
    siteId => hasAccess(sites ?? [], siteId),
  );

  const documentQueries = useQueries({
    queries: siteIds.map(siteId => ({
      ...buildDocumentsQuery(session.api, siteId),
      refetchInterval: CHECK_INTERVAL_MS,
    })),
  });
  useQueries({
    queries: siteIds.map((siteId, index) =>
      buildSiteDownloadQuery(
        session,
        siteId,
        documentQueries[index]?.data ?? [],
      ),
    ),
  });

  useEffect(() => {
    removeObsoleteFiles(session);
  }, [session]);

  useEffect(() => {
    if (sites) {
      removeSavedFiles(session, ({ siteId }) => !hasAccess(sites, siteId));
    }
  }, [session, sites]);
}

function hasAccess(sites: Site[], siteId: string): boolean {
  return sites.some(site => site.id === siteId && !site.membership.isBlocked);
}
