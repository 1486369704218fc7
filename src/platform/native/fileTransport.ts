import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';

import type { FileTransport, TransferOptions } from '../files';
import { createParentDirectory, getAbsolutePath, getDocumentFile } from './documentPaths';

type Task = StatefulPromise<FetchBlobResponse>;

async function runTask(signal: AbortSignal, startTask: () => Task): Promise<FetchBlobResponse> {
  if (signal.aborted) throw new Error('The transfer was aborted before it started');
  const task = startTask();
  const cancelTask = (): void => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

function createProgressListener({ onProgress }: TransferOptions) {
  // `totalBytes` is -1 for a response without Content-Length.
  return (transferredBytes: number, totalBytes: number): void =>
    onProgress(totalBytes > 0 ? transferredBytes / totalBytes : 0);
}

/** The library writes the name into a quoted header value without escaping it. */
function escapeFileName(fileName: string): string {
  return fileName.replace(/["\\\r\n]/g, encodeURIComponent);
}

export const fileTransport: FileTransport = {
  async upload(options) {
    const headers = {
      Authorization: `Bearer ${options.accessToken}`,
      'Content-Type': 'multipart/form-data',
    };
    const form = [
      ...Object.entries(options.fields).map(([name, data]) => ({ name, data })),
      {
        name: 'file',
        filename: escapeFileName(options.fileName),
        type: options.mime,
        data: BlobUtil.wrap(getAbsolutePath(options.path)),
      },
    ];
    const response = await runTask(options.signal, () =>
      BlobUtil.fetch('POST', options.url, headers, form).uploadProgress(
        createProgressListener(options),
      ),
    );
    return { status: response.info().status, body: await response.text() };
  },

  async download(options) {
    const file = getDocumentFile(options.path);
    createParentDirectory(file);
    const reportProgress = createProgressListener(options);
    let receivedBytes = 0;
    const response = await runTask(options.signal, () =>
      BlobUtil.config({ path: getAbsolutePath(options.path) })
        .fetch('GET', options.url, { Authorization: `Bearer ${options.accessToken}` })
        .progress((transferredBytes, totalBytes) => {
          receivedBytes = transferredBytes;
          reportProgress(transferredBytes, totalBytes);
        }),
    );
    // On iOS the library ignores write errors, so a full disk leaves a truncated file.
    if (file.size < receivedBytes) {
      throw new Error(`Wrote ${file.size} of ${receivedBytes} received bytes`);
    }
    return { status: response.info().status, body: '' };
  },
};
