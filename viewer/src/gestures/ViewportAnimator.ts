import { clampValue, scalePoint, type Point } from '../geometry';
import type { Viewport } from '../viewport/Viewport';

const ZOOM_DURATION_MS = 220;
const DOUBLE_TAP_ZOOM_FACTOR = 3;
/** From this many CSS pixels per page unit, small print is legible and a double tap zooms out. */
const LEGIBLE_SCALE = 1;

/** A flick of one pixel per millisecond lasts this long, and others in proportion. */
const MOMENTUM_DURATION_MS = 500;
const MAX_MOMENTUM_DURATION_MS = 1400;
/** In pixels per millisecond. */
const MIN_MOMENTUM_SPEED = 0.15;
const EASING_EXPONENT = 3;

/** The movements that continue after the fingers lift. `onEnd` is called when each is over. */
export class ViewportAnimator {
  private frameId = 0;

  constructor(
    private readonly viewport: Viewport,
    private readonly onEnd: () => void,
  ) {}

  stopAnimation(): void {
    cancelAnimationFrame(this.frameId);
  }

  startMomentum(velocity: Point): void {
    const speed = Math.hypot(velocity.x, velocity.y);
    if (speed < MIN_MOMENTUM_SPEED) {
      this.onEnd();
      return;
    }
    const durationMs = Math.min(
      speed * MOMENTUM_DURATION_MS,
      MAX_MOMENTUM_DURATION_MS,
    );
    // Over this offset, the eased movement starts at exactly `velocity`.
    const offset = scalePoint(velocity, durationMs / EASING_EXPONENT);
    this.runAnimation(durationMs, fraction =>
      this.viewport.panBy(scalePoint(offset, fraction)),
    );
  }

  /** Zooms in on `anchor` by one step or, once the page is legible, back out to fit the screen. */
  stepZoom(anchor: Point): void {
    const { zoom } = this.viewport.getPosition();
    const { scale } = this.viewport.getCurrentPage();
    const factor =
      zoom > 1 && scale >= LEGIBLE_SCALE ? 1 / zoom : DOUBLE_TAP_ZOOM_FACTOR;
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) {
      this.viewport.zoomBy(factor, anchor);
      this.onEnd();
      return;
    }
    this.runAnimation(ZOOM_DURATION_MS, fraction =>
      this.viewport.zoomBy(factor ** fraction, anchor),
    );
  }

  /** Calls `applyStep` on each frame with that frame's fraction of an ease-out movement. */
  private runAnimation(
    durationMs: number,
    applyStep: (fraction: number) => void,
  ): void {
    const startTime = performance.now();
    let previousProgress = 0;
    const runFrame = (time: number) => {
      const elapsed = clampValue((time - startTime) / durationMs, 0, 1);
      const progress = 1 - (1 - elapsed) ** EASING_EXPONENT;
      applyStep(progress - previousProgress);
      previousProgress = progress;
      if (elapsed < 1) {
        this.frameId = requestAnimationFrame(runFrame);
      } else {
        this.onEnd();
      }
    };
    this.frameId = requestAnimationFrame(runFrame);
  }
}
