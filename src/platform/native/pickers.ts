import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Pickers } from '../media';

const UNKNOWN_MIME = 'application/octet-stream';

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
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
      uri,
      name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
      mime: mimeType || UNKNOWN_MIME,
    }));
  },
};
