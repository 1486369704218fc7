import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/shared/Notice';
import { sizes, spacing } from '@/theme/theme';

/** A notice above a scrolling form, which stays in view wherever the user is typing. */
export function PinnedNotice(props: ComponentProps<typeof Notice>) {
  return (
    <View style={styles.column}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.formColumn,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
