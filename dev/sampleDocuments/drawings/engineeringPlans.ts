import { drawBubble, RED } from './annotations';
import { drawPlanBase, drawWalls } from './floorPlans';
import { buildGroundFloor, HOUSE_DEPTH, HOUSE_WIDTH } from './house';
import { FOR_CONSTRUCTION, type Sheet } from './sheet';
import {
  GREY,
  listSteps,
  toPoints,
  WHITE,
  type Point,
  type Viewport,
} from './Viewport';

const BLUE = '#1557b0';

export const lightingPlan: Sheet = {
  number: 'E-201',
  title: 'Lighting layout',
  notes: [
    'Wire to AS/NZS 3000. Protect every circuit with a 30 mA RCD.',
    'Mount switches 1100 above the finished floor.',
    'Smoke alarms (SA) are mains powered and interconnected.',
  ],
  revisions: [FOR_CONSTRUCTION, { label: 'B', note: 'Smoke alarms added' }],
  drawViews(paper, revisionLabel) {
    const view = drawPlanBase(paper, this.title);
    drawWalls(view, buildGroundFloor('C'), '#b5b5b5');
    toPoints(
      2200,
      2200,
      2200,
      7400,
      6500,
      1400,
      6500,
      6600,
      10750,
      1700,
      10750,
      4800,
      10750,
      7900,
    ).forEach((center, index) => drawCircuit(view, center, `L${index + 1}`));
    if (revisionLabel === 'B') {
      toPoints(5400, 4500, 7900, 4500).forEach(center =>
        drawBubble(view, 'SA', center, RED),
      );
    }
    drawDownlight(view, [7000, 11250]);
    view.drawText('9 W LED DOWNLIGHT, 3000 K, DIMMABLE', [7400, 11250], {
      size: 6,
      align: 'left',
    });
  },
};

function drawCircuit(view: Viewport, [x, y]: Point, name: string): void {
  const lights = toPoints(
    x - 1100,
    y + 700,
    x - 1100,
    y - 700,
    x + 1100,
    y - 700,
    x + 1100,
    y + 700,
  );
  view.drawArcs(lights, 2600, { color: BLUE, weight: 0.9, dash: 7 });
  lights.forEach(center => drawDownlight(view, center));
  view.drawText(name, [x, y], { size: 11, isBold: true, color: BLUE });
}

function drawDownlight(view: Viewport, [x, y]: Point): void {
  const style = { color: BLUE, weight: 1.1 };
  view.drawCircle([x, y], 190, { ...style, fill: '#fff3b8' });
  view.drawLine(toPoints(x - 135, y - 135, x + 135, y + 135), style);
  view.drawLine(toPoints(x + 135, y - 135, x - 135, y + 135), style);
}

export const slabPlan: Sheet = {
  number: 'S-101',
  title: 'Slab set-out',
  notes: [
    'Waffle raft for a Class M site to AS 2870. Concrete N25, 100 slump.',
    '1090 square pods with 110 ribs. SL82 mesh, 30 top cover.',
    'P1: 450 diameter bored pier, founded on weathered shale.',
    'The engineer inspects the reinforcement before the pour.',
  ],
  revisions: [FOR_CONSTRUCTION],
  drawViews(paper) {
    const view = drawPlanBase(paper, this.title);
    view.drawRectangle([-120, -120, HOUSE_WIDTH + 240, HOUSE_DEPTH + 240], {
      weight: 1.6,
      fill: '#d6d6d6',
    });
    for (const x of listSteps(555, 11400, 1200)) {
      for (const y of listSteps(655, 7900, 1200)) {
        view.drawRectangle([x, y, 1090, 1090], { fill: WHITE, color: GREY });
      }
    }
    for (const x of [200, 4100, 8900, 12800]) {
      [230, 4200, 9370].forEach(y => drawPier(view, [x, y]));
    }
    view.drawRectangle([4560, 120, 3880, 2930], {
      fill: '#eef3fa',
      color: BLUE,
      weight: 1,
      dash: 8,
    });
    view.drawText('50 SET-DOWN', [6500, 1400], {
      size: 10,
      isBold: true,
      color: BLUE,
    });
    view.drawText('FFL 62.400', [6500, 1850], { size: 7, color: BLUE });
  },
};

function drawPier(view: Viewport, center: Point): void {
  view.drawCircle(center, 225, { fill: '#444444' });
  view.drawText('P1', center, { size: 7, isBold: true, color: WHITE });
}
