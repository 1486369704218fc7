import type { Ref } from 'react';

import type { FileStore } from './files';

export type PdfErrorCode = 'passwordProtected' | 'damaged' | 'renderFailed';

export class PdfError extends Error {
  constructor(readonly code: PdfErrorCode) {
    super(`PDF rasterization failed with code ${code}`);
    this.name = 'PdfError';
  }
}

export interface PdfDocument {
  pageCount: number;
  /** Writes the page as a JPEG to the `FileStore` path and returns its size in pixels. */
  renderPage(
    pageIndex: number,
    options: { maxLongEdge: number; quality: number; path: string },
  ): Promise<{ width: number; height: number }>;
  close(): Promise<void>;
}

/** Methods reject with a `PdfError`. */
export interface PdfRasterizerHandle {
  /** Opens the PDF at the `FileStore` path, which it reads in ranges. */
  openDocument(path: string): Promise<PdfDocument>;
}

/** The component is invisible and must stay mounted while a document is open. */
export interface PdfRasterizerProps {
  ref: Ref<PdfRasterizerHandle>;
  files: FileStore;
}
