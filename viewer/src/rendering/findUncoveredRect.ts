import {
  findLargestSize,
  getCorners,
  intersectRects,
  type Rect,
} from '../geometry';

const AXES = [
  { start: 'y', length: 'height' },
  { start: 'x', length: 'width' },
] as const;

/** A part of `bounds` that overlaps none of `covers` and cannot be enlarged, or null if there is none. */
export function findUncoveredRect(bounds: Rect, covers: Rect[]): Rect | null {
  let parts = [bounds];
  for (const cover of covers) {
    parts = parts.flatMap(part => subtractRect(part, cover));
  }
  const largestPart = findLargestSize(parts);
  return largestPart ? enlargeRect(largestPart, bounds, covers) : null;
}

/** The parts of `rect` that lie above, below, left and right of `cover`. */
function subtractRect(rect: Rect, cover: Rect): Rect[] {
  const overlap = intersectRects(rect, cover);
  if (!overlap) {
    return [rect];
  }
  const [, rectEnd] = getCorners(rect);
  const [, overlapEnd] = getCorners(overlap);
  return [
    { ...rect, height: overlap.y - rect.y },
    { ...rect, y: overlapEnd.y, height: rectEnd.y - overlapEnd.y },
    { ...overlap, x: rect.x, width: overlap.x - rect.x },
    { ...overlap, x: overlapEnd.x, width: rectEnd.x - overlapEnd.x },
  ].filter(part => part.width > 0 && part.height > 0);
}

/** Moves each edge of `initialRect` outwards until it meets `bounds` or one of `covers`. */
function enlargeRect(initialRect: Rect, bounds: Rect, covers: Rect[]): Rect {
  const rect = { ...initialRect };
  for (const { start, length } of AXES) {
    const band = { ...rect, [start]: bounds[start], [length]: bounds[length] };
    let min = bounds[start];
    let max = bounds[start] + bounds[length];
    for (const cover of covers.filter(other => intersectRects(other, band))) {
      if (cover[start] < rect[start]) {
        min = Math.max(min, cover[start] + cover[length]);
      } else {
        max = Math.min(max, cover[start]);
      }
    }
    rect[start] = min;
    rect[length] = max - min;
  }
  return rect;
}
