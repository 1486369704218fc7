import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Instant } from '@/domain/entities';
import type { QueueCounts } from '@/repositories/pendingCounts';

/** Why the last cycle failed although the device has a connection. */
export type SyncFailure = 'server' | 'storageFull' | 'unknown';

export interface SyncStatus extends QueueCounts {
  /** False without a network, and while the server is unreachable. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Null until the first pull has finished, so an empty list can still be loading. */
  lastSyncedAt: Instant | null;
  failure: SyncFailure | null;
  /** True while the device's date differs from the server's. Sync works regardless. */
  isClockWrong: boolean;
  /** The fraction done of each running upload and download, by file key. */
  transferProgress: Readonly<Record<string, number>>;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(
  storedStatus: QueueCounts & Pick<SyncStatus, 'lastSyncedAt'>,
): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    ...storedStatus,
    isOnline: true,
    isSyncing: false,
    failure: null,
    isClockWrong: false,
    transferProgress: {},
  }));
}
