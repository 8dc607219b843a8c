import { useQuery } from '@tanstack/react-query';
import { isRefusal } from '../api/errors';
import { filterByCategory } from '../documents/documentKinds';
import {
  buildDocumentsQuery,
  buildVersionsQuery,
  type DocumentVersion,
  type SiteDocument,
} from '../documents/documentQueries';
import { useSession } from '../session/SessionContext';
import { mergeVersions } from './versions';

export interface DocumentReference {
  siteId: string;
  documentId: string;
  /** Defaults to the current version. */
  versionId?: string;
  /** Pass this for a safety document of a site revision, which stays readable after deletion. */
  titleInRevision?: string;
}

export interface ViewedDocument {
  document: Pick<SiteDocument, 'id' | 'siteId' | 'title' | 'category'>;
  isDeleted: boolean;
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
export function useViewedDocument(reference: DocumentReference) {
  const { siteId, documentId, versionId } = reference;
  const { api } = useSession();
  const documentsQuery = useQuery(buildDocumentsQuery(api, siteId));
  const versionsQuery = useQuery(buildVersionsQuery(api, siteId, documentId));

  const documents = documentsQuery.data ?? [];
  const listedDocument = documents.find(({ id }) => id === documentId);
  const document = listedDocument ?? buildDeletedDocument(reference);
  if (!document || !documentsQuery.data || isRefusal(documentsQuery.error)) {
    return { viewed: null, query: documentsQuery };
  }

  const loadedVersions = versionsQuery.data ?? [];
  const versions = listedDocument
    ? mergeVersions(listedDocument, loadedVersions)
    : loadedVersions;
  const [currentVersion] = versions;
  const version = versionId
    ? versions.find(candidate => candidate.versionId === versionId)
    : currentVersion;
  if (!currentVersion || !version) {
    return { viewed: null, query: versionsQuery };
  }

  // The cached list can predate a new document, so it proves no deletion until it is reloaded.
  const isReloadingList =
    documentsQuery.isFetching && !documentsQuery.isFetchedAfterMount;
  const viewed: ViewedDocument = {
    document,
    isDeleted: !listedDocument && !isReloadingList,
    siblings: listedDocument
      ? filterByCategory(documents, document.category)
      : [],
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

function buildDeletedDocument({
  siteId,
  documentId,
  titleInRevision,
}: DocumentReference): ViewedDocument['document'] | undefined {
  return titleInRevision === undefined
    ? undefined
    : { id: documentId, siteId, title: titleInRevision, category: 'safety' };
}
