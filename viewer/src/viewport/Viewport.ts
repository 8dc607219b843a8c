import type { ViewPosition } from '../../../src/services/viewer/messages';
import {
  addPoints,
  clampValue,
  getCenter,
  intersectRects,
  scalePoint,
  scaleSize,
  subtractPoints,
  toRect,
  type Point,
  type Rect,
  type Size,
} from '../geometry';
import {
  fromPagePoint,
  layOutPages,
  toPagePoint,
  type PagePlacement,
} from './placement';

const MAX_ZOOM = 32;
/** How far a zoomed document pans past its end, in CSS pixels, to clear the app's floating controls. */
const BOTTOM_CLEARANCE = 180;
/** The height in CSS pixels to which `revealText` enlarges a line of text. */
const LEGIBLE_TEXT_HEIGHT = 10;

/** The part of a document that is on the screen. The placements that it returns are on-screen ones. */
export class Viewport {
  private layout: PagePlacement[];
  /** The point of `layout` that is at the centre of the screen. */
  private center: Point = { x: 0, y: 0 };
  private zoom = 1;
  private quarterTurns = 0;

  constructor(
    private readonly pageSizes: Size[],
    private size: Size,
    private readonly onMove: () => void,
  ) {
    this.layout = layOutPages(pageSizes, this.quarterTurns, size);
  }

  getPage(pageIndex: number): PagePlacement {
    return this.placeOnScreen(this.getLayoutPage(pageIndex));
  }

  /** The page at the centre of the screen. */
  getCurrentPage(): PagePlacement {
    return this.getPage(this.findCurrentPageIndex());
  }

  listVisiblePages(): PagePlacement[] {
    return this.layout
      .map(page => this.placeOnScreen(page))
      .filter(page => this.getVisibleRect(page));
  }

  getVisibleRect(page: PagePlacement): Rect | null {
    return intersectRects(page.rect, toRect(this.size));
  }

  getPosition(): ViewPosition {
    const page = this.getLayoutPage(this.findCurrentPageIndex());
    const { x, y } = toPagePoint(page, this.center);
    return {
      pageIndex: page.pageIndex,
      center: { x: x / page.pageSize.width, y: y / page.pageSize.height },
      zoom: this.zoom,
      quarterTurns: this.quarterTurns,
    };
  }

  setPosition({ pageIndex, center, zoom, quarterTurns }: ViewPosition): void {
    this.quarterTurns = quarterTurns;
    this.layout = layOutPages(this.pageSizes, quarterTurns, this.size);
    const page = this.getLayoutPage(pageIndex);
    const { width, height } = page.pageSize;
    this.setZoom(zoom);
    this.setCenter(
      fromPagePoint(page, { x: center.x * width, y: center.y * height }),
    );
  }

  setSize(size: Size): void {
    this.size = size;
    this.setPosition(this.getPosition());
  }

  rotateClockwise(): void {
    const quarterTurns = (this.quarterTurns + 1) % 4;
    this.setPosition({ ...this.getPosition(), quarterTurns });
  }

  /** Moves the document by `offset` screen pixels. */
  panBy(offset: Point): void {
    this.setCenter(
      subtractPoints(this.center, scalePoint(offset, 1 / this.zoom)),
    );
  }

  /** Zooms around the screen point `anchor`, which stays over the same point of the document. */
  zoomBy(factor: number, anchor: Point): void {
    const offset = subtractPoints(anchor, getCenter(toRect(this.size)));
    const previousZoom = this.zoom;
    this.setZoom(previousZoom * factor);
    const shift = scalePoint(offset, 1 / previousZoom - 1 / this.zoom);
    this.setCenter(addPoints(this.center, shift));
  }

  goToPage(pageIndex: number): void {
    const { rect } = this.getLayoutPage(pageIndex);
    this.setZoom(1);
    this.setCenter({ x: 0, y: rect.y + this.getVerticalInset(rect) });
  }

  /** Centres `textRect`, which is in page units, and zooms in if its text is too small to read. */
  revealText(pageIndex: number, textRect: Rect): void {
    const page = this.getLayoutPage(pageIndex);
    const { width, height } = scaleSize(textRect, page.scale);
    const legibleZoom = LEGIBLE_TEXT_HEIGHT / Math.min(width, height);
    const fittingZoom = this.size.width / Math.max(width, height);
    // Text at half that height can still be read, and keeps its whole line in view.
    const zoom = legibleZoom > 2 * this.zoom ? legibleZoom : this.zoom;
    this.setZoom(Math.min(zoom, fittingZoom));
    this.setCenter(fromPagePoint(page, getCenter(textRect)));
  }

  private setZoom(zoom: number): void {
    this.zoom = clampValue(zoom, 1, MAX_ZOOM);
  }

  /** Moves as near to `center` as the edges of the document allow. */
  private setCenter({ x, y }: Point): void {
    const first = this.getLayoutPage(0).rect;
    const last = this.getLayoutPage(this.layout.length - 1).rect;
    const minY = this.getVerticalInset(first);
    const clearance = BOTTOM_CLEARANCE * Math.min(this.zoom - 1, 1);
    const maxY = last.y + last.height - this.getVerticalInset(last, clearance);
    const width = Math.max(...this.layout.map(page => page.rect.width));
    const maxX = Math.max(width - this.size.width / this.zoom, 0) / 2;
    this.center = {
      x: clampValue(x, -maxX, maxX),
      y: clampValue(y, minY, maxY),
    };
    this.onMove();
  }

  /** How near the centre may come to the end of a page. A page shorter than the screen is centred. */
  private getVerticalInset(pageRect: Rect, clearance = 0): number {
    const screenInset = this.size.height / 2 - clearance;
    return clampValue(screenInset / this.zoom, 0, pageRect.height / 2);
  }

  private findCurrentPageIndex(): number {
    return this.layout.findIndex(
      ({ rect }) => this.center.y <= rect.y + rect.height,
    );
  }

  /** A saved position can name a page that a later version lacks, so `pageIndex` is clamped. */
  private getLayoutPage(pageIndex: number): PagePlacement {
    const page = this.layout[Math.min(pageIndex, this.layout.length - 1)];
    if (!page) {
      throw new RangeError(`no page at pageIndex ${pageIndex}`);
    }
    return page;
  }

  private placeOnScreen(page: PagePlacement): PagePlacement {
    const offset = scalePoint(
      subtractPoints(page.rect, this.center),
      this.zoom,
    );
    const origin = addPoints(getCenter(toRect(this.size)), offset);
    return {
      ...page,
      scale: page.scale * this.zoom,
      rect: { ...origin, ...scaleSize(page.rect, this.zoom) },
    };
  }
}
