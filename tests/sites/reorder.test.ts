import { getDropIndex, moveItem } from '../../src/utils/reorder';

it.each([
  { fromIndex: 0, toIndex: 2, expected: ['b', 'c', 'a'] },
  { fromIndex: 2, toIndex: 1, expected: ['a', 'c', 'b'] },
])('moves index $fromIndex to $toIndex', ({ fromIndex, toIndex, expected }) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});

it.each([
  { fromIndex: 0, offsetY: 50, expected: 0 },
  { fromIndex: 0, offsetY: 51, expected: 1 },
  { fromIndex: 0, offsetY: 131, expected: 2 },
  { fromIndex: 2, offsetY: -51, expected: 1 },
  { fromIndex: 1, offsetY: -999, expected: 0 },
  { fromIndex: 1, offsetY: 999, expected: 2 },
])(
  'drops row $fromIndex at $expected after a drag of $offsetY',
  ({ fromIndex, offsetY, expected }) => {
    expect(getDropIndex([60, 100, 60], fromIndex, offsetY)).toBe(expected);
  },
);
