import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type ApiClient, type TokenListeners } from '@/api/ApiClient';
import type { Session } from '@/api/auth';
import { isEqualValue } from '@/domain/changes';
import type { User } from '@/domain/entities';
import type { DatabaseConnection, Services } from '@/platform/services';
import { createRepositoryContext, type RepositoryContext } from '@/repositories/context';
import { getUser, storeUser } from '@/repositories/directory';
import { getQueueCounts, PENDING_TABLES } from '@/repositories/pendingCounts';
import { createSyncStatusStore, type SyncStatusStore } from '@/store/syncStatusStore';

import { watchClock } from './clockCheck';
import { FileTransfers } from './files/FileTransfers';
import { SyncManager } from './SyncManager';
import { getSyncState } from './syncState';

export type AccountServices = Pick<
  Services,
  | 'apiUrl'
  | 'httpAdapter'
  | 'files'
  | 'fileTransport'
  | 'network'
  | 'liveUpdates'
  | 'clock'
  | 'reporter'
  | 'createId'
>;

/** Everything that belongs to one signed-in account. */
export interface AccountRuntime {
  context: RepositoryContext;
  api: ApiClient;
  sync: SyncManager;
  fileTransfers: FileTransfers;
  status: SyncStatusStore;
  userStore: StoreApi<User>;
  /** Stops sync and closes the database. */
  close(): Promise<void>;
}

/** `connection` must be migrated. No cycle runs by itself until `sync.start()`. */
export function createAccountRuntime(
  services: AccountServices,
  connection: DatabaseConnection,
  session: Session,
  listeners: TokenListeners,
): AccountRuntime {
  const { database } = connection;
  const { clock, createId } = services;
  const context = createRepositoryContext({ database, user: session.user, clock, createId });
  const api = createApiClient(services, session, listeners);

  // The stored row is newer than a cached session, which is written only with its tokens.
  if (!getUser(database, session.user.id)) storeUser(context, session.user);
  const readUser = (): User => {
    const user = getUser(database, session.user.id) ?? session.user;
    // A partner's pull carries no e-mail address.
    return { ...user, email: user.email ?? session.user.email };
  };
  const userStore = createStore<User>(readUser);
  const status = createSyncStatusStore({
    ...getQueueCounts(database),
    lastSyncedAt: getSyncState(database).lastSyncedAt ?? null,
  });

  watchClock(api.http, clock, status);

  context.transactions.subscribe((tables) => {
    if (PENDING_TABLES.some((table) => tables.has(table)))
      status.setState(getQueueCounts(database));
    const user = tables.has('user') ? readUser() : undefined;
    if (user && !isEqualValue(user, userStore.getState())) userStore.setState(user);
  });

  const fileTransfers: FileTransfers = new FileTransfers({
    services,
    context,
    api,
    status,
    checkConnection: async () => (await sync.runCycle()) !== 'offline',
  });
  const sync = new SyncManager({ services, context, api, status, fileTransfers });

  return {
    context,
    api,
    sync,
    fileTransfers,
    status,
    userStore,
    async close() {
      await Promise.all([sync.stop(), fileTransfers.stop()]);
      await connection.close();
    },
  };
}
