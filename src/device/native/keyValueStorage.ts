import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage, SecureStorage } from '../storage';
import { memoizeAsync } from './memoizeAsync';
import { createDataDirectory, STORES_DIRECTORY } from './paths';

// React Native's types omit both globals. index.js installs the first, and Hermes has the second.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };
declare function btoa(binaryText: string): string;

const ENCRYPTION_KEY_NAME = 'storage.encryptionKey';

/** MMKV takes a key of at most 32 characters, which is 24 bytes in base64. */
const ENCRYPTION_KEY_BYTE_COUNT = 24;

export function createKeyValueStorage(
  secureStorage: SecureStorage,
): KeyValueStorage {
  // Stores that open together on the first launch must not each create a key.
  const getEncryptionKey = memoizeAsync(
    async () =>
      (await secureStorage.getItem(ENCRYPTION_KEY_NAME)) ??
      createEncryptionKey(secureStorage),
  );

  return {
    async openStore(storeId) {
      const [encryptionKey] = await Promise.all([
        getEncryptionKey(),
        createDataDirectory(STORES_DIRECTORY),
      ]);
      const store = createMMKV({
        id: storeId,
        path: STORES_DIRECTORY,
        encryptionKey,
        encryptionType: 'AES-256',
        // The alternative discards a whole store, and its outbox, after a torn write.
        recoveryStrategy: 'recover-on-error',
      });
      return {
        getItem: key => store.getString(key) ?? null,
        setItem: (key, value) => store.set(key, value),
        removeItem: key => store.remove(key),
        clear: () => store.clearAll(),
      };
    },
  };
}

async function createEncryptionKey(
  secureStorage: SecureStorage,
): Promise<string> {
  const bytes = crypto.getRandomValues(
    new Uint8Array(ENCRYPTION_KEY_BYTE_COUNT),
  );
  const encryptionKey = btoa(String.fromCharCode(...bytes));
  await secureStorage.setItem(ENCRYPTION_KEY_NAME, encryptionKey);
  return encryptionKey;
}
