import { useMutation, useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '../../utils/time';
import { isRefusal } from '../api/errors';
import type { Schemas } from '../api/types';
import { useSession } from '../session/SessionContext';
import { evictDocument, storeDocument } from './documentCache';
import { buildDocumentsQuery, type SiteDocument } from './documentQueries';

const MIN_POLL_INTERVAL_MS = 3 * SECOND_MS;
/** Each poll downloads the whole list, so a long one is polled less often. */
const POLL_INTERVAL_PER_DOCUMENT_MS = 20;

/** The site's documents, polled for as long as the server is still drawing thumbnails. */
export function useDocumentsQuery(siteId: string) {
  return useQuery({
    ...buildDocumentsQuery(useSession().api, siteId),
    refetchInterval: ({ state: { data = [], error } }) =>
      !error &&
      data.some(document => document.isThumbnailPending) &&
      Math.max(
        MIN_POLL_INTERVAL_MS,
        data.length * POLL_INTERVAL_PER_DOCUMENT_MS,
      ),
  });
}

export function useUpdateDocument({ id, siteId, editVersion }: SiteDocument) {
  const session = useSession();
  const { api, queryClient } = session;
  return useMutation({
    mutationFn: (details: Schemas['DocumentDetails']) =>
      api.put('/sites/{siteId}/documents/{documentId}', {
        path: { siteId, documentId: id },
        body: { ...details, editVersion },
      }),
    onSuccess: document => storeDocument(session, document),
    onError(error) {
      // Another manager may have edited or deleted the document.
      if (isRefusal(error)) {
        const { queryKey } = buildDocumentsQuery(api, siteId);
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

export function useDeleteDocument() {
  const session = useSession();
  return useMutation({
    mutationFn: ({ id, siteId }: SiteDocument) =>
      session.api.delete('/sites/{siteId}/documents/{documentId}', {
        path: { siteId, documentId: id },
      }),
    onSuccess: (_response, document) => evictDocument(session, document),
  });
}
