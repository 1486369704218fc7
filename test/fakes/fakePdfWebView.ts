/** Stands in for the DOM component that runs pdf.js. */
import { useEffect } from 'react';

import type { PdfRequest, PdfResponse, PdfResults } from '@/platform/pdf/messages';

type ProcessExitEvent = 'onContentProcessDidTerminate' | 'onRenderProcessGone';

interface FakePdfWebViewProps {
  request: PdfRequest | null;
  onResponse(requestId: number, response: PdfResponse): void;
  dom: Record<ProcessExitEvent, () => void>;
}

let latestProps: FakePdfWebViewProps;
let isRunning = false;

export const fakePdfWebView = {
  respond(result: PdfResults[keyof PdfResults]): void {
    const { request, onResponse } = latestProps;
    if (!isRunning || !request) throw new Error('No running web view has a request');
    onResponse(request.id, { result });
  },
  /** The web view stays dead until a new one is mounted. */
  endProcess(event: ProcessExitEvent): void {
    isRunning = false;
    latestProps.dom[event]();
  },
};

export function FakePdfWebView(props: FakePdfWebViewProps): null {
  useEffect(() => {
    latestProps = props;
  });
  useEffect(() => {
    isRunning = true;
  }, []);
  return null;
}
