import { transfer } from 'comlink';
import type { Bookmark } from '../../../src/services/viewer/messages';
import type {
  PageImage,
  RenderRequest,
  TextRange,
} from '../documents/DocumentSource';
import type { Rect, Size } from '../geometry';
import { readBookmarks } from './bookmarks';
import { listPageImages } from './pageImages';
import { locatePageText, readPageText } from './pageText';
import { allocateBuffer, withBuffer, type Pdfium } from './pdfium';
import { renderPageRegion } from './renderPageRegion';

const FS_SIZEF_BYTES = 8;
/** A4, for a page so damaged that it has no size. */
const FALLBACK_PAGE_SIZE = { width: 595, height: 842 };

/** One PDF, open for the lifetime of its worker. */
export class PdfDocument {
  private readonly handle: number;
  /** A parsed drawing can take over 100 MB, so these are the retained page and at most one other. */
  private readonly openPagesByIndex = new Map<number, number>();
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

  listImages(pageIndex: number): PageImage[] {
    return listPageImages(this.api, this.loadPage(pageIndex));
  }

  async renderRegion(request: RenderRequest): Promise<ImageBitmap> {
    const page = this.loadPage(request.pageIndex);
    const bitmap = await renderPageRegion(this.api, page, request, {
      cachesAllImages: request.pageIndex === this.retainedPageIndex,
    });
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
    const openPage = this.openPagesByIndex.get(pageIndex);
    if (openPage) {
      return openPage;
    }
    this.closeUnretainedPages();
    const handle = this.api.FPDF_LoadPage(this.handle, pageIndex);
    if (!handle) {
      throw new Error(`FPDF_LoadPage failed for pageIndex ${pageIndex}`);
    }
    this.openPagesByIndex.set(pageIndex, handle);
    return handle;
  }

  private closeUnretainedPages(): void {
    for (const [pageIndex, page] of this.openPagesByIndex) {
      if (pageIndex !== this.retainedPageIndex) {
        this.api.FPDF_ClosePage(page);
        this.openPagesByIndex.delete(pageIndex);
      }
    }
  }
}
