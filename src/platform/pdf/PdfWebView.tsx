'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PdfRequest, PdfResponse, ReadRange } from './messages';
import { PdfRenderer } from './PdfRenderer';

interface PdfWebViewProps {
  request: PdfRequest | null;
  readRange: ReadRange;
  onResponse(requestId: number, response: PdfResponse): void;
  dom?: DOMProps;
}

/** Runs pdf.js in a web view. Props arrive as JSON, so `request` is a new object on each render. */
export default function PdfWebView({ request, readRange, onResponse }: PdfWebViewProps): null {
  const [renderer] = useState(() => new PdfRenderer(readRange));

  const answerRequest = useEffectEvent(async () => {
    if (request) onResponse(request.id, await renderer.handleRequest(request));
  });
  useEffect(() => void answerRequest(), [request?.id]);
  useEffect(() => () => void renderer.closeDocument(), [renderer]);

  return null;
}
