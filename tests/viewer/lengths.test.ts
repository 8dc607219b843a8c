import fc from 'fast-check';
import {
  formatLength,
  getDefaultUnitSystem,
  parseLength,
} from '../../src/services/viewer/lengths';

describe('parseLength', () => {
  it.each([
    ['4500', 4500],
    ['4,500', 4500],
    ['4 500', 4500],
    ['13 000 mm', 13_000],
    ['4.5', 4500],
    ['4,5', 4500],
    ['4.500', 4500],
    ['12', 12_000],
    [' 4.5M ', 4500],
    ['4,500 m', 4500],
    ['0,900', 900],
    ['.9 m', 900],
    ['4.5 metres', 4500],
    ['450cm', 4500],
    ['90 millimeters', 90],
    ["10'", 3048],
  ])('reads %p as %d mm in metric', (text, expectedMm) => {
    expect(parseLength(text, 'metric')).toBeCloseTo(expectedMm);
  });

  it.each([
    [`12' 6"`, 150],
    [`12'-6"`, 150],
    [`12' - 6 1/2"`, 150.5],
    ["12'6", 150],
    ["12' 6''", 150],
    ['12’6”', 150],
    ['12 ft 6 in', 150],
    ['12 feet 6½ inches', 150.5],
    ['12-6', 150],
    ['12.5', 150],
    ['150"', 150],
    ['11/16"', 0.6875],
    ['254 mm', 10],
  ])('reads %p as %d inches in imperial', (text, expectedInches) => {
    expect(parseLength(text, 'imperial')).toBeCloseTo(expectedInches * 25.4);
  });

  it.each([
    '',
    ' ',
    '0',
    '-4500',
    'long',
    '4.5.6',
    '4e3',
    '"',
    '1/0"',
    '4 km',
    '1:100',
  ])('refuses %p', text => {
    expect(parseLength(text, 'metric')).toBeNull();
    expect(parseLength(text, 'imperial')).toBeNull();
  });

  it.each(['metric', 'imperial'])(
    'reads back any formatted %s length within 5 mm',
    unitSystem => {
      fc.assert(
        fc.property(fc.integer({ min: 10, max: 500_000 }), lengthMm => {
          const parsedMm = parseLength(
            formatLength(lengthMm, unitSystem),
            unitSystem,
          );
          expect(Math.abs(parsedMm - lengthMm)).toBeLessThan(5.001);
        }),
        { seed: 1 },
      );
    },
  );
});

describe('formatLength', () => {
  it.each([
    [850.4, 'metric', '850 mm'],
    [999.6, 'metric', '1.00 m'],
    [3912, 'metric', '3.91 m'],
    [3810, 'imperial', `12' 6"`],
    [3822.7, 'imperial', `12' 6 1/2"`],
    [3656, 'imperial', `12' 0"`],
    [19, 'imperial', '3/4"'],
  ])('writes %d mm in %s as %s', (lengthMm, unitSystem, expected) => {
    expect(formatLength(lengthMm, unitSystem)).toBe(expected);
  });
});

it.each([
  ['US', 'imperial'],
  ['AU', 'metric'],
])('defaults region %s to %s', (region, expected) => {
  expect(getDefaultUnitSystem(region)).toBe(expected);
});
