import { getMarginRect } from '../../viewer/src/rendering/margin';

const VIEW = {
  pageIndex: 0,
  scaledSize: { width: 3200, height: 3200 },
  region: { x: 0, y: 0, width: 100, height: 100 },
};

it.each([
  ['no pan', null, 384],
  ['a pan of 500 pixels', { x: 500, y: 0 }, 640],
  ['a pan beyond the lookahead limit', { x: 3000, y: 0 }, 1408],
])('sizes the margin for %s', (_description, panOffset, width) => {
  expect(getMarginRect(VIEW, panOffset)).toEqual({
    x: 0,
    y: 0,
    width,
    height: 384,
  });
});
