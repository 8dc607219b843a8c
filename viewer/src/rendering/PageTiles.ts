import type { RenderRequest } from '../documents/DocumentSource';
import {
  containsPoint,
  getCenter,
  intersectRects,
  type Rect,
} from '../geometry';
import { findUncoveredRect } from './findUncoveredRect';
import { hasSameScale } from './requests';

export interface Tile extends RenderRequest {
  bitmap: ImageBitmap;
}

/**
 * The bitmaps of one page: a preview of all of it, and sharp details of the part in view. In each
 * method, `view` is the request that would render all of that part.
 */
export class PageTiles {
  /** These all have one scale. None overlaps another, which bounds their memory. */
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

  /** A part of `request` that no sharp tile covers. */
  findMissingRegion(request: RenderRequest): Rect | null {
    if (this.isPreviewSharp(request)) {
      return null;
    }
    const sharpRegions = this.details
      .filter(detail => hasSameScale(detail, request))
      .map(detail => detail.region);
    return findUncoveredRect(request.region, sharpRegions);
  }

  /** Also frees each earlier detail that has another scale. */
  addDetail(tile: Tile): void {
    this.retainDetails(detail => hasSameScale(detail, tile));
    this.details.push(tile);
  }

  /** Frees each detail that is outside `view` and mostly outside `marginRect`. */
  freeDistantDetails(view: RenderRequest, marginRect: Rect): void {
    this.retainDetails(
      detail =>
        !hasSameScale(detail, view) ||
        intersectRects(detail.region, view.region) !== null ||
        containsPoint(marginRect, getCenter(detail.region)),
    );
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

  private isPreviewSharp(request: RenderRequest): boolean {
    return this.preview.scaledSize.width >= request.scaledSize.width;
  }
}
