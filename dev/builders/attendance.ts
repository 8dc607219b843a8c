import type { Schemas } from '../../src/services/api/types';

/** By default, Mia Tran on site since 7:02 am on Thursday 14 January 2027, from a correct clock. */
export function buildAttendance(
  overrides: Partial<Schemas['Attendance']> = {},
): Schemas['Attendance'] {
  const arrivedAt = overrides.arrivedAt ?? '2027-01-13T20:02:00Z';
  return {
    id: 'attendance-1',
    siteId: 'site-1',
    siteName: 'Lot 4 Build',
    timeZone: 'Australia/Sydney',
    userId: 'user-mia',
    fullName: 'Mia Tran',
    company: 'Brightline Electrical',
    trade: 'Electrician',
    inductionState: 'inducted',
    reason: 'Electrical rough-in',
    status: overrides.departedAt ? 'signed_off' : 'on_site',
    arrivedAt,
    effectiveArrivedAt: arrivedAt,
    departedAt: null,
    hasClockWarning: false,
    isReceivedLate: false,
    isCorrected: false,
    isVoided: false,
    reminderCount: 0,
    lastReminderAt: null,
    ...overrides,
  };
}

export function buildOwnAttendancePage(
  items: Schemas['Attendance'][] = [],
): Schemas['OwnAttendancePage'] {
  return {
    items,
    open: items.find(item => item.status === 'on_site') ?? null,
    nextCursor: null,
  };
}

export function buildAttendanceEvent(
  overrides: Partial<Schemas['AttendanceEvent']> = {},
): Schemas['AttendanceEvent'] {
  const { arrivedAt, userId, fullName } = buildAttendance();
  return {
    id: 'event-1',
    kind: 'signed_in',
    actorId: userId,
    actorName: fullName,
    oldValue: null,
    newValue: null,
    note: null,
    occurredAt: arrivedAt,
    receivedAt: arrivedAt,
    clockOffsetMs: 0,
    ...overrides,
  };
}

export function buildAttendanceDetail(
  overrides: Partial<Schemas['AttendanceDetail']> = {},
): Schemas['AttendanceDetail'] {
  return {
    attendance: buildAttendance(),
    events: [buildAttendanceEvent()],
    clockOffsetMs: 0,
    induction: null,
    canManage: false,
    mobile: null,
    ...overrides,
  };
}
