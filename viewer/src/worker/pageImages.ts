import type { Size } from '../geometry';
import { INT_BYTES, withBuffer, type Pdfium } from './pdfium';

const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;

/** An image on a page, with its size in its own pixels. */
export interface PageImage extends Size {
  isJpeg2000: boolean;
}

/** True for a view that was printed as a grid of images, which lie beneath its lines and text. */
export function startsWithImage(api: Pdfium, page: number): boolean {
  const firstObject = api.FPDFPage_GetObject(page, 0);
  return api.FPDFPageObj_GetType(firstObject) === FPDF_PAGEOBJ_IMAGE;
}

/** Visits every object, also inside form objects, which is slow on a dense vector drawing. */
export function listPageImages(api: Pdfium, page: number): PageImage[] {
  const images: PageImage[] = [];

  function visitObject(object: number) {
    const type = api.FPDFPageObj_GetType(object);
    if (type === FPDF_PAGEOBJ_IMAGE) {
      const isJpeg2000 = readLastFilter(api, object) === 'JPXDecode';
      images.push({ ...readImageSize(api, object), isJpeg2000 });
    } else if (type === FPDF_PAGEOBJ_FORM) {
      const childCount = api.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < childCount; index++) {
        visitObject(api.FPDFFormObj_GetObject(object, index));
      }
    }
  }

  const objectCount = api.FPDFPage_CountObjects(page);
  for (let index = 0; index < objectCount; index++) {
    visitObject(api.FPDFPage_GetObject(page, index));
  }
  return images;
}

function readImageSize(api: Pdfium, image: number): Size {
  return withBuffer(api, 2 * INT_BYTES, widthPointer => {
    const heightPointer = widthPointer + INT_BYTES;
    api.FPDFImageObj_GetImagePixelSize(image, widthPointer, heightPointer);
    return {
      width: api.pdfium.getValue(widthPointer, 'i32'),
      height: api.pdfium.getValue(heightPointer, 'i32'),
    };
  });
}

/** The last filter of an image's stream is its codec. An uncompressed image has none. */
function readLastFilter(api: Pdfium, image: number): string | null {
  const index = api.FPDFImageObj_GetImageFilterCount(image) - 1;
  if (index < 0) {
    return null;
  }
  const byteCount = api.FPDFImageObj_GetImageFilter(image, index, 0, 0);
  return withBuffer(api, byteCount, pointer => {
    api.FPDFImageObj_GetImageFilter(image, index, pointer, byteCount);
    return api.pdfium.UTF8ToString(pointer);
  });
}
