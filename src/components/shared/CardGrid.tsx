import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/theme';

const CELL_PADDING = spacing.md / 2;

interface CardGridProps {
  columnCount: number;
  /** Cards with a key each. One with `flexGrow` takes the height of its row. */
  children: ReactElement[];
}

/** A few cards in columns of equal width. A long list needs `VirtualList` instead. */
export function CardGrid({ columnCount, children }: CardGridProps) {
  return (
    <View style={styles.grid}>
      {children.map((card) => (
        <View key={card.key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {card}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
