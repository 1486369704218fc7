import { createHash, randomUUID } from 'node:crypto';

import type { FileStore } from '@/platform/files';

const DOCUMENT_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

export class MemoryFileStore implements FileStore {
  freeBytes = 10 * 1024 ** 3;
  private readonly bytesByUri = new Map<string, Uint8Array>();

  /** Stores `bytes` outside the document directory, as a picker or the camera does. */
  addCacheFile(bytes: Uint8Array): string {
    const uri = CACHE_URI + randomUUID();
    this.bytesByUri.set(uri, bytes);
    return uri;
  }

  listCacheUris(): string[] {
    return [...this.bytesByUri.keys()].filter((uri) => uri.startsWith(CACHE_URI));
  }

  readUri(uri: string): Uint8Array {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  /** Lists the files at or under `path`. */
  listPaths(path = ''): string[] {
    const directoryPrefix = path === '' || path.endsWith('/') ? path : `${path}/`;
    return [...this.bytesByUri.keys()]
      .filter((uri) => uri.startsWith(DOCUMENT_URI))
      .map((uri) => uri.slice(DOCUMENT_URI.length))
      .filter((filePath) => filePath === path || filePath.startsWith(directoryPrefix));
  }

  async getUri(path: string): Promise<string> {
    return DOCUMENT_URI + path;
  }

  async getSize(path: string): Promise<number | null> {
    return this.bytesByUri.get(DOCUMENT_URI + path)?.length ?? null;
  }

  async readBytes(path: string, range?: { offset: number; length: number }): Promise<Uint8Array> {
    const bytes = this.readUri(DOCUMENT_URI + path);
    return range ? bytes.slice(range.offset, range.offset + range.length) : bytes;
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > this.freeBytes) throw new Error(`No space is left to write ${path}`);
    this.bytesByUri.set(DOCUMENT_URI + path, new Uint8Array(bytes));
  }

  async copyFromUri(uri: string, path: string): Promise<void> {
    await this.writeBytes(path, this.readUri(uri));
  }

  async move(sourcePath: string, targetPath: string): Promise<void> {
    const bytes = this.readUri(DOCUMENT_URI + sourcePath);
    this.bytesByUri.delete(DOCUMENT_URI + sourcePath);
    this.bytesByUri.set(DOCUMENT_URI + targetPath, bytes);
  }

  async remove(path: string): Promise<void> {
    for (const filePath of this.listPaths(path)) this.bytesByUri.delete(DOCUMENT_URI + filePath);
  }

  async removeCacheFile(uri: string): Promise<void> {
    this.bytesByUri.delete(uri);
  }

  async computeSha256(path: string): Promise<string> {
    return createHash('sha256')
      .update(await this.readBytes(path))
      .digest('hex');
  }

  async getDirectorySize(path: string): Promise<number> {
    return this.listPaths(path).reduce(
      (total, filePath) => total + this.readUri(DOCUMENT_URI + filePath).length,
      0,
    );
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }
}
