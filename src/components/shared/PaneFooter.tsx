import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme/theme';

/** The main actions at the bottom of a tablet's detail pane. They rise with the keyboard. */
export function PaneFooter({ children }: { children: ReactNode }) {
  const paneMargin = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <KeyboardStickyView offset={{ opened: paneMargin }} style={styles.footer}>
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
