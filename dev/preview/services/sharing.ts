import type { FileStore } from '@/platform/files';
import type { Sharing } from '@/platform/media';

/** Sharing and opening both download the file. */
export function createSharing(files: FileStore): Sharing {
  async function downloadFile(path: string): Promise<void> {
    const link = document.createElement('a');
    link.href = await files.getUri(path);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
  }
  return { shareFile: downloadFile, openFile: downloadFile };
}
