import { drawDimensions, drawLeader, drawViewTitle, RED } from './annotations';
import { FOR_CONSTRUCTION, type Sheet } from './sheet';
import {
  INK,
  listSteps,
  toPoints,
  WHITE,
  type Point,
  type Viewport,
} from './Viewport';

export const slabEdgeDetail: Sheet = {
  number: 'A-410',
  title: 'Slab edge detail',
  notes: [
    'Termite management to AS 3660.1.',
    'Lap the vapour barrier 200 and tape every joint.',
    'Keep the cavity and weepholes clear of mortar.',
  ],
  revisions: [FOR_CONSTRUCTION],
  drawViews(paper) {
    const view = paper.createViewport([190, 310], 2.5);
    drawSlab(view);
    drawWall(view);
    drawDimensions(view, 'x', -665, [0, 110, 150, 240]);
    drawDimensions(view, 'y', -300, [0, 85, 385]);
    drawDimensions(view, 'x', 530, [0, 300]);
    drawLeader(
      view,
      '110 FACE BRICK, TIES AT 600 CENTRES',
      [60, -480],
      [480, -560],
    );
    drawLeader(view, 'R2.7 BATTS IN 90 STUD FRAME', [195, -380], [480, -450]);
    drawLeader(view, '10 PLASTERBOARD', [245, -280], [480, -340]);
    drawLeader(
      view,
      'FLASHING, WEEPHOLES AT 1200 CENTRES',
      [135, -60],
      [480, -230],
    );
    drawLeader(view, '85 SLAB, SL82 MESH', [500, 30], [660, -110]);
    drawViewTitle(paper, this.title, view.scale, [400, 550]);
  },
};

function drawSlab(view: Viewport): void {
  view.drawRectangle([-230, 200, 1400, 280], { fill: '#e8e0d2', color: WHITE });
  view.drawPolygon(
    toPoints(0, 85, 150, 85, 150, 0, 1170, 0, 1170, 385, 0, 385),
    { fill: '#c9c9c9', weight: 1.8 },
  );
  view.drawRectangle([300, 85, 870, 300], { fill: WHITE, weight: 1.2 });
  view.drawText('300 POLYSTYRENE POD', [735, 235], { size: 9 });
  view.drawLine(toPoints(-10, 200, -10, 396, 1170, 396), {
    weight: 1.4,
    dash: 9,
  });
  view.drawLine(toPoints(190, 30, 1170, 30), { weight: 1.8 });
  listSteps(220, 1150, 200).forEach(x =>
    view.drawCircle([x, 38], 5, { fill: INK }),
  );
  [60, 150, 240].forEach(x => view.drawCircle([x, 330], 8, { fill: INK }));
}

function drawWall(view: Viewport): void {
  for (const y of listSteps(-602, 0, 86)) {
    view.drawRectangle([0, y, 110, 76], { fill: '#d9a98a', weight: 1 });
  }
  view.drawRectangle([150, -602, 90, 557], { fill: '#fdf3c9', weight: 0.8 });
  view.drawLine(
    listSteps(-600, -50, 25).map((y, index): Point => [
      index % 2 ? 236 : 154,
      y,
    ]),
  );
  view.drawRectangle([150, -45, 90, 45], { fill: '#e6cfa5', weight: 1 });
  view.drawLine(toPoints(150, -45, 240, 0, 240, -45, 150, 0));
  view.drawRectangle([240, -602, 10, 595], { fill: WHITE, weight: 0.8 });
  view.drawLine(toPoints(148, -150, 114, 80, -8, 80), {
    color: RED,
    weight: 1.6,
  });
}
