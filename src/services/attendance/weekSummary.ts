import {
  addDays,
  toCalendarDate,
  toMilliseconds,
  type CalendarDate,
} from '../../utils/time';
import { DAYS_PER_WEEK, type DateRange } from '../register/dateRanges';
import type { OwnAttendance } from './applyOutboxItems';
import { getArrivalDate, getDurationMs } from './attendanceTimes';

export interface WeekSummary extends DateRange {
  /** Each record that overlaps the week, including one that began before it. */
  records: OwnAttendance[];
  days: { date: CalendarDate; durationMs: number }[];
  totalDurationMs: number;
  notSignedOffCount: number;
}

/** A record's hours count on its arrival date, so adjacent weeks add up. */
export function summarizeWeek(
  allRecords: OwnAttendance[],
  startDate: CalendarDate,
  now: number,
): WeekSummary {
  const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
  const records = allRecords.filter(
    record =>
      getArrivalDate(record) <= endDate &&
      getLastDate(record, now) >= startDate,
  );
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = addDays(startDate, index);
    const durationMs = records
      .filter(record => getArrivalDate(record) === date)
      .reduce((sum, record) => sum + (getDurationMs(record, now) ?? 0), 0);
    return { date, durationMs };
  });
  return {
    startDate,
    endDate,
    records,
    days,
    totalDurationMs: days.reduce((sum, day) => sum + day.durationMs, 0),
    notSignedOffCount: records.filter(
      record => record.status === 'auto_closed' && !record.isVoided,
    ).length,
  };
}

function getLastDate(record: OwnAttendance, now: number): CalendarDate {
  const endedAt =
    toMilliseconds(record.arrivedAt) + (getDurationMs(record, now) ?? 0);
  return toCalendarDate(endedAt, record.timeZone);
}
