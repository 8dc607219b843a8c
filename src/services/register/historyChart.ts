import { countDaysBetween } from '../../utils/time';
import type { Schemas } from '../api/types';
import {
  containsDate,
  splitRange,
  type DateRange,
  type Period,
} from './dateRanges';

/** Each limit keeps the chart to as many bars as their labels leave room for on a phone. */
const maxDayCountsByPeriod = [
  ['day', 12],
  ['isoWeek', 36],
  ['month', 366],
] as const;

interface ChartBucket extends DateRange {
  attendanceCount: number;
}

/** Counts the records of `range` by day, week, month or year, whichever suits its length. */
export function buildChartBuckets(
  range: DateRange,
  days: Schemas['DayTotals'][],
): { period: Period; buckets: ChartBucket[] } {
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const period =
    maxDayCountsByPeriod.find(
      ([, maxDayCount]) => dayCount <= maxDayCount,
    )?.[0] ?? 'year';
  const buckets = splitRange(range, period).map(part => ({
    ...part,
    attendanceCount: days
      .filter(day => containsDate(part, day.date))
      .reduce((sum, day) => sum + day.totals.attendanceCount, 0),
  }));
  return { period, buckets };
}
