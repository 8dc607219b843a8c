import type { Pdf } from '../pdf';

export type Point = readonly [x: number, y: number];
export type Rectangle = readonly [
  x: number,
  y: number,
  width: number,
  height: number,
];

/** `weight`, `dash` and `size` are millimetres on paper, whatever the viewport's scale. */
export interface ShapeStyle {
  weight?: number;
  color?: string;
  fill?: string;
  dash?: number;
}

export interface TextStyle {
  size?: number;
  color?: string;
  isBold?: boolean;
  align?: 'left' | 'center';
  isVertical?: boolean;
}

export const INK = '#161616';
export const GREY = '#8c8c8c';
export const WHITE = '#ffffff';

/** Draws real-world millimetres at 1:`scale`. The PDF's unit must be one millimetre. */
export class Viewport {
  constructor(
    private readonly pdf: Pdf,
    private readonly origin: Point = [0, 0],
    readonly scale = 1,
  ) {}

  createViewport(origin: Point, scale: number): Viewport {
    return new Viewport(this.pdf, origin, scale);
  }

  drawLine(points: Point[], style: ShapeStyle = {}): void {
    this.drawPath(`M ${this.formatPoints(points).join(' L ')}`, style);
  }

  drawPolygon(points: Point[], style: ShapeStyle = {}): void {
    this.drawPath(`M ${this.formatPoints(points).join(' L ')} Z`, style);
  }

  drawRectangle([x, y, width, height]: Rectangle, style?: ShapeStyle): void {
    this.drawPolygon(
      toPoints(x, y, x + width, y, x + width, y + height, x, y + height),
      style,
    );
  }

  drawCircle(center: Point, radius: number, style: ShapeStyle = {}): void {
    this.paintShape(style, pdf =>
      pdf.circle(...this.toPaper(center), radius / this.scale),
    );
  }

  /** Joins `points` with clockwise arcs of `radius`. */
  drawArcs(points: Point[], radius: number, style: ShapeStyle = {}): void {
    const paperRadius = radius / this.scale;
    const command = ` A ${paperRadius} ${paperRadius} 0 0 1 `;
    this.drawPath(`M ${this.formatPoints(points).join(command)}`, style);
  }

  drawText(
    text: string,
    position: Point,
    {
      size = 5,
      color = INK,
      isBold,
      align = 'center',
      isVertical,
    }: TextStyle = {},
  ): void {
    const { pdf } = this;
    pdf
      .save()
      .translate(...this.toPaper(position))
      .rotate(isVertical ? -90 : 0);
    pdf.font(isBold ? 'Helvetica-Bold' : 'Helvetica').fontSize(size);
    const left = align === 'center' ? -pdf.widthOfString(text) / 2 : 0;
    pdf
      .fillColor(color)
      .text(text, left, 0, { lineBreak: false, baseline: 'middle' })
      .restore();
  }

  private drawPath(path: string, style: ShapeStyle): void {
    this.paintShape(style, pdf => pdf.path(path));
  }

  private paintShape(
    { weight = 0.35, color = INK, fill, dash }: ShapeStyle,
    buildPath: (pdf: Pdf) => void,
  ): void {
    const { pdf } = this;
    pdf
      .save()
      .lineWidth(weight)
      .strokeColor(color)
      .fillColor(fill ?? WHITE);
    if (dash) {
      pdf.dash(dash, { space: dash / 3 });
    }
    buildPath(pdf);
    if (fill) {
      pdf.fillAndStroke();
    } else {
      pdf.stroke();
    }
    pdf.restore();
  }

  private formatPoints(points: Point[]): string[] {
    return points.map(point =>
      this.toPaper(point)
        .map(value => value.toFixed(3))
        .join(' '),
    );
  }

  private toPaper([x, y]: Point): Point {
    return [this.origin[0] + x / this.scale, this.origin[1] + y / this.scale];
  }
}

/** Pairs `x1, y1, x2, y2, ...` into points. */
export function toPoints(...coordinates: number[]): Point[] {
  const [x, y, ...rest] = coordinates;
  return x === undefined || y === undefined
    ? []
    : [[x, y], ...toPoints(...rest)];
}

/** Lists `start`, `start + step`, ... up to and including `end`. */
export function listSteps(start: number, end: number, step: number): number[] {
  const length = Math.floor((end - start) / step) + 1;
  return Array.from({ length }, (_, index) => start + index * step);
}
