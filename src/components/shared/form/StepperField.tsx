import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FieldFrame, fieldStyles, type FieldProps } from './FieldFrame';

interface StepperFieldProps extends FieldProps {
  value: number;
  minimum: number;
  maximum: number;
  onChange(value: number): void;
}

export function StepperField({ value, minimum, maximum, onChange, ...field }: StepperFieldProps) {
  const { t } = useTranslation();
  const { label, disabled, error } = field;
  return (
    <FieldFrame {...field}>
      <View style={[fieldStyles.box, styles.box, error ? fieldStyles.invalid : null]}>
        <IconButton
          variant="plain"
          icon="minus"
          label={t('action.decrease', { label })}
          disabled={disabled || value <= minimum}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {value}
        </Text>
        <IconButton
          variant="plain"
          icon="plus"
          label={t('action.increase', { label })}
          disabled={disabled || value >= maximum}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: 200, justifyContent: 'space-between', paddingLeft: 0 },
});
