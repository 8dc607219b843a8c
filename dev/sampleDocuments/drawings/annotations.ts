import { GRID_X, GRID_Y, HOUSE_DEPTH, HOUSE_WIDTH } from './house';
import {
  GREY,
  INK,
  listSteps,
  toPoints,
  WHITE,
  type Point,
  type Rectangle,
  type Viewport,
} from './Viewport';

/** The direction in which a wall or a dimension runs. */
export type Axis = 'x' | 'y';

export const RED = '#c62828';
export const GRID_DIMENSION_OFFSET = -900;

/** Maps a distance along `axis` and an offset across it to a point. */
export function toAxisPoint(axis: Axis, along: number, across: number): Point {
  return axis === 'x' ? [along, across] : [across, along];
}

/** Draws a chain of dimensions between consecutive `stops`. Each prints its true length. */
export function drawDimensions(
  view: Viewport,
  axis: Axis,
  offset: number,
  stops: number[],
): void {
  const tick = 2 * view.scale;
  const getPoint = (along: number, across = 0) =>
    toAxisPoint(axis, along, offset + across);
  stops.forEach((stop, index) => {
    view.drawLine([getPoint(stop, -2 * tick), getPoint(stop, 2 * tick)]);
    view.drawLine([getPoint(stop - tick, tick), getPoint(stop + tick, -tick)], {
      weight: 0.8,
    });
    const nextStop = stops[index + 1];
    if (nextStop !== undefined) {
      view.drawLine([getPoint(stop), getPoint(nextStop)]);
      view.drawText(
        String(nextStop - stop),
        getPoint((stop + nextStop) / 2, -2 * tick),
        { size: 6, isVertical: axis === 'y' },
      );
    }
  });
}

export function drawBubble(
  view: Viewport,
  label: string,
  center: Point,
  color = INK,
): void {
  view.drawCircle(center, 7 * view.scale, { fill: WHITE, weight: 0.5, color });
  view.drawText(label, center, {
    size: label.length > 1 ? 5 : 8,
    isBold: true,
    color,
  });
}

export function drawGrid(view: Viewport): void {
  const style = { color: GREY, weight: 0.25, dash: 14 };
  GRID_X.forEach((x, index) => {
    view.drawLine(toPoints(x, -1800, x, HOUSE_DEPTH + 500), style);
    drawBubble(view, String(index + 1), [x, -1800]);
  });
  GRID_Y.forEach((y, index) => {
    view.drawLine(toPoints(-1900, y, HOUSE_WIDTH + 500, y), style);
    drawBubble(view, 'ABC'.charAt(index), [-1900, y]);
  });
  drawDimensions(view, 'x', -1300, [0, HOUSE_WIDTH]);
  drawDimensions(view, 'x', GRID_DIMENSION_OFFSET, GRID_X);
  drawDimensions(view, 'y', -1300, [0, HOUSE_DEPTH]);
  drawDimensions(view, 'y', GRID_DIMENSION_OFFSET, GRID_Y);
}

export function drawLeader(
  view: Viewport,
  text: string,
  target: Point,
  [x, y]: Point,
): void {
  view.drawCircle(target, view.scale, { fill: INK });
  view.drawLine([target, [x - 14 * view.scale, y], [x - 3 * view.scale, y]]);
  view.drawText(text, [x, y], { size: 6, align: 'left' });
}

export function drawRevisionCloud(
  view: Viewport,
  [x, y, width, height]: Rectangle,
  label: string,
): void {
  const step = 300;
  const points: Point[] = [
    ...listSteps(0, width, step).map((d): Point => [x + d, y]),
    ...listSteps(step, height, step).map((d): Point => [x + width, y + d]),
    ...listSteps(step, width, step).map((d): Point => [
      x + width - d,
      y + height,
    ]),
    ...listSteps(step, height, step).map((d): Point => [x, y + height - d]),
  ];
  view.drawArcs(points, step * 0.6, { color: RED, weight: 0.6 });
  drawBubble(view, label, [x + width + 200, y + height + 200], RED);
}

/** `paper` is the sheet's 1:1 viewport. */
export function drawViewTitle(
  paper: Viewport,
  title: string,
  scale: number,
  [x, y]: Point,
): void {
  paper.drawText(title.toUpperCase(), [x, y], {
    size: 10,
    isBold: true,
    align: 'left',
  });
  paper.drawLine(toPoints(x, y + 7, x + 170, y + 7), { weight: 1 });
  paper.drawText(`SCALE 1:${scale} AT A1`, [x, y + 13], { align: 'left' });
}

export function drawNorthArrow(paper: Viewport): void {
  const [x, y] = [676, 545];
  paper.drawCircle([x, y], 16, { weight: 0.6 });
  paper.drawPolygon(
    toPoints(x, y - 16, x + 8, y + 12, x, y + 6, x - 8, y + 12),
    { fill: INK },
  );
  paper.drawText('N', [x, y - 23], { size: 8, isBold: true });
}
