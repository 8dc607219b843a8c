import {
  addPoints,
  scalePoint,
  scaleSize,
  subtractPoints,
  type Point,
  type Rect,
  type Size,
} from '../geometry';

const PAGE_GAP = 8;

/** Where a page is drawn. Points on a page are in page units from its unrotated top left corner. */
export interface PagePlacement {
  pageIndex: number;
  pageSize: Size;
  quarterTurns: number;
  /** CSS pixels per page unit. */
  scale: number;
  /** The rotated page, in CSS pixels. */
  rect: Rect;
}

/** Stacks the pages at zoom 1, centred on x = 0. Each is fitted to `viewSize` by itself. */
export function layOutPages(
  pageSizes: Size[],
  quarterTurns: number,
  viewSize: Size,
): PagePlacement[] {
  let y = 0;
  return pageSizes.map((pageSize, pageIndex) => {
    const rotatedSize = rotateSize(pageSize, quarterTurns);
    const widthScale = viewSize.width / rotatedSize.width;
    // A run of portrait pages is text, which is read at full width. Any other page is shown whole.
    const fillsWidth =
      pageSizes.length > 1 && rotatedSize.height > rotatedSize.width;
    const scale = fillsWidth
      ? widthScale
      : Math.min(widthScale, viewSize.height / rotatedSize.height);
    const size = scaleSize(rotatedSize, scale);
    const rect = { x: -size.width / 2, y, ...size };
    y += size.height + PAGE_GAP;
    return { pageIndex, pageSize, quarterTurns, scale, rect };
  });
}

export function fromPagePoint(placement: PagePlacement, point: Point): Point {
  const { pageSize, quarterTurns, scale, rect } = placement;
  const rotatedPoint = rotatePoint(point, pageSize, quarterTurns);
  return addPoints(rect, scalePoint(rotatedPoint, scale));
}

export function toPagePoint(placement: PagePlacement, point: Point): Point {
  const { pageSize, quarterTurns, scale, rect } = placement;
  return rotatePoint(
    scalePoint(subtractPoints(point, rect), 1 / scale),
    rotateSize(pageSize, quarterTurns),
    (4 - quarterTurns) % 4,
  );
}

/** Where a point of a box of `size` lies in that box once the box is rotated clockwise. */
export function rotatePoint(
  { x, y }: Point,
  { width, height }: Size,
  quarterTurns: number,
): Point {
  switch (quarterTurns) {
    case 1:
      return { x: height - y, y: x };
    case 2:
      return { x: width - x, y: height - y };
    case 3:
      return { x: y, y: width - x };
    default:
      return { x, y };
  }
}

function rotateSize(size: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0
    ? size
    : { width: size.height, height: size.width };
}
