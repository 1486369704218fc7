import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fontFamily, MAX_FONT_SCALE, sizes, spacing, typography } from '@/theme/theme';

import { Icon, type IconName } from '../Icon';
import { FieldFrame, fieldStyles, type FieldProps } from './FieldFrame';
import { useInputText } from './useInputText';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onChange' | 'value'> {
  value: string;
  onChange(value: string): void;
  icon?: IconName;
  /** A control inside the box, at its right edge. */
  accessory?: ReactNode;
  /** Content below the box, such as suggestions. */
  children?: ReactNode;
  inputRef?: Ref<TextInput>;
}

export function TextField({
  label,
  name,
  error,
  hint,
  isOptional,
  disabled,
  style,
  value,
  onChange,
  icon,
  accessory,
  children,
  inputRef,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const inputText = useInputText(value, onChange);
  return (
    <FieldFrame {...{ label, name, error, hint, isOptional, style }}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          error ? fieldStyles.invalid : null,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={colors.accent} />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          readOnly={disabled}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {accessory}
      </View>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 2,
    paddingRight: spacing.md,
    fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 112, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
