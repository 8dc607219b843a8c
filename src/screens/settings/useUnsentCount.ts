import {
  countChanges,
  groupUnsentRecords,
} from '../../services/sync/unsentRecords';
import { useOutboxItems } from '../../services/sync/useOutboxItems';

export function useUnsentCount(): number {
  return countChanges(groupUnsentRecords(useOutboxItems()));
}
