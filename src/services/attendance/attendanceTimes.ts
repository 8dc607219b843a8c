import moment from 'moment-timezone';
import { i18n } from '../../i18n';
import {
  formatCompactDuration,
  formatRecentTime,
  toCalendarDate,
  toMilliseconds,
  type CalendarDate,
  type Instant,
} from '../../utils/time';
import type { Attendance } from './attendanceQueries';

/** A time of day with no date or zone, written `17:15`. */
export type WallClockTime = string;

export function toWallClockTime(
  instant: Instant,
  timeZone: string,
): WallClockTime {
  return moment.tz(toMilliseconds(instant), timeZone).format('HH:mm');
}

export function combineDateAndTime(
  date: CalendarDate,
  time: WallClockTime,
  timeZone: string,
): number {
  return moment.tz(`${date}T${time}`, timeZone).valueOf();
}

export function getArrivalDate({
  arrivedAt,
  timeZone,
}: Attendance): CalendarDate {
  return toCalendarDate(arrivedAt, timeZone);
}

export function isOpenAttendance({ status, isVoided }: Attendance): boolean {
  return status === 'on_site' && !isVoided;
}

/** Returns `now`, or the time on the clock that recorded the arrival if the arrival is after `now`. */
export function getRecordTime(attendance: Attendance, now: number): number {
  const arrivedAt = toMilliseconds(attendance.arrivedAt);
  const elapsedMs = now - toMilliseconds(attendance.effectiveArrivedAt);
  return now >= arrivedAt ? now : arrivedAt + Math.max(0, elapsedMs);
}

/** The elapsed time on site, or null for a record that counts no hours. */
export function getDurationMs(
  attendance: Attendance,
  now: number,
): number | null {
  if (attendance.isVoided || attendance.status === 'auto_closed') {
    return null;
  }
  const end = attendance.departedAt ?? getRecordTime(attendance, now);
  return toMilliseconds(end) - toMilliseconds(attendance.arrivedAt);
}

/** Formats `instant` in the site's zone, with its date if that is not the arrival's. */
export function formatRecordTime(
  { arrivedAt, timeZone }: Attendance,
  instant: Instant,
): string {
  return formatRecentTime(instant, timeZone, toMilliseconds(arrivedAt));
}

/** `7:02 am – 3:30 pm`, or `Arrived 7:02 am` for a record with no departure. */
export function formatRecordTimeRange(attendance: Attendance): string {
  const arrival = formatRecordTime(attendance, attendance.arrivedAt);
  return attendance.departedAt
    ? i18n.t('attendance.timeRange', {
        arrival,
        departure: formatRecordTime(attendance, attendance.departedAt),
      })
    : i18n.t('attendance.arrived', { arrival });
}

/** `8 h 28`, or null for a record that is voided or has no departure. */
export function formatRecordDuration({
  arrivedAt,
  departedAt,
  isVoided,
}: Attendance): string | null {
  return departedAt && !isVoided
    ? formatCompactDuration(
        toMilliseconds(departedAt) - toMilliseconds(arrivedAt),
      )
    : null;
}
