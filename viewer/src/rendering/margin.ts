import type { RenderRequest } from '../documents/DocumentSource';
import {
  addPoints,
  clampValue,
  expandRect,
  getBoundingRect,
  getCenter,
  getCorners,
  intersectRects,
  snapToGrid,
  subtractPoints,
  toRect,
  type Point,
  type Rect,
} from '../geometry';
import { hasSameScale } from './requests';

/** How far beyond each edge of the view details reach, in device pixels. */
const MARGIN_PIXELS = 256;
/** How far they reach ahead of a pan, at most: a drag across the width of a phone. */
const MAX_LOOKAHEAD_PIXELS = 1200;
/** The margin moves in steps, so that small pans do not each add thin tiles. */
const MARGIN_STEP_PIXELS = 128;

/** How far the view moved over its page, in device pixels. Null if the page or the scale changed. */
export function getPanOffset(
  previousView: RenderRequest | null,
  view: RenderRequest | null,
): Point | null {
  return view &&
    previousView?.pageIndex === view.pageIndex &&
    hasSameScale(previousView, view)
    ? subtractPoints(getCenter(view.region), getCenter(previousView.region))
    : null;
}

/** `view` with its margin, which also covers a repeat of the pan by `panOffset`. */
export function getMarginRect(
  { region, scaledSize }: RenderRequest,
  panOffset: Point | null,
): Rect {
  const lookahead = {
    x: limitLookahead(panOffset?.x ?? 0),
    y: limitLookahead(panOffset?.y ?? 0),
  };
  const rect = getBoundingRect([
    ...getCorners(expandRect(region, MARGIN_PIXELS)),
    ...getCorners(region).map(corner => addPoints(corner, lookahead)),
  ]);
  const snappedRect = snapToGrid(rect, MARGIN_STEP_PIXELS);
  return intersectRects(snappedRect, toRect(scaledSize)) ?? region;
}

function limitLookahead(distance: number): number {
  return clampValue(distance, -MAX_LOOKAHEAD_PIXELS, MAX_LOOKAHEAD_PIXELS);
}
