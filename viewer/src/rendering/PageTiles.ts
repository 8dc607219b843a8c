import type { RenderRequest } from '../documents/DocumentSource';
import { getUncoveredRect, intersectRects, type Rect } from '../geometry';

export interface Tile extends RenderRequest {
  bitmap: ImageBitmap;
}

/**
 * The bitmaps of one page: a preview of all of it, and sharp details of the part in view. In each
 * method, `view` is the request that would render all of that part.
 */
export class PageTiles {
  /** These all have one scale. */
  private details: Tile[] = [];

  constructor(private readonly preview: Tile) {}

  /** The tiles to draw, from back to front. */
  listTiles(view: RenderRequest): Tile[] {
    if (this.isPreviewSharp(view)) {
      return [this.preview];
    }
    return this.findMissingRegion(view)
      ? [this.preview, ...this.details]
      : this.details;
  }

  /** After a pan, this is only the strip that has come into view. */
  findMissingRegion(view: RenderRequest): Rect | null {
    if (this.isPreviewSharp(view)) {
      return null;
    }
    const sharpRegions = this.details
      .filter(detail => hasSameScale(detail, view))
      .map(detail => detail.region);
    return getUncoveredRect(view.region, sharpRegions);
  }

  /** Also frees each earlier detail that no longer contributes to `view`. */
  addDetail(tile: Tile, view: RenderRequest): void {
    this.retainDetails(detail => {
      const visibleRegion = intersectRects(detail.region, view.region);
      return (
        hasSameScale(detail, tile) &&
        visibleRegion !== null &&
        getUncoveredRect(visibleRegion, [tile.region]) !== null
      );
    });
    this.details.push(tile);
  }

  freeDetails(): void {
    this.retainDetails(() => false);
  }

  freeBitmaps(): void {
    this.freeDetails();
    this.preview.bitmap.close();
  }

  private retainDetails(isRetained: (detail: Tile) => boolean): void {
    this.details
      .filter(detail => !isRetained(detail))
      .forEach(detail => detail.bitmap.close());
    this.details = this.details.filter(isRetained);
  }

  private isPreviewSharp(view: RenderRequest): boolean {
    return this.preview.scaledSize.width >= view.scaledSize.width;
  }
}

function hasSameScale(first: RenderRequest, second: RenderRequest): boolean {
  return first.scaledSize.width === second.scaledSize.width;
}
