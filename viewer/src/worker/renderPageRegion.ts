import type { PageRegion } from '../documents/DocumentSource';
import { splitRect, toRect, type Size } from '../geometry';
import { withBuffer, type Pdfium } from './pdfium';

const BYTES_PER_PIXEL = 4;
/** Each byte of an opaque white pixel. */
const WHITE_BYTE = 0xff;
/** Drawing is quicker without an alpha channel. The fourth byte keeps the fill's value. */
const FPDF_BITMAP_BGRX = 3;
/** Draws annotations, which is how consultants mark up a drawing. */
const FPDF_ANNOT = 0x01;
/** Writes RGBA, as a canvas expects. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;
/** Keeps at most 100 MB of the page's decoded images. */
const FPDF_RENDER_LIMITEDIMAGECACHE = 0x200;

interface RenderOptions {
  /** PDFium draws at most this much of the region at a time. */
  tileSize: Size;
  cachesAllImages: boolean;
}

/** Renders `region` only: PDFium skips whatever lies outside it. */
export function renderPageRegion(
  api: Pdfium,
  page: number,
  { scaledSize, region }: PageRegion,
  { tileSize, cachesAllImages }: RenderOptions,
): Promise<ImageBitmap> {
  const stride = region.width * BYTES_PER_PIXEL;
  const byteCount = stride * region.height;
  const flags =
    FPDF_ANNOT |
    FPDF_REVERSE_BYTE_ORDER |
    (cachesAllImages ? 0 : FPDF_RENDER_LIMITEDIMAGECACHE);
  return withBuffer(api, byteCount, pointer => {
    api.pdfium.HEAPU8.fill(WHITE_BYTE, pointer, pointer + byteCount);
    for (const tile of splitRect(toRect(region), tileSize)) {
      const bitmap = api.FPDFBitmap_CreateEx(
        tile.width,
        tile.height,
        FPDF_BITMAP_BGRX,
        pointer + tile.y * stride + tile.x * BYTES_PER_PIXEL,
        stride,
      );
      api.FPDF_RenderPageBitmap(
        bitmap,
        page,
        -(region.x + tile.x),
        -(region.y + tile.y),
        scaledSize.width,
        scaledSize.height,
        0,
        flags,
      );
      api.FPDFBitmap_Destroy(bitmap);
    }
    const heap = api.pdfium.HEAPU8.buffer as ArrayBuffer;
    const pixels = new Uint8ClampedArray(heap, pointer, byteCount);
    // This copies the pixels before it returns, so the buffer can be freed at once.
    return createImageBitmap(new ImageData(pixels, region.width));
  });
}
