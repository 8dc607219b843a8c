import { findLargestSize, getArea, type Size } from '../geometry';

/** A page with fewer image pixels than this decodes them quickly enough for any tile size. */
const MIN_TOTAL_IMAGE_PIXELS = 2_000_000;
/** Smaller tiles would be too many, because PDFium visits the whole page for each. */
const MIN_TILE_EDGE_PIXELS = 400;

/**
 * The largest tile to render from a page that has images of `imageSizes`, or null if they are too
 * few to matter.
 *
 * PDFium reuses a decoded image only for a tile that is no larger than that image, and CAD programs
 * print a shaded view as a grid of images, in which one blank image is often repeated. Tiles must
 * not be much smaller either: PDFium decodes a very large scan again for each tile.
 */
export function chooseTileSize(imageSizes: Size[]): Size | null {
  const candidates = imageSizes.filter(
    size => Math.min(size.width, size.height) >= MIN_TILE_EDGE_PIXELS,
  );
  const pixelCount = candidates.reduce((sum, size) => sum + getArea(size), 0);
  const largestSize = findLargestSize(candidates);
  return largestSize && pixelCount >= MIN_TOTAL_IMAGE_PIXELS
    ? largestSize
    : null;
}
