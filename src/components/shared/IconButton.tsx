import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, sizes } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { background: colors.surface, icon: colors.text },
  field: { background: colors.field, icon: colors.text },
  plain: { background: colors.transparent, icon: colors.textSecondary },
  accent: { background: colors.accent, icon: colors.textInverse },
  dark: { background: colors.darkControl, icon: colors.textInverse },
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  disabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: VARIANTS[variant].background }, style]}
    >
      <Icon name={icon} color={color ?? VARIANTS[variant].icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
