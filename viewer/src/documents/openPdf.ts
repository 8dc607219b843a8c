import { transfer, wrap } from 'comlink';
import { getElement } from '../dom';
import type { PdfWorker } from '../worker/main';
import type { DocumentSource } from './DocumentSource';
import { readFile } from './readFile';

/** Opens the PDF in a worker of its own, so that rendering never blocks a gesture. */
export async function openPdf(uri: string): Promise<DocumentSource> {
  const [loadDocument, content] = await Promise.all([
    startEngine(),
    readFile(uri),
  ]);
  const pdf = await loadDocument(transfer(content, [content]));
  const [pageSizes, bookmarks] = await Promise.all([
    pdf.listPageSizes(),
    pdf.listBookmarks(),
  ]);
  return {
    pageSizes,
    bookmarks,
    retainPage: pageIndex => void pdf.retainPage(pageIndex),
    warmUpPage: pageIndex => pdf.warmUpPage(pageIndex),
    getTileSize: pageIndex => pdf.getTileSize(pageIndex),
    renderRegion: request => pdf.renderRegion(request),
    readText: pageIndex => pdf.readText(pageIndex),
    locateText: (pageIndex, ranges) => pdf.locateText(pageIndex, ranges),
  };
}

async function startEngine() {
  const script = getElement<HTMLScriptElement>('worker-script').text;
  const scriptUrl = URL.createObjectURL(
    new Blob([script], { type: 'text/javascript' }),
  );
  const worker = wrap<PdfWorker>(new Worker(scriptUrl));
  const wasmBinary = await readFile(
    getElement<HTMLLinkElement>('pdfium-wasm').href,
  );
  return worker.loadEngine(transfer(wasmBinary, [wasmBinary]));
}
