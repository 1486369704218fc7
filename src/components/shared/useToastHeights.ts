import { useCallback, useState } from 'react';

import { TOAST_GAP, type ToastHeightListener } from './ToastStack';

function sumHeights(heights: Map<string, number>): number {
  return [...heights.values()].reduce((sum, height) => sum + height + TOAST_GAP, 0);
}

/** Totals the heights that a `ToastStack` reports to `onHeightChange`. */
export function useToastHeights() {
  const [stack, setStack] = useState({ heights: new Map<string, number>(), peakHeight: 0 });

  const onHeightChange = useCallback<ToastHeightListener>((toastKey, height) => {
    setStack((previous) => {
      const heights = new Map(previous.heights);
      if (height === undefined) heights.delete(toastKey);
      else heights.set(toastKey, height);
      const earlierPeak = previous.heights.size > 0 ? previous.peakHeight : 0;
      return { heights, peakHeight: Math.max(earlierPeak, sumHeights(heights) - TOAST_GAP) };
    });
  }, []);

  return {
    /** The current height, with a gap after each toast. */
    occupiedHeight: sumHeights(stack.heights),
    /** The greatest height since the stack's first toast appeared. */
    peakHeight: stack.peakHeight,
    onHeightChange,
  };
}
