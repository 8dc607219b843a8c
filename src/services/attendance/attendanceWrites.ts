import { i18n } from '../../i18n';
import { createRecordId } from '../../utils/ids';
import { toIsoString } from '../../utils/time';
import type { Schemas } from '../api/types';
import type { Session } from '../session/SessionContext';
import type { Site } from '../sites/siteQueries';
import type { Command } from '../sync/commands';
import type { OutboxItem } from '../sync/Outbox';
import type { Attendance } from './attendanceQueries';

interface SignInDetails {
  site: Site;
  profile: Schemas['User'];
  reason: string;
}

/** Stores a sign-in at the present time. It does not wait for the network. */
export function signInToSite(
  { device, outbox }: Session,
  { site, profile, reason }: SignInDetails,
): void {
  const arrivedAt = toIsoString(device.clock.now());
  const attendance: Attendance = {
    id: createRecordId(),
    siteId: site.id,
    siteName: site.name,
    timeZone: site.timeZone,
    userId: profile.id,
    fullName: profile.fullName,
    company: profile.company,
    trade: profile.trade,
    inductionState: site.membership.inductionState,
    reason,
    status: 'on_site',
    arrivedAt,
    effectiveArrivedAt: arrivedAt,
    departedAt: null,
    hasClockWarning: false,
    isReceivedLate: false,
    isCorrected: false,
    isVoided: false,
    reminderCount: 0,
    lastReminderAt: null,
  };
  outbox.enqueue({
    recordId: attendance.id,
    queue: 'records',
    title: i18n.t('attendance.unsent.signInTitle', { site: site.name }),
    command: { kind: 'sign_in', payload: attendance },
  });
}

/** Stores the user's own departure, in place of one that the server refused. */
export async function signOffSite(
  { outbox }: Session,
  attendance: Attendance,
  departedAt: number,
): Promise<void> {
  if (findRefusedSignOff(outbox.getItems(), attendance.id)) {
    await outbox.discardRecord(attendance.id);
  }
  outbox.enqueue({
    recordId: attendance.id,
    queue: 'records',
    title: i18n.t('attendance.unsent.signOffTitle', {
      site: attendance.siteName,
    }),
    command: {
      kind: 'sign_off',
      payload: {
        id: createRecordId(),
        attendanceId: attendance.id,
        departedAt: toIsoString(departedAt),
      },
    },
  });
}

/** Call this after enqueuing an induction for `siteId`, so that the sign-ins are sent behind it. */
export function requeueSignInsAwaitingInduction(
  { outbox }: Session,
  siteId: string,
): void {
  for (const { recordId, command, refusal } of outbox.getItems()) {
    if (
      refusal?.code === 'induction_required' &&
      command.kind === 'sign_in' &&
      command.payload.siteId === siteId
    ) {
      outbox.requeueRecord(recordId);
    }
  }
}

/** Ignores a sign-off that is refused only because the sign-in before it was. */
export function findRefusedSignOff(
  items: OutboxItem<Command>[],
  attendanceId: string,
): OutboxItem<Command> | undefined {
  const firstItem = items.find(item => item.recordId === attendanceId);
  return firstItem?.refusal && firstItem.command.kind === 'sign_off'
    ? firstItem
    : undefined;
}
