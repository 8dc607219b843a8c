import { buildTotals } from '../../dev/builders/register';
import {
  createRange,
  getPeriodRange,
  listCalendarWeeks,
} from '../../src/services/register/dateRanges';
import { buildChartBuckets } from '../../src/services/register/historyChart';
import {
  emptyCriteria,
  toHistoryParameters,
  updateFilter,
} from '../../src/services/register/historyFilter';

const range = createRange('2027-01-14');
const visitor = {
  userId: null,
  fullName: 'Lee Walker',
  company: 'Metro Timber',
};

it('gives all of February as the month before 31 March', () => {
  expect(getPeriodRange('2028-03-31', 'month', -1)).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

it('orders two dates that were picked in reverse', () => {
  expect(createRange('2027-01-14', '2027-01-04')).toEqual({
    startDate: '2027-01-04',
    endDate: '2027-01-14',
  });
});

it('starts the calendar’s weeks on Monday', () => {
  expect(listCalendarWeeks('2027-01-14')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});

it('charts a month by week, leaving out a visit that began before it', () => {
  const days = ['2027-01-05', '2027-01-04', '2027-01-03', '2026-12-31'].map(
    date => ({ date, totals: buildTotals() }),
  );

  const { buckets } = buildChartBuckets(
    createRange('2027-01-01', '2027-01-31'),
    days,
  );

  expect(buckets.map(bucket => bucket.attendanceCount)).toEqual([
    1, 2, 0, 0, 0,
  ]);
});

it('identifies a visitor by name and company', () => {
  const parameters = toHistoryParameters({
    ...emptyCriteria,
    siteId: null,
    range,
    person: visitor,
  });

  expect(parameters).toEqual({
    ...range,
    visitorName: 'Lee Walker',
    company: 'Metro Timber',
  });
});

it('replaces a visitor filter when a company is chosen', () => {
  const filter = { ...emptyCriteria, siteId: null, range, person: visitor };

  expect(updateFilter(filter, { company: 'Ridge Roofing' })).toMatchObject({
    person: null,
    company: 'Ridge Roofing',
  });
});
