import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { createRecordId } from '../../utils/ids';
import type { Schemas } from '../api/types';
import { useSession } from '../session/SessionContext';
import {
  buildAttendanceDetailQuery,
  cacheAttendance,
  refetchAfterRefusal,
} from './attendanceQueries';

export function useAttendanceDetailQuery(attendanceId: string) {
  return useQuery(buildAttendanceDetailQuery(useSession().api, attendanceId));
}

/** Each attempt has its own id, because the form may be edited between two. Repeating one changes nothing. */
export function useCorrectAttendance(attendanceId: string) {
  const session = useSession();
  return useMutation({
    mutationFn: (correction: Omit<Schemas['CorrectAttendanceRequest'], 'id'>) =>
      session.api.post('/attendance/{attendanceId}/corrections', {
        path: { attendanceId },
        body: { id: createRecordId(), ...correction },
      }),
    onSuccess: attendance => cacheAttendance(session, attendance),
    onError: error => refetchAfterRefusal(session, error),
  });
}

/** Every attempt has the same id, so that a retry after a lost response succeeds. */
export function useVoidAttendance(attendanceId: string) {
  const session = useSession();
  const [id] = useState(createRecordId);
  return useMutation({
    mutationFn: (note: string) =>
      session.api.post('/attendance/{attendanceId}/void', {
        path: { attendanceId },
        body: { id, note },
      }),
    onSuccess: attendance => cacheAttendance(session, attendance),
    onError: error => refetchAfterRefusal(session, error),
  });
}
