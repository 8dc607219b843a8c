import { transfer, wrap } from 'comlink';
import { getElement } from '../dom';
import type { PdfWorker } from '../worker/main';
import type { DocumentSource } from './DocumentSource';
import { readFile } from './readFile';

/** Opens the PDF in a worker of its own, so that rendering never blocks a gesture. */
export async function openPdf(uri: string): Promise<DocumentSource> {
  const script = new Blob([readInlineAsset('worker-script')], {
    type: 'text/javascript',
  });
  const worker = wrap<PdfWorker>(new Worker(URL.createObjectURL(script)));
  const content = await readFile(uri);
  const pdf = await worker.loadDocument(
    readInlineAsset('pdfium-wasm'),
    transfer(content, [content]),
  );
  const [pageSizes, bookmarks] = await Promise.all([
    pdf.listPageSizes(),
    pdf.listBookmarks(),
  ]);
  return {
    pageSizes,
    bookmarks,
    renderRegion: request => pdf.renderRegion(request),
    readText: pageIndex => pdf.readText(pageIndex),
    locateText: (pageIndex, ranges) => pdf.locateText(pageIndex, ranges),
  };
}

function readInlineAsset(id: string): string {
  return getElement<HTMLScriptElement>(id).text;
}
