import type { DocumentVersion } from '../documents/documentQueries';
import { useDocumentFile } from '../documents/useDocumentFile';
import type { ViewedDocument } from './useViewedDocument';
import type { ViewerFiles } from './useViewerPage';

export type Download = ReturnType<typeof useDocumentFile>;

/** Downloads `version`, and `counterpart` for a comparison. `files` is null until both are saved. */
export function useViewerFiles(
  document: ViewedDocument['document'],
  version: DocumentVersion,
  counterpart: DocumentVersion | undefined,
) {
  const download = useDocumentFile(document, version);
  const counterpartDownload = useDocumentFile(document, counterpart);

  function getFiles(): ViewerFiles | null {
    const viewedUri = download.uri;
    if (!viewedUri) {
      return null;
    }
    const file = { uri: viewedUri, mimeType: version.mimeType };
    if (!counterpart) {
      return { viewedUri, file, olderFile: null };
    }
    if (!counterpartDownload.uri) {
      return null;
    }
    const otherFile = {
      uri: counterpartDownload.uri,
      mimeType: counterpart.mimeType,
    };
    return counterpart.version < version.version
      ? { viewedUri, file, olderFile: otherFile }
      : { viewedUri, file: otherFile, olderFile: file };
  }

  return { files: getFiles(), download, counterpartDownload };
}
