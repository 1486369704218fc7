import { EXPORT_DIRECTORY } from '@/reports/files/exportFile';
import { runTransaction } from '@/repositories/context';
import {
  addLocalFile,
  deleteLocalFile,
  getLocalFile,
  type FileDescriptor,
} from '@/repositories/localFiles';

import {
  downloadFile,
  getAccountDirectory,
  getDownloadDirectory,
  getFilePath,
  uploadFile,
  type TransferControls,
} from './transfer';
import { FILE_USAGE_TABLES, listUnusedFileKeys } from './unusedFiles';
import { UploadQueue, type UploadDependencies } from './UploadQueue';

type FileReference = Pick<FileDescriptor, 'fileKey' | 'projectId'>;

/** The account's files: where they are on the device, and their uploads and downloads. */
export class FileTransfers {
  readonly uploads: UploadQueue;
  private readonly sharedDownloads = new Map<string, Promise<string>>();
  /** Settles when the downloads that a killed app left behind are gone. */
  private readonly partialDownloadsRemoved: Promise<void>;
  private cleanedRevision = -1;
  private isStopped = false;

  constructor(private readonly dependencies: UploadDependencies) {
    this.uploads = new UploadQueue(dependencies);
    this.partialDownloadsRemoved = dependencies.services.files
      .remove(getDownloadDirectory(dependencies.context))
      .catch((error) => this.reportCleanupError(error));
  }

  /** Returns the `FileStore` directory that holds everything of this account. */
  getAccountDirectory(): string {
    return getAccountDirectory(this.dependencies.context.user.id);
  }

  /** Returns the `FileStore` directory for the files of the project's drafts. */
  getDraftDirectory(projectId: string): string {
    return `${this.getAccountDirectory()}/drafts/${projectId}`;
  }

  /** Returns the `FileStore` path of `fileKey`, whether or not the file is on the device. */
  getPath(fileKey: string): string {
    return getFilePath(this.dependencies.context, fileKey);
  }

  /**
   * Queues the new file at `getPath(file.fileKey)`. Call it in the transaction that creates the
   * record naming the file; the upload begins after the server has accepted that record.
   */
  registerUpload(file: FileDescriptor): void {
    addLocalFile(this.dependencies.context, file, 'waiting');
  }

  retryUploads(fileKeys: string[]): void {
    this.uploads.retry(fileKeys);
  }

  /** Uploads the file at `getPath(file.fileKey)` outside the queue. Create its record afterwards. */
  async uploadNow(file: FileDescriptor, controls: TransferControls = {}): Promise<void> {
    await uploadFile(this.dependencies, file, controls);
    addLocalFile(this.dependencies.context, file, 'uploaded');
  }

  /**
   * Resolves to the file's path, after downloading it if the device lacks it. Rejects with
   * `ApiError`; status 404 means that the device that made the file has not uploaded it yet.
   */
  ensureLocalFile(file: FileReference, controls?: TransferControls): Promise<string> {
    // One caller's cancellation must not end another's download.
    if (controls) return this.downloadIfMissing(file, controls);
    const download =
      this.sharedDownloads.get(file.fileKey) ??
      this.downloadIfMissing(file, {}).finally(() => this.sharedDownloads.delete(file.fileKey));
    this.sharedDownloads.set(file.fileKey, download);
    return download;
  }

  /** Never rejects. */
  removeUnusedFiles(): Promise<void> {
    return this.deleteUnusedFiles().catch((error) => this.reportCleanupError(error));
  }

  /** Removes the project's draft files and the latest export of any project. Never rejects. */
  async removeTemporaryFiles(projectId: string): Promise<void> {
    const { files } = this.dependencies.services;
    for (const directory of [this.getDraftDirectory(projectId), EXPORT_DIRECTORY]) {
      await files.remove(directory).catch((error) => this.reportCleanupError(error));
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.uploads.stop();
  }

  private reportCleanupError(error: unknown): void {
    this.dependencies.services.reporter.recordError(error, 'sync.cleanup');
  }

  private async deleteUnusedFiles(): Promise<void> {
    const { context, services } = this.dependencies;
    if (context.transactions.getRevision(FILE_USAGE_TABLES) === this.cleanedRevision) return;
    const fileKeys = listUnusedFileKeys(context.database);
    runTransaction(context, () => fileKeys.forEach((fileKey) => deleteLocalFile(context, fileKey)));
    this.cleanedRevision = context.transactions.getRevision(FILE_USAGE_TABLES);
    for (const fileKey of fileKeys) await services.files.remove(this.getPath(fileKey));
  }

  private async downloadIfMissing(
    { fileKey, projectId }: FileReference,
    controls: TransferControls,
  ): Promise<string> {
    const { context, services } = this.dependencies;
    const path = this.getPath(fileKey);
    if ((await services.files.getSize(path)) === null) {
      await this.partialDownloadsRemoved;
      await downloadFile(this.dependencies, fileKey, controls);
    }
    if (!this.isStopped && !getLocalFile(context.database, fileKey)) {
      const file = { fileKey, projectId, fileName: fileKey, mime: 'application/octet-stream' };
      addLocalFile(context, file, 'uploaded');
    }
    return path;
  }
}
