import { transfer } from 'comlink';
import type { Bookmark } from '../../../src/services/viewer/messages';
import type { RenderRequest, TextRange } from '../documents/DocumentSource';
import type { Rect, Size } from '../geometry';
import { readBookmarks } from './bookmarks';
import { locatePageText, readPageText } from './pageText';
import { allocateBuffer, withBuffer, type Pdfium } from './pdfium';
import { renderPageRegion } from './renderPageRegion';

const FS_SIZEF_BYTES = 8;
/** A4, for a page so damaged that it has no size. */
const FALLBACK_PAGE_SIZE = { width: 595, height: 842 };

/** One PDF, open for the lifetime of its worker. */
export class PdfDocument {
  private readonly handle: number;
  /** A parsed drawing can take over 100 MB, so only one page is open at a time. */
  private openPage: { pageIndex: number; handle: number } | null = null;
  private readonly textsByPageIndex = new Map<number, string>();

  constructor(
    private readonly api: Pdfium,
    content: ArrayBuffer,
  ) {
    // PDFium reads from this buffer for as long as the document is open.
    const pointer = allocateBuffer(api, content.byteLength);
    api.pdfium.HEAPU8.set(new Uint8Array(content), pointer);
    this.handle = api.FPDF_LoadMemDocument(pointer, content.byteLength, '');
    if (!this.handle) {
      throw new Error(`FPDF_LoadMemDocument: error ${api.FPDF_GetLastError()}`);
    }
  }

  /** In points, with each page's own `/Rotate` applied. */
  listPageSizes(): Size[] {
    const { api, handle } = this;
    return withBuffer(api, FS_SIZEF_BYTES, pointer =>
      Array.from({ length: api.FPDF_GetPageCount(handle) }, (_, pageIndex) =>
        api.FPDF_GetPageSizeByIndexF(handle, pageIndex, pointer)
          ? {
              width: api.pdfium.getValue(pointer, 'float'),
              height: api.pdfium.getValue(pointer + 4, 'float'),
            }
          : FALLBACK_PAGE_SIZE,
      ),
    );
  }

  listBookmarks(): Bookmark[] {
    return readBookmarks(this.api, this.handle);
  }

  async renderRegion(request: RenderRequest): Promise<ImageBitmap> {
    const page = this.loadPage(request.pageIndex);
    const bitmap = await renderPageRegion(this.api, page, request);
    return transfer(bitmap, [bitmap]);
  }

  readText(pageIndex: number): string {
    const text =
      this.textsByPageIndex.get(pageIndex) ??
      readPageText(this.api, this.loadPage(pageIndex));
    this.textsByPageIndex.set(pageIndex, text);
    return text;
  }

  locateText(pageIndex: number, ranges: TextRange[]): Rect[][] {
    return locatePageText(this.api, this.loadPage(pageIndex), ranges);
  }

  private loadPage(pageIndex: number): number {
    if (this.openPage?.pageIndex === pageIndex) {
      return this.openPage.handle;
    }
    if (this.openPage) {
      this.api.FPDF_ClosePage(this.openPage.handle);
      this.openPage = null;
    }
    const handle = this.api.FPDF_LoadPage(this.handle, pageIndex);
    if (!handle) {
      throw new Error(`FPDF_LoadPage failed for pageIndex ${pageIndex}`);
    }
    this.openPage = { pageIndex, handle };
    return handle;
  }
}
