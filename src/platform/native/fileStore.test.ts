import { File, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

import { fileStore } from './fileStore';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('react-native-blob-util', () => ({ fs: { hash: jest.fn() } }));

const BYTES = new Uint8Array([1, 2, 3, 4, 5]);

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStore.remove('project');
});

test('writeBytes creates the parent directories', async () => {
  await fileStore.writeBytes('project/photos/a.jpg', BYTES);

  expect(await fileStore.readBytes('project/photos/a.jpg')).toEqual(BYTES);
});

test('writeBytes replaces an existing file', async () => {
  await fileStore.writeBytes('project/a.jpg', BYTES);

  await fileStore.writeBytes('project/a.jpg', new Uint8Array([9]));

  expect(await fileStore.readBytes('project/a.jpg')).toEqual(new Uint8Array([9]));
});

test('a failed write keeps the previous content', async () => {
  await fileStore.writeBytes('project/a.jpg', BYTES);
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileStore.writeBytes('project/a.jpg', new Uint8Array([9]))).rejects.toThrow(
    'ENOSPC',
  );

  expect(await fileStore.readBytes('project/a.jpg')).toEqual(BYTES);
});

test('readBytes reads a range', async () => {
  await fileStore.writeBytes('project/a.pdf', BYTES);

  expect(await fileStore.readBytes('project/a.pdf', { offset: 1, length: 2 })).toEqual(
    new Uint8Array([2, 3]),
  );
});

test('removeCacheFile deletes the file at a URI', async () => {
  const cacheFile = new File(Paths.cache, 'shot.jpg');
  cacheFile.write(BYTES);

  await fileStore.removeCacheFile(cacheFile.uri);

  expect(cacheFile.exists).toBe(false);
});

test('removeCacheFile keeps the document of a content provider', async () => {
  const document = new File('content://com.android.providers.downloads.documents/document/1');
  document.create({ intermediates: true });

  await fileStore.removeCacheFile(document.uri);

  expect(document.exists).toBe(true);
});

test('a copy outlives its source in the cache', async () => {
  const pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write(BYTES);

  await fileStore.copyFromUri(pickedFile.uri, 'project/a.pdf');
  pickedFile.delete();

  expect(await fileStore.getSize('project/a.pdf')).toBe(BYTES.length);
});

test('remove deletes a directory tree', async () => {
  await fileStore.writeBytes('project/photos/a.jpg', BYTES);

  await fileStore.remove('project');

  expect(await fileStore.getSize('project/photos/a.jpg')).toBeNull();
});

test('a missing directory has the size 0', async () => {
  expect(await fileStore.getDirectorySize('project')).toBe(0);
});

test('getUri encodes the characters that java.net.URI rejects', async () => {
  expect(await fileStore.getUri('project/[A]|B.pdf')).toBe(
    'file:///mock/document/project/%5BA%5D%7CB.pdf',
  );
});

test('remove deletes a file whose name contains brackets', async () => {
  await fileStore.writeBytes('project/[A].pdf', BYTES);

  await fileStore.remove('project/[A].pdf');

  expect(await fileStore.getSize('project/[A].pdf')).toBeNull();
});

test('computeSha256 passes a decoded path without a scheme', async () => {
  await fileStore.computeSha256('project/平面図 100%#1.pdf');

  expect(BlobUtil.fs.hash).toHaveBeenCalledWith(
    '/mock/document/project/平面図 100%#1.pdf',
    'sha256',
  );
});
