import { sql } from 'drizzle-orm';

import { ApiError } from '@/api/ApiError';
import { createRecord, deleteRecord } from '@/repositories/records';

import { buildFields } from '../../test/factories';
import {
  answerWithError,
  createSyncFixture,
  type SyncFixture,
} from '../../test/sync/createSyncFixture';
import {
  EDIT_DEBOUNCE_MS,
  FIRST_RETRY_DELAY_MS,
  POLL_INTERVAL_MS,
  SLOW_BATCH_SIZE,
} from './SyncManager';

let fixture: SyncFixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

async function startSync(): Promise<void> {
  fixture.device.runtime.sync.start();
  await jest.advanceTimersByTimeAsync(0);
  fixture.device.requests.length = 0;
}

test('edits in quick succession leave in one push', async () => {
  const { device, part, otherPart } = fixture;
  await startSync();

  device.edit('part', part.id, { notes: 'a' });
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS / 2);
  device.edit('part', otherPart.id, { notes: 'b' });
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS * 4);

  expect(device.requests.map(({ path }) => path)).toEqual(['/sync/push', '/sync/pull']);
  expect(device.status.pendingCount).toBe(0);
});

test('the queue of an app that started in airplane mode drains on reconnect', async () => {
  const { device, part } = fixture;
  device.services.network.setConnected(false);
  device.edit('part', part.id, { notes: 'offline' });
  await startSync();
  expect(device.status).toMatchObject({ isOnline: false, pendingCount: 1 });

  device.services.network.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(device.status).toMatchObject({ isOnline: true, pendingCount: 0 });
});

test('a timer retries after one 503', async () => {
  const { device, part } = fixture;
  device.edit('part', part.id, { notes: 'retried' });
  device.interceptOnce('/sync/push', answerWithError(503, 'unavailable'));
  await startSync();
  expect(device.status).toMatchObject({ failure: 'server', pendingCount: 1 });

  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(device.status).toMatchObject({ failure: null, pendingCount: 0 });
});

test('a live update starts a pull', async () => {
  const { device, office, part } = fixture;
  await startSync();
  await office.updateRecord('part', part.id, { notes: 'live' });

  device.services.liveUpdates.emitChange();
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getRecord('part', part.id).notes).toBe('live');
});

test('an edit arrives without a live update too', async () => {
  const { device, office, part } = fixture;
  await startSync();
  await office.updateRecord('part', part.id, { notes: 'polled' });

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(device.getRecord('part', part.id).notes).toBe('polled');
});

test('triggers during a cycle share one following cycle', async () => {
  const { device } = fixture;
  await startSync();
  device.intercept('/sync/pull', async (_request, respond) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return respond();
  });
  device.runtime.sync.requestSync();
  await jest.advanceTimersByTimeAsync(10);

  [1, 2, 3].forEach(() => device.services.liveUpdates.emitChange());
  await jest.advanceTimersByTimeAsync(10);
  expect(device.requests).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(device.requests).toHaveLength(2);
});

test('an unreachable server shows as offline and is not reported', async () => {
  const { device } = fixture;
  device.intercept('/sync/pull', () => Promise.reject(new Error('Connection refused')));

  expect(await device.runtime.sync.syncNow()).toBe('offline');

  expect(device.status.isOnline).toBe(false);
  expect(device.services.reporter.recordError).not.toHaveBeenCalled();
});

test('a full device says so, and sync recovers when space is freed', async () => {
  const { device, office, part } = fixture;
  await office.updateRecord('part', part.id, { notes: '石'.repeat(10_000) });
  device.database.run(sql`pragma max_page_count = 1`);
  device.services.files.freeBytes = 0;
  await startSync();
  expect(device.status.failure).toBe('storageFull');

  device.database.run(sql`pragma max_page_count = 100000`);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(device.getRecord('part', part.id).notes).toHaveLength(10_000);
});

test('edits keep their order when the clock jumps back a year', async () => {
  const { device, office, part } = fixture;
  device.edit('part', part.id, { notes: 'earlier' });
  device.interceptOnce('/sync/push', answerWithError(503, 'unavailable'));
  await device.sync();

  device.services.clock.advance(-365 * 24 * 60 * 60 * 1000);
  device.edit('part', part.id, { notes: 'later' });
  await device.sync();

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'later' });
});

test('a failure that repeats is reported once', async () => {
  const { device } = fixture;
  device.intercept('/sync/pull', answerWithError(500, 'internal_error'));

  await device.sync();
  await device.sync();

  expect(device.services.reporter.recordError.mock.calls).toEqual([
    [expect.objectContaining({ code: 'internal_error' }), 'sync.cycle'],
  ]);
});

test('batches are small after a timeout', async () => {
  const { device } = fixture;
  for (let index = 0; index <= SLOW_BATCH_SIZE; index += 1) {
    createRecord(device.context, 'client', buildFields('client'));
  }
  jest.spyOn(device.runtime.api.http, 'post').mockRejectedValueOnce(new ApiError('timeout'));
  await device.sync();

  await device.sync();

  expect(device.listPushedBatches().map((batch) => batch.length)).toEqual([SLOW_BATCH_SIZE, 1]);
});

test('deleting an unsent photo frees its space offline', async () => {
  const { device, part } = fixture;
  device.services.network.setConnected(false);
  await startSync();

  deleteRecord(device.context, 'photo', await device.takePhoto(part));
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);

  expect(device.services.files.listPaths()).toEqual([]);
});

test('a stopped manager sends nothing', async () => {
  const { device, part } = fixture;
  await startSync();
  device.edit('part', part.id, { notes: 'unsent' });

  await device.runtime.sync.stop();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(device.requests).toEqual([]);
});
