import { useQuery } from '@tanstack/react-query';
import {
  buildDocumentsQuery,
  buildVersionsQuery,
  type DocumentVersion,
  type SiteDocument,
} from '../documents/documentQueries';
import { isRefusal } from '../api/errors';
import { useSession } from '../session/SessionContext';
import { mergeVersions } from './versions';

export interface ViewedDocument {
  document: SiteDocument;
  /** The documents of the same category, including this one, in list order. */
  siblings: SiteDocument[];
  version: DocumentVersion;
  currentVersion: DocumentVersion;
  /** Newest first. With no signal, earlier ones can be missing. */
  versions: DocumentVersion[];
  /** When the server last confirmed `currentVersion`, in milliseconds since the epoch. */
  checkedAt: number;
}

/** While `viewed` is null, `query` is the one whose state says why. */
export function useViewedDocument(
  siteId: string,
  documentId: string,
  versionId?: string,
) {
  const { api } = useSession();
  const documentsQuery = useQuery(buildDocumentsQuery(api, siteId));
  const versionsQuery = useQuery(buildVersionsQuery(api, siteId, documentId));

  const documents = documentsQuery.data ?? [];
  const document = documents.find(({ id }) => id === documentId);
  if (!document || isRefusal(documentsQuery.error)) {
    return { viewed: null, query: documentsQuery };
  }

  const versions = mergeVersions(document, versionsQuery.data ?? []);
  const [currentVersion = document] = versions;
  const version = versionId
    ? versions.find(candidate => candidate.versionId === versionId)
    : currentVersion;
  if (!version) {
    return { viewed: null, query: versionsQuery };
  }

  const viewed: ViewedDocument = {
    document,
    siblings: documents.filter(
      ({ category }) => category === document.category,
    ),
    version,
    currentVersion,
    versions,
    checkedAt: Math.max(
      documentsQuery.dataUpdatedAt,
      versionsQuery.dataUpdatedAt,
    ),
  };
  return { viewed, query: documentsQuery };
}
