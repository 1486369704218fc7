import BlobUtil from 'react-native-blob-util';

import type { UploadOptions } from '../files';
import { createParentDirectory, getDocumentFile } from './documentPaths';
import { fileTransport } from './fileTransport';

jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  config: jest.fn(),
  wrap: (path: string) => `wrapped:${path}`,
}));

/** Makes the next request return a task that the test settles. */
function stubTask() {
  let resolveTask: (response: object) => void;
  let rejectTask: (error: Error) => void;
  const promise = new Promise((resolve, reject) => {
    resolveTask = resolve;
    rejectTask = reject;
  });
  const registerListener = jest.fn((_listener: (sent: number, total: number) => void) => promise);
  Object.assign(promise, {
    progress: registerListener,
    uploadProgress: registerListener,
    cancel: () => rejectTask(new Error('canceled')),
  });
  const fetch = jest
    .mocked(BlobUtil.fetch)
    .mockReset()
    .mockReturnValue(promise as ReturnType<typeof BlobUtil.fetch>);
  jest.mocked(BlobUtil.config).mockReturnValue(BlobUtil);
  return {
    getForm: () => fetch.mock.lastCall?.[3],
    respond: (status: number, body = '') =>
      resolveTask({ info: () => ({ status }), text: () => body }),
    reportProgress: (sent: number, total: number) =>
      registerListener.mock.lastCall?.[0](sent, total),
  };
}

function buildOptions(overrides: Partial<UploadOptions> = {}): UploadOptions {
  return {
    url: 'https://api.sekimap.test/files',
    accessToken: 'token',
    path: 'files/a',
    fileName: '平面図.pdf',
    mime: 'application/pdf',
    fields: { fileKey: 'key' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

function writeDownloadedFile(path: string, byteCount: number): void {
  const file = getDocumentFile(path);
  createParentDirectory(file);
  file.write(new Uint8Array(byteCount));
}

test('upload sends the fields before the file', () => {
  const task = stubTask();

  void fileTransport.upload(buildOptions());

  expect(task.getForm()).toEqual([
    { name: 'fileKey', data: 'key' },
    {
      name: 'file',
      filename: '平面図.pdf',
      type: 'application/pdf',
      data: 'wrapped:/mock/document/files/a',
    },
  ]);
});

test('upload escapes quotes and line breaks in the file name', () => {
  const task = stubTask();

  void fileTransport.upload(buildOptions({ fileName: 'a"\r\nb.pdf' }));

  expect(task.getForm()[1].filename).toBe('a%22%0D%0Ab.pdf');
});

test('an error status resolves with its body', async () => {
  stubTask().respond(413, '{"error":{}}');

  expect(await fileTransport.upload(buildOptions())).toEqual({ status: 413, body: '{"error":{}}' });
});

test('download writes to the document directory', async () => {
  stubTask().respond(200);

  await fileTransport.download(buildOptions());

  expect(BlobUtil.config).toHaveBeenLastCalledWith({ path: '/mock/document/files/a' });
});

test('download resolves when the file holds every received byte', async () => {
  const task = stubTask();
  const transfer = fileTransport.download(buildOptions({ path: 'files/complete' }));
  writeDownloadedFile('files/complete', 200);

  task.reportProgress(200, 200);
  task.respond(200);

  expect(await transfer).toEqual({ status: 200, body: '' });
});

test('download rejects when a full disk truncates the file', async () => {
  const task = stubTask();
  const transfer = fileTransport.download(buildOptions({ path: 'files/truncated' }));
  writeDownloadedFile('files/truncated', 150);

  task.reportProgress(200, 200);
  task.respond(200);

  await expect(transfer).rejects.toThrow('Wrote 150 of 200 received bytes');
});

test('progress is a fraction of the total', () => {
  const task = stubTask();
  const options = buildOptions();
  void fileTransport.download(options);

  task.reportProgress(50, 200);

  expect(options.onProgress).toHaveBeenCalledWith(0.25);
});

test('aborting cancels the running transfer', async () => {
  stubTask();
  const controller = new AbortController();
  const transfer = fileTransport.upload(buildOptions({ signal: controller.signal }));

  controller.abort();

  await expect(transfer).rejects.toThrow('canceled');
});
