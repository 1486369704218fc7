import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '@/theme/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  /** Defaults to the secondary colour for `label` and `caption`, otherwise to the text colour. */
  color?: string;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps) {
  const isSecondary = variant === 'label' || variant === 'caption';
  const defaultColor = isSecondary ? colors.textSecondary : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: color ?? defaultColor }, style]}
      {...props}
    />
  );
}
