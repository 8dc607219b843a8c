import type { Bookmark } from '../../../src/services/viewer/messages';
import type { Rect, Size } from '../geometry';

/** Asks for `region` of a page that is scaled to `scaledSize`. Both are in whole device pixels. */
export interface RenderRequest {
  pageIndex: number;
  scaledSize: Size;
  region: Rect;
}

/** An image on a page, with its size in its own pixels. */
export interface PageImage extends Size {
  isJpeg2000: boolean;
}

/** A part of a page's text, in UTF-16 code units. */
export interface TextRange {
  start: number;
  length: number;
}

/** A PDF, an image, or a comparison of two of them. */
export interface DocumentSource {
  pageSizes: Size[];
  bookmarks: Bookmark[];
  /** Keeps this page parsed while others are in use. It replaces the page retained before. */
  retainPage(pageIndex: number): void;
  listImages(pageIndex: number): Promise<PageImage[]>;
  /** The caller closes the bitmap. */
  renderRegion(request: RenderRequest): Promise<ImageBitmap>;
  readText(pageIndex: number): Promise<string>;
  /** Returns the rectangles of each of `ranges`, in page units. */
  locateText(pageIndex: number, ranges: TextRange[]): Promise<Rect[][]>;
}
