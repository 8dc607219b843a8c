import { getEventPoint } from '../dom';
import {
  getDistance,
  getMidpoint,
  scalePoint,
  subtractPoints,
  type Point,
} from '../geometry';
import { VelocityTracker } from './VelocityTracker';

const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** The wheel delta, with Ctrl held, that doubles or halves the zoom. */
const WHEEL_DELTA_PER_DOUBLING = 150;

interface GestureListener {
  onStart(): void;
  onPan(offset: Point): void;
  onZoom(factor: number, anchor: Point): void;
  /** Called when the last pointer lifts, with its velocity in pixels per millisecond. */
  onRelease(velocity: Point): void;
  onTap(point: Point): void;
  onDoubleTap(point: Point): void;
}

/** Turns touch, mouse and wheel events into gestures. */
export class GestureRecognizer {
  private readonly pointsByPointerId = new Map<number, Point>();
  private readonly velocityTracker = new VelocityTracker();
  /** Where the gesture began, for as long as it can still be a tap. */
  private tapOrigin: Point | null = null;
  private pendingTap: { point: Point; timer: number } | null = null;

  constructor(private readonly listener: GestureListener) {}

  attachTo(element: HTMLElement): void {
    element.addEventListener('pointerdown', this.handlePointerDown);
    element.addEventListener('wheel', this.handleWheel, { passive: false });
    window.addEventListener('pointermove', this.handlePointerMove);
    window.addEventListener('pointerup', this.handlePointerEnd);
    window.addEventListener('pointercancel', this.handlePointerEnd);
  }

  private handlePointerDown = (event: PointerEvent): void => {
    const point = getEventPoint(event);
    this.pointsByPointerId.set(event.pointerId, point);
    this.tapOrigin = this.pointsByPointerId.size === 1 ? point : null;
    this.velocityTracker.clearSamples();
    this.listener.onStart();
  };

  private handlePointerMove = (event: PointerEvent): void => {
    const previousPoint = this.pointsByPointerId.get(event.pointerId);
    if (!previousPoint) {
      return;
    }
    const point = getEventPoint(event);
    const otherPoint = [...this.pointsByPointerId.values()].find(
      candidate => candidate !== previousPoint,
    );
    this.pointsByPointerId.set(event.pointerId, point);
    if (
      this.tapOrigin &&
      getDistance(this.tapOrigin, point) > MAX_TAP_DISTANCE
    ) {
      this.tapOrigin = null;
    }
    if (otherPoint) {
      this.handlePinch(previousPoint, point, otherPoint);
    } else {
      this.velocityTracker.addSample(point, event.timeStamp);
      this.listener.onPan(subtractPoints(point, previousPoint));
    }
  };

  private handlePinch(previousPoint: Point, point: Point, otherPoint: Point) {
    const previousSpan = Math.max(getDistance(previousPoint, otherPoint), 1);
    const span = Math.max(getDistance(point, otherPoint), 1);
    const anchor = getMidpoint(previousPoint, otherPoint);
    this.listener.onZoom(span / previousSpan, anchor);
    this.listener.onPan(scalePoint(subtractPoints(point, previousPoint), 0.5));
  }

  private handlePointerEnd = (event: PointerEvent): void => {
    const wasTracked = this.pointsByPointerId.delete(event.pointerId);
    if (!wasTracked || this.pointsByPointerId.size > 0) {
      return;
    }
    const point = getEventPoint(event);
    if (this.tapOrigin && event.type === 'pointerup') {
      this.handleTap(point);
    } else {
      this.velocityTracker.addSample(point, event.timeStamp);
      this.listener.onRelease(this.velocityTracker.getVelocity());
    }
  };

  private handleTap(point: Point): void {
    const previousTap = this.pendingTap;
    clearTimeout(previousTap?.timer);
    this.pendingTap = null;
    if (
      previousTap &&
      getDistance(previousTap.point, point) <= MAX_DOUBLE_TAP_DISTANCE
    ) {
      this.listener.onDoubleTap(point);
      return;
    }
    const timer = setTimeout(() => {
      this.pendingTap = null;
      this.listener.onTap(point);
    }, DOUBLE_TAP_TIMEOUT_MS);
    this.pendingTap = { point, timer };
  }

  private handleWheel = (event: WheelEvent): void => {
    event.preventDefault();
    this.listener.onStart();
    // A trackpad's pinch also arrives as a wheel event with `ctrlKey` set.
    if (event.ctrlKey || event.metaKey) {
      const factor = 2 ** (-event.deltaY / WHEEL_DELTA_PER_DOUBLING);
      this.listener.onZoom(factor, getEventPoint(event));
    } else {
      this.listener.onPan({ x: -event.deltaX, y: -event.deltaY });
    }
  };
}
