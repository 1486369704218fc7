import type { Ref } from 'react';

import type { FileStore } from './files';

export type PdfErrorCode = 'passwordProtected' | 'damaged' | 'renderFailed';

export class PdfError extends Error {
  constructor(
    readonly code: PdfErrorCode,
    detail: string,
  ) {
    super(`PDF rasterization failed with code ${code}: ${detail}`);
    this.name = 'PdfError';
  }
}

export interface RenderOptions {
  /** The page is scaled to this many pixels on its long edge. */
  longEdge: number;
  quality: number;
}

/**
 * Each `path` is a `FileStore` path. Calls run one at a time, with one document in memory, and
 * reject with a `PdfError` when the document is the cause.
 */
export interface PdfRasterizerHandle {
  countPages(path: string): Promise<number>;
  /** Returns the page's lines of text, the largest first. A scan has none. */
  readPageText(path: string, pageIndex: number): Promise<string[]>;
  /** Writes the page, cropped and rotated as a viewer shows it, as a JPEG to `outputPath`. */
  renderPage(
    path: string,
    pageIndex: number,
    options: RenderOptions & { outputPath: string },
  ): Promise<{ width: number; height: number }>;
}

/** The component is invisible. Unmounting it releases the document and rejects open calls. */
export interface PdfRasterizerProps {
  ref: Ref<PdfRasterizerHandle>;
  files: FileStore;
}
