import fc from 'fast-check';
import { chooseTileSize } from '../../viewer/src/documents/chooseTileSize';
import { getArea, splitRect } from '../../viewer/src/geometry';
import { findUncoveredRect } from '../../viewer/src/rendering/findUncoveredRect';

const LOGO = { width: 408, height: 408 };

describe('chooseTileSize', () => {
  it('matches the images of a view that was printed as a grid', () => {
    const imageSize = { width: 969, height: 1000 };

    expect(chooseTileSize([LOGO, ...Array(12).fill(imageSize)])).toEqual(
      imageSize,
    );
  });

  it('matches a scan, so that the view is one tile', () => {
    const scanSize = { width: 6300, height: 4500 };

    expect(chooseTileSize([LOGO, scanSize])).toEqual(scanSize);
  });

  it.each([
    ['a logo', [LOGO]],
    ['thin strips', Array(50).fill({ width: 3535, height: 94 })],
  ])('ignores %s', (_description, imageSizes) => {
    expect(chooseTileSize(imageSizes)).toBeNull();
  });
});

it('splits a rectangle with no gap and no overlap', () => {
  const length = fc.integer({ min: 1, max: 40 });
  const size = { width: length, height: length };
  const property = fc.property(
    fc.record({ x: length, y: length, ...size }),
    fc.record(size),
    (rect, maxSize) => {
      const parts = splitRect(rect, maxSize);

      const totalArea = parts.reduce((sum, part) => sum + getArea(part), 0);
      expect(findUncoveredRect(rect, parts)).toBeNull();
      expect(totalArea).toBe(getArea(rect));
    },
  );
  fc.assert(property, { seed: 1 });
});
