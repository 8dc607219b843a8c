import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { createRecordId } from '../../utils/ids';
import { MINUTE_MS, toIsoString } from '../../utils/time';
import { useSession } from '../session/SessionContext';
import { useOutboxItems } from '../sync/useOutboxItems';
import { applyOutboxItems, type OwnAttendance } from './applyOutboxItems';
import { attendanceCommandHandlers } from './attendanceCommands';
import {
  buildOwnAttendanceQuery,
  listLoadedAttendance,
  refetchAfterRefusal,
  type Attendance,
} from './attendanceQueries';
import { isOpenAttendance } from './attendanceTimes';
import { signOffSite } from './attendanceWrites';

export function useOwnAttendanceQuery() {
  return useInfiniteQuery(buildOwnAttendanceQuery(useSession().api));
}

/** The user's loaded records with the outbox applied, newest first. */
export function useOwnAttendance(): OwnAttendance[] {
  const { data } = useOwnAttendanceQuery();
  const items = useOutboxItems();
  const now = useNow(MINUTE_MS);
  return useMemo(
    () => applyOutboxItems(listLoadedAttendance(data), items, now),
    [data, items, now],
  );
}

export function useOpenAttendance(): OwnAttendance | null {
  return useOwnAttendance().find(isOpenAttendance) ?? null;
}

/** The user's own sign-off goes through the outbox. A manager's for someone else needs the network. */
export function useSignOff() {
  const session = useSession();
  return useMutation({
    mutationFn: ({
      attendance,
      departedAt,
    }: {
      attendance: Attendance;
      departedAt: number;
    }) =>
      attendance.userId === session.userId
        ? signOffSite(session, attendance, departedAt)
        : attendanceCommandHandlers.sign_off.send(
            {
              id: createRecordId(),
              attendanceId: attendance.id,
              departedAt: toIsoString(departedAt),
            },
            session,
          ),
    onError: error => refetchAfterRefusal(session, error),
  });
}
