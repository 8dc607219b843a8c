import type { Size } from '../geometry';
import { withBuffer, type Pdfium } from './pdfium';

const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const INT_BYTES = 4;

/** The size in pixels of each image on `page`, including those inside form objects. */
export function listImageSizes(api: Pdfium, page: number): Size[] {
  const sizes: Size[] = [];

  function visitObject(object: number) {
    const type = api.FPDFPageObj_GetType(object);
    if (type === FPDF_PAGEOBJ_IMAGE) {
      sizes.push(readImageSize(api, object));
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
  return sizes;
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
