import { useEffect, useState } from 'react';
import { useDevice } from '../../device';
import { SECOND_MS } from '../../utils/time';
import { useOutboxItems } from './useOutboxItems';

const NORMAL_SEND_DURATION_MS = 2 * SECOND_MS;

/** The items that were not sent at once. A banner that used every item would flash on each write. */
export function useDelayedOutboxItems() {
  const { clock } = useDevice();
  const items = useOutboxItems();
  const [cutoff, setCutoff] = useState(
    () => clock.now() - NORMAL_SEND_DURATION_MS,
  );
  const newestCreatedAt =
    items.length > 0 ? Math.max(...items.map(item => item.createdAt)) : null;

  useEffect(() => {
    if (newestCreatedAt === null) {
      return;
    }
    const timer = setTimeout(
      () => setCutoff(newestCreatedAt),
      NORMAL_SEND_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [newestCreatedAt]);

  return items.filter(
    item => item.refusal || item.failureCount > 0 || item.createdAt <= cutoff,
  );
}
