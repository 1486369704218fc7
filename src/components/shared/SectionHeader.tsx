import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Text at the right edge, such as a count. */
  detail?: string;
  children?: ReactNode;
}

export function SectionHeader({ title, detail, children }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="label" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {detail && <Text variant="label">{detail}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
