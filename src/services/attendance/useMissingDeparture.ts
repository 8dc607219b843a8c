import { HOUR_MS, toMilliseconds } from '../../utils/time';
import { useSession } from '../session/SessionContext';
import type { StorageKey } from '../storage/JsonStore';
import { useStoredValue } from '../storage/useStoredValue';
import { useOutboxItems } from '../sync/useOutboxItems';
import { useOwnAttendance } from './attendanceHooks';
import { findRefusedSignOff } from './attendanceWrites';

/** An older record can still be completed from My days, but the app stops asking. */
const MAX_PROMPT_AGE_MS = 14 * 24 * HOUR_MS;

const dismissedIdsKey: StorageKey<string[]> = {
  name: 'dismissedSignOffPrompts',
  defaultValue: [],
};

/** The record whose departure the app should ask for: one that was refused, or else auto-closed. */
export function useMissingDeparture() {
  const { cacheStore, device } = useSession();
  const records = useOwnAttendance();
  const items = useOutboxItems();
  const dismissedIds = useStoredValue(cacheStore, dismissedIdsKey);

  const incompleteRecords = records.filter(
    record => record.departedAt === null && !record.isVoided,
  );
  const refusedRecord = incompleteRecords.find(record =>
    findRefusedSignOff(items, record.id),
  );
  const autoClosedRecord = incompleteRecords.find(
    record =>
      record.status === 'auto_closed' &&
      !dismissedIds.includes(record.id) &&
      device.clock.now() - toMilliseconds(record.arrivedAt) < MAX_PROMPT_AGE_MS,
  );
  return {
    attendance: refusedRecord ?? autoClosedRecord ?? null,
    isRefused: refusedRecord !== undefined,
    dismissPrompt: (attendanceId: string) =>
      cacheStore.update(dismissedIdsKey, ids => [...ids, attendanceId]),
  };
}
