import { useEffect, useMemo, useState } from 'react';
import { useDevice } from '../../../device';
import { useNow } from '../../../hooks/useNow';
import {
  useOwnAttendance,
  useOwnAttendanceQuery,
} from '../../../services/attendance/attendanceHooks';
import { getArrivalDate } from '../../../services/attendance/attendanceTimes';
import { summarizeWeek } from '../../../services/attendance/weekSummary';
import { DAYS_PER_WEEK } from '../../../services/register/dateRanges';
import { addDays, getStartOfPeriod, toCalendarDate } from '../../../utils/time';

export type WeekState = ReturnType<typeof useWeekSummary>;

/** The selected week of the user's records. It loads older pages until that week is complete. */
export function useWeekSummary() {
  const { locale } = useDevice();
  const query = useOwnAttendanceQuery();
  const records = useOwnAttendance();
  const now = useNow();
  const [weeksAgo, setWeeksAgo] = useState(0);

  const today = toCalendarDate(
    now,
    records[0]?.timeZone ?? locale.getTimeZone(),
  );
  const startDate = addDays(
    getStartOfPeriod(today, 'isoWeek'),
    -weeksAgo * DAYS_PER_WEEK,
  );
  const summary = useMemo(
    () => summarizeWeek(records, startDate, now),
    [records, startDate, now],
  );

  const oldestLoadedRecord = query.data?.pages.at(-1)?.items.at(-1);
  const needsNextPage =
    query.hasNextPage &&
    oldestLoadedRecord !== undefined &&
    getArrivalDate(oldestLoadedRecord) >= startDate;
  const shouldFetch =
    needsNextPage && query.fetchStatus === 'idle' && !query.isError;
  const { fetchNextPage } = query;
  useEffect(() => {
    if (shouldFetch) {
      fetchNextPage();
    }
  }, [shouldFetch, fetchNextPage, oldestLoadedRecord]);

  // Unsent records are shown even if the server's list has never loaded.
  const isAvailable =
    !needsNextPage && (query.data !== undefined || records.length > 0);
  return {
    today,
    summary,
    hasRecords: records.length > 0,
    query: { ...query, data: isAvailable ? summary : undefined },
    hasPreviousWeek:
      query.hasNextPage ||
      records.some(record => getArrivalDate(record) < startDate),
    hasNextWeek: weeksAgo > 0,
    showPreviousWeek: () => setWeeksAgo(weeksAgo + 1),
    showNextWeek: () => setWeeksAgo(weeksAgo - 1),
  };
}
