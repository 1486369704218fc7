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
export const OUTAGE_RETRY_INTERVAL_MS = 10 * 60_000;

/** Failures that end without the user, so a failed upload is still tried from time to time. */
const OUTAGE_CODES: (string | null)[] = ['unavailable', 'storage_full'];
const GATEWAY_STATUSES: (number | null)[] = [502, 503, 504];
/** The key of the one backoff timer that the uploads of an outage share. */
const OUTAGE_TIMER_KEY = 'outage';

export interface UploadDependencies extends TransferDependencies {
  /** Resolves to false when the server is unreachable. */
  checkConnection(): Promise<boolean>;
}

function isPermanentFailure(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const isRefusedLocally = error.code === 'file_missing' || error.code === 'file_too_large';
  return isRefusedLocally || error.status === 409 || error.status === 413;
}

function getErrorCode(error: unknown): string {
  if (!(error instanceof ApiError)) return 'unknown';
  // A proxy in front of a stopped server answers without an error code.
  return GATEWAY_STATUSES.includes(error.status) ? 'unavailable' : error.code;
}

function isFailedByOutage({ state, errorCode }: LocalFile): boolean {
  return state === 'failed' && OUTAGE_CODES.includes(errorCode);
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
      this.updateUpload(file, { state: 'uploaded', errorCode: null });
    }
  }

  private findDueFile(): LocalFile | undefined {
    const { context, status } = this.dependencies;
    if (this.abortController.signal.aborted || !status.getState().isOnline) return undefined;
    const files = listUploads(context.database);
    const pendingFile = files.find(
      (file) => file.state === 'pending' && !this.backoffTimers.has(file.fileKey),
    );
    if (pendingFile || this.backoffTimers.has(OUTAGE_TIMER_KEY)) return pendingFile;
    return files.find(isFailedByOutage);
  }

  /** Time spent offline or signed out uses no attempts. */
  private async isAttemptUsed(error: unknown): Promise<boolean> {
    if (!(error instanceof ApiError)) return true;
    if (error.code === 'cancelled' || error.code === 'session_expired') return false;
    return !error.isOffline || this.dependencies.checkConnection();
  }

  private recordFailure(file: LocalFile, error: unknown): void {
    const failureCount = file.failureCount + 1;
    const errorCode = getErrorCode(error);
    if (failureCount > MAX_RETRY_COUNT || isPermanentFailure(error)) {
      this.updateUpload(file, { state: 'failed', failureCount, errorCode });
      if (file.state === 'pending')
        this.dependencies.services.reporter.recordError(error, 'sync.upload');
      if (OUTAGE_CODES.includes(errorCode))
        this.startBackoff(OUTAGE_TIMER_KEY, OUTAGE_RETRY_INTERVAL_MS);
      return;
    }
    this.updateUpload(file, { failureCount, errorCode });
    this.startBackoff(file.fileKey, FIRST_BACKOFF_MS * 2 ** file.failureCount);
  }

  private startBackoff(timerKey: string, delayMs: number): void {
    clearTimeout(this.backoffTimers.get(timerKey));
    const timer = setTimeout(() => {
      this.backoffTimers.delete(timerKey);
      void this.run();
    }, delayMs);
    this.backoffTimers.set(timerKey, timer);
  }

  /** A purge during the upload may have moved the file to Not sent. */
  private updateUpload({ fileKey }: LocalFile, values: Partial<LocalFile>): void {
    const { context } = this.dependencies;
    const state = getLocalFile(context.database, fileKey)?.state;
    if (state === 'pending' || state === 'failed') updateLocalFile(context, fileKey, values);
  }
}
