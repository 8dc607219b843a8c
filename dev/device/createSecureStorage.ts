import type { KeyValueStore, SecureStorage } from '../../src/device';

/** A fake keychain that keeps its secrets, unencrypted, in `store`. */
export function createSecureStorage(store: KeyValueStore): SecureStorage {
  return {
    getItem: async key => store.getItem(key),
    setItem: async (key, value) => store.setItem(key, value),
    removeItem: async key => store.removeItem(key),
  };
}
