import moment from 'moment-timezone';
import { addDays, type CalendarDate } from '../../utils/time';

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export type Period = 'day' | 'isoWeek' | 'month' | 'year';

export const rangePresets = [
  { name: 'today', period: 'day', offset: 0 },
  { name: 'yesterday', period: 'day', offset: -1 },
  { name: 'thisWeek', period: 'isoWeek', offset: 0 },
  { name: 'lastWeek', period: 'isoWeek', offset: -1 },
  { name: 'thisMonth', period: 'month', offset: 0 },
  { name: 'lastMonth', period: 'month', offset: -1 },
  { name: 'thisYear', period: 'year', offset: 0 },
  { name: 'lastYear', period: 'year', offset: -1 },
] as const;

export const DAYS_PER_WEEK = 7;

/** The period that contains `date`, or the one `offset` periods after it. */
export function getPeriodRange(
  date: CalendarDate,
  period: Period,
  offset = 0,
): DateRange {
  const anchor = moment
    .utc(date)
    .add(offset, period === 'isoWeek' ? 'week' : period);
  return {
    startDate: anchor.clone().startOf(period).format(moment.HTML5_FMT.DATE),
    endDate: anchor.endOf(period).format(moment.HTML5_FMT.DATE),
  };
}

/** Splits `range` at the boundaries of `period`. The first and last parts can be partial. */
export function splitRange(
  { startDate, endDate }: DateRange,
  period: Period,
): DateRange[] {
  const parts: DateRange[] = [];
  for (let date = startDate; date <= endDate;) {
    const periodEnd = getPeriodRange(date, period).endDate;
    parts.push({
      startDate: date,
      endDate: periodEnd < endDate ? periodEnd : endDate,
    });
    date = addDays(periodEnd, 1);
  }
  return parts;
}

export function containsDate(
  { startDate, endDate }: DateRange,
  date: CalendarDate,
): boolean {
  return startDate <= date && date <= endDate;
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return (
    first.startDate === second.startDate && first.endDate === second.endDate
  );
}

/** The range between two dates that are given in either order. */
export function createRange(first: CalendarDate, second = first): DateRange {
  return first <= second
    ? { startDate: first, endDate: second }
    : { startDate: second, endDate: first };
}

/** The weeks of the month of `date`, Monday first. A day of another month is null. */
export function listCalendarWeeks(
  date: CalendarDate,
): (CalendarDate | null)[][] {
  const month = getPeriodRange(date, 'month');
  return splitRange(month, 'isoWeek').map(({ startDate }) =>
    splitRange(getPeriodRange(startDate, 'isoWeek'), 'day').map(day =>
      containsDate(month, day.startDate) ? day.startDate : null,
    ),
  );
}
