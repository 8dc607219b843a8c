import {
  drawDimensions,
  drawGrid,
  drawNorthArrow,
  drawRevisionCloud,
  drawViewTitle,
  GRID_DIMENSION_OFFSET,
  toAxisPoint,
} from './annotations';
import { drawFixture } from './fixtures';
import {
  buildGroundFloor,
  firstFloor,
  getBathroomDepth,
  HOUSE_DEPTH,
  HOUSE_WIDTH,
  type Floor,
  type Wall,
} from './house';
import {
  A1_HEIGHT_MM,
  A1_WIDTH_MM,
  FOR_CONSTRUCTION,
  type Sheet,
} from './sheet';
import {
  INK,
  WHITE,
  type Point,
  type ShapeStyle,
  type Viewport,
} from './Viewport';
import { POINTS_PER_MM } from '../pdf';

const PLAN_ORIGIN: Point = [110, 105];
const PLAN_SCALE = 25;
const DOOR_WIDTH = 870;

/**
 * The printed dimension between grid lines 2 and 3, which every floor plan has. Positions are PDF
 * points from the top left corner of the page.
 */
export const knownDimension = {
  lengthMm: 4000,
  start: toPagePosition([4500, GRID_DIMENSION_OFFSET]),
  end: toPagePosition([8500, GRID_DIMENSION_OFFSET]),
  pageSize: {
    width: A1_WIDTH_MM * POINTS_PER_MM,
    height: A1_HEIGHT_MM * POINTS_PER_MM,
  },
};

function toPagePosition([x, y]: Point) {
  return {
    x: (PLAN_ORIGIN[0] + x / PLAN_SCALE) * POINTS_PER_MM,
    y: (PLAN_ORIGIN[1] + y / PLAN_SCALE) * POINTS_PER_MM,
  };
}

/** Draws the grid and title that the plan sheets share, and returns the plan's viewport. */
export function drawPlanBase(paper: Viewport, title: string): Viewport {
  const view = paper.createViewport(PLAN_ORIGIN, PLAN_SCALE);
  drawGrid(view);
  drawViewTitle(paper, title, PLAN_SCALE, [110, 550]);
  drawNorthArrow(paper);
  return view;
}

export function drawWalls(
  view: Viewport,
  { walls, windowWidth }: Floor,
  color = INK,
): void {
  walls.forEach(wall => drawWall(view, wall, windowWidth, color));
}

function drawWall(
  view: Viewport,
  { axis, offset, span, windows = [], doors = [] }: Wall,
  windowWidth: number,
  color: string,
): void {
  const isExternal = [0, HOUSE_WIDTH, HOUSE_DEPTH].includes(offset);
  const halfThickness = isExternal ? 120 : 55;
  const getPoint = (along: number, across: number) =>
    toAxisPoint(axis, along, offset + across);
  const drawSegment = (start: number, end: number, style: ShapeStyle) =>
    view.drawPolygon(
      [
        getPoint(start, -halfThickness),
        getPoint(end, -halfThickness),
        getPoint(end, halfThickness),
        getPoint(start, halfThickness),
      ],
      style,
    );

  drawSegment(span[0] - halfThickness, span[1] + halfThickness, {
    color,
    fill: color,
  });
  for (const start of windows) {
    drawSegment(start, start + windowWidth, { color, fill: WHITE });
    view.drawLine([getPoint(start, 0), getPoint(start + windowWidth, 0)], {
      color,
      weight: 0.6,
    });
  }
  for (const start of doors) {
    drawSegment(start, start + DOOR_WIDTH, {
      color: WHITE,
      fill: WHITE,
      weight: 0.8,
    });
    const openEdge = getPoint(start, -DOOR_WIDTH);
    const closedEdge = getPoint(start + DOOR_WIDTH, 0);
    view.drawLine([getPoint(start, 0), openEdge], { color, weight: 1 });
    view.drawArcs(
      axis === 'x' ? [openEdge, closedEdge] : [closedEdge, openEdge],
      DOOR_WIDTH,
      { color },
    );
  }
}

function drawFloor(view: Viewport, floor: Floor): void {
  floor.fixtures.forEach(fixture => drawFixture(view, fixture));
  drawWalls(view, floor);
  for (const { name, finish, center } of floor.rooms) {
    view.drawText(name, center, { size: 10, isBold: true });
    view.drawText(finish, [center[0], center[1] + 270]);
  }
  const windowStops = [1300, 9800].flatMap(start => [
    start,
    start + floor.windowWidth,
  ]);
  drawDimensions(view, 'x', HOUSE_DEPTH + 800, [
    0,
    ...windowStops,
    HOUSE_WIDTH,
  ]);
}

const FLOOR_PLAN_NOTES = [
  'Dimensions are to grid lines and wall centre lines.',
  'External walls: 240 brick veneer. Internal walls: 90 studs with 10 plasterboard each side.',
  'Waterproof wet areas to AS 3740.',
];

export const groundFloorPlan: Sheet = {
  number: 'A-101',
  title: 'Ground floor plan',
  notes: FLOOR_PLAN_NOTES,
  revisions: [
    FOR_CONSTRUCTION,
    { label: 'B', note: 'Window sizes' },
    { label: 'C', note: 'Bathroom wall moved 300' },
  ],
  drawViews(paper, revisionLabel) {
    const view = drawPlanBase(paper, this.title);
    drawFloor(view, buildGroundFloor(revisionLabel));
    drawDimensions(view, 'y', HOUSE_WIDTH + 1000, [
      0,
      getBathroomDepth(revisionLabel),
      5600,
      HOUSE_DEPTH,
    ]);
    if (revisionLabel === 'C') {
      drawRevisionCloud(view, [4250, 2780, 4500, 600], revisionLabel);
    }
  },
};

export const firstFloorPlan: Sheet = {
  number: 'A-102',
  title: 'First floor plan',
  notes: [...FLOOR_PLAN_NOTES, 'Restrict bedroom windows to a 125 opening.'],
  revisions: [FOR_CONSTRUCTION],
  drawViews(paper) {
    const view = drawPlanBase(paper, this.title);
    drawFloor(view, firstFloor);
    drawDimensions(view, 'y', HOUSE_WIDTH + 1000, [0, 4000, 5600, HOUSE_DEPTH]);
  },
};
