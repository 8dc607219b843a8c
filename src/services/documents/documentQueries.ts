import { queryOptions } from '@tanstack/react-query';
import type { ApiClient, Schemas } from '../api/types';
import { transientQueryOptions } from '../session/queryClient';
import { getSiteKey } from '../sites/siteQueries';
import { sortByTitle } from './documentTitles';

/** A document, with the fields of its current version. */
export type SiteDocument = Schemas['Document'];
export type DocumentVersion = Schemas['DocumentVersion'];

/** The documents that the user may read, in natural order of their titles. */
export function buildDocumentsQuery(api: ApiClient, siteId: string) {
  return queryOptions({
    queryKey: [...getSiteKey(siteId), 'documents'],
    queryFn: async () =>
      sortByTitle(
        await api.get('/sites/{siteId}/documents', { path: { siteId } }),
      ),
  });
}

/** Newest first, so the first one is current. */
export function buildVersionsQuery(
  api: ApiClient,
  siteId: string,
  documentId: string,
) {
  return queryOptions({
    queryKey: [...getSiteKey(siteId), 'documentVersions', documentId],
    queryFn: () =>
      api.get('/sites/{siteId}/documents/{documentId}/versions', {
        path: { siteId, documentId },
      }),
  });
}

export function buildReadersQuery(
  api: ApiClient,
  { id: documentId, siteId, versionId }: SiteDocument,
) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: [...getSiteKey(siteId), 'documentReaders', documentId, versionId],
    queryFn: () =>
      api.get('/sites/{siteId}/documents/{documentId}/readers', {
        path: { siteId, documentId },
      }),
  });
}
