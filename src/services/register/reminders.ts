import { toMilliseconds } from '../../utils/time';
import type { BoardEntry } from './boardQueries';

export type ReminderState =
  | { kind: 'allowed' }
  | { kind: 'too_soon'; nextAllowedAt: string }
  | { kind: 'unavailable' };

/** Reminders are unavailable for a visitor, after the last one, and on a server with no SMS. */
export function getReminderState(
  { userId, reminderQuota }: BoardEntry,
  { now, isSmsAvailable }: { now: number; isSmsAvailable: boolean },
): ReminderState {
  const { remainingCount, nextAllowedAt } = reminderQuota;
  if (!isSmsAvailable || userId === null || remainingCount === 0) {
    return { kind: 'unavailable' };
  }
  if (nextAllowedAt && now < toMilliseconds(nextAllowedAt)) {
    return { kind: 'too_soon', nextAllowedAt };
  }
  return { kind: 'allowed' };
}
