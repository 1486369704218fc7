import { createCanvas } from '@napi-rs/canvas';

import type { JpegImage } from '@/reports/files/jpeg';

/** Draws a grey surface. Each of `grainCount` specks adds detail, and so bytes. */
export function createJpeg(width: number, height: number, grainCount = 0, quality = 70): JpegImage {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = '#B3AD9C';
  context.fillRect(0, 0, width, height);
  for (let index = 0; index < grainCount; index += 1) {
    context.fillStyle = index % 2 ? 'rgba(0, 0, 0, 0.2)' : 'rgba(255, 255, 255, 0.3)';
    context.fillRect((index * 7919) % width, (index * index) % (height - 1), 6, 6);
  }
  return { bytes: new Uint8Array(canvas.toBuffer('image/jpeg', quality)), width, height };
}
