import type { RenderRequest } from '../documents/DocumentSource';
import {
  expandRect,
  getArea,
  getBoundingRect,
  getCorners,
  intersectRects,
  scaleRect,
  scaleToPixels,
  toRect,
  type Rect,
  type Size,
} from '../geometry';
import { toPagePoint, type PagePlacement } from '../viewport/placement';

const MAX_PREVIEW_PIXELS = 2_500_000;
/** Covers the rounding of a page's origin and size to device pixels. */
const ROUNDING_ALLOWANCE_PIXELS = 2;

/** The size of the unrotated page in device pixels. */
export function getScaledSize(page: PagePlacement): Size {
  return scaleToPixels(page.pageSize, page.scale * devicePixelRatio);
}

/** The whole page at zoom 1. It stands in for any part that has no sharp tile yet. */
export function buildPreviewRequest(
  { pageIndex, pageSize, scale }: PagePlacement,
  zoom: number,
): RenderRequest {
  const previewScale = Math.min(
    (scale / zoom) * devicePixelRatio,
    Math.sqrt(MAX_PREVIEW_PIXELS / getArea(pageSize)),
  );
  const scaledSize = scaleToPixels(pageSize, previewScale);
  return { pageIndex, scaledSize, region: toRect(scaledSize) };
}

/** The part of the page inside `screenRect`, at the resolution of the screen. */
export function buildDetailRequest(
  page: PagePlacement,
  screenRect: Rect,
): RenderRequest | null {
  const scaledSize = getScaledSize(page);
  const pageRect = getBoundingRect(
    getCorners(screenRect).map(corner => toPagePoint(page, corner)),
  );
  const { x, y, width, height } = scaleRect(
    pageRect,
    page.scale * devicePixelRatio,
  );
  const roundedRect = {
    x: Math.round(x),
    y: Math.round(y),
    width: Math.round(width),
    height: Math.round(height),
  };
  const region = intersectRects(
    toRect(scaledSize),
    expandRect(roundedRect, ROUNDING_ALLOWANCE_PIXELS),
  );
  return region && { pageIndex: page.pageIndex, scaledSize, region };
}

export function hasSameScale(
  first: RenderRequest,
  second: RenderRequest,
): boolean {
  return first.scaledSize.width === second.scaledSize.width;
}
