import { HOUR_MS, toMilliseconds } from '../../utils/time';
import type { Command } from '../sync/commands';
import type { OutboxItem } from '../sync/Outbox';
import type { Attendance } from './attendanceQueries';
import { isOpenAttendance } from './attendanceTimes';

const AUTO_CLOSE_AFTER_MS = 18 * HOUR_MS;

export interface OwnAttendance extends Attendance {
  /** The oldest change to this record that the server has not confirmed. */
  unsentChange?: 'sign_in' | 'sign_off';
}

/** Returns the user's records, newest first, as they will be once the server has the waiting `items`. */
export function applyOutboxItems(
  serverRecords: Attendance[],
  items: OutboxItem<Command>[],
  now: number,
): OwnAttendance[] {
  const recordsById = new Map<string, OwnAttendance>(
    serverRecords.map(record => [record.id, record]),
  );
  for (const { command } of items.filter(item => !item.refusal)) {
    const changedRecord = applyCommand(recordsById, command);
    if (changedRecord) {
      recordsById.set(changedRecord.id, changedRecord);
    }
  }
  return closeStaleRecords([...recordsById.values()], now).sort(
    (first, second) =>
      toMilliseconds(second.arrivedAt) - toMilliseconds(first.arrivedAt),
  );
}

function applyCommand(
  recordsById: ReadonlyMap<string, OwnAttendance>,
  command: Command,
): OwnAttendance | null {
  if (command.kind === 'sign_in' && !recordsById.has(command.payload.id)) {
    return { ...command.payload, unsentChange: 'sign_in' };
  }
  if (command.kind === 'sign_off') {
    const record = recordsById.get(command.payload.attendanceId);
    if (record && record.departedAt === null && !record.isVoided) {
      return {
        ...record,
        status: 'signed_off',
        departedAt: command.payload.departedAt,
        unsentChange: record.unsentChange ?? 'sign_off',
      };
    }
  }
  return null;
}

/** Repeats the server's auto-close, of which an offline phone would not hear. */
function closeStaleRecords(
  records: OwnAttendance[],
  now: number,
): OwnAttendance[] {
  const newestOpenRecord = records
    .filter(isOpenAttendance)
    .sort((first, second) => getLatestArrival(first) - getLatestArrival(second))
    .at(-1);
  return records.map(record => {
    const isStale =
      record !== newestOpenRecord ||
      now - getLatestArrival(record) >= AUTO_CLOSE_AFTER_MS;
    return isOpenAttendance(record) && isStale
      ? { ...record, status: 'auto_closed' }
      : record;
  });
}

/** Either clock could be the one that this phone has now. The later time never closes a record early. */
function getLatestArrival({
  arrivedAt,
  effectiveArrivedAt,
}: Attendance): number {
  return Math.max(
    toMilliseconds(arrivedAt),
    toMilliseconds(effectiveArrivedAt),
  );
}
