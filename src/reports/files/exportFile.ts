import type { FileStore } from '@/platform/files';

export const EXPORT_DIRECTORY = 'exports';
/** File systems allow 255 bytes, and a UTF-16 code unit takes at most three. */
const MAX_STEM_LENGTH = 72;
const RESERVED_PATTERN = /[\\/:*?"<>|%#\0-\x1F\x7F]+/g;
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Returns `fileName` as one path segment that phones and Windows accept, with its extension. */
export function toSafeFileName(fileName: string): string {
  const name = fileName.replace(RESERVED_PATTERN, '_').trim();
  const extension = /\.[A-Za-z\d]{1,8}$/.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - extension.length)
    .slice(0, MAX_STEM_LENGTH)
    .replace(UNPAIRED_SURROGATE_PATTERN, '')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || '_'}${extension}`;
}

/** Removes the previous export and returns the path for the next, which ends in `fileName`. */
export async function prepareExportPath(files: FileStore, fileName: string): Promise<string> {
  await files.remove(EXPORT_DIRECTORY);
  return `${EXPORT_DIRECTORY}/${toSafeFileName(fileName)}`;
}

/** Writes `bytes` for the share sheet or the viewer and returns the path. */
export async function writeExportFile(
  files: FileStore,
  fileName: string,
  bytes: Uint8Array,
): Promise<string> {
  const path = await prepareExportPath(files, fileName);
  await files.writeBytes(path, bytes);
  return path;
}
