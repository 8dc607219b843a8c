import type { PageRegion } from '../documents/DocumentSource';
import {
  findLargestSize,
  getArea,
  scaleSize,
  toRect,
  type Size,
} from '../geometry';
import type { PageImage } from './pageImages';

/** An A0 sheet at 150 dpi. Decoding in colour needs about 16 bytes for each pixel. */
const MAX_JPEG_2000_PIXELS = 36_000_000;

/**
 * PDFium decodes a JPEG 2000 image at the resolution of the bitmap, whatever the zoom. This region
 * is one row as wide as the image, so the image is decoded in full, and later tiles reuse it.
 */
export function buildJpeg2000Region(images: PageImage[]): PageRegion | null {
  let size = findLargestSize<Size>(images.filter(image => image.isJpeg2000));
  if (!size) {
    return null;
  }
  while (getArea(size) > MAX_JPEG_2000_PIXELS) {
    size = scaleSize(size, 1 / 2);
  }
  const scaledSize = { width: Math.max(Math.floor(size.width), 1), height: 1 };
  return { scaledSize, region: toRect(scaledSize) };
}
