import type { ErrorBody } from '../api/errors';
import type { OutboxItem } from './Outbox';

const PERSISTENT_FAILURE_COUNT = 3;

/** The listed items of one record, which are retried and discarded together. */
export interface UnsentRecord {
  recordId: string;
  /** Oldest first. Items with the same title, such as an induction's photos, are one change. */
  changes: { title: string; createdAt: number }[];
  refusal: ErrorBody | null;
  isFailing: boolean;
}

export function groupUnsentRecords(
  items: OutboxItem<unknown>[],
): UnsentRecord[] {
  // An unlisted item cannot show its own failure, so the records that it blocks show it.
  const isQueueBlocked = items.some(
    item => item.title === null && isFailing(item),
  );
  const recordsById = new Map<string, UnsentRecord>();
  for (const item of items) {
    const { recordId, title, createdAt, refusal } = item;
    if (title === null) {
      continue;
    }
    const record = recordsById.get(recordId) ?? {
      recordId,
      changes: [],
      refusal,
      isFailing: isQueueBlocked,
    };
    if (!record.changes.some(change => change.title === title)) {
      record.changes.push({ title, createdAt });
    }
    record.isFailing ||= isFailing(item);
    recordsById.set(recordId, record);
  }
  return [...recordsById.values()];
}

export function countChanges(records: UnsentRecord[]): number {
  return records.flatMap(record => record.changes).length;
}

function isFailing({ failureCount }: OutboxItem<unknown>): boolean {
  return failureCount >= PERSISTENT_FAILURE_COUNT;
}
