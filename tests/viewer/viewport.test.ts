import { getCenter } from '../../viewer/src/geometry';
import {
  fromPagePoint,
  toPagePoint,
} from '../../viewer/src/viewport/placement';
import { Viewport } from '../../viewer/src/viewport/Viewport';

const A1_LANDSCAPE = { width: 2384, height: 1684 };
const A4_PORTRAIT = { width: 595, height: 842 };
const SCREEN_SIZE = { width: 390, height: 640 };
const SCREEN_CENTER = { x: 195, y: 320 };

function createViewport(pageSizes = [A1_LANDSCAPE]) {
  const viewport = new Viewport(pageSizes, SCREEN_SIZE, () => undefined);
  viewport.goToPage(0);
  return viewport;
}

function matchPoint({ x, y }) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

it('fits pages of mixed sizes to the width of the screen', () => {
  const viewport = createViewport([A4_PORTRAIT, A1_LANDSCAPE]);

  expect(viewport.getPage(0).rect.width).toBeCloseTo(390);
  expect(viewport.getPage(1).rect.width).toBeCloseTo(390);
});

it('shows a whole sheet in landscape', () => {
  const viewport = createViewport();

  viewport.setSize({ width: 760, height: 300 });

  expect(viewport.getPage(0).rect.height).toBeCloseTo(300);
});

it.each([0, 1, 2])(
  'centres sheet %d of a set and makes it current',
  pageIndex => {
    const viewport = createViewport(Array(3).fill(A1_LANDSCAPE));

    viewport.goToPage(pageIndex);

    const page = viewport.getCurrentPage();
    expect(page.pageIndex).toBe(pageIndex);
    expect(getCenter(page.rect)).toEqual(matchPoint(SCREEN_CENTER));
  },
);

it('keeps the point under the fingers still while zooming', () => {
  const viewport = createViewport();
  const anchor = { x: 100, y: 280 };
  const pagePoint = toPagePoint(viewport.getPage(0), anchor);

  viewport.zoomBy(16, anchor);

  expect(fromPagePoint(viewport.getPage(0), pagePoint)).toEqual(
    matchPoint(anchor),
  );
});

it.each([
  [1000, 32],
  [0.1, 1],
])('limits a zoom by %d to %d', (factor, expectedZoom) => {
  const viewport = createViewport();

  viewport.zoomBy(factor, SCREEN_CENTER);

  expect(viewport.getPosition().zoom).toBe(expectedZoom);
});

it('stops a pan at the corner of the page', () => {
  const viewport = createViewport();
  viewport.zoomBy(8, SCREEN_CENTER);

  viewport.panBy({ x: 99_999, y: 99_999 });

  expect(viewport.getPage(0).rect).toMatchObject(matchPoint({ x: 0, y: 0 }));
});

it('pans the bottom of a zoomed sheet clear of the floating controls', () => {
  const viewport = createViewport();
  viewport.zoomBy(8, SCREEN_CENTER);

  viewport.panBy({ x: 0, y: -99_999 });

  const { y, height } = viewport.getPage(0).rect;
  expect(y + height).toBeCloseTo(SCREEN_SIZE.height - 180);
});

it('keeps the same detail in the centre through a rotation', () => {
  const viewport = createViewport();
  viewport.zoomBy(8, { x: 120, y: 280 });
  const pagePoint = toPagePoint(viewport.getPage(0), SCREEN_CENTER);

  viewport.rotateClockwise();

  expect(fromPagePoint(viewport.getPage(0), pagePoint)).toEqual(
    matchPoint(SCREEN_CENTER),
  );
});

it('opens the last page when the saved page no longer exists', () => {
  const viewport = createViewport([A4_PORTRAIT, A4_PORTRAIT]);

  viewport.setPosition({ ...viewport.getPosition(), pageIndex: 9 });

  expect(viewport.getCurrentPage().pageIndex).toBe(1);
});

it('zooms in on a match that is too small to read', () => {
  const viewport = createViewport();

  viewport.revealText(0, { x: 1000, y: 800, width: 40, height: 7 });

  expect(viewport.getPage(0).scale * 7).toBeCloseTo(10);
});
