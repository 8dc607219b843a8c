import { useSyncExternalStore } from 'react';
import type { JsonStore, StorageKey } from './JsonStore';

export function useStoredValue<Value>(
  store: JsonStore,
  key: StorageKey<Value>,
): Value {
  return useSyncExternalStore(store.subscribe, () => store.get(key));
}
