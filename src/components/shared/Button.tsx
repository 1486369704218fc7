import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, sizes, spacing } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.accent, border: colors.accent, text: colors.textInverse },
  secondary: { background: colors.surface, border: colors.border, text: colors.text },
  tinted: { background: colors.accentTint, border: colors.accentTint, text: colors.accent },
  danger: { background: colors.danger, border: colors.danger, text: colors.textInverse },
  link: { background: colors.transparent, border: colors.transparent, text: colors.accent },
  dangerLink: { background: colors.transparent, border: colors.transparent, text: colors.danger },
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isLoading,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { background, border, text } = VARIANTS[variant];
  const iconSize = isCompact ? 16 : 18;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      hitSlop={isCompact ? spacing.xs : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={text} />
      )}
      <Text variant={isCompact ? 'label' : 'heading'} color={text} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget - spacing.sm, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
