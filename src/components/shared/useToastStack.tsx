import { useCallback, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/theme/theme';

export const TOAST_GAP = spacing.sm;

type HeightListener = (toastKey: string, height: number | undefined) => void;

function ToastBackground({ onHeightChange }: { onHeightChange: HeightListener }) {
  const toastKey = useId();
  useEffect(() => () => onHeightChange(toastKey, undefined), [onHeightChange, toastKey]);
  return (
    <View
      testID="toast-background"
      onLayout={({ nativeEvent }) => onHeightChange(toastKey, nativeEvent.layout.height)}
      style={styles.background}
    />
  );
}

/** Measures the toasts of one `Toaster`, which must receive `backgroundComponent` as an option. */
export function useToastStack() {
  const [stack, setStack] = useState({ heights: new Map<string, number>(), peakHeight: 0 });

  const handleHeightChange = useCallback<HeightListener>((toastKey, height) => {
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
    backgroundComponent: <ToastBackground onHeightChange={handleHeightChange} />,
  };
}

function sumHeights(heights: Map<string, number>): number {
  return [...heights.values()].reduce((sum, height) => sum + height + TOAST_GAP, 0);
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, backgroundColor: colors.text },
});
