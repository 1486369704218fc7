import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { VirtualList } from '@/components/shared/VirtualList';
import { sizes, spacing } from '@/theme/theme';

interface ColumnListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'getItemType'
> {
  header?: ReactNode;
  renderItem(item: Item): ReactNode;
}

/** A virtualized list in a centred column of at most the form width. */
export function ColumnList<Item>({ header, renderItem, ...listProps }: ColumnListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <VirtualList
      {...listProps}
      contentContainerStyle={{ paddingBottom: bottom + spacing.xl }}
      ListHeaderComponent={<View style={[styles.column, styles.header]}>{header}</View>}
      renderItem={({ item }) => <View style={styles.column}>{renderItem(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.formColumn,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  header: { gap: spacing.md, paddingTop: spacing.xs },
});
