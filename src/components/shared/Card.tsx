import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, shadows, spacing } from '@/theme/theme';

interface CardProps extends ViewProps {
  /** Removes the padding and gap, for a card of `ListRow`s. */
  isList?: boolean;
}

export function Card({ isList, style, ...props }: CardProps) {
  return <View style={[styles.card, isList ? styles.list : styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.lg },
  list: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
});
