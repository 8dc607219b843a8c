import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '../../device';
import type { FileTransfers } from '../api/FileTransfers';
import type { ApiClient } from '../api/types';
import type { TokenManager } from '../auth/TokenManager';
import type { JsonStore } from '../storage/JsonStore';

/** The clients and storage of one user. No part of it is shared with another user of the phone. */
export interface UserServices {
  userId: string;
  device: Device;
  tokens: TokenManager;
  api: ApiClient;
  transfers: FileTransfers;
  queryClient: QueryClient;
  /** Unsent work: the outbox and drafts. It survives log-out. */
  durableStore: JsonStore;
  /** Values that can be rebuilt or lost. Log-out clears it. */
  cacheStore: JsonStore;
  directories: {
    /** Files of unsent work. It survives log-out. */
    durable: string;
    /** Downloaded files. Log-out clears it. */
    cache: string;
    /** Exports, picked files and partial downloads. Each launch clears it. */
    temporary: string;
  };
}
