import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Pickers } from '../media';

const UNKNOWN_MIME = 'application/octet-stream';

/** EXIF times have no zone, so they are read in the zone of the device. */
function parseExifTime(value: unknown): string | undefined {
  const date = parse(String(value), 'yyyy:MM:dd HH:mm:ss', new Date());
  return isValid(date) ? date.toISOString() : undefined;
}

export const pickers: Pickers = {
  async pickDocuments({ mimeTypes, allowsMultiple }) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: allowsMultiple,
      copyToCacheDirectory: true,
      base64: false,
    });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mime: mimeType || UNKNOWN_MIME,
    }));
  },

  // The system photo picker needs no permission on either platform.
  async pickImages({ allowsMultiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: allowsMultiple,
      quality: 1,
      exif: true,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType, exif }) => ({
      uri,
      name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      mime: mimeType || UNKNOWN_MIME,
      takenAt: parseExifTime(exif?.DateTimeOriginal),
    }));
  },
};
