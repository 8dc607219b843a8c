import type { RenderRequest } from '../documents/DocumentSource';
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

/** Renders `region` only: PDFium skips whatever lies outside it. */
export function renderPageRegion(
  api: Pdfium,
  page: number,
  { scaledSize, region }: RenderRequest,
  { cachesAllImages }: { cachesAllImages: boolean },
): Promise<ImageBitmap> {
  const { x, y, width, height } = region;
  const stride = width * BYTES_PER_PIXEL;
  const byteCount = stride * height;
  return withBuffer(api, byteCount, pointer => {
    const bitmap = api.FPDFBitmap_CreateEx(
      width,
      height,
      FPDF_BITMAP_BGRX,
      pointer,
      stride,
    );
    api.pdfium.HEAPU8.fill(WHITE_BYTE, pointer, pointer + byteCount);
    api.FPDF_RenderPageBitmap(
      bitmap,
      page,
      -x,
      -y,
      scaledSize.width,
      scaledSize.height,
      0,
      FPDF_ANNOT |
        FPDF_REVERSE_BYTE_ORDER |
        (cachesAllImages ? 0 : FPDF_RENDER_LIMITEDIMAGECACHE),
    );
    api.FPDFBitmap_Destroy(bitmap);
    const heap = api.pdfium.HEAPU8.buffer as ArrayBuffer;
    const pixels = new Uint8ClampedArray(heap, pointer, byteCount);
    // This copies the pixels before it returns, so the buffer can be freed at once.
    return createImageBitmap(new ImageData(pixels, width));
  });
}
