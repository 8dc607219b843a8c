import { useState } from 'react';
import { useDevice } from '../../device';
import { useNow } from '../../hooks/useNow';
import type { Attendance } from '../../services/attendance/attendanceQueries';
import { getRecordTime } from '../../services/attendance/attendanceTimes';
import {
  findDepartureError,
  type DepartureBounds,
} from '../../services/attendance/departureRules';
import { MINUTE_MS, toMilliseconds } from '../../utils/time';

/** `now` follows the clock until the user confirms. */
type Selection = number | 'now';

export type DepartureInput = ReturnType<typeof useDepartureInput>;

/** The departure being entered. It defaults to now, except after an auto-close, when it has no default. */
export function useDepartureInput(attendance: Attendance) {
  const { clock } = useDevice();
  const [userSelection, setSelection] = useState<Selection | null>(null);
  const selection =
    userSelection ?? (attendance.status === 'auto_closed' ? null : 'now');
  const bounds: DepartureBounds = {
    arrivedAt: toMilliseconds(attendance.arrivedAt),
    now: getRecordTime(attendance, useNow(MINUTE_MS)),
    timeZone: attendance.timeZone,
  };
  const departedAt = selection === 'now' ? bounds.now : selection;

  function getFinalDeparture(): number {
    return typeof selection === 'number'
      ? Math.max(selection, bounds.arrivedAt)
      : getRecordTime(attendance, clock.now());
  }

  return {
    bounds,
    departedAt,
    error: departedAt === null ? null : findDepartureError(departedAt, bounds),
    setSelection,
    getFinalDeparture,
  };
}
