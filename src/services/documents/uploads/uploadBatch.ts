import type { PickedFile } from '../../../device';
import { createRecordId } from '../../../utils/ids';
import { normalizeKind, type DocumentKind } from '../documentKinds';
import type { SiteDocument } from '../documentQueries';
import { createTitleLookup, sortByTitle } from '../documentTitles';
import { parseFileName } from '../fileNames';
import type { UploadRequest } from './uploadQueue';

export interface BatchEntry {
  file: PickedFile;
  title: string;
  revisionLabel: string | null;
  /** The existing document that has this file's title or sheet number. */
  matchedDocument: SiteDocument | undefined;
  /** Whether the file supersedes `matchedDocument`, rather than becoming a document of its own. */
  isNewVersion: boolean;
}

export function buildBatch(
  files: PickedFile[],
  documents: SiteDocument[],
): BatchEntry[] {
  const findByTitle = createTitleLookup(documents);
  // In order of file name, so that of "Rev B" and "Rev C" in one batch, C is uploaded last.
  return sortByTitle(files.map(file => ({ file, title: file.name }))).map(
    ({ file }) => {
      const { title, revisionLabel } = parseFileName(file.name);
      const matchedDocument = findByTitle(title);
      return {
        file,
        title,
        revisionLabel,
        matchedDocument,
        isNewVersion: matchedDocument !== undefined,
      };
    },
  );
}

export function buildUploadRequest(
  siteId: string,
  { file, title, revisionLabel, matchedDocument, isNewVersion }: BatchEntry,
  kind: DocumentKind,
): UploadRequest {
  const request = { siteId, file, revisionLabel, note: null };
  return matchedDocument && isNewVersion
    ? {
        ...request,
        documentId: matchedDocument.id,
        title: matchedDocument.title,
        newDocument: null,
      }
    : {
        ...request,
        documentId: createRecordId(),
        title,
        newDocument: normalizeKind(kind),
      };
}
