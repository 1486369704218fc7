/** The web view's side of the rasterizer. It needs a DOM. */
import { toByteArray } from 'base64-js';
import type { PDFDocumentLoadingTask, PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.min.mjs';
// A file:// page cannot start a worker. This import makes pdf.js run it on the page's own thread.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

import type { PdfErrorCode, RenderOptions } from '../pdfRasterizer';
import type { PdfRequest, PdfResponse, PdfResults, ReadRange } from './messages';
import { joinTextRuns, type TextRun } from './textLines';

const RANGE_CHUNK_BYTES = 256 * 1024;
const MAX_MESSAGE_BYTES = 1024 * 1024;
const MAX_TEXT_LINE_COUNT = 2000;
const DATA_URL = `${process.env.EXPO_BASE_URL || '/'}pdfjs/`;

const ERROR_CODES: Record<string, PdfErrorCode> = {
  PasswordException: 'passwordProtected',
  InvalidPDFException: 'damaged',
  UnknownErrorException: 'damaged',
};

interface OpenDocument {
  path: string;
  task: PDFDocumentLoadingTask;
  /** Rejects when a read fails, which pdf.js would otherwise wait for indefinitely. */
  readFailure: Promise<never>;
}

export class PdfRenderer {
  private openDocument?: OpenDocument;

  constructor(private readonly readRange: ReadRange) {}

  async handleRequest(request: PdfRequest): Promise<PdfResponse> {
    try {
      if (this.openDocument?.path !== request.path) await this.closeDocument();
      this.openDocument ??= this.loadDocument(request);
      const { task, readFailure } = this.openDocument;
      const result = task.promise.then((pdf) => runCommand(pdf, request));
      return { result: await Promise.race([result, readFailure]) };
    } catch (error) {
      await this.closeDocument();
      // Only the name is reported, because a message can quote the document.
      const { name } = error as Error;
      return { errorCode: ERROR_CODES[name] ?? 'renderFailed', detail: name };
    }
  }

  async closeDocument(): Promise<void> {
    const task = this.openDocument?.task;
    this.openDocument = undefined;
    await task?.destroy();
  }

  private loadDocument({ path, byteCount }: PdfRequest): OpenDocument {
    const range = new pdfjs.PDFDataRangeTransport(byteCount, null);
    const readFailure = new Promise<never>((_resolve, reject) => {
      range.requestDataRange = (begin, end) => {
        this.readBytes(path, begin, end)
          .then((bytes) => range.onDataRange(begin, bytes))
          .catch(reject);
      };
    });
    const task = pdfjs.getDocument({
      range,
      rangeChunkSize: RANGE_CHUNK_BYTES,
      disableAutoFetch: true,
      disableStream: true,
      isEvalSupported: false,
      // Android's web view would use Chromium's decoder, which retains about 80 MiB a scanned page.
      isImageDecoderSupported: false,
      useWorkerFetch: false,
      cMapUrl: `${DATA_URL}cmaps/`,
      standardFontDataUrl: `${DATA_URL}standard_fonts/`,
      wasmUrl: `${DATA_URL}wasm/`,
    });
    return { path, task, readFailure };
  }

  /** pdf.js requests a scanned image as one range, which crosses the bridge in small messages. */
  private async readBytes(path: string, begin: number, end: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_MESSAGE_BYTES) {
      const length = Math.min(MAX_MESSAGE_BYTES, end - offset);
      bytes.set(toByteArray(await this.readRange(path, offset, length)), offset - begin);
    }
    return bytes;
  }
}

async function runCommand(
  pdf: PDFDocumentProxy,
  { command }: PdfRequest,
): Promise<PdfResults[keyof PdfResults]> {
  if (command.type === 'countPages') return pdf.numPages;
  const page = await pdf.getPage(command.pageIndex + 1);
  const result = await (command.type === 'renderPage' ? renderPage(page, command) : readText(page));
  // `page.cleanup` would leave the fonts and images that pdf.js caches for the whole document.
  await pdf.cleanup();
  return result;
}

async function readText(page: PDFPageProxy): Promise<string[]> {
  // `getTextContent` iterates a stream with `for await`, which the web view of iOS does not support.
  const reader = page.streamTextContent().getReader();
  const runs: TextRun[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    runs.push(...chunk.value.items);
  }
  return joinTextRuns(runs).slice(0, MAX_TEXT_LINE_COUNT);
}

async function renderPage(
  page: PDFPageProxy,
  { longEdge, quality }: RenderOptions,
): Promise<PdfResults['renderPage']> {
  const pageSize = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: longEdge / Math.max(pageSize.width, pageSize.height),
  });
  const width = Math.max(1, Math.round(viewport.width));
  const height = Math.max(1, Math.round(viewport.height));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  try {
    // The print intent needs no animation frames, which an invisible web view does not deliver.
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    const [, base64] = canvas.toDataURL('image/jpeg', quality).split(',');
    if (!base64) throw new RangeError(`Cannot encode a canvas of ${width} by ${height} px`);
    return { width, height, base64 };
  } finally {
    // WebKit frees the pixels of a canvas only when it is resized.
    canvas.width = 0;
    canvas.height = 0;
  }
}
