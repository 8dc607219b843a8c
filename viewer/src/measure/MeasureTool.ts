import { formatLength } from '../../../src/services/viewer/lengths';
import type { MeasureSettings } from '../../../src/services/viewer/messages';
import { postEvent } from '../bridge';
import { getEventPoint } from '../dom';
import {
  addPoints,
  clampValue,
  getCenter,
  getDistance,
  subtractPoints,
  type Point,
} from '../geometry';
import { fromPagePoint, toPagePoint } from '../viewport/placement';
import type { Viewport } from '../viewport/Viewport';
import {
  getHandleElement,
  hideLine,
  hideMagnifier,
  showLine,
  showMagnifier,
  type HandleName,
} from './overlay';

/** Its ends are in page units, so they stay on the drawing through a pan, zoom or rotation. */
interface Line extends Record<HandleName, Point> {
  pageIndex: number;
}

/** A line with two handles on the current page. It shows a length once that page has a scale. */
export class MeasureTool {
  private settings: MeasureSettings | null = null;
  private line: Line | null = null;
  private lastMovedHandle: HandleName = 'end';

  constructor(
    private readonly viewport: Viewport,
    private readonly pageCanvas: HTMLCanvasElement,
  ) {
    this.attachDragListeners('start');
    this.attachDragListeners('end');
  }

  /** Null `settings` turn the tool off. */
  setSettings(settings: MeasureSettings | null): void {
    this.settings = settings;
    if (!settings) {
      this.line = null;
    }
    this.moveToCurrentPage();
    this.updateOverlay();
  }

  /** Starts a line across the middle of the view, unless the current page already has the line. */
  moveToCurrentPage(): void {
    const page = this.viewport.getCurrentPage();
    const rect = this.viewport.getVisibleRect(page);
    if (!this.settings || !rect || this.line?.pageIndex === page.pageIndex) {
      return;
    }
    const offset = { x: rect.width / 4, y: 0 };
    this.line = {
      pageIndex: page.pageIndex,
      start: toPagePoint(page, subtractPoints(getCenter(rect), offset)),
      end: toPagePoint(page, addPoints(getCenter(rect), offset)),
    };
    this.updateOverlay();
    this.reportMeasurement();
  }

  /** Moves the handles in turn, so that two taps measure between points that are screens apart. */
  placeNextHandle(screenPoint: Point): void {
    this.moveHandle(
      this.lastMovedHandle === 'end' ? 'start' : 'end',
      screenPoint,
    );
    this.reportMeasurement();
  }

  updateOverlay(): void {
    if (!this.line || !this.settings) {
      hideLine();
      return;
    }
    const { pageIndex, start, end } = this.line;
    const { scalesByPageIndex, unitSystem } = this.settings;
    const scale = scalesByPageIndex[pageIndex];
    const page = this.viewport.getPage(pageIndex);
    showLine(
      fromPagePoint(page, start),
      fromPagePoint(page, end),
      scale ? formatLength(getDistance(start, end) * scale, unitSystem) : '',
    );
  }

  private attachDragListeners(name: HandleName): void {
    const handle = getHandleElement(name);
    const getHandleCenter = () => getCenter(handle.getBoundingClientRect());
    // The handle keeps its offset from the finger, so that touching it does not move it.
    let grabOffset = { x: 0, y: 0 };

    handle.addEventListener('pointerdown', event => {
      handle.setPointerCapture(event.pointerId);
      grabOffset = subtractPoints(getHandleCenter(), getEventPoint(event));
      showMagnifier(this.pageCanvas, getHandleCenter());
    });
    handle.addEventListener('pointermove', event => {
      if (handle.hasPointerCapture(event.pointerId)) {
        this.moveHandle(name, addPoints(getEventPoint(event), grabOffset));
        showMagnifier(this.pageCanvas, getHandleCenter());
      }
    });
    handle.addEventListener('lostpointercapture', () => {
      hideMagnifier();
      this.reportMeasurement();
    });
  }

  private moveHandle(name: HandleName, screenPoint: Point): void {
    if (!this.line) {
      return;
    }
    const page = this.viewport.getPage(this.line.pageIndex);
    const { x, y } = toPagePoint(page, screenPoint);
    this.line[name] = {
      x: clampValue(x, 0, page.pageSize.width),
      y: clampValue(y, 0, page.pageSize.height),
    };
    this.lastMovedHandle = name;
    this.updateOverlay();
  }

  private reportMeasurement(): void {
    if (this.line) {
      const { pageIndex, start, end } = this.line;
      const measurement = { pageIndex, distance: getDistance(start, end) };
      postEvent({ type: 'measured', measurement });
    }
  }
}
