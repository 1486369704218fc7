import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/shared/Text';
import { colors, radius, spacing } from '@/theme/theme';

import type { FieldText } from '../fieldText';

const MAX_LINE_COUNT = 6;

/** Lists the fields that have a value. */
export function ValueList({ fields }: { fields: FieldText[] }) {
  const filledFields = fields.filter(({ text }) => text !== null);
  if (filledFields.length === 0) return null;
  return (
    <View style={styles.list}>
      {filledFields.map(({ key, label, text }) => (
        <View key={key} style={styles.row}>
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
          <Text numberOfLines={MAX_LINE_COUNT} style={styles.value}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 2 },
  value: { flex: 3 },
});
