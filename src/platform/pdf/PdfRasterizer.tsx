import { useEffect, useImperativeHandle, useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PdfRasterizerProps } from '../pdfRasterizer';
import type { PdfRequest } from './messages';
import { PdfRequestQueue } from './PdfRequestQueue';
import PdfWebView from './PdfWebView';

export function PdfRasterizer({ ref, files }: PdfRasterizerProps): ReactElement {
  const [request, setRequest] = useState<PdfRequest | null>(null);
  const [webViewKey, restartWebView] = useReducer((key: number) => key + 1, 0);
  const [queue] = useState(() => new PdfRequestQueue(files, setRequest, restartWebView));

  useImperativeHandle(ref, () => queue, [queue]);
  useEffect(() => () => queue.rejectRequests('the rasterizer was unmounted'), [queue]);

  // The default handler reloads the web view, which repeats an oversized page without limit.
  const handleProcessExit = (): void => queue.recoverWebView('the web view process ended');

  return (
    <View aria-hidden style={styles.invisible}>
      <PdfWebView
        key={webViewKey}
        request={request}
        readRange={queue.readRange}
        onResponse={queue.completeRequest}
        dom={{
          // On iOS only react-native-webview lets a file:// page load the font and decoder files.
          useExpoDOMWebView: false,
          onContentProcessDidTerminate: handleProcessExit,
          onRenderProcessGone: handleProcessExit,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS suspends a web view that has no size or is outside the window.
  invisible: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
