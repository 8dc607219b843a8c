import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { Device } from '../../device';
import { createApiClient } from '../api/client';
import { FileTransfers } from '../api/FileTransfers';
import { TokenManager } from '../auth/TokenManager';
import { JsonStore } from '../storage/JsonStore';
import { createOutbox } from '../sync/commands';
import {
  buildPersistOptions,
  createQueryClient,
  saveQueryCacheNow,
} from './queryClient';
import type { Session } from './SessionContext';
import type { UserServices } from './UserServices';

/** Opens the storage of `userId` and restores their saved data. It needs no network. */
export async function openSession(
  device: Device,
  userId: string,
  onLoggedOut: () => void,
): Promise<Session> {
  const { config, clock, files, keyValueStorage, secureStorage } = device;
  const directories = getUserDirectories(userId);
  const [durableStorage, cacheStorage] = await Promise.all([
    keyValueStorage.openStore(`user.${userId}.durable`),
    keyValueStorage.openStore(`user.${userId}.cache`),
    files.remove(directories.temporary),
  ]);

  const queryClient = createQueryClient();
  const persistOptions = buildPersistOptions(queryClient, cacheStorage);
  await persistQueryClientRestore(persistOptions);
  await queryClient.invalidateQueries();

  const publicApi = createApiClient(config.apiUrl);
  const tokens = new TokenManager({
    userId,
    secureStorage,
    clock,
    publicApi,
    onRevoked: logOut,
  });
  const services: UserServices = {
    userId,
    device,
    tokens,
    queryClient,
    directories,
    api: createApiClient(config.apiUrl, tokens.authorize),
    transfers: new FileTransfers(
      device,
      tokens.authorize,
      directories.temporary,
    ),
    durableStore: new JsonStore(durableStorage),
    cacheStore: new JsonStore(cacheStorage),
  };
  const outbox = createOutbox(services, () =>
    saveQueryCacheNow(queryClient, cacheStorage),
  );
  let isLoggedOut = false;

  function start() {
    const unsubscribers = [
      persistQueryClientSubscribe(persistOptions),
      onlineManager.subscribe(isOnline => isOnline && outbox.sendNow()),
      focusManager.subscribe(isFocused => isFocused && outbox.sendNow()),
    ];
    outbox.start();
    return () => {
      outbox.stop();
      unsubscribers.forEach(unsubscribe => unsubscribe());
      queryClient.clear();
    };
  }

  async function logOut() {
    // A late request of this session must not log out the next user.
    if (isLoggedOut) {
      return;
    }
    isLoggedOut = true;
    outbox.stop();
    onLoggedOut();
    await tokens.revokeTokens();
    queryClient.clear();
    cacheStorage.clear();
    await Promise.all([
      // Saves are throttled. This empty one replaces any that is still waiting to be written.
      persistQueryClientSave(persistOptions),
      device.notifications.cancelAll(),
      device.sharing.removeSharedCopy(),
      files.remove(directories.cache),
      files.remove(directories.temporary),
    ]);
  }

  function eraseUnsentWork() {
    durableStorage.clear();
    return files.remove(directories.durable);
  }

  return { ...services, outbox, start, logOut, eraseUnsentWork };
}

function getUserDirectories(userId: string): UserServices['directories'] {
  const root = `users/${userId}`;
  return {
    durable: `${root}/durable`,
    cache: `${root}/cache`,
    temporary: `${root}/temporary`,
  };
}
