import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  colors,
  fontFamily,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  typography,
} from '@/theme/theme';

import { useInputText } from './form/useInputText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  isOnSurface?: boolean;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  isOnSurface,
  autoFocus,
  style,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const inputText = useInputText(value, onChange);
  return (
    <View style={[styles.field, isOnSurface && styles.onSurface, style]}>
      <Icon name="search" size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        {...inputText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="x"
          label={t('action.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  onSurface: { backgroundColor: colors.field },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
