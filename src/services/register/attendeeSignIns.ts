import { i18n } from '../../i18n';
import { createRecordId } from '../../utils/ids';
import { toIsoString } from '../../utils/time';
import type { Session } from '../session/SessionContext';
import type { Site } from '../sites/siteQueries';
import type { Command } from '../sync/commands';
import type { OutboxItem } from '../sync/Outbox';
import { addBoardEntries, type Board, type BoardEntry } from './boardQueries';

export type Attendee = Pick<
  BoardEntry,
  'userId' | 'fullName' | 'company' | 'trade' | 'mobile' | 'inductionState'
>;

/** Stores a manager's sign-in of `attendee` at the present time. It does not wait for the network. */
export function signInAttendee(
  { device, outbox }: Session,
  site: Site,
  attendee: Attendee,
  reason: string,
): void {
  const arrivedAt = toIsoString(device.clock.now());
  const entry: BoardEntry = {
    ...attendee,
    attendanceId: createRecordId(),
    reason,
    arrivedAt,
    effectiveArrivedAt: arrivedAt,
    expiredCards: { hasSafetyCard: false, licenceCount: 0 },
    hasClockWarning: false,
    reminderQuota: { remainingCount: 0, nextAllowedAt: null },
    lastReminderAt: null,
    lastSmsStatus: null,
  };
  outbox.enqueue({
    recordId: entry.attendanceId,
    queue: 'records',
    title: i18n.t('register.signIn.unsentTitle', {
      name: attendee.fullName,
      site: site.name,
    }),
    command: { kind: 'sign_in_attendee', payload: { siteId: site.id, entry } },
  });
}

/** Returns `board` as it will be once the server has the waiting `items`. */
export function applyUnsentSignIns(
  board: Board,
  siteId: string,
  items: OutboxItem<Command>[],
): Board {
  const unsentEntries = items.flatMap(({ command, refusal }) =>
    command.kind === 'sign_in_attendee' &&
    command.payload.siteId === siteId &&
    !refusal
      ? { ...command.payload.entry, isUnsent: true }
      : [],
  );
  return addBoardEntries(board, unsentEntries);
}
