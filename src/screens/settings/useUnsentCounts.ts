import { uploadsKey } from '../../services/documents/uploads/uploadQueue';
import { useSession } from '../../services/session/SessionContext';
import { useStoredValue } from '../../services/storage/useStoredValue';
import {
  countChanges,
  groupUnsentRecords,
} from '../../services/sync/unsentRecords';
import { useOutboxItems } from '../../services/sync/useOutboxItems';

/** `totalCount` includes document uploads, which are queued apart from the outbox. */
export function useUnsentCounts() {
  const outboxCount = countChanges(groupUnsentRecords(useOutboxItems()));
  const uploads = useStoredValue(useSession().durableStore, uploadsKey);
  return { outboxCount, totalCount: outboxCount + uploads.length };
}
