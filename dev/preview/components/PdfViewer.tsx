import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { PdfViewerProps } from '@/platform/media';

const FRAME_STYLE = { flex: 1, width: '100%', border: 0 };

/** Shows the document in the browser's own viewer, which requires a blob of the PDF type. */
export function PdfViewer({ uri, pageIndex, onError }: PdfViewerProps): ReactElement | null {
  const [pdfUri, setPdfUri] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let objectUri = '';
    fetch(uri)
      .then((response) => response.blob())
      .then((blob) => {
        objectUri = URL.createObjectURL(new Blob([blob], { type: 'application/pdf' }));
        setPdfUri(objectUri);
      })
      .catch(() => reportError());
    return () => URL.revokeObjectURL(objectUri);
  }, [uri]);

  if (!pdfUri) return null;
  const source = `${pdfUri}#page=${pageIndex + 1}&toolbar=0&view=FitH`;
  return <iframe key={source} title="PDF" src={source} style={FRAME_STYLE} />;
}
