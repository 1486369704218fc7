import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import { FieldFrame, type FieldProps } from '@/components/shared/form/FieldFrame';
import { ASBESTOS_TYPES, type AsbestosType } from '@/domain/entities';
import { spacing } from '@/theme/theme';

interface AsbestosTypesFieldProps extends Omit<FieldProps, 'label'> {
  value: AsbestosType[];
  onChange(value: AsbestosType[]): void;
}

export function AsbestosTypesField({ value, onChange, ...field }: AsbestosTypesFieldProps) {
  const { t } = useTranslation();

  function toggleType(type: AsbestosType): void {
    if (field.disabled) return;
    onChange(value.includes(type) ? value.filter((other) => other !== type) : [...value, type]);
  }

  return (
    <FieldFrame label={t('samples.form.asbestosTypes')} {...field}>
      <View style={styles.chips}>
        {ASBESTOS_TYPES.map((type) => {
          const isSelected = value.includes(type);
          return (
            <Chip
              key={type}
              role="checkbox"
              isOnSurface
              label={t(`asbestosType.${type}`)}
              isSelected={isSelected}
              disabled={field.disabled && !isSelected}
              onPress={() => toggleType(type)}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
