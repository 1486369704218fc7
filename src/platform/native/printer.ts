import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '../media';
import { fileStore } from './fileStore';

export const printer: Printer = {
  async printToPdf({ html, pageWidth, pageHeight, path }) {
    const { uri } = await printToFileAsync({
      html,
      width: pageWidth,
      height: pageHeight,
      // An Android WebView otherwise scales text by the device's font size, which overflows the page.
      textZoom: 100,
    });
    try {
      await fileStore.copyFromUri(uri, path);
    } finally {
      new File(uri).delete();
    }
  },
};
