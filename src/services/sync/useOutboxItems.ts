import { useSyncExternalStore } from 'react';
import { useSession } from '../session/SessionContext';

/** The user's waiting and refused items, oldest first. */
export function useOutboxItems() {
  const { durableStore, outbox } = useSession();
  return useSyncExternalStore(durableStore.subscribe, outbox.getItems);
}
