/** The JSON messages between the app and the web view that runs pdf.js. */
import type { PdfErrorCode, RenderOptions } from '../pdfRasterizer';

export type PdfCommand =
  | { type: 'countPages' }
  | { type: 'readPageText'; pageIndex: number }
  | ({ type: 'renderPage'; pageIndex: number } & RenderOptions);

export interface PdfResults {
  countPages: number;
  readPageText: string[];
  renderPage: { width: number; height: number; base64: string };
}

export interface PdfRequest {
  id: number;
  path: string;
  byteCount: number;
  command: PdfCommand;
}

export type PdfResponse =
  { result: PdfResults[keyof PdfResults] } | { errorCode: PdfErrorCode; detail: string };

/** Returns the bytes as base64. */
export type ReadRange = (path: string, offset: number, length: number) => Promise<string>;
