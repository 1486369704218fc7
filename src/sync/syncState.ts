import type { Database } from '@/db/database';
import type { Instant } from '@/domain/entities';
import type { RepositoryContext } from '@/repositories/context';
import { getLocalValue, setLocalValue } from '@/repositories/localValues';

interface SyncState {
  cursor?: string;
  lastSyncedAt?: Instant;
  /** True from a 410 until the device has pulled everything again. */
  isRecovering?: boolean;
}

const STATE_KEY = 'state';

export function getSyncState(database: Database): SyncState {
  return getLocalValue<SyncState>(database, 'syncState', STATE_KEY) ?? {};
}

export function updateSyncState(context: RepositoryContext, values: SyncState): void {
  setLocalValue(context, 'syncState', STATE_KEY, { ...getSyncState(context.database), ...values });
}
