import type { Fixture } from './house';
import {
  listSteps,
  toPoints,
  WHITE,
  type Rectangle,
  type Viewport,
} from './Viewport';

const OUTLINE = { fill: WHITE, weight: 0.4 };

type DrawFixture = (view: Viewport, bounds: Rectangle) => void;

/** Each draws the detail inside or around the fixture's outline. */
const drawersByKind: Record<Fixture['kind'], DrawFixture> = {
  bench: (view, bounds) => view.drawRectangle(bounds, { fill: '#ececec' }),
  bed(view, [x, y, , height]) {
    const pillowLength = height / 2 - 180;
    view.drawRectangle([x + 90, y + 120, 360, pillowLength]);
    view.drawRectangle([x + 90, y + height / 2 + 60, 360, pillowLength]);
    view.drawLine(toPoints(x + 600, y, x + 600, y + height));
  },
  bath(view, [x, y, width, height]) {
    view.drawRectangle([x + 70, y + 70, width - 140, height - 140]);
    view.drawCircle([x + width / 2, y + 220], 35);
  },
  shower(view, [x, y, width, height]) {
    view.drawLine(toPoints(x, y, x + width, y + height));
    view.drawLine(toPoints(x + width, y, x, y + height));
    view.drawCircle([x + width / 2, y + height / 2], 60, OUTLINE);
  },
  toilet(view, [x, y, width, height]) {
    view.drawLine(toPoints(x + 200, y, x + 200, y + height));
    view.drawCircle([x + width - 240, y + height / 2], 160);
  },
  cooktop(view, [x, y]) {
    for (const [dx, dy] of toPoints(140, 200, 360, 200, 140, 550, 360, 550)) {
      view.drawCircle([x + dx, y + dy], 85);
    }
  },
  table(view, [x, y, width, height]) {
    for (const chairX of listSteps(x + 150, x + width - 500, 680)) {
      view.drawRectangle([chairX, y - 380, 440, 320]);
      view.drawRectangle([chairX, y + height + 60, 440, 320]);
    }
  },
  sofa(view, [x, y, width, height]) {
    for (const cushionX of listSteps(x + 150, x + width - 900, 800)) {
      view.drawRectangle([cushionX, y, 800, height - 220]);
    }
  },
  stair(view, [x, y, width, height]) {
    for (const treadY of listSteps(y, y + height, 250)) {
      view.drawLine(toPoints(x, treadY, x + width, treadY));
    }
    const middle = x + width / 2;
    view.drawLine(toPoints(middle, y + height - 120, middle, y + 120));
    view.drawLine(
      toPoints(middle - 120, y + 380, middle, y + 120, middle + 120, y + 380),
    );
  },
};

export function drawFixture(view: Viewport, { kind, bounds }: Fixture): void {
  view.drawRectangle(bounds, OUTLINE);
  drawersByKind[kind](view, bounds);
}
