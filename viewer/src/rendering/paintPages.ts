import { getContext, getWindowSize } from '../dom';
import { expandRect, scaleRect, scaleToPixels, type Rect } from '../geometry';
import { rotatePoint, type PagePlacement } from '../viewport/placement';
import type { Tile } from './PageTiles';
import { getScaledSize } from './requests';

const MATCH_COLOR = '#ffe95c';
const ACTIVE_MATCH_COLOR = '#ffa033';
/** In page units. */
const HIGHLIGHT_PADDING = 1.5;

export interface Highlight {
  /** In page units. */
  rect: Rect;
  isActive: boolean;
}

interface PaintedPage {
  placement: PagePlacement;
  tiles: Tile[];
  highlights: Highlight[];
}

/** Redraws `canvas`, which is always the size of the screen, whatever the zoom. */
export function paintPages(canvas: HTMLCanvasElement, pages: PaintedPage[]) {
  const { width, height } = scaleToPixels(getWindowSize(), devicePixelRatio);
  if (canvas.width !== width || canvas.height !== height) {
    canvas.width = width;
    canvas.height = height;
  }
  const context = getContext(canvas);
  context.clearRect(0, 0, width, height);
  for (const page of pages) {
    context.save();
    transformToPage(context, page.placement);
    paintTiles(context, page);
    paintHighlights(context, page);
    context.restore();
  }
}

/** Moves by whole device pixels only, so that sharp tiles are copied without resampling. */
function transformToPage(
  context: CanvasRenderingContext2D,
  page: PagePlacement,
) {
  const { rect, quarterTurns } = page;
  const origin = rotatePoint({ x: 0, y: 0 }, getScaledSize(page), quarterTurns);
  context.translate(
    Math.round(rect.x * devicePixelRatio) + origin.x,
    Math.round(rect.y * devicePixelRatio) + origin.y,
  );
  context.rotate((quarterTurns * Math.PI) / 2);
}

function paintTiles(
  context: CanvasRenderingContext2D,
  { placement, tiles }: PaintedPage,
) {
  const scaledSize = getScaledSize(placement);
  if (tiles.length === 0) {
    context.fillStyle = 'white';
    context.fillRect(0, 0, scaledSize.width, scaledSize.height);
  }
  for (const tile of tiles) {
    const factor = scaledSize.width / tile.scaledSize.width;
    const { x, y, width, height } = scaleRect(tile.region, factor);
    context.drawImage(tile.bitmap, x, y, width, height);
  }
}

function paintHighlights(
  context: CanvasRenderingContext2D,
  { placement, highlights }: PaintedPage,
) {
  const scale = placement.scale * devicePixelRatio;
  context.scale(scale, scale);
  context.globalCompositeOperation = 'multiply';
  for (const { rect, isActive } of highlights) {
    context.fillStyle = isActive ? ACTIVE_MATCH_COLOR : MATCH_COLOR;
    const { x, y, width, height } = expandRect(rect, HIGHLIGHT_PADDING);
    context.fillRect(x, y, width, height);
  }
}
