import type { TextRange } from '../documents/DocumentSource';
import { getBoundingRect, type Point, type Rect } from '../geometry';
import { INT_BYTES, withBuffer, type Pdfium } from './pdfium';

const UTF16_UNIT_BYTES = 2;
const DOUBLE_BYTES = 8;
/** FPDF_PageToDevice returns integers, so it is given a device with this many units per point. */
const DEVICE_UNITS_PER_POINT = 100;

export function readPageText(api: Pdfium, page: number): string {
  return withTextPage(api, page, textPage => {
    const characterCount = api.FPDFText_CountChars(textPage);
    if (characterCount <= 0) {
      return '';
    }
    return withBuffer(api, (characterCount + 1) * UTF16_UNIT_BYTES, pointer => {
      api.FPDFText_GetText(textPage, 0, characterCount, pointer);
      return api.pdfium.UTF16ToString(pointer);
    });
  });
}

/** Returns the rectangles of each of `ranges`, which index the result of `readPageText`. */
export function locatePageText(
  api: Pdfium,
  page: number,
  ranges: TextRange[],
): Rect[][] {
  return withTextPage(api, page, textPage =>
    ranges.map(({ start, length }) => {
      const startIndex = api.FPDFText_GetCharIndexFromTextIndex(
        textPage,
        start,
      );
      const rectCount = api.FPDFText_CountRects(textPage, startIndex, length);
      return Array.from({ length: rectCount }, (_, rectIndex) =>
        getBoundingRect(
          readRectCorners(api, textPage, rectIndex).map(corner =>
            convertFromUserSpace(api, page, corner),
          ),
        ),
      );
    }),
  );
}

function withTextPage<Result>(
  api: Pdfium,
  page: number,
  callback: (textPage: number) => Result,
): Result {
  const textPage = api.FPDFText_LoadPage(page);
  try {
    return callback(textPage);
  } finally {
    api.FPDFText_ClosePage(textPage);
  }
}

function readRectCorners(
  api: Pdfium,
  textPage: number,
  rectIndex: number,
): Point[] {
  return withBuffer(api, 4 * DOUBLE_BYTES, left => {
    const top = left + DOUBLE_BYTES;
    const right = top + DOUBLE_BYTES;
    const bottom = right + DOUBLE_BYTES;
    api.FPDFText_GetRect(textPage, rectIndex, left, top, right, bottom);
    const readDouble = (pointer: number) =>
      api.pdfium.getValue(pointer, 'double');
    return [
      { x: readDouble(left), y: readDouble(top) },
      { x: readDouble(right), y: readDouble(bottom) },
    ];
  });
}

/** Applies the page's crop box and `/Rotate`, and moves the origin to the top left corner. */
function convertFromUserSpace(api: Pdfium, page: number, point: Point): Point {
  return withBuffer(api, 2 * INT_BYTES, xPointer => {
    const yPointer = xPointer + INT_BYTES;
    api.FPDF_PageToDevice(
      page,
      0,
      0,
      api.FPDF_GetPageWidthF(page) * DEVICE_UNITS_PER_POINT,
      api.FPDF_GetPageHeightF(page) * DEVICE_UNITS_PER_POINT,
      0,
      point.x,
      point.y,
      xPointer,
      yPointer,
    );
    return {
      x: api.pdfium.getValue(xPointer, 'i32') / DEVICE_UNITS_PER_POINT,
      y: api.pdfium.getValue(yPointer, 'i32') / DEVICE_UNITS_PER_POINT,
    };
  });
}
