import type { Size } from '../geometry';
import { INT_BYTES, withBuffer, type Pdfium } from './pdfium';

const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;

/** An image on a page, with its size in its own pixels. */
export interface PageImage extends Size {
  isJpeg2000: boolean;
}

/** Includes the images inside form objects. */
export function listPageImages(api: Pdfium, page: number): PageImage[] {
  // These run for each of a drawing's many objects, and are six times faster than `api`'s wrappers.
  const { FPDFPage_GetObject, FPDFFormObj_GetObject, FPDFPageObj_GetType } =
    api.pdfium.wasmExports;
  const images: PageImage[] = [];

  function visitObject(object: number) {
    const type = FPDFPageObj_GetType(object);
    if (type === FPDF_PAGEOBJ_IMAGE) {
      const isJpeg2000 = readLastFilter(api, object) === 'JPXDecode';
      images.push({ ...readImageSize(api, object), isJpeg2000 });
    } else if (type === FPDF_PAGEOBJ_FORM) {
      const childCount = api.FPDFFormObj_CountObjects(object);
      for (let index = 0; index < childCount; index++) {
        visitObject(FPDFFormObj_GetObject(object, index));
      }
    }
  }

  const objectCount = api.FPDFPage_CountObjects(page);
  for (let index = 0; index < objectCount; index++) {
    visitObject(FPDFPage_GetObject(page, index));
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
