import { scalePoint, subtractPoints, type Point } from '../geometry';

const SAMPLE_WINDOW_MS = 100;
/** Samples that span less time than this give a velocity that is mostly noise. */
const MIN_DURATION_MS = 8;

/** Estimates a pointer's velocity from its most recent positions. */
export class VelocityTracker {
  private samples: { point: Point; time: number }[] = [];

  clearSamples(): void {
    this.samples = [];
  }

  addSample(point: Point, time: number): void {
    this.samples = this.samples
      .filter(sample => time - sample.time <= SAMPLE_WINDOW_MS)
      .concat({ point, time });
  }

  /** In pixels per millisecond. */
  getVelocity(): Point {
    const first = this.samples[0];
    const last = this.samples[this.samples.length - 1];
    if (!first || !last || last.time - first.time < MIN_DURATION_MS) {
      return { x: 0, y: 0 };
    }
    const offset = subtractPoints(last.point, first.point);
    return scalePoint(offset, 1 / (last.time - first.time));
  }
}
