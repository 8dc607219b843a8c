import moment from 'moment-timezone';
import { i18n } from '../i18n';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** An RFC 3339 string from the API, or milliseconds since the epoch from the clock. */
export type Instant = string | number;

/** A date with no time zone, written `2027-01-09`. */
export type CalendarDate = string;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

const dateFormats = {
  /** 4 January 2027 */
  full: 'D MMMM YYYY',
  /** 4 Jan 2027 */
  short: 'D MMM YYYY',
  /** 4 January */
  dayMonth: 'D MMMM',
  /** 4 Jan */
  shortDayMonth: 'D MMM',
  /** Monday 4 January */
  weekdayDayMonth: 'dddd D MMMM',
  /** Monday 4 January 2027 */
  weekdayFull: 'dddd D MMMM YYYY',
  /** Mon */
  weekday: 'ddd',
  /** 4 */
  day: 'D',
  /** Jan */
  month: 'MMM',
  /** January 2027 */
  monthYear: 'MMMM YYYY',
  /** 2027 */
  year: 'YYYY',
};

export function toMilliseconds(instant: Instant): number {
  return new Date(instant).getTime();
}

export function toIsoString(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function toCalendarDate(
  instant: Instant,
  timeZone: string,
): CalendarDate {
  return moment
    .tz(toMilliseconds(instant), timeZone)
    .format(CALENDAR_DATE_FORMAT);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

export function getStartOfPeriod(
  date: CalendarDate,
  period: 'isoWeek' | 'month' | 'year',
): CalendarDate {
  return moment.utc(date).startOf(period).format(CALENDAR_DATE_FORMAT);
}

export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

export function formatDate(
  date: CalendarDate,
  format: keyof typeof dateFormats = 'full',
): string {
  return moment.utc(date).format(dateFormats[format]);
}

/** `4 – 10 Jan 2027`, naming the month and year once when both dates share them. */
export function formatDateRange(
  startDate: CalendarDate,
  endDate: CalendarDate,
): string {
  const start = moment.utc(startDate);
  const endText = formatDate(endDate, 'short');
  if (startDate === endDate) {
    return endText;
  }
  if (start.isSame(moment.utc(endDate), 'month')) {
    return `${start.format('D')} – ${endText}`;
  }
  const startFormat = start.isSame(moment.utc(endDate), 'year')
    ? 'D MMM'
    : dateFormats.short;
  return `${start.format(startFormat)} – ${endText}`;
}

/** `7:02 am`, with a no-break space. */
export function formatTime(instant: Instant, timeZone: string): string {
  return moment.tz(toMilliseconds(instant), timeZone).format('h:mm\u00a0a');
}

/** `4 January 2027, 7:02 am` */
export function formatDateTime(instant: Instant, timeZone: string): string {
  const day = formatDate(toCalendarDate(instant, timeZone));
  return i18n.t('time.dayAndTime', {
    day,
    time: formatTime(instant, timeZone),
  });
}

/** `Today`, `Yesterday`, `4 January` or, in another year, `4 January 2026`. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  if (date === today) {
    return i18n.t('time.today');
  }
  if (date === addDays(today, -1)) {
    return i18n.t('time.yesterday');
  }
  return formatDate(
    date,
    moment.utc(date).isSame(moment.utc(today), 'year') ? 'dayMonth' : 'full',
  );
}

/** `7:02 am` on the day of `now`, and `4 January, 7:02 am` on any other. */
export function formatRecentTime(
  instant: Instant,
  timeZone: string,
  now: number,
): string {
  const time = formatTime(instant, timeZone);
  const date = toCalendarDate(instant, timeZone);
  return date === toCalendarDate(now, timeZone)
    ? time
    : i18n.t('time.dayAndTime', { day: formatDate(date, 'dayMonth'), time });
}

/** `7 h 39 min`, `35 h` or `26 min` */
export function formatDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  if (hours === 0) {
    return i18n.t('time.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('time.hours', { hours })
    : i18n.t('time.hoursAndMinutes', { hours, minutes });
}

/** `7 h 09` or `26 min`, for a column of figures. */
export function formatCompactDuration(durationMs: number): string {
  const { hours, minutes } = splitDuration(durationMs);
  return hours === 0
    ? i18n.t('time.minutes', { minutes })
    : i18n.t('time.hoursAndMinutesCompact', {
        hours,
        minutes: String(minutes).padStart(2, '0'),
      });
}

function splitDuration(durationMs: number) {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}
