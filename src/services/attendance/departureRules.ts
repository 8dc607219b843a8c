import {
  addDays,
  countDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  toCalendarDate,
  type CalendarDate,
} from '../../utils/time';
import { combineDateAndTime, type WallClockTime } from './attendanceTimes';

const MAX_DURATION_MS = 48 * HOUR_MS;

export interface DepartureBounds {
  arrivedAt: number;
  now: number;
  timeZone: string;
}

/** The codes with which the server refuses a departure. */
type DepartureError =
  'departure_before_arrival' | 'departure_too_late' | 'time_in_future';

export function findDepartureError(
  departedAt: number,
  { arrivedAt, now }: DepartureBounds,
): DepartureError | null {
  // A picker has no seconds, so any time in the arrival's minute is valid.
  if (Math.floor(departedAt / MINUTE_MS) < Math.floor(arrivedAt / MINUTE_MS)) {
    return 'departure_before_arrival';
  }
  if (departedAt > now) {
    return 'time_in_future';
  }
  return departedAt - arrivedAt > MAX_DURATION_MS ? 'departure_too_late' : null;
}

/** The one to three dates that have a valid departure, oldest first. */
export function listDepartureDates({
  arrivedAt,
  now,
  timeZone,
}: DepartureBounds): CalendarDate[] {
  const firstDate = toCalendarDate(arrivedAt, timeZone);
  const lastDate = toCalendarDate(
    Math.min(now, arrivedAt + MAX_DURATION_MS),
    timeZone,
  );
  return Array.from(
    { length: countDaysBetween(firstDate, lastDate) + 1 },
    (_, index) => addDays(firstDate, index),
  );
}

/** Puts `time` on `preferredDate`, unless it is invalid there and valid on another date. */
export function resolveDepartureTime(
  time: WallClockTime,
  preferredDate: CalendarDate,
  bounds: DepartureBounds,
): number {
  const toInstant = (date: CalendarDate) =>
    combineDateAndTime(date, time, bounds.timeZone);
  const candidates = [preferredDate, ...listDepartureDates(bounds)].map(
    toInstant,
  );
  return (
    candidates.find(candidate => !findDepartureError(candidate, bounds)) ??
    toInstant(preferredDate)
  );
}
