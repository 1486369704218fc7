import { PDFDocument } from 'pdf-lib/dist/pdf-lib.min.js';

import type { FileStore } from '@/platform/files';
import type { Printer } from '@/platform/media';

const CSS_PIXELS_PER_POINT = 96 / 72;
const IMAGE_SCALE = 1.5;
const JPEG_QUALITY = 0.92;

/** Lays out `html` in a hidden frame, and returns it as XHTML with its height. */
async function layOutHtml(
  html: string,
  width: number,
  height: number,
): Promise<{ xhtml: string; contentHeight: number }> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin');
  frame.style.cssText = `position:fixed;left:100vw;border:0;width:${width}px;height:${height}px`;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const root = frame.contentDocument?.documentElement;
  if (!root) throw new Error('The print frame has no document');
  const layout = {
    xhtml: new XMLSerializer().serializeToString(root),
    contentHeight: root.scrollHeight,
  };
  frame.remove();
  return layout;
}

/** Returns the data URI of a JPEG. The browser itself renders the XHTML, inside an SVG image. */
async function renderXhtml(xhtml: string, width: number, height: number): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" style="background:white">
    <foreignObject width="100%" height="100%">${xhtml}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = width * IMAGE_SCALE;
  canvas.height = height * IMAGE_SCALE;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}

/** A page cannot print to a file, so this printer cuts an image of the HTML into PDF pages. */
export function createPrinter(files: FileStore): Printer {
  return {
    async printToPdf({ html, pageWidth: width, pageHeight, path }) {
      const widthPx = Math.round(width * CSS_PIXELS_PER_POINT);
      const pageHeightPx = Math.round(pageHeight * CSS_PIXELS_PER_POINT);
      const { xhtml, contentHeight } = await layOutHtml(html, widthPx, pageHeightPx);
      const pageCount = Math.ceil(contentHeight / pageHeightPx);
      const height = pageCount * pageHeight;
      const pdf = await PDFDocument.create();
      const image = await pdf.embedJpg(await renderXhtml(xhtml, widthPx, pageCount * pageHeightPx));
      for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
        const y = pageNumber * pageHeight - height;
        pdf.addPage([width, pageHeight]).drawImage(image, { x: 0, y, width, height });
      }
      await files.writeBytes(path, await pdf.save());
    },
  };
}
