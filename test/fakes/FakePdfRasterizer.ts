import { useImperativeHandle } from 'react';

import { PdfError, type PdfErrorCode, type PdfRasterizerProps } from '@/platform/pdfRasterizer';

import type { FileContent } from './media';

interface FakePdf {
  /** The lines of text of each page. */
  pages: string[][];
  openError?: PdfErrorCode;
  brokenPageIndex?: number;
}

/** Builds a file that only `FakePdfRasterizer` reads. */
export function buildFakePdf(name: string, pdf: FakePdf): FileContent {
  return { name, mime: 'application/pdf', bytes: Buffer.from(JSON.stringify(pdf)) };
}

export function FakePdfRasterizer({ ref, files }: PdfRasterizerProps): null {
  async function readPdf(path: string): Promise<FakePdf> {
    const pdf: FakePdf = JSON.parse(Buffer.from(await files.readBytes(path)).toString());
    if (pdf.openError) throw new PdfError(pdf.openError, path);
    return pdf;
  }

  useImperativeHandle(ref, () => ({
    countPages: async (path) => (await readPdf(path)).pages.length,
    readPageText: async (path, pageIndex) => (await readPdf(path)).pages[pageIndex] ?? [],
    async renderPage(path, pageIndex, { longEdge, outputPath }) {
      if ((await readPdf(path)).brokenPageIndex === pageIndex)
        throw new PdfError('renderFailed', path);
      await files.writeBytes(outputPath, Buffer.from(`page ${pageIndex} at ${longEdge} px`));
      return { width: longEdge, height: longEdge / 2 };
    },
  }));
  return null;
}
