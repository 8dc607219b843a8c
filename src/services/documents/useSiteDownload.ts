import { useQueries } from '@tanstack/react-query';
import { useSession } from '../session/SessionContext';
import { useStoredValue } from '../storage/useStoredValue';
import { savedFilesKey } from './documentFiles';
import type { SiteDocument } from './documentQueries';
import {
  buildSiteDownloadQuery,
  setSiteSynced,
  syncedSiteIdsKey,
} from './siteDownloads';

/** The state and controls of "Save all". `documents` is the site's whole list. */
export function useSiteDownload(siteId: string, documents: SiteDocument[]) {
  const session = useSession();
  const savedFiles = useStoredValue(session.cacheStore, savedFilesKey);
  const syncedSiteIds = useStoredValue(session.cacheStore, syncedSiteIdsKey);
  const isSynced = syncedSiteIds.includes(siteId);
  // A disabled observer would keep the download running, so there is none while syncing is off.
  const queries = isSynced
    ? [buildSiteDownloadQuery(session, siteId, documents)]
    : [];
  const [download] = useQueries({ queries });

  return {
    isSynced,
    setIsSynced: (isOn: boolean) => setSiteSynced(session, siteId, isOn),
    unsavedDocuments: documents.filter(({ mediaId }) => !savedFiles[mediaId]),
    hasEnded: download?.fetchStatus === 'idle',
    retry: () => download?.refetch(),
  };
}
