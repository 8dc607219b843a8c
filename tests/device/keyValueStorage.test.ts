import { createMMKV } from 'react-native-mmkv';
import { createKeyValueStorage } from '../../src/device/native/keyValueStorage';
import { createFakeDevice } from '../../dev/device/fake/createFakeDevice';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./fakeNativeFs'),
);
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(() => ({ getString: () => undefined })),
}));

let secureStorage;

beforeEach(() => {
  jest.clearAllMocks();
  secureStorage = createFakeDevice().secureStorage;
});

function listEncryptionKeys() {
  return createMMKV.mock.calls.map(([options]) => options.encryptionKey);
}

it('opens a store with a 32-character AES-256 key, outside the files directory', async () => {
  await createKeyValueStorage(secureStorage).openStore('app');

  expect(createMMKV.mock.calls[0][0]).toMatchObject({
    id: 'app',
    path: '/app/My Documents/data/stores',
    encryptionType: 'AES-256',
    encryptionKey: expect.stringMatching(/^[\w+/]{32}$/),
  });
});

it('creates one key when two stores open together on the first launch', async () => {
  const storage = createKeyValueStorage(secureStorage);

  await Promise.all([storage.openStore('durable'), storage.openStore('cache')]);

  const [firstKey, secondKey] = listEncryptionKeys();
  expect(secondKey).toBe(firstKey);
});

it('reuses the key after a restart', async () => {
  await createKeyValueStorage(secureStorage).openStore('app');

  await createKeyValueStorage(secureStorage).openStore('app');

  const [firstKey, secondKey] = listEncryptionKeys();
  expect(secondKey).toBe(firstKey);
});

it('opens no store when the keychain cannot save the key', async () => {
  jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('locked'));

  await expect(
    createKeyValueStorage(secureStorage).openStore('app'),
  ).rejects.toThrow('locked');

  expect(createMMKV).not.toHaveBeenCalled();
});

it('reads the keychain again after a failure', async () => {
  jest
    .spyOn(secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('locked'));
  const storage = createKeyValueStorage(secureStorage);
  await expect(storage.openStore('app')).rejects.toThrow('locked');

  await storage.openStore('app');

  expect(createMMKV).toHaveBeenCalledTimes(1);
});

it('returns null for a missing item', async () => {
  const store = await createKeyValueStorage(secureStorage).openStore('app');

  expect(store.getItem('missing')).toBeNull();
});
