import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/theme';

import { FieldScrollerContext, type FieldScroller } from './form/useFieldScroller';

/** Leaves room for the focused field's error and a `FooterBar` above the keyboard. */
const KEYBOARD_OFFSET = 120;

interface ScrollColumnProps {
  /** Lets a form scroll to one of the fields inside. */
  scroller?: FieldScroller;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A keyboard-aware, centred column of at most the form width. */
export function ScrollColumn({ scroller, contentStyle, children }: ScrollColumnProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={scroller?.registerScrollView}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      // A keyboard can then scroll a column that holds no control.
      tabIndex={0}
      style={styles.scroll}
    >
      <View
        ref={scroller?.registerContent}
        collapsable={false}
        style={[styles.column, { paddingBottom: bottom + spacing.xl }, contentStyle]}
      >
        <FieldScrollerContext value={scroller}>{children}</FieldScrollerContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.formColumn,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
