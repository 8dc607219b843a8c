export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getMidpoint(first: Point, second: Point): Point {
  return scalePoint(addPoints(first, second), 0.5);
}

export function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor };
}

/** Scales `size` to whole pixels, at least one each way. */
export function scaleToPixels(size: Size, factor: number): Size {
  return {
    width: Math.max(Math.round(size.width * factor), 1),
    height: Math.max(Math.round(size.height * factor), 1),
  };
}

export function toRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function scaleRect(rect: Rect, factor: number): Rect {
  return { ...scalePoint(rect, factor), ...scaleSize(rect, factor) };
}

export function expandRect(
  { x, y, width, height }: Rect,
  margin: number,
): Rect {
  return {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** The top left and bottom right corners. */
export function getCorners({ x, y, width, height }: Rect): [Point, Point] {
  return [
    { x, y },
    { x: x + width, y: y + height },
  ];
}

export function getBoundingRect(points: Point[]): Rect {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
}

export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** The smallest rectangle around the parts of `rect` outside `covers`, or null if there are none. */
export function getUncoveredRect(rect: Rect, covers: Rect[]): Rect | null {
  let parts = [rect];
  for (const cover of covers) {
    parts = parts.flatMap(part => subtractRect(part, cover));
  }
  return parts.length > 0 ? getBoundingRect(parts.flatMap(getCorners)) : null;
}

/** The parts of `rect` that lie above, below, left and right of `cover`. */
export function subtractRect(rect: Rect, cover: Rect): Rect[] {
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
