import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/theme';

/** The gradient behind a screen. It pads for every safe-area inset except the bottom one. */
export function Backdrop({ children }: { children?: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={colors.backdropGradient}
      style={[styles.backdrop, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
});
