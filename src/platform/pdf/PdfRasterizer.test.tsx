import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { fakePdfWebView } from '../../../test/fakes/fakePdfWebView';
import { MemoryFileStore } from '../../../test/fakes/MemoryFileStore';
import type { PdfRasterizerHandle } from '../pdfRasterizer';
import { PdfRasterizer } from './PdfRasterizer';

jest.mock(
  './PdfWebView',
  () => jest.requireActual('../../../test/fakes/fakePdfWebView').FakePdfWebView,
);

const PATH = 'plan.pdf';

/** Requests the text of `pageCount` pages. The promise holds the outcome of each. */
async function requestPages(pageCount: number) {
  const files = new MemoryFileStore();
  await files.writeBytes(PATH, Buffer.from('%PDF'));
  const rasterizer = createRef<PdfRasterizerHandle>();
  render(<PdfRasterizer ref={rasterizer} files={files} />);
  const outcomes = Promise.allSettled(
    Array.from({ length: pageCount }, (_, index) => rasterizer.current!.readPageText(PATH, index)),
  );
  await act(async () => undefined);
  return { outcomes };
}

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'] as const)(
  'after %s the request is repeated in a new web view',
  async (event) => {
    const { outcomes } = await requestPages(1);

    act(() => fakePdfWebView.endProcess(event));
    act(() => fakePdfWebView.respond(['1F plan']));

    expect(await outcomes).toEqual([{ status: 'fulfilled', value: ['1F plan'] }]);
  },
);

test('a page that ends two web views fails, and the next page is read', async () => {
  const { outcomes } = await requestPages(2);

  act(() => fakePdfWebView.endProcess('onRenderProcessGone'));
  act(() => fakePdfWebView.endProcess('onRenderProcessGone'));
  act(() => fakePdfWebView.respond(['2F plan']));

  expect(await outcomes).toMatchObject([
    { reason: { code: 'renderFailed' } },
    { value: ['2F plan'] },
  ]);
});

test('unmounting fails the open requests', async () => {
  const { outcomes } = await requestPages(1);

  screen.unmount();

  expect(await outcomes).toMatchObject([{ reason: { code: 'renderFailed' } }]);
});
