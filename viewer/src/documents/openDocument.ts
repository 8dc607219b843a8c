import type { ViewerFile } from '../../../src/services/viewer/messages';
import { compareDocuments } from './compareDocuments';
import type { DocumentSource } from './DocumentSource';
import { openImage } from './openImage';
import { openPdf } from './openPdf';

export async function openDocument(
  file: ViewerFile,
  olderFile: ViewerFile | null,
): Promise<DocumentSource> {
  if (!olderFile) {
    return openFile(file);
  }
  const [older, newer] = await Promise.all([
    openFile(olderFile),
    openFile(file),
  ]);
  return compareDocuments(older, newer);
}

function openFile({ uri, mimeType }: ViewerFile): Promise<DocumentSource> {
  return mimeType === 'application/pdf' ? openPdf(uri) : openImage(uri);
}
