import { applyPan, applyZoom, IDENTITY_TRANSFORM } from '../../src/utils/zoom';

/** At scale 1 the content is 400 by 200. */
const layout = { viewport: { width: 400, height: 800 }, aspectRatio: 2 };
const centre = { x: 200, y: 400 };

it('keeps the focal point still while zooming', () => {
  const transform = applyZoom(
    IDENTITY_TRANSFORM,
    3,
    { x: 300, y: 400 },
    layout,
  );

  expect(transform).toEqual({ scale: 3, x: -200, y: 0 });
});

it('stops zooming in at 6 times', () => {
  expect(applyZoom(IDENTITY_TRANSFORM, 50, centre, layout).scale).toBe(6);
});

it('centres the content when it is zoomed fully out', () => {
  const transform = applyZoom({ scale: 3, x: 300, y: 0 }, 0.1, centre, layout);

  expect(transform).toEqual(IDENTITY_TRANSFORM);
});

it('stops a pan at the edge of the content', () => {
  const transform = applyPan(
    { scale: 2, x: 0, y: 0 },
    { x: 999, y: 999 },
    layout,
  );

  expect(transform).toEqual({ scale: 2, x: 200, y: 0 });
});
