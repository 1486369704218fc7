import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

import type { FileStore } from '@/platform/files';

const blobStore = createStore('sekimap-files', 'files');

export class IndexedDbFileStore implements FileStore {
  private readonly urisByPath = new Map<string, string>();

  async readBlob(path: string): Promise<Blob> {
    const blob = await get<Blob>(path, blobStore);
    if (!blob) throw new Error(`No file exists at ${path}`);
    return blob;
  }

  async writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, blobStore);
    this.revokeUri(path);
  }

  async getUri(path: string): Promise<string> {
    const blob = await this.readBlob(path);
    const uri = this.urisByPath.get(path) ?? URL.createObjectURL(blob);
    this.urisByPath.set(path, uri);
    return uri;
  }

  async getSize(path: string): Promise<number | null> {
    return (await get<Blob>(path, blobStore))?.size ?? null;
  }

  async readBytes(path: string, range?: { offset: number; length: number }): Promise<Uint8Array> {
    const blob = await this.readBlob(path);
    const content = range ? blob.slice(range.offset, range.offset + range.length) : blob;
    return new Uint8Array(await content.arrayBuffer());
  }

  async writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.writeBlob(path, new Blob([new Uint8Array(bytes)]));
  }

  async copyFromUri(uri: string, path: string): Promise<void> {
    const response = await fetch(uri);
    await this.writeBlob(path, await response.blob());
  }

  async move(sourcePath: string, targetPath: string): Promise<void> {
    await this.writeBlob(targetPath, await this.readBlob(sourcePath));
    await del(sourcePath, blobStore);
    this.revokeUri(sourcePath);
  }

  async remove(path: string): Promise<void> {
    const filePaths = await this.listPaths(path);
    await delMany(filePaths, blobStore);
    filePaths.forEach((filePath) => this.revokeUri(filePath));
  }

  async removeCacheFile(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
  }

  async computeSha256(path: string): Promise<string> {
    const blob = await this.readBlob(path);
    const digest = await crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
    return [...new Uint8Array(digest)].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  }

  async getDirectorySize(path: string): Promise<number> {
    const blobs = await getMany<Blob | undefined>(await this.listPaths(path), blobStore);
    return blobs.reduce((total, blob) => total + (blob?.size ?? 0), 0);
  }

  async getFreeBytes(): Promise<number> {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  }

  private async listPaths(path: string): Promise<string[]> {
    const directoryPrefix = path.replace(/([^/])$/, '$1/');
    const filePaths = await keys<string>(blobStore);
    return filePaths.filter((filePath) => `${filePath}/`.startsWith(directoryPrefix));
  }

  private revokeUri(path: string): void {
    const uri = this.urisByPath.get(path);
    if (uri) URL.revokeObjectURL(uri);
    this.urisByPath.delete(path);
  }
}
