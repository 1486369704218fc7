import { StyleSheet } from 'react-native';

import { sizes, spacing } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Lets the content of a `ScrollColumn` use the whole width of a tablet. */
  fullWidth: { maxWidth: '100%' },
  /** A button that shares a row with others, each as wide as its label needs. */
  rowButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  /** A centred column of at most the form width, for a screen whose list scrolls by itself. */
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.formColumn,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
