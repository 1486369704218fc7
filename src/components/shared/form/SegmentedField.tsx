import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, sizes, spacing } from '@/theme/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SegmentedFieldProps<Value> extends FieldProps {
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A choice among a few short labels on one line, which wraps only at large text sizes. */
export function SegmentedField<Value>({
  options,
  value,
  onChange,
  ...field
}: SegmentedFieldProps<Value>) {
  return (
    <FieldFrame {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isSelected}
              disabled={field.disabled && !isSelected}
              hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Text
                variant="label"
                color={isSelected ? colors.text : colors.textSecondary}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control - spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
  selected: { backgroundColor: colors.surface, ...shadows.raised },
  label: { fontSize: 14, textAlign: 'center' },
});
