import { createJpeg } from '../../../test/reports/createJpeg';
import { parseJpeg } from './jpeg';

test('reads the pixel size', () => {
  expect(parseJpeg(createJpeg(600, 800).bytes)).toMatchObject({ width: 600, height: 800 });
});

test('refuses a file of another type', () => {
  expect(parseJpeg(Buffer.from('%PDF-1.7 not an image'))).toBeUndefined();
});

test('refuses a file that ends before its frame header', () => {
  expect(parseJpeg(createJpeg(600, 800).bytes.subarray(0, 30))).toBeUndefined();
});
