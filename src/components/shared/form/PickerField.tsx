import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/theme/theme';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, fieldStyles, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  /** The chosen value as text, or null to show `placeholder`. */
  text: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  onClear?(): void;
}

/** A field that shows a value and opens a picker. Its accessible name is `<label>: <text>`. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  ...field
}: PickerFieldProps) {
  const { t } = useTranslation();
  const emptyText = field.disabled ? t('form.notEntered') : (placeholder ?? t('form.choose'));
  const shownText = text ?? emptyText;
  const isClearable = onClear && text !== null && !field.disabled;
  return (
    <FieldFrame {...field}>
      <View style={[fieldStyles.box, styles.box, field.error ? fieldStyles.invalid : null]}>
        <Touchable
          aria-label={`${field.label}: ${shownText}`}
          disabled={field.disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={[styles.button, !isClearable && styles.buttonAtEdge]}
        >
          {icon && <Icon name={icon} size={18} color={colors.textSecondary} />}
          <Text
            color={text === null ? colors.textSecondary : colors.text}
            numberOfLines={2}
            style={styles.text}
          >
            {shownText}
          </Text>
          {!icon && <Icon name="chevron-down" size={18} color={colors.textSecondary} />}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="x"
            label={t('action.clearField', { label: field.label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0 },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 2,
  },
  buttonAtEdge: { paddingRight: spacing.sm },
  text: { flex: 1 },
});
