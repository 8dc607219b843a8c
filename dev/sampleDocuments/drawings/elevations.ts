import { drawDimensions, drawLeader, drawViewTitle } from './annotations';
import { HOUSE_DEPTH, HOUSE_WIDTH } from './house';
import { FOR_CONSTRUCTION, type Sheet } from './sheet';
import { GREY, INK, listSteps, toPoints, type Viewport } from './Viewport';

/** Heights are negative, because y grows down the page from the ground floor. */
const FIRST_FLOOR = -3000;
const CEILING = -5600;
const RIDGE = -7700;
const EAVES = 500;

export const elevations: Sheet = {
  number: 'A-201',
  title: 'Elevations',
  notes: [
    'Glazing to AS 1288 and windows to AS 2047.',
    'Provide articulation joints in brickwork at no more than 6000 centres.',
  ],
  revisions: [FOR_CONSTRUCTION],
  drawViews(paper) {
    const south = paper.createViewport([170, 240], 40);
    drawFacade(south, HOUSE_WIDTH, [1300, 9800], [1300, 5200, 9800]);
    south.drawRectangle([5500, -2200, 870, 2200], {
      fill: '#8a6240',
      weight: 0.8,
    });
    drawViewTitle(paper, 'South elevation', south.scale, [170, 264]);

    const east = paper.createViewport([170, 520], 40);
    drawFacade(east, HOUSE_DEPTH, [900, 4100], [900, 6600]);
    drawViewTitle(paper, 'East elevation', east.scale, [170, 544]);
  },
};

function drawFacade(
  view: Viewport,
  width: number,
  lowerWindows: number[],
  upperWindows: number[],
): void {
  view.drawRectangle([0, FIRST_FLOOR, width, -FIRST_FLOOR], {
    fill: '#e3c9b6',
    weight: 1,
  });
  view.drawRectangle([0, CEILING, width, FIRST_FLOOR - CEILING], {
    fill: '#f6f6f2',
    weight: 1,
  });
  for (const y of listSteps(CEILING + 200, -200, 200)) {
    view.drawLine(toPoints(0, y, width, y), { color: GREY, weight: 0.18 });
  }
  const hipRun = HOUSE_DEPTH / 2;
  view.drawPolygon(
    toPoints(
      -EAVES,
      CEILING,
      hipRun,
      RIDGE,
      width - hipRun,
      RIDGE,
      width + EAVES,
      CEILING,
    ),
    { fill: '#6d757c', weight: 1 },
  );
  lowerWindows.forEach(x => drawWindow(view, x, -2200));
  upperWindows.forEach(x => drawWindow(view, x, FIRST_FLOOR - 2100));
  drawLevels(view, width);
  drawLeader(
    view,
    'STEEL SHEET ROOFING',
    [width - 2200, -6200],
    [width + 1800, -7000],
  );
  drawLeader(
    view,
    'FIBRE CEMENT WEATHERBOARDS',
    [width - 400, -4200],
    [width + 1800, -4700],
  );
  drawLeader(
    view,
    'FACE BRICKWORK',
    [width - 400, -1300],
    [width + 1800, -1800],
  );
}

function drawWindow(view: Viewport, x: number, y: number): void {
  for (const paneX of [x, x + 900]) {
    view.drawRectangle([paneX, y, 900, 1300], { fill: '#d5e6f2', weight: 1.1 });
  }
}

function drawLevels(view: Viewport, width: number): void {
  view.drawLine(toPoints(-900, 0, width + 1200, 0), { weight: 2.5 });
  drawDimensions(view, 'y', -1000, [RIDGE, CEILING, FIRST_FLOOR, 0]);
  const levels = { RIDGE, CEILING, FIRST: FIRST_FLOOR, GROUND: 0 };
  const left = -1200 - 60 * view.scale;
  for (const [name, y] of Object.entries(levels)) {
    view.drawLine(toPoints(left, y, -700, y), { dash: 5 });
    view.drawText(
      `${name} ${(62.45 - y / 1000).toFixed(3)}`,
      [left, y - 5 * view.scale],
      { size: 6, align: 'left' },
    );
  }
}

export const section: Sheet = {
  number: 'A-301',
  title: 'Section A-A',
  notes: [
    'Timber framing to AS 1684.',
    'Roof trusses at 600 centres, to the fabricator’s design.',
    'Insulation: R6.0 to ceilings and R2.7 to external walls.',
  ],
  revisions: [FOR_CONSTRUCTION],
  drawViews(paper) {
    const view = paper.createViewport([160, 460], 20);
    const cutStyle = { fill: INK };
    view.drawRectangle([-700, 0, HOUSE_DEPTH + 1400, 800], {
      fill: '#e8e0d2',
      color: '#e8e0d2',
    });
    view.drawRectangle([-120, 0, HOUSE_DEPTH + 240, 385], {
      fill: '#b9b9b9',
      weight: 1,
    });
    view.drawRectangle([0, FIRST_FLOOR, HOUSE_DEPTH, 300], { weight: 1.4 });
    for (const x of listSteps(300, HOUSE_DEPTH, 450)) {
      view.drawRectangle([x, FIRST_FLOOR, 45, 300], { fill: GREY });
    }
    for (const x of [-120, HOUSE_DEPTH - 120]) {
      view.drawRectangle([x, CEILING, 240, -CEILING], cutStyle);
      [-2200, FIRST_FLOOR - 2100].forEach(y =>
        view.drawRectangle([x, y, 240, 1300], { fill: '#d5e6f2' }),
      );
    }
    view.drawRectangle([4745, -2700, 110, 2700], cutStyle);
    [3945, 5545].forEach(x =>
      view.drawRectangle([x, CEILING, 110, 2600], cutStyle),
    );
    drawTruss(view);
    drawLevels(view, HOUSE_DEPTH - 500);
    const labelStyle = { size: 11, isBold: true };
    view.drawText('BED 1', [2400, -1400], labelStyle);
    view.drawText('BED 2', [7200, -1400], labelStyle);
    view.drawText('MAIN BED', [2000, -4300], labelStyle);
    view.drawText('HALL', [4800, -4300], labelStyle);
    view.drawText('BED 4', [7600, -4300], labelStyle);
    drawDimensions(view, 'x', 1250, [0, 4800, HOUSE_DEPTH]);
    drawViewTitle(paper, this.title, view.scale, [110, 550]);
  },
};

function drawTruss(view: Viewport): void {
  const middle = HOUSE_DEPTH / 2;
  const webTop = (CEILING + RIDGE) / 2;
  view.drawPolygon(
    toPoints(-EAVES, CEILING, middle, RIDGE, HOUSE_DEPTH + EAVES, CEILING),
    { weight: 4 },
  );
  view.drawLine(
    toPoints(
      2150,
      webTop,
      3200,
      CEILING,
      middle,
      RIDGE,
      6400,
      CEILING,
      7450,
      webTop,
    ),
    { weight: 2 },
  );
}
