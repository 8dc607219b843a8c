import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../../device';
import { MINUTE_MS, SECOND_MS } from '../../utils/time';
import { isRefusal } from '../api/errors';

const MAX_RETRY_COUNT = 2;

/** Spread these into a query that is not saved for offline use, such as a search or a file URI. */
export const transientQueryOptions = {
  gcTime: 5 * MINUTE_MS,
  meta: { isTransient: true },
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The first attempt is made even when the phone reports no connection, as that can be wrong.
        networkMode: 'offlineFirst',
        staleTime: 5 * SECOND_MS,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          !isRefusal(error) && failureCount < MAX_RETRY_COUNT,
      },
      // A write that needs signal fails at once and says so. The others use the outbox.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function buildPersistOptions(
  queryClient: QueryClient,
  storage: KeyValueStore,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop the saved data of a query whose last refresh failed.
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && !query.meta?.isTransient,
    },
  };
}

/** A persister throttles every save after its first, so this one uses a new persister. */
export function saveQueryCacheNow(
  queryClient: QueryClient,
  storage: KeyValueStore,
): Promise<void> {
  return persistQueryClientSave(buildPersistOptions(queryClient, storage));
}
