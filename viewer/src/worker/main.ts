import { expose, proxy } from 'comlink';
import { PdfDocument } from './PdfDocument';
import { loadPdfium } from './pdfium';

const pdfWorker = {
  /** Resolves to a function that loads a document. */
  async loadEngine(wasmBinary: ArrayBuffer) {
    const api = await loadPdfium(wasmBinary);
    return proxy((content: ArrayBuffer) =>
      proxy(new PdfDocument(api, content)),
    );
  },
};

export type PdfWorker = typeof pdfWorker;

expose(pdfWorker);
