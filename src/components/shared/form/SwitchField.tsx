import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '@/theme/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** The whole row toggles, because the platform's switch is too small for a gloved hand. */
export function SwitchField({ label, hint, value, onChange, disabled }: SwitchFieldProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="strong">{label}</Text>
        {hint && <Text variant="caption">{hint}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  track: {
    width: sizes.control,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.switchOff,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: spacing.xl,
    height: spacing.xl,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
});
