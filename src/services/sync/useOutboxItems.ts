import { useSyncExternalStore } from 'react';
import { useSession } from '../session/SessionContext';

/** The user's waiting and refused items, in sending order. */
export function useOutboxItems() {
  const { durableStore, outbox } = useSession();
  return useSyncExternalStore(durableStore.subscribe, outbox.getItems);
}
