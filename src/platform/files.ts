/**
 * Files in the app's document directory. Every `path` is relative to that directory, because iOS
 * moves it on update. Writes go to a temporary name and are then renamed, so a failed write keeps
 * the previous content. Parent directories are created as needed.
 */
export interface FileStore {
  /** Returns a URI that an image view or a viewer can load. */
  getUri(path: string): Promise<string>;
  /** Returns the size in bytes, or null when `path` does not exist. */
  getSize(path: string): Promise<number | null>;
  readBytes(path: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Copies the file at `uri`, such as the result of a picker or the camera, to `path`. */
  copyFromUri(uri: string, path: string): Promise<void>;
  /** Replaces `targetPath` if it exists. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Removes a file that a picker, the camera or the `ImageService` wrote, if it exists. */
  removeCacheFile(uri: string): Promise<void>;
  /** Returns the lowercase hexadecimal digest. */
  computeSha256(path: string): Promise<string>;
  getDirectorySize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
}

export interface TransferOptions {
  url: string;
  accessToken: string;
  /** The `FileStore` path to read or write. */
  path: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface UploadOptions extends TransferOptions {
  fileName: string;
  mime: string;
  /** Multipart fields, sent before the `file` field. */
  fields: Record<string, string>;
}

export interface TransferResponse {
  status: number;
  /** The response text. Empty after a download. */
  body: string;
}

/** Streams files to and from the server. A promise rejects only when the transfer is incomplete. */
export interface FileTransport {
  upload(options: UploadOptions): Promise<TransferResponse>;
  /** Writes the response body to `path`, whatever the status. */
  download(options: TransferOptions): Promise<TransferResponse>;
}
