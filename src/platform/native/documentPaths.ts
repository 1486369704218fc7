import { File, Paths } from 'expo-file-system';

/** Expo leaves `[`, `]` and `|` unencoded, and on Android `java.net.URI` then rejects the URI. */
export function getDocumentUri(path: string): string {
  return Paths.join(Paths.document, path).replace(/[[\]|]/g, encodeURIComponent);
}

export function getDocumentFile(path: string): File {
  return new File(getDocumentUri(path));
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** react-native-blob-util takes a file system path, where Expo takes a percent-encoded URI. */
export function getAbsolutePath(path: string): string {
  return decodeURIComponent(new URL(getDocumentFile(path).uri).pathname);
}
