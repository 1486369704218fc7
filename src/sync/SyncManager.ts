import type { ApiClient } from '@/api/ApiClient';
import { ApiError } from '@/api/ApiError';
import { MAX_PUSH_CHANGE_COUNT } from '@/domain/limits';
import type { Services } from '@/platform/services';
import type { RepositoryContext } from '@/repositories/context';
import { hasQueuedChanges } from '@/repositories/replica/queue';
import type { SyncFailure, SyncStatusStore } from '@/store/syncStatusStore';

import type { SyncNotice, SyncOutcome } from './cycle';
import { exchangeChanges } from './exchangeChanges';
import type { FileTransfers } from './files/FileTransfers';
import { getSyncState } from './syncState';

export const EDIT_DEBOUNCE_MS = 500;
export const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** Covers live updates that were lost. */
export const POLL_INTERVAL_MS = 120_000;
/** On a weak signal a full batch could exceed the request timeout at every attempt. */
export const SLOW_BATCH_SIZE = 25;
const FULL_STORAGE_BYTES = 10 * 1024 * 1024;

interface Dependencies {
  services: Pick<Services, 'network' | 'liveUpdates' | 'reporter' | 'files'>;
  context: RepositoryContext;
  api: ApiClient;
  status: SyncStatusStore;
  fileTransfers: FileTransfers;
}

/** Owns every sync trigger, and runs one cycle at a time. */
export class SyncManager {
  private readonly abortController = new AbortController();
  private readonly noticeListeners = new Set<(notice: SyncNotice) => void>();
  private unsubscribers: (() => void)[] = [];
  private disconnectLiveUpdates: (() => void) | undefined;
  private isStarted = false;
  private isConnected = true;
  private failureCount = 0;
  private hasTimedOut = false;
  private lastCycle: Promise<SyncOutcome> = Promise.resolve('synced');
  private waitingCycle: Promise<SyncOutcome> | null = null;
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;
  private nextCycleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: Dependencies) {}

  /** Subscribes to the automatic triggers and starts the first cycle. */
  start(): void {
    const { services, context } = this.dependencies;
    this.isStarted = true;
    this.unsubscribers = [
      services.network.subscribe((isConnected) => this.handleNetworkChange(isConnected)),
      context.transactions.subscribe((tables) => {
        if (tables.has('pendingChange')) this.handleQueueChange();
      }),
    ];
    this.connectLiveUpdates();
    this.requestSync();
  }

  /** Replaces the connection. A socket belongs to the session that it connected with. */
  connectLiveUpdates(): void {
    const { services, api } = this.dependencies;
    this.disconnectLiveUpdates?.();
    this.disconnectLiveUpdates = services.liveUpdates.connect({
      getAccessToken: async () => api.getTokens().accessToken,
      onChange: () => this.requestSync(),
    });
  }

  /** Ends the running cycle. A stopped manager cannot start again. */
  async stop(): Promise<void> {
    this.isStarted = false;
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.disconnectLiveUpdates?.();
    clearTimeout(this.debounceTimer);
    clearTimeout(this.nextCycleTimer);
    this.abortController.abort();
    await this.lastCycle;
  }

  /** Starts a cycle in the background, unless the device has no network. */
  requestSync(): void {
    if (this.isStarted && this.isConnected) void this.runCycle();
  }

  /** The user's "Sync now": tries whatever the network state, and ends every upload's backoff. */
  async syncNow(): Promise<SyncOutcome> {
    this.dependencies.fileTransfers.uploads.clearBackoff();
    const outcome = await this.runCycle();
    this.notify({ type: 'manualSyncFinished', outcome });
    return outcome;
  }

  /**
   * Resolves when a cycle that began after this call has pushed and pulled; uploads continue in the
   * background. Calls during one cycle share the next one. Never rejects.
   */
  runCycle(): Promise<SyncOutcome> {
    this.waitingCycle ??= this.lastCycle.then(() => {
      this.waitingCycle = null;
      return this.executeCycle();
    });
    this.lastCycle = this.waitingCycle;
    return this.waitingCycle;
  }

  /** Returns the unsubscribe function. */
  subscribeToNotices(listener: (notice: SyncNotice) => void): () => void {
    this.noticeListeners.add(listener);
    return () => this.noticeListeners.delete(listener);
  }

  private notify(notice: SyncNotice): void {
    this.noticeListeners.forEach((listener) => listener(notice));
  }

  private handleNetworkChange(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.dependencies.status.setState({ isOnline: isConnected });
    this.requestSync();
  }

  private handleQueueChange(): void {
    // Later edits do not postpone the timer, so continuous editing still syncs.
    this.debounceTimer ??= setTimeout(() => {
      this.debounceTimer = undefined;
      const { context, fileTransfers } = this.dependencies;
      if (hasQueuedChanges(context.database)) this.requestSync();
      // Deleting an unsent photo frees its space without a connection.
      void fileTransfers.removeUnusedFiles();
    }, EDIT_DEBOUNCE_MS);
  }

  private async executeCycle(): Promise<SyncOutcome> {
    const { context, api, status, fileTransfers } = this.dependencies;
    const { signal } = this.abortController;
    if (signal.aborted) return 'stopped';

    status.setState({ isSyncing: true });
    try {
      const notify = (notice: SyncNotice): void => this.notify(notice);
      const batchSize = this.hasTimedOut ? SLOW_BATCH_SIZE : MAX_PUSH_CHANGE_COUNT;
      await exchangeChanges({
        context,
        http: api.http,
        signal,
        batchSize,
        notify,
        removeTemporaryFiles: (projectId) => fileTransfers.removeTemporaryFiles(projectId),
      });
      await fileTransfers.removeUnusedFiles();
      const { lastSyncedAt } = getSyncState(context.database);
      status.setState({ isOnline: true, failure: null, lastSyncedAt });
      this.failureCount = 0;
      this.hasTimedOut = false;
      void fileTransfers.uploads.run();
      return 'synced';
    } catch (error) {
      this.failureCount += 1;
      return signal.aborted ? 'stopped' : await this.handleFailure(error);
    } finally {
      status.setState({ isSyncing: false });
      this.scheduleNextCycle();
    }
  }

  private async handleFailure(error: unknown): Promise<SyncOutcome> {
    const { services, status } = this.dependencies;
    if (error instanceof ApiError && error.code === 'session_expired') return 'stopped';
    if (error instanceof ApiError && error.isOffline) {
      this.hasTimedOut ||= error.code === 'timeout';
      status.setState({ isOnline: false, failure: null });
      return 'offline';
    }
    if (this.failureCount === 1) services.reporter.recordError(error, 'sync.cycle');
    status.setState({ isOnline: this.isConnected, failure: await this.classifyFailure(error) });
    return 'failed';
  }

  private async classifyFailure(error: unknown): Promise<SyncFailure> {
    if (error instanceof ApiError) return 'server';
    return this.dependencies.services.files.getFreeBytes().then(
      (freeBytes) => (freeBytes < FULL_STORAGE_BYTES ? 'storageFull' : 'unknown'),
      () => 'unknown',
    );
  }

  private scheduleNextCycle(): void {
    if (!this.isStarted) return;
    const retryDelay = FIRST_RETRY_DELAY_MS * 2 ** (this.failureCount - 1);
    const delay = this.failureCount ? Math.min(retryDelay, MAX_RETRY_DELAY_MS) : POLL_INTERVAL_MS;
    clearTimeout(this.nextCycleTimer);
    this.nextCycleTimer = setTimeout(() => this.requestSync(), delay);
  }
}
