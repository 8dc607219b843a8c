import {
  drawDimensions,
  drawNorthArrow,
  drawViewTitle,
  RED,
} from './annotations';
import { HOUSE_DEPTH, HOUSE_WIDTH } from './house';
import { FOR_CONSTRUCTION, type Sheet } from './sheet';
import {
  GREY,
  listSteps,
  toPoints,
  WHITE,
  type Point,
  type Rectangle,
  type Viewport,
} from './Viewport';

const SCALE = 50;
const LOT_WIDTH = 27000;
const LOT_DEPTH = 19000;
const HOUSE_LEFT = 6500;
const HOUSE_TOP = 4000;

export const sitePlan: Sheet = {
  number: 'A-001',
  title: 'Site plan',
  notes: [
    'A registered surveyor sets out the building.',
    'Locate underground services before any excavation.',
    'Keep sediment fencing in place until landscaping is complete.',
    'Store nothing under the canopy of a retained tree.',
  ],
  revisions: [FOR_CONSTRUCTION],
  drawViews(paper) {
    const view = paper.createViewport([95, 70], SCALE);
    view.drawRectangle([0, 0, LOT_WIDTH, LOT_DEPTH], {
      fill: '#f1f6ec',
      weight: 1.8,
      dash: 24,
    });
    listSteps(2000, 22000, 5000).forEach((x, index) => {
      view.drawArcs(toPoints(x, 0, x + 2500, LOT_DEPTH), 40000, {
        color: GREY,
        dash: 6,
      });
      view.drawText((62.8 - index * 0.25).toFixed(2), [x + 900, 600], {
        color: GREY,
      });
    });
    drawArea(view, 'QUARRY ROAD', [-1500, 20000, 30000, 2400], '#dcdcdc');
    drawArea(view, 'DRIVEWAY', [20500, 9000, 3600, 11000], '#e8e4dc');
    drawArea(view, 'SITE OFFICE', [1200, 15600, 4800, 2400], WHITE);
    drawArea(view, 'WASTE', [15500, 16200, 3200, 1800], WHITE);
    drawRoof(view);
    toPoints(2900, 3200, 3100, 9800, 23800, 3600).forEach(center =>
      drawTree(view, center),
    );
    view.drawText('ASSEMBLY POINT', [10500, 18200], {
      size: 8,
      isBold: true,
      color: RED,
    });
    drawDimensions(view, 'x', -1100, [
      0,
      HOUSE_LEFT,
      HOUSE_LEFT + HOUSE_WIDTH,
      LOT_WIDTH,
    ]);
    drawDimensions(view, 'y', -1100, [
      0,
      HOUSE_TOP,
      HOUSE_TOP + HOUSE_DEPTH,
      LOT_DEPTH,
    ]);
    drawViewTitle(paper, this.title, SCALE, [110, 550]);
    drawNorthArrow(paper);
  },
};

function drawArea(
  view: Viewport,
  name: string,
  bounds: Rectangle,
  fill: string,
): void {
  const [x, y, width, height] = bounds;
  view.drawRectangle(bounds, { fill, weight: 0.6 });
  view.drawText(name, [x + width / 2, y + height / 2], { size: 9 });
}

function drawRoof(view: Viewport): void {
  const [left, top] = [HOUSE_LEFT, HOUSE_TOP];
  const [right, bottom] = [left + HOUSE_WIDTH, top + HOUSE_DEPTH];
  const hipRun = HOUSE_DEPTH / 2;
  const ridgeY = top + hipRun;
  const style = { weight: 0.9 };
  view.drawRectangle([left, top, HOUSE_WIDTH, HOUSE_DEPTH], {
    fill: '#cfd4d8',
    weight: 2,
  });
  view.drawLine(
    toPoints(left, top, left + hipRun, ridgeY, left, bottom),
    style,
  );
  view.drawLine(
    toPoints(right, top, right - hipRun, ridgeY, right, bottom),
    style,
  );
  view.drawLine(toPoints(left + hipRun, ridgeY, right - hipRun, ridgeY), style);
  view.drawText('PROPOSED RESIDENCE', [(left + right) / 2, bottom - 1900], {
    size: 11,
    isBold: true,
  });
  view.drawText('FFL 62.450', [(left + right) / 2, bottom - 1100], { size: 8 });
}

function drawTree(view: Viewport, [x, y]: Point): void {
  const radius = 1900;
  const canopy = listSteps(0, 12, 1).map((index): Point => {
    const angle = (index * Math.PI) / 6;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
  view.drawArcs(canopy, 620, {
    fill: '#cfe3bf',
    color: '#4c7a34',
    weight: 0.8,
  });
  view.drawCircle([x, y], 160, { fill: '#4c7a34' });
  view.drawText('RETAIN', [x, y + 650], { size: 6 });
}
