import { buildAttendance } from '../../dev/builders/attendance';
import { summarizeWeek } from '../../src/services/attendance/weekSummary';
import { formatDuration } from '../../src/utils/time';

const NOW = Date.parse('2027-01-14T14:41+11:00');

function formatWeekTotal(records, startDate) {
  return formatDuration(summarizeWeek(records, startDate, NOW).totalDurationMs);
}

it('totals five visits of 7 hours as 35 hours', () => {
  const records = [4, 5, 6, 7, 8].map(day =>
    buildAttendance({
      arrivedAt: `2027-01-0${day}T07:00+11:00`,
      departedAt: `2027-01-0${day}T14:00+11:00`,
    }),
  );

  expect(formatWeekTotal(records, '2027-01-04')).toBe('35\u00a0h');
});

it('counts elapsed time across the start of daylight saving', () => {
  const record = buildAttendance({
    arrivedAt: '2026-10-03T22:00+10:00',
    departedAt: '2026-10-04T06:00+11:00',
  });

  expect(formatWeekTotal([record], '2026-09-28')).toBe('7\u00a0h');
});

it('counts an open record up to now', () => {
  expect(formatWeekTotal([buildAttendance()], '2027-01-11')).toBe(
    '7\u00a0h 39\u00a0min',
  );
});

it("dates an arrival in the site's zone", () => {
  const records = [
    buildAttendance({
      arrivedAt: '2027-02-28T21:30Z',
      timeZone: 'Australia/Brisbane',
      status: 'auto_closed',
    }),
  ];

  expect(summarizeWeek(records, '2027-02-22', NOW).records).toEqual([]);
  expect(summarizeWeek(records, '2027-03-01', NOW).records).toEqual(records);
});

it('lists a Sunday night shift in both weeks, and counts it in the first', () => {
  const records = [
    buildAttendance({
      arrivedAt: '2027-01-10T18:30+11:00',
      departedAt: '2027-01-11T07:10+11:00',
    }),
  ];

  expect(formatWeekTotal(records, '2027-01-04')).toBe('12\u00a0h 40\u00a0min');
  expect(summarizeWeek(records, '2027-01-11', NOW)).toMatchObject({
    records,
    totalDurationMs: 0,
  });
});

it('counts an auto-closed record separately, with no hours', () => {
  const summary = summarizeWeek(
    [buildAttendance({ status: 'auto_closed' })],
    '2027-01-11',
    NOW,
  );

  expect(summary).toMatchObject({ totalDurationMs: 0, notSignedOffCount: 1 });
});

it('counts no hours for a voided record', () => {
  expect(
    formatWeekTotal([buildAttendance({ isVoided: true })], '2027-01-11'),
  ).toBe('0\u00a0min');
});
