import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import { PeopleColumn } from './PeopleColumn';

interface PeoplePanesProps {
  primary: ReactNode;
  secondary: ReactNode;
}

/** The body of a company's screen: two panes, side by side in a wide window and otherwise stacked. */
export function PeoplePanes({ primary, secondary }: PeoplePanesProps) {
  const isWide = useIsWide();
  return (
    <PeopleColumn>
      <View style={isWide ? styles.row : styles.stack}>
        <View style={[styles.stack, isWide && layout.fill]}>{primary}</View>
        {secondary && <View style={[styles.stack, isWide && layout.fill]}>{secondary}</View>}
      </View>
    </PeopleColumn>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xl },
  stack: { gap: spacing.md },
});
