import { setImmediate } from 'node:timers/promises';

import { MemoryFileStore } from '../../../test/fakes/MemoryFileStore';
import type { PdfRequest } from './messages';
import { PdfRequestQueue } from './PdfRequestQueue';

const PATH = 'plan.pdf';

async function createQueue() {
  const files = new MemoryFileStore();
  await files.writeBytes(PATH, Buffer.from('0123456789'));
  const requests: PdfRequest[] = [];
  const restartWebView = jest.fn();
  const queue = new PdfRequestQueue(
    files,
    (request) => request && requests.push(request),
    restartWebView,
  );
  return { files, requests, restartWebView, queue };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('a request starts only after the previous one has its response', async () => {
  const { queue, requests } = await createQueue();
  void queue.countPages(PATH);
  void queue.readPageText(PATH, 0);
  await setImmediate();
  expect(requests).toHaveLength(1);

  queue.completeRequest(requests[0]!.id, { result: 3 });

  expect(requests[1]?.command).toEqual({ type: 'readPageText', pageIndex: 0 });
});

test('a rendered page is written to its output path', async () => {
  const { queue, requests, files } = await createQueue();
  const size = queue.renderPage(PATH, 0, { longEdge: 4, quality: 1, outputPath: 'page.jpg' });
  await setImmediate();

  queue.completeRequest(requests[0]!.id, { result: { width: 4, height: 3, base64: '/9j/' } });

  expect(await size).toEqual({ width: 4, height: 3 });
  expect(await files.readBytes('page.jpg')).toEqual(Uint8Array.of(0xff, 0xd8, 0xff));
});

test('a range is read as base64', async () => {
  const { queue } = await createQueue();

  expect(atob(await queue.readRange(PATH, 2, 3))).toBe('234');
});

test('an empty file is damaged', async () => {
  const { queue, files } = await createQueue();
  await files.writeBytes(PATH, new Uint8Array());

  await expect(queue.countPages(PATH)).rejects.toMatchObject({ code: 'damaged' });
});

test('a web view that does not answer is restarted', async () => {
  const { queue, restartWebView } = await createQueue();
  void queue.countPages(PATH);
  await setImmediate();

  jest.runOnlyPendingTimers();

  expect(restartWebView).toHaveBeenCalledTimes(1);
});

test('a request that times out twice fails', async () => {
  const { queue } = await createQueue();
  const pageCount = queue.countPages(PATH);
  await setImmediate();

  jest.runAllTimers();

  await expect(pageCount).rejects.toMatchObject({ code: 'renderFailed' });
});
