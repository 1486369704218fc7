import { PDFDocument } from 'pdf-lib/dist/pdf-lib.min.js';
import { captureRef } from 'react-native-view-shot';

import type { FileStore } from '@/platform/files';
import type { Printer } from '@/platform/media';

const CSS_PIXELS_PER_POINT = 96 / 72;

async function captureHtml(html: string, width: number, height: number): Promise<string> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin');
  frame.style.cssText = `position:fixed;left:100vw;border:0;width:${width}px;height:${height}px`;
  frame.srcdoc = html;
  try {
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    const root = frame.contentDocument?.documentElement;
    return await captureRef({ current: root }, { format: 'jpg', result: 'data-uri' });
  } finally {
    frame.remove();
  }
}

/** A page cannot print to a file, so this printer embeds an image of the HTML in a PDF. */
export function createPrinter(files: FileStore): Printer {
  return {
    async printToPdf({ html, pageWidth, pageHeight, path }) {
      const pdf = await PDFDocument.create();
      const image = await pdf.embedJpg(
        await captureHtml(
          html,
          pageWidth * CSS_PIXELS_PER_POINT,
          pageHeight * CSS_PIXELS_PER_POINT,
        ),
      );
      const { width, height } = image.scaleToFit(pageWidth, Infinity);
      const pageCount = Math.max(1, Math.round(height / pageHeight));
      for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
        const y = pageNumber * pageHeight - height;
        pdf.addPage([pageWidth, pageHeight]).drawImage(image, { x: 0, y, width, height });
      }
      await files.writeBytes(path, await pdf.save());
    },
  };
}
