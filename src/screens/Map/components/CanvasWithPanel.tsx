import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '@/hooks/useIsTablet';
import { radius, spacing } from '@/theme/theme';

interface CanvasWithPanelProps {
  /** Goes below the canvas on a phone, and on `tabletSide` on a tablet. */
  panel: ReactNode;
  tabletSide: 'left' | 'right';
  children: ReactNode;
}

/** Arranges a canvas and its panel. The canvas stays mounted when the device rotates. */
export function CanvasWithPanel({ panel, tabletSide, children }: CanvasWithPanelProps) {
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const flexDirection = tabletSide === 'left' ? 'row-reverse' : 'row';
  return (
    <View
      style={[
        styles.fill,
        isTablet && [styles.tablet, { flexDirection, paddingBottom: bottom + spacing.lg }],
      ]}
    >
      <View style={[styles.fill, isTablet && styles.tabletCanvas]}>{children}</View>
      {panel}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tablet: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  tabletCanvas: { overflow: 'hidden', borderRadius: radius.card },
});
