import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '../media';

const MAX_SCALE = 8;

export function PdfViewer({ uri, pageIndex, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      page={pageIndex + 1}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
