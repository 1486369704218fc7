import { fromByteArray, toByteArray } from 'base64-js';

import type { FileStore } from '../files';
import { PdfError, type PdfRasterizerHandle, type RenderOptions } from '../pdfRasterizer';
import type { PdfCommand, PdfRequest, PdfResponse, PdfResults, ReadRange } from './messages';

const REQUEST_TIMEOUT_MS = 120_000;
/** The system can end a web view for reasons other than the page, such as a locked screen. */
const MAX_ATTEMPT_COUNT = 2;

interface QueueEntry {
  request: PdfRequest;
  attemptCount: number;
  resolve(response: PdfResponse): void;
}

/** The app's side of the rasterizer. It passes one request at a time to `onRequest`. */
export class PdfRequestQueue implements PdfRasterizerHandle {
  private readonly entries: QueueEntry[] = [];
  private nextId = 1;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly files: FileStore,
    private readonly onRequest: (request: PdfRequest | null) => void,
    private readonly restartWebView: () => void,
  ) {}

  countPages(path: string): Promise<number> {
    return this.sendCommand(path, { type: 'countPages' });
  }

  readPageText(path: string, pageIndex: number): Promise<string[]> {
    return this.sendCommand(path, { type: 'readPageText', pageIndex });
  }

  async renderPage(
    path: string,
    pageIndex: number,
    { outputPath, ...options }: RenderOptions & { outputPath: string },
  ): Promise<{ width: number; height: number }> {
    const command = { type: 'renderPage', pageIndex, ...options } as const;
    const { base64, ...size } = await this.sendCommand(path, command);
    await this.files.writeBytes(outputPath, toByteArray(base64));
    return size;
  }

  readonly readRange: ReadRange = async (path, offset, length) =>
    fromByteArray(await this.files.readBytes(path, { offset, length }));

  /** Ignores the response to a request that has already failed. */
  readonly completeRequest = (requestId: number, response: PdfResponse): void => {
    if (this.entries[0]?.request.id !== requestId) return;
    this.entries.shift()?.resolve(response);
    this.startNextRequest();
  };

  /** Replaces a dead web view. The running request is repeated in the new one, or else fails. */
  recoverWebView(detail: string): void {
    const [entry] = this.entries;
    if (entry && entry.attemptCount >= MAX_ATTEMPT_COUNT) {
      this.entries.shift();
      entry.resolve({ errorCode: 'renderFailed', detail });
    }
    this.restartWebView();
    this.startNextRequest();
  }

  /** Fails every open request. */
  rejectRequests(detail: string): void {
    this.entries.splice(0).forEach(({ resolve }) => resolve({ errorCode: 'renderFailed', detail }));
    this.startNextRequest();
  }

  private async sendCommand<Command extends PdfCommand>(
    path: string,
    command: Command,
  ): Promise<PdfResults[Command['type']]> {
    const byteCount = await this.files.getSize(path);
    if (!byteCount) throw new PdfError('damaged', 'the file is empty or missing');
    const response = await new Promise<PdfResponse>((resolve) => {
      const request = { id: this.nextId++, path, byteCount, command };
      this.entries.push({ request, attemptCount: 0, resolve });
      if (this.entries.length === 1) this.startNextRequest();
    });
    if ('errorCode' in response) throw new PdfError(response.errorCode, response.detail);
    return response.result as PdfResults[Command['type']];
  }

  private startNextRequest(): void {
    clearTimeout(this.timer);
    const [entry] = this.entries;
    this.onRequest(entry?.request ?? null);
    if (!entry) return;
    entry.attemptCount += 1;
    this.timer = setTimeout(
      () => this.recoverWebView(`no response within ${REQUEST_TIMEOUT_MS} ms`),
      REQUEST_TIMEOUT_MS,
    );
  }
}
