import { ApiError } from '@/api/ApiError';
import { runTransaction } from '@/repositories/context';
import {
  getLocalFile,
  listUploads,
  updateLocalFile,
  type LocalFile,
} from '@/repositories/localFiles';

import { uploadFile, type TransferDependencies } from './transfer';

export const MAX_RETRY_COUNT = 5;
export const FIRST_BACKOFF_MS = 2_000;

export interface UploadDependencies extends TransferDependencies {
  /** Resolves to false when the server is unreachable. */
  checkConnection(): Promise<boolean>;
}

function isPermanentFailure(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const isRefusedLocally = error.code === 'file_missing' || error.code === 'file_too_large';
  return isRefusedLocally || error.status === 409 || error.status === 413;
}

/** Uploads the due files one at a time. Backoff runs on timers, so a wrong clock cannot stall it. */
export class UploadQueue {
  private readonly abortController = new AbortController();
  private readonly backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private activeRun: Promise<void> | null = null;

  constructor(private readonly dependencies: UploadDependencies) {}

  /** Resolves when no upload is due or the device is offline. Never rejects. */
  run(): Promise<void> {
    this.activeRun ??= this.uploadDueFiles()
      .catch((error) => this.dependencies.services.reporter.recordError(error, 'sync.upload'))
      .finally(() => (this.activeRun = null));
    return this.activeRun;
  }

  /** Gives failed uploads a new series of attempts. */
  retry(fileKeys: string[]): void {
    const { context } = this.dependencies;
    runTransaction(context, () => {
      for (const fileKey of fileKeys) {
        if (getLocalFile(context.database, fileKey)?.state !== 'failed') continue;
        updateLocalFile(context, fileKey, { state: 'pending', failureCount: 0, errorCode: null });
      }
    });
    void this.run();
  }

  clearBackoff(): void {
    this.backoffTimers.forEach((timer) => clearTimeout(timer));
    this.backoffTimers.clear();
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    await this.activeRun;
    this.clearBackoff();
  }

  private async uploadDueFiles(): Promise<void> {
    for (let file = this.findDueFile(); file; file = this.findDueFile()) {
      try {
        await uploadFile(this.dependencies, file, { signal: this.abortController.signal });
      } catch (error) {
        if (!(await this.isAttemptUsed(error))) return;
        this.recordFailure(file, error);
        continue;
      }
      this.updatePendingFile(file, { state: 'uploaded', errorCode: null });
    }
  }

  private findDueFile(): LocalFile | undefined {
    const { context, status } = this.dependencies;
    if (this.abortController.signal.aborted || !status.getState().isOnline) return undefined;
    return listUploads(context.database).find(
      (file) => file.state === 'pending' && !this.backoffTimers.has(file.fileKey),
    );
  }

  /** Time spent offline or signed out uses no attempts. */
  private async isAttemptUsed(error: unknown): Promise<boolean> {
    if (!(error instanceof ApiError)) return true;
    if (error.code === 'cancelled' || error.code === 'session_expired') return false;
    return !error.isOffline || this.dependencies.checkConnection();
  }

  private recordFailure(file: LocalFile, error: unknown): void {
    const failureCount = file.failureCount + 1;
    const errorCode = error instanceof ApiError ? error.code : 'unknown';
    if (failureCount > MAX_RETRY_COUNT || isPermanentFailure(error)) {
      this.updatePendingFile(file, { state: 'failed', failureCount, errorCode });
      this.dependencies.services.reporter.recordError(error, 'sync.upload');
      return;
    }
    this.updatePendingFile(file, { failureCount, errorCode });
    const timer = setTimeout(
      () => {
        this.backoffTimers.delete(file.fileKey);
        void this.run();
      },
      FIRST_BACKOFF_MS * 2 ** file.failureCount,
    );
    this.backoffTimers.set(file.fileKey, timer);
  }

  /** A purge during the upload may have moved the file to Not sent. */
  private updatePendingFile({ fileKey }: LocalFile, values: Partial<LocalFile>): void {
    const { context } = this.dependencies;
    if (getLocalFile(context.database, fileKey)?.state === 'pending') {
      updateLocalFile(context, fileKey, values);
    }
  }
}
