import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { Sharing } from '../media';
import { getAbsolutePath, getDocumentFile } from './documentPaths';

export const sharing: Sharing = {
  shareFile: (path, mime) => shareAsync(getDocumentFile(path).uri, { mimeType: mime }),

  async openFile(path, mime) {
    if (Platform.OS === 'android') {
      await BlobUtil.android.actionViewIntent(getAbsolutePath(path), mime);
    } else {
      await BlobUtil.ios.openDocument(getAbsolutePath(path));
    }
  },
};
