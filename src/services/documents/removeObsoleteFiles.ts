import { getPreparedRevisionKey } from '../induction/inductionDrafts';
import type { UserServices } from '../session/UserServices';
import {
  removeSavedFiles,
  savedFilesKey,
  type SavedFile,
} from './documentFiles';
import { buildDocumentsQuery } from './documentQueries';

/** The second version lets Compare work offline. */
const RETAINED_VERSION_COUNT = 2;

/**
 * Removes the files of deleted documents, and all but the newest saved versions of the others.
 * Call it at launch only, when the viewer cannot have one of them open.
 */
export async function removeObsoleteFiles(
  services: UserServices,
): Promise<void> {
  const files = Object.values(services.cacheStore.get(savedFilesKey));
  const surplusMediaIds = findSurplusMediaIds(files);
  for (const siteId of new Set(files.map(file => file.siteId))) {
    const { queryKey } = buildDocumentsQuery(services.api, siteId);
    const documents = services.queryClient.getQueryData(queryKey);
    if (!documents) {
      continue;
    }
    const listedIds = new Set(documents.map(document => document.id));
    const inductionMediaIds = listInductionMediaIds(services, siteId);
    await removeSavedFiles(
      services,
      file =>
        file.siteId === siteId &&
        !inductionMediaIds.includes(file.mediaId) &&
        (surplusMediaIds.has(file.mediaId) || !listedIds.has(file.documentId)),
    );
  }
}

function findSurplusMediaIds(files: SavedFile[]): Set<string> {
  const newestFirst = [...files].sort((a, b) => b.version - a.version);
  const countsByDocumentId = new Map<string, number>();
  const mediaIds = new Set<string>();
  for (const { documentId, mediaId } of newestFirst) {
    const versionCount = (countsByDocumentId.get(documentId) ?? 0) + 1;
    countsByDocumentId.set(documentId, versionCount);
    if (versionCount > RETAINED_VERSION_COUNT) {
      mediaIds.add(mediaId);
    }
  }
  return mediaIds;
}

/** The files that an unfinished induction at `siteId` needs. */
function listInductionMediaIds(
  { cacheStore }: UserServices,
  siteId: string,
): string[] {
  const revision = cacheStore.get(getPreparedRevisionKey(siteId));
  return revision?.safetyDocuments.map(document => document.mediaId) ?? [];
}
