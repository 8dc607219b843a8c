import { queryOptions } from '@tanstack/react-query';
import { NetworkError } from '../api/errors';
import { cacheImage } from '../media/imageCache';
import { transientQueryOptions } from '../session/queryClient';
import type { UserServices } from '../session/UserServices';
import type { StorageKey } from '../storage/JsonStore';
import { saveDocumentFile } from './documentFiles';
import type { SiteDocument } from './documentQueries';

/** The sites for which "Save all" is on. */
export const syncedSiteIdsKey: StorageKey<string[]> = {
  name: 'documents.syncedSiteIds',
  defaultValue: [],
};

export function setSiteSynced(
  { cacheStore }: UserServices,
  siteId: string,
  isSynced: boolean,
): void {
  cacheStore.update(syncedSiteIdsKey, siteIds => {
    const otherSiteIds = siteIds.filter(id => id !== siteId);
    return isSynced ? [...otherSiteIds, siteId] : otherSiteIds;
  });
}

/**
 * Saves the current version of each of `documents`. As a query, the download retries, resumes on
 * reconnect, shares its state between observers, and is aborted when the last of them leaves.
 */
export function buildSiteDownloadQuery(
  services: UserServices,
  siteId: string,
  documents: SiteDocument[],
) {
  // The key is hashed on each render, and a change to it restarts the file in progress. So the
  // ids are one string, and thumbnails change the key only when the last of them is ready.
  const mediaIds = documents.map(document => document.mediaId).join();
  const hasPendingThumbnail = documents.some(
    document => document.isThumbnailPending,
  );
  return queryOptions({
    ...transientQueryOptions,
    queryKey: ['siteDownload', siteId, mediaIds, hasPendingThumbnail],
    staleTime: 0,
    gcTime: 0,
    async queryFn({ signal }) {
      await saveDocuments(services, documents, signal);
      return null;
    },
  });
}

/** An error response for one file does not stop the others; it is thrown at the end. */
async function saveDocuments(
  services: UserServices,
  documents: SiteDocument[],
  signal: AbortSignal,
): Promise<void> {
  let firstError: unknown;
  for (const document of documents) {
    if (signal.aborted) {
      return;
    }
    try {
      const file = { ...document, documentId: document.id };
      await saveDocumentFile(services, file, { signal });
      if (document.thumbnailMediaId) {
        await cacheImage(services, document.thumbnailMediaId);
      }
    } catch (error) {
      if (error instanceof NetworkError) {
        throw error;
      }
      firstError ??= error;
    }
  }
  if (firstError) {
    throw firstError;
  }
}
