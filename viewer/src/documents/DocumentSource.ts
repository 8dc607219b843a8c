import type { Bookmark } from '../../../src/services/viewer/messages';
import type { Rect, Size } from '../geometry';

/** `region` of a page that is scaled to `scaledSize`. Both are in whole device pixels. */
export interface PageRegion {
  scaledSize: Size;
  region: Rect;
}

export interface RenderRequest extends PageRegion {
  pageIndex: number;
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
  /** Parses the page, and decodes it if it is a scan. */
  warmUpPage(pageIndex: number): Promise<void>;
  /** The tile size that suits the page's images, or null if every size does. */
  getTileSize(pageIndex: number): Promise<Size | null>;
  /** The caller closes the bitmap. */
  renderRegion(request: RenderRequest): Promise<ImageBitmap>;
  readText(pageIndex: number): Promise<string>;
  /** Returns the rectangles of each of `ranges`, in page units. */
  locateText(pageIndex: number, ranges: TextRange[]): Promise<Rect[][]>;
}
