import type { Account } from '@/hooks/useAccount';
import type { FileStore } from '@/platform/files';
import { runTransaction } from '@/repositories/records';

interface NewFile {
  fileKey: string;
  fileName: string;
  mime: string;
  /** The file to store. It is left in place, so that a failed batch can be repeated. */
  uri: string;
}

/** New files that are stored and queued for upload together with their records, or not at all. */
export class FileBatch {
  private readonly newFiles: NewFile[] = [];

  constructor(
    private readonly account: Pick<Account, 'context' | 'fileTransfers'>,
    private readonly files: FileStore,
    private readonly projectId: string,
  ) {}

  /** Returns the file's key. */
  addFile(uri: string, fileName: string, mime = 'image/jpeg'): string {
    const fileKey = this.account.context.createId();
    this.newFiles.push({ fileKey, fileName, mime, uri });
    return fileKey;
  }

  async commit(writeRecords: () => void): Promise<void> {
    const { context, fileTransfers } = this.account;
    try {
      for (const { uri, fileKey } of this.newFiles) {
        await this.files.copyFromUri(uri, fileTransfers.getPath(fileKey));
      }
      runTransaction(context, () => {
        for (const { fileKey, fileName, mime } of this.newFiles) {
          fileTransfers.registerUpload({ fileKey, fileName, mime, projectId: this.projectId });
        }
        writeRecords();
      });
    } catch (error) {
      for (const { fileKey } of this.newFiles) {
        await this.files.remove(fileTransfers.getPath(fileKey));
      }
      throw error;
    }
  }
}
