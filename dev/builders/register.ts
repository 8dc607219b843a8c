import type { Schemas } from '../../src/services/api/types';
import { buildAttendance } from './attendance';

/** By default, an inducted worker who arrived at 7:02 am on the fake device's day. */
export function buildBoardEntry(
  overrides: Partial<Schemas['BoardEntry']> = {},
): Schemas['BoardEntry'] {
  const arrivedAt = overrides.arrivedAt ?? '2027-01-14T07:02:00+11:00';
  return {
    attendanceId: 'attendance-1',
    userId: 'user-mia',
    fullName: 'Mia Tran',
    company: 'Brightline Electrical',
    trade: 'Electrician',
    mobile: '+61491570156',
    reason: 'Electrical rough-in',
    arrivedAt,
    effectiveArrivedAt: arrivedAt,
    inductionState: 'inducted',
    expiredCards: { hasSafetyCard: false, licenceCount: 0 },
    hasClockWarning: false,
    reminderQuota: { remainingCount: 3, nextAllowedAt: null },
    lastReminderAt: null,
    lastSmsStatus: null,
    ...overrides,
  };
}

export function buildBoard(
  entries: Schemas['BoardEntry'][] = [],
): Schemas['Board'] {
  return {
    generatedAt: '2027-01-14T14:41:00+11:00',
    todayAttendanceCount: entries.length,
    entries,
  };
}

/** By default, a visit of 8 h 30 min on Wednesday 13 January 2027. */
export function buildHistoryItem(
  overrides: Partial<Schemas['HistoryItem']> = {},
): Schemas['HistoryItem'] {
  return {
    ...buildAttendance({
      status: 'signed_off',
      arrivedAt: '2027-01-13T07:00:00+11:00',
      departedAt: '2027-01-13T15:30:00+11:00',
    }),
    arrivalDate: '2027-01-13',
    beganBeforeRange: false,
    ...overrides,
  };
}

export function buildTotals(
  overrides: Partial<Schemas['AttendanceTotals']> = {},
): Schemas['AttendanceTotals'] {
  return {
    attendanceCount: 1,
    durationMs: 8.5 * 3_600_000,
    autoClosedCount: 0,
    ...overrides,
  };
}

/** One day, person and company, each with `totals`. */
export function buildHistorySummary(
  totals = buildTotals(),
): Schemas['HistorySummary'] {
  const { arrivalDate: date, userId, fullName, company } = buildHistoryItem();
  return {
    totals,
    days: [{ date, totals }],
    people: [{ userId, fullName, company, totals }],
    companies: [{ company, totals }],
  };
}
