import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

import type { FileStore } from '../files';
import {
  createParentDirectory,
  getAbsolutePath,
  getDocumentFile,
  getDocumentUri,
} from './documentPaths';

async function moveFile(source: File, targetPath: string): Promise<void> {
  const target = getDocumentFile(targetPath);
  createParentDirectory(target);
  await source.move(target, { overwrite: true });
}

/** The temporary file is in the cache, so the system removes one that an interrupted write leaves. */
async function replaceFile(
  path: string,
  writeTemporaryFile: (file: File) => void | Promise<void>,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
  try {
    await writeTemporaryFile(temporaryFile);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  await moveFile(temporaryFile, path);
}

export const fileStore: FileStore = {
  getUri: async (path) => getDocumentFile(path).uri,

  async getSize(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.size : null;
  },

  async readBytes(path, range) {
    const file = getDocumentFile(path);
    if (!range) return file.bytes();
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    } finally {
      handle.close();
    }
  },

  writeBytes: (path, bytes) => replaceFile(path, (file) => file.write(bytes)),

  copyFromUri: (uri, path) => replaceFile(path, (file) => new File(uri).copy(file)),

  move: (sourcePath, targetPath) => moveFile(getDocumentFile(sourcePath), targetPath),

  async remove(path) {
    const uri = getDocumentUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  async removeCacheFile(uri) {
    // Android's photo picker does not copy a file of unknown type. Its URI names the user's original.
    if (uri.startsWith('content:')) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  computeSha256: (path) => BlobUtil.fs.hash(getAbsolutePath(path), 'sha256'),

  async getDirectorySize(path) {
    const directory = new Directory(getDocumentUri(path));
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
