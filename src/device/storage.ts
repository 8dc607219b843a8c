/** Small secrets, kept by the operating system's keychain. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A synchronous store: a value survives a restart once `setItem` has returned. */
export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  clear(): void;
}

export interface KeyValueStorage {
  /** Opens or creates the encrypted store named `storeId`. */
  openStore(storeId: string): Promise<KeyValueStore>;
}
