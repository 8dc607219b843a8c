import type { RenderRequest } from '../documents/DocumentSource';
import {
  expandRect,
  getUncoveredRect,
  intersectRects,
  subtractRect,
  toRect,
  type Rect,
} from '../geometry';

/** How far beyond the view details reach, in device pixels: about half the width of a phone. */
const MARGIN_PIXELS = 600;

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

  /** A missing part of one side of the margin around `view`. */
  findMissingMargin(view: RenderRequest): Rect | null {
    const missingRegion = subtractRect(addMargin(view), view.region)
      .map(region => this.findMissingRegion({ ...view, region }))
      .find(region => region !== null);
    return missingRegion ?? null;
  }

  /** Also frees each earlier detail that no longer contributes to `view` or its margin. */
  addDetail(tile: Tile, view: RenderRequest): void {
    this.retainDetails(detail => {
      const nearbyRegion = intersectRects(detail.region, addMargin(view));
      return (
        hasSameScale(detail, tile) &&
        nearbyRegion !== null &&
        getUncoveredRect(nearbyRegion, [tile.region]) !== null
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

function addMargin({ region, scaledSize }: RenderRequest): Rect {
  return (
    intersectRects(expandRect(region, MARGIN_PIXELS), toRect(scaledSize)) ??
    region
  );
}

function hasSameScale(first: RenderRequest, second: RenderRequest): boolean {
  return first.scaledSize.width === second.scaledSize.width;
}
