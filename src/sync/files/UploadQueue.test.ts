import type { Photo } from '@/domain/entities';
import { MAX_FILE_BYTES } from '@/domain/limits';
import type { UploadOptions } from '@/platform/files';
import { getLocalFile, type LocalFile } from '@/repositories/localFiles';

import {
  answerWithError,
  createSyncFixture,
  type SyncFixture,
} from '../../../test/sync/createSyncFixture';
import { STALL_TIMEOUT_MS } from './transfer';
import { FIRST_BACKOFF_MS, MAX_RETRY_COUNT, OUTAGE_RETRY_INTERVAL_MS } from './UploadQueue';

const TOTAL_BACKOFF_MS = FIRST_BACKOFF_MS * (2 ** MAX_RETRY_COUNT - 1);

let fixture: SyncFixture;
let photo: Photo;

beforeEach(async () => {
  fixture = await createSyncFixture();
  photo = await fixture.device.takePhoto(fixture.part);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

function getPhotoFile(): LocalFile | undefined {
  return getLocalFile(fixture.device.database, photo.fileKey);
}

function listUploadBodies(): object[] {
  const bodies = fixture.device.requests.map(
    ({ body }) => body as { fileKey?: string } | undefined,
  );
  return bodies.flatMap((body) => (body?.fileKey === photo.fileKey ? body : []));
}

/** Makes the next upload wait for its abort signal, and returns its options. */
async function startHangingUpload(): Promise<UploadOptions> {
  const upload = jest
    .spyOn(fixture.device.services.fileTransport, 'upload')
    .mockImplementationOnce(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  await fixture.device.runtime.sync.runCycle();
  await jest.advanceTimersByTimeAsync(0);
  return upload.mock.calls[0]![0];
}

test('a photo is uploaded after its record, with its SHA-256', async () => {
  const { device } = fixture;
  const sha256 = await device.services.files.computeSha256(
    device.runtime.fileTransfers.getPath(photo.fileKey),
  );

  await device.sync();

  expect(device.requests.map(({ path }) => path)).toEqual([
    '/sync/push',
    '/sync/pull',
    '/files',
    '/files',
  ]);
  expect(listUploadBodies()).toMatchObject([{ sha256 }]);
  expect(device.status.pendingCount).toBe(0);
});

test('an upload keeps the Japanese name of its file', async () => {
  expect((await startHangingUpload()).fileName).toBe('写真.jpg');
});

test('records do not wait for a running upload', async () => {
  const { device, office, part } = fixture;
  await startHangingUpload();

  device.edit('part', part.id, { notes: 'meanwhile' });
  await device.runtime.sync.runCycle();

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'meanwhile' });
});

test('an upload that is cut halfway stays pending', async () => {
  fixture.device.intercept('/files', () => Promise.reject(new Error('Connection reset')));

  await fixture.device.sync();

  expect(getPhotoFile()?.state).toBe('pending');
  expect(fixture.device.status.pendingCount).toBe(1);
});

test('a 200 that does not confirm the file does not count', async () => {
  fixture.device.intercept('/files', () => ({ status: 200, body: 'Welcome to the hotel network' }));

  await fixture.device.sync();

  expect(getPhotoFile()?.state).toBe('pending');
});

test('an upload fails after five retries with growing delays', async () => {
  fixture.device.intercept('/files', answerWithError(500, 'internal_error'));
  await fixture.device.sync();

  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS - 1);
  expect(getPhotoFile()?.state).toBe('pending');
  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

  expect(getPhotoFile()?.state).toBe('failed');
  expect(listUploadBodies()).toHaveLength(1 + MAX_RETRY_COUNT);
});

test('a manual retry uploads a failed photo', async () => {
  const { device } = fixture;
  const repairServer = device.intercept('/files', answerWithError(500, 'internal_error'));
  await device.sync();
  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);
  repairServer();

  device.runtime.fileTransfers.retryUploads([photo.fileKey]);
  await jest.advanceTimersByTimeAsync(0);

  expect(getPhotoFile()?.state).toBe('uploaded');
});

test.each([
  ['a full volume', answerWithError(507, 'storage_full')],
  ['a stopped server behind a proxy', () => ({ status: 502, body: 'Bad Gateway' })],
])('an upload that failed on %s resumes when the server recovers', async (_name, interceptor) => {
  const { device } = fixture;
  const repairServer = device.intercept('/files', interceptor);
  await device.sync();
  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS * 2);
  expect(getPhotoFile()?.state).toBe('failed');

  repairServer();
  await jest.advanceTimersByTimeAsync(OUTAGE_RETRY_INTERVAL_MS);

  expect(device.status.pendingCount).toBe(0);
});

test('during an outage, one failed upload is tried in each interval', async () => {
  const { device } = fixture;
  device.intercept('/files', answerWithError(507, 'storage_full'));
  await device.sync();
  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS * 2);
  device.requests.length = 0;

  await jest.advanceTimersByTimeAsync(OUTAGE_RETRY_INTERVAL_MS * 3);

  expect(device.countRequests('/files')).toBe(3);
});

test('time spent offline uses no attempts', async () => {
  const { device } = fixture;
  device.interceptOnce('/files', () => {
    device.services.network.isConnected = false;
    throw new Error('The signal was lost');
  });

  await device.sync();
  await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS * 10);

  expect(getPhotoFile()).toMatchObject({ state: 'pending', failureCount: 0 });
});

test('an upload times out 30 s after its last progress', async () => {
  const { signal, onProgress } = await startHangingUpload();
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  onProgress(0.5);

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  expect(signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);

  expect(getPhotoFile()).toMatchObject({ failureCount: 1, errorCode: 'timeout' });
});

test('the progress of an upload is published', async () => {
  (await startHangingUpload()).onProgress(0.4);

  expect(fixture.device.status.transferProgress).toEqual({ [photo.fileKey]: 0.4 });
});

test('an upload renews an expired token', async () => {
  const { device, fakeApi } = fixture;
  device.interceptOnce('/files', (_request, respond) => {
    fakeApi.sessions.expireTokens('access');
    return respond();
  });

  await device.sync();

  expect(getPhotoFile()).toMatchObject({ state: 'uploaded', failureCount: 0 });
});

test('a file above the limit fails without being sent', async () => {
  const { device } = fixture;
  await device.services.files.writeBytes(
    device.runtime.fileTransfers.getPath(photo.fileKey),
    new Uint8Array(MAX_FILE_BYTES + 1),
  );

  await device.sync();

  expect(getPhotoFile()).toMatchObject({ state: 'failed', errorCode: 'file_too_large' });
  expect(listUploadBodies()).toEqual([]);
});
