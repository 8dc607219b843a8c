import type {
  Device,
  FileSystem,
  KeyValueStore,
  LocalNotification,
} from '../../../src/device';
import { createMemoryStore } from '../createMemoryStore';
import { createSecureStorage } from '../createSecureStorage';

/** Thursday 14 January 2027, 2:41 pm in Sydney. */
const START_TIME = Date.parse('2027-01-14T03:41:00Z');

const SHARED_COPY_PATH = 'share/copy';

export interface FakeDevice extends Device {
  fileContentsByPath: Map<string, string>;
  notificationsById: Map<string, LocalNotification>;
  setTime(instant: string): void;
  setOnline(isOnline: boolean): void;
}

/** An in-memory `Device` for tests. A test replaces any part that it needs to control. */
export function createFakeDevice(): FakeDevice {
  const storesById = new Map<string, KeyValueStore>();
  const fileContentsByPath = new Map<string, string>();
  const files = createMemoryFileSystem(fileContentsByPath);
  const notificationsById = new Map<string, LocalNotification>();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let now = START_TIME;
  let isOnline = true;

  async function savePhoto(targetPath: string) {
    fileContentsByPath.set(targetPath, 'photo');
    return 'saved' as const;
  }

  return {
    fileContentsByPath,
    notificationsById,
    setTime(instant) {
      now = Date.parse(instant);
    },
    setOnline(newIsOnline) {
      isOnline = newIsOnline;
      networkListeners.forEach(listener => listener(isOnline));
    },
    config: { apiUrl: 'https://api.test', appVersion: '1.0.0' },
    clock: { now: () => now },
    locale: { getRegion: () => 'AU', getTimeZone: () => 'Australia/Sydney' },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    secureStorage: createSecureStorage(createMemoryStore()),
    keyValueStorage: {
      async openStore(storeId) {
        const store = storesById.get(storeId) ?? createMemoryStore();
        storesById.set(storeId, store);
        return store;
      },
    },
    files,
    transfers: {
      async download({ url, path }) {
        fileContentsByPath.set(path, `content of ${url}`);
        return { status: 200, body: '' };
      },
      upload: async () => ({ status: 200, body: '{}' }),
    },
    filePicker: { pickFiles: async () => [] },
    sharing: {
      shareFile: ({ path }) => files.copy(path, SHARED_COPY_PATH),
      shareText: doNothing,
      removeSharedCopy: () => files.remove(SHARED_COPY_PATH),
    },
    camera: { takePhoto: savePhoto, choosePhoto: savePhoto },
    notifications: {
      requestPermission: async () => true,
      schedule: async notification =>
        void notificationsById.set(notification.id, notification),
      cancel: async id => void notificationsById.delete(id),
      cancelAll: async () => notificationsById.clear(),
    },
    links: {
      subscribe: () => doNothing,
      openDialer: doNothing,
      openAppSettings: doNothing,
    },
    haptics: { playSuccess: doNothing },
    splash: { hide: doNothing },
    components: {
      ViewerWebView: () => null,
      SignaturePad: () => null,
      DateTimePicker: () => null,
    },
  };
}

async function doNothing() {}

function createMemoryFileSystem(
  contentsByPath: Map<string, string>,
): FileSystem {
  const listPathsUnder = (directory: string) =>
    [...contentsByPath.keys()].filter(path => path.startsWith(`${directory}/`));

  function readFile(path: string): string {
    const content = contentsByPath.get(path);
    if (content === undefined) {
      throw new Error(`no file at ${path}`);
    }
    return content;
  }

  return {
    getUri: async path => `file:///${path}`,
    exists: async path => contentsByPath.has(path),
    writeBase64: async (path, base64) => void contentsByPath.set(path, base64),
    copy: async (sourcePath, targetPath) =>
      void contentsByPath.set(targetPath, readFile(sourcePath)),
    async move(sourcePath, targetPath) {
      contentsByPath.set(targetPath, readFile(sourcePath));
      contentsByPath.delete(sourcePath);
    },
    remove: async path =>
      [path, ...listPathsUnder(path)].forEach(removedPath =>
        contentsByPath.delete(removedPath),
      ),
    listFiles: async directory =>
      listPathsUnder(directory)
        .map(path => ({
          path,
          name: path.slice(directory.length + 1),
          sizeBytes: readFile(path).length,
        }))
        .filter(({ name }) => !name.includes('/')),
  };
}
