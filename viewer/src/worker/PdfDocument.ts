import { transfer } from 'comlink';
import type { Bookmark } from '../../../src/services/viewer/messages';
import type { RenderRequest, TextRange } from '../documents/DocumentSource';
import type { Rect, Size } from '../geometry';
import { readBookmarks } from './bookmarks';
import { locatePageText, readPageText } from './pageText';
import { allocateBuffer, withBuffer, type Pdfium } from './pdfium';
import { PdfPage } from './PdfPage';

const FS_SIZEF_BYTES = 8;
/** A4, for a page so damaged that it has no size. */
const FALLBACK_PAGE_SIZE = { width: 595, height: 842 };

/** One PDF, open for the lifetime of its worker. */
export class PdfDocument {
  private readonly handle: number;
  /** A parsed drawing can take over 100 MB, so these are the retained page and at most one other. */
  private readonly openPagesByIndex = new Map<number, PdfPage>();
  private retainedPageIndex: number | null = null;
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

  retainPage(pageIndex: number): void {
    this.retainedPageIndex = pageIndex;
    this.closeUnretainedPages();
  }

  warmUpPage(pageIndex: number): void {
    this.loadPage(pageIndex).warmUpImageCache();
  }

  getTileSize(pageIndex: number): Size | null {
    return this.loadPage(pageIndex).getTileSize();
  }

  async renderRegion(request: RenderRequest): Promise<ImageBitmap> {
    const page = this.loadPage(request.pageIndex);
    const bitmap = await page.renderRegion(request, {
      isRetained: request.pageIndex === this.retainedPageIndex,
    });
    return transfer(bitmap, [bitmap]);
  }

  readText(pageIndex: number): string {
    const text =
      this.textsByPageIndex.get(pageIndex) ??
      readPageText(this.api, this.loadPage(pageIndex).handle);
    this.textsByPageIndex.set(pageIndex, text);
    return text;
  }

  locateText(pageIndex: number, ranges: TextRange[]): Rect[][] {
    return locatePageText(this.api, this.loadPage(pageIndex).handle, ranges);
  }

  private loadPage(pageIndex: number): PdfPage {
    const openPage = this.openPagesByIndex.get(pageIndex);
    if (openPage) {
      return openPage;
    }
    this.closeUnretainedPages();
    const page = new PdfPage(this.api, this.handle, pageIndex);
    this.openPagesByIndex.set(pageIndex, page);
    return page;
  }

  private closeUnretainedPages(): void {
    for (const [pageIndex, page] of this.openPagesByIndex) {
      if (pageIndex !== this.retainedPageIndex) {
        page.closePage();
        this.openPagesByIndex.delete(pageIndex);
      }
    }
  }
}
