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

export function getArea({ width, height }: Size): number {
  return width * height;
}

export function findLargestSize<Item extends Size>(
  sizes: Item[],
): Item | undefined {
  return [...sizes].sort(
    (first, second) => getArea(second) - getArea(first),
  )[0];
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

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  const [start, end] = getCorners(rect);
  return x >= start.x && x <= end.x && y >= start.y && y <= end.y;
}

export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** Enlarges `rect` until each edge is at a multiple of `cellSize`. */
export function snapToGrid(rect: Rect, cellSize: number): Rect {
  const [start, end] = getCorners(scaleRect(rect, 1 / cellSize));
  const cells = getBoundingRect([
    { x: Math.floor(start.x), y: Math.floor(start.y) },
    { x: Math.ceil(end.x), y: Math.ceil(end.y) },
  ]);
  return scaleRect(cells, cellSize);
}

/** Divides `rect` evenly, on whole pixels, into the fewest parts that each fit in `maxSize`. */
export function splitRect(rect: Rect, maxSize: Size): Rect[] {
  const columns = splitRange(rect.x, rect.width, maxSize.width);
  const rows = splitRange(rect.y, rect.height, maxSize.height);
  return rows.flatMap(([y, height]) =>
    columns.map(([x, width]) => ({ x, y, width, height })),
  );
}

function splitRange(start: number, length: number, maxLength: number) {
  const partCount = Math.ceil(length / maxLength);
  const getEdge = (index: number) =>
    start + Math.round((length * index) / partCount);
  return Array.from(
    { length: partCount },
    (_, index) =>
      [getEdge(index), getEdge(index + 1) - getEdge(index)] as const,
  );
}
