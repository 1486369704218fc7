import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkerSymbol } from '@/components/drawing/MarkerSymbol';
import { Text } from '@/components/shared/Text';
import type { PartOutline } from '@/domain/findings';
import { formatPartRoom, formatPartTitle } from '@/i18n/partLabels';
import { spacing } from '@/theme/theme';

/** A part's marker, title and room. `color` replaces the colour of the text. */
export function PartSummary({ part, color }: { part: PartOutline; color?: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <MarkerSymbol judgement={part.judgement} partNumber={part.partNumber} />
      <View style={styles.text}>
        <Text variant="strong" color={color} numberOfLines={2}>
          {formatPartTitle(t, part)}
        </Text>
        <Text variant="caption" color={color} numberOfLines={1}>
          {formatPartRoom(part)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexShrink: 1 },
});
