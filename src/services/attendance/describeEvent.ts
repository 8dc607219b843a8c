import { i18n } from '../../i18n';
import { MINUTE_MS, toMilliseconds } from '../../utils/time';
import type { Schemas } from '../api/types';
import type { Attendance } from './attendanceQueries';
import { formatRecordTime } from './attendanceTimes';

type AttendanceEvent = Schemas['AttendanceEvent'];

const NOTABLE_DELAY_MS = 2 * MINUTE_MS;

/** The kinds whose `occurredAt` is an arrival or a departure, rather than when their actor acted. */
const DEVICE_TIME_KINDS: AttendanceEvent['kind'][] = [
  'signed_in',
  'signed_off',
  'departure_reported',
];

/** Puts an event of `attendance` into users' words: a title and the lines below it. */
export function describeEvent(
  event: AttendanceEvent,
  attendance: Attendance,
): { title: string; lines: string[] } {
  const changes =
    event.kind === 'corrected' ? describeChanges(event, attendance) : [];
  const onlyChange = changes.length === 1 ? changes[0] : undefined;
  const time = formatRecordTime(attendance, event.occurredAt);
  return {
    title:
      onlyChange ?? i18n.t(`attendance.timeline.kinds.${event.kind}`, { time }),
    lines: [
      ...(onlyChange ? [] : changes),
      describeOrigin(event, attendance),
      ...(event.note
        ? [i18n.t('attendance.timeline.note', { note: event.note })]
        : []),
      ...(event.kind === 'departure_reported'
        ? [i18n.t('attendance.timeline.notApplied')]
        : []),
    ],
  };
}

function describeOrigin(
  event: AttendanceEvent,
  attendance: Attendance,
): string {
  if (event.actorName === null) {
    return formatRecordTime(attendance, event.occurredAt);
  }
  const time = formatRecordTime(attendance, event.receivedAt);
  if (
    event.actorId !== attendance.userId ||
    !DEVICE_TIME_KINDS.includes(event.kind)
  ) {
    return i18n.t('attendance.timeline.byActor', {
      name: event.actorName,
      time,
    });
  }
  // Only a sign-in proves a lack of signal, because a departure can be entered after the fact.
  const delayMs =
    toMilliseconds(event.receivedAt) -
    toMilliseconds(event.occurredAt) -
    event.clockOffsetMs;
  return event.kind === 'signed_in' && delayMs > NOTABLE_DELAY_MS
    ? i18n.t('attendance.timeline.receivedOffline', { time })
    : i18n.t('attendance.timeline.received', { time });
}

function describeChanges(
  { oldValue, newValue }: AttendanceEvent,
  attendance: Attendance,
): string[] {
  return (['arrivedAt', 'departedAt', 'reason'] as const).flatMap(field => {
    const before = oldValue?.[field];
    const after = newValue?.[field];
    if (!after || after === before) {
      return [];
    }
    const formatValue = (value: string) =>
      field === 'reason' ? value : formatRecordTime(attendance, value);
    return before
      ? i18n.t(`attendance.timeline.changes.${field}`, {
          oldValue: formatValue(before),
          newValue: formatValue(after),
        })
      : i18n.t('attendance.timeline.changes.departureAdded', {
          newValue: formatValue(after),
        });
  });
}
