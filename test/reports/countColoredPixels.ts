import { createCanvas, loadImage } from '@napi-rs/canvas';

import type { Point } from '@/domain/entities';
import type { JpegImage } from '@/reports/files/jpeg';

const WINDOW_SIZE = 80;
/** Allows for JPEG compression. */
const CHANNEL_TOLERANCE = 30;

/** Counts the pixels around the normalized `point` whose colour is close to `#RRGGBB`. */
export async function countColoredPixels(
  image: JpegImage,
  [x, y]: Point,
  color: string,
): Promise<number> {
  const context = createCanvas(WINDOW_SIZE, WINDOW_SIZE).getContext('2d');
  const offset = WINDOW_SIZE / 2;
  context.drawImage(
    await loadImage(image.bytes),
    offset - x * image.width,
    offset - y * image.height,
  );
  const { data } = context.getImageData(0, 0, WINDOW_SIZE, WINDOW_SIZE);
  const channels = [...Buffer.from(color.slice(1), 'hex')];
  let count = 0;
  for (let index = 0; index < data.length; index += 4) {
    if (
      channels.every(
        (value, channel) => Math.abs(value - data[index + channel]!) <= CHANNEL_TOLERANCE,
      )
    )
      count += 1;
  }
  return count;
}
