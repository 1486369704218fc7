import { File, Paths } from 'expo-file-system';

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** react-native-blob-util takes a file system path, where Expo takes a percent-encoded URI. */
export function getAbsolutePath(path: string): string {
  return decodeURIComponent(new URL(getDocumentFile(path).uri).pathname);
}
