import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const DOCUMENT_OPTIONS = { mimeTypes: ['*/*'], allowsMultiple: false };

test('a cancelled picker returns no files', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickDocuments(DOCUMENT_OPTIONS)).toEqual([]);
});

test('a document without a type is binary data', async () => {
  const asset = { uri: 'file:///cache/1', name: '平面図.dwg', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickers.pickDocuments(DOCUMENT_OPTIONS)).toEqual([
    { uri: 'file:///cache/1', name: '平面図.dwg', mime: 'application/octet-stream' },
  ]);
});

test('an image without a name is named after its URI', async () => {
  const asset = { uri: 'file:///cache/1.heic', width: 4, height: 3, mimeType: 'image/heic' };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await pickers.pickImages({ allowsMultiple: false })).toEqual([
    { uri: 'file:///cache/1.heic', name: '1.heic', mime: 'image/heic' },
  ]);
});

test('a library photo carries the time at which it was taken', async () => {
  const exif = { DateTimeOriginal: '2026:05:01 09:30:00' };
  const asset = { uri: 'file:///cache/photo.jpg', width: 4, height: 3, exif };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const [file] = await pickers.pickImages({ allowsMultiple: false });

  expect(file?.takenAt).toBe(new Date(2026, 4, 1, 9, 30).toISOString());
});
