import { memo, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Toaster } from 'sonner-native';

import { colors, MAX_FONT_SCALE, radius, shadows, spacing, typography } from '@/theme/theme';

export const TOAST_GAP = spacing.sm;

/** `height` is undefined when the toast has gone. */
export type ToastHeightListener = (toastKey: string, height: number | undefined) => void;

interface ToastStackProps {
  toasterId?: string;
  top: number;
  left: number;
  width: number;
  minToastHeight: number;
  onHeightChange: ToastHeightListener;
}

/** Memoized, because each render also renders the toasts, which would delay a navigation. */
export const ToastStack = memo(function ToastStack({
  toasterId,
  top,
  left,
  width,
  minToastHeight,
  onHeightChange,
}: ToastStackProps) {
  return (
    <Toaster
      id={toasterId}
      theme="dark"
      position="top-center"
      offset={top}
      positionerStyle={{ left, width }}
      visibleToasts={2}
      gap={TOAST_GAP}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      toastOptions={{
        backgroundComponent: <ToastBackground onHeightChange={onHeightChange} />,
        style: { ...styles.toast, minHeight: minToastHeight },
        toastContentStyle: styles.row,
        textContainerStyle: styles.content,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
        buttonsStyle: styles.buttons,
      }}
    />
  );
});

/** Fills its toast, and so measures it. The library reports no heights. */
function ToastBackground({ onHeightChange }: Pick<ToastStackProps, 'onHeightChange'>) {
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

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: 0,
    paddingVertical: spacing.sm + 2,
    borderRadius: radius.card,
    ...shadows.floating,
  },
  background: { position: 'absolute', inset: 0, backgroundColor: colors.text },
  row: { gap: spacing.md },
  content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  title: { ...typography.strong, flex: 1 },
  description: { ...typography.caption, width: '100%', marginTop: 0 },
  buttons: { marginTop: 0, marginLeft: 'auto' },
});
