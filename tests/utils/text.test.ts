import {
  getInitials,
  matchesSearch,
  sanitizeFileName,
} from '../../src/utils/text';

it.each([
  ['Lot 4 Build', 'L4'],
  ['Müller & "Sons"', 'MS'],
  ['đặng', 'Đ'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it.each([
  [' TOMAS ', true],
  ["plumbing o'neil", true],
  ['tomas roofing', false],
])('matches the search %j: %s', (query, expected) => {
  expect(matchesSearch(query, 'Tomás O’Neil', 'Ruiz Plumbing')).toBe(expected);
});

it('replaces path separators in a file name', () => {
  expect(sanitizeFileName('../Unit 3/40: plan.pdf')).toBe(
    '..-Unit 3-40- plan.pdf',
  );
});
