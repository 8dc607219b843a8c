import {
  formatCompactDuration,
  formatDateRange,
  formatDateTime,
  formatDuration,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/utils/time';

it('formats an instant in the given time zone', () => {
  expect(formatDateTime('2027-02-28T21:30:00Z', 'Australia/Brisbane')).toBe(
    '1 March 2027, 7:30\u00a0am',
  );
});

it.each([
  [26 * MINUTE_MS, '26\u00a0min'],
  [7 * HOUR_MS + 39 * MINUTE_MS, '7\u00a0h 39\u00a0min'],
  [35 * HOUR_MS, '35\u00a0h'],
  [-MINUTE_MS, '0\u00a0min'],
])('formats a duration of %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

it('pads the minutes of a compact duration', () => {
  expect(formatCompactDuration(13 * HOUR_MS + 6 * MINUTE_MS)).toBe(
    '13\u00a0h\u00a006',
  );
});

it.each([
  ['2027-01-04', '2027-01-04', '4 Jan 2027'],
  ['2027-01-04', '2027-01-10', '4 – 10 Jan 2027'],
  ['2027-01-25', '2027-02-07', '25 Jan – 7 Feb 2027'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
])('formats the range %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
