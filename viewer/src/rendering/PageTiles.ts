import type { RenderRequest } from '../documents/DocumentSource';
import {
  containsPoint,
  getCenter,
  intersectRects,
  snapToGrid,
  toRect,
  type Rect,
} from '../geometry';
import { findUncoveredRect } from './findUncoveredRect';

/** How far beyond the view details reach, in device pixels: a drag across the width of a phone. */
const MARGIN_PIXELS = 1200;
/** The margin moves in steps, so that small pans do not each add thin tiles. */
const MARGIN_STEP_PIXELS = 128;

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

  /** A part of `view` that no sharp tile covers. */
  findMissingRegion(view: RenderRequest): Rect | null {
    if (this.isPreviewSharp(view)) {
      return null;
    }
    const sharpRegions = this.details
      .filter(detail => hasSameScale(detail, view))
      .map(detail => detail.region);
    return findUncoveredRect(view.region, sharpRegions);
  }

  /** A missing part of one side of the margin around `view`. */
  findMissingMargin(view: RenderRequest): Rect | null {
    const missingRegion = listMarginRegions(view)
      .map(region => this.findMissingRegion({ ...view, region }))
      .find(region => region !== null);
    return missingRegion ?? null;
  }

  /** Also frees each earlier detail that has another scale or is no longer near `view`. */
  addDetail(tile: Tile, view: RenderRequest): void {
    const marginRegions = listMarginRegions(view);
    const isNearView = ({ region }: Tile) =>
      intersectRects(region, view.region) !== null ||
      marginRegions.some(side => containsPoint(side, getCenter(region)));
    this.retainDetails(
      detail => hasSameScale(detail, tile) && isNearView(detail),
    );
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

/** The four sides, in reading order. The corners would add half as much memory again. */
function listMarginRegions({ region, scaledSize }: RenderRequest): Rect[] {
  const { x, y, width, height } = region;
  return [
    { ...region, x: x + width, width: MARGIN_PIXELS },
    { ...region, x: x - MARGIN_PIXELS, width: MARGIN_PIXELS },
    { ...region, y: y + height, height: MARGIN_PIXELS },
    { ...region, y: y - MARGIN_PIXELS, height: MARGIN_PIXELS },
  ].flatMap(
    side =>
      intersectRects(
        snapToGrid(side, MARGIN_STEP_PIXELS),
        toRect(scaledSize),
      ) ?? [],
  );
}

function hasSameScale(first: RenderRequest, second: RenderRequest): boolean {
  return first.scaledSize.width === second.scaledSize.width;
}
