import type { Schemas } from '../../src/services/api/types';
import { createRecordId } from '../../src/utils/ids';
import type { ApiUser } from './accounts';

type Attendance = Schemas['Attendance'];

interface SignInOptions {
  /** The device's clock at sending. */
  now: number;
  arrivedAt?: number;
  reason?: string;
  /** The member or visitor whom `user` signs in as a manager. */
  attendee?: Schemas['Attendee'];
}

export function signInToSite(
  user: ApiUser,
  siteId: string,
  {
    now,
    arrivedAt = now,
    reason = 'Electrical rough-in',
    attendee,
  }: SignInOptions,
): Promise<Attendance> {
  return user.api.post('/attendance', {
    body: {
      id: createRecordId(),
      siteId,
      reason,
      attendee,
      arrivedAt: new Date(arrivedAt).toISOString(),
      sentAt: new Date(now).toISOString(),
    },
  });
}

export function signOffSite(
  user: ApiUser,
  attendanceId: string,
  { now, departedAt = now }: { now: number; departedAt?: number },
): Promise<Attendance> {
  return user.api.patch('/attendance/{attendanceId}', {
    path: { attendanceId },
    body: {
      id: createRecordId(),
      departedAt: new Date(departedAt).toISOString(),
      sentAt: new Date(now).toISOString(),
    },
  });
}

export function correctAttendance(
  manager: ApiUser,
  attendanceId: string,
  correction: Omit<Schemas['CorrectAttendanceRequest'], 'id'>,
): Promise<Attendance> {
  return manager.api.post('/attendance/{attendanceId}/corrections', {
    path: { attendanceId },
    body: { id: createRecordId(), ...correction },
  });
}

export function voidAttendance(
  manager: ApiUser,
  attendanceId: string,
  note: string,
): Promise<Attendance> {
  return manager.api.post('/attendance/{attendanceId}/void', {
    path: { attendanceId },
    body: { id: createRecordId(), note },
  });
}
