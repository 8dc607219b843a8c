import { expose, proxy } from 'comlink';
import { PdfDocument } from './PdfDocument';
import { loadPdfium } from './pdfium';

const pdfWorker = {
  async loadDocument(wasmBase64: string, content: ArrayBuffer) {
    return proxy(new PdfDocument(await loadPdfium(wasmBase64), content));
  },
};

export type PdfWorker = typeof pdfWorker;

expose(pdfWorker);
