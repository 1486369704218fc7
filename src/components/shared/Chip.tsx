import { ScrollView, StyleSheet } from 'react-native';

import { colors, radius, sizes, spacing } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  /** Gives the chip a grey fill, for use on a white card or sheet. */
  isOnSurface?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  isOnSurface,
  disabled,
}: ChipProps) {
  const color = isSelected ? colors.textInverse : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      hitSlop={spacing.xs}
      style={[styles.chip, isOnSurface && styles.onSurface, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface FilterChipsProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A horizontally scrolling row of mutually exclusive filters. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget - spacing.sm,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.field },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1, fontSize: 14 },
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingVertical: spacing.xs },
});
