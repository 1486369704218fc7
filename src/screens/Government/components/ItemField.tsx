import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { DateField } from '@/components/shared/form/DateField';
import { FormField } from '@/components/shared/form/FormField';
import { TextField } from '@/components/shared/form/TextField';
import { Notice } from '@/components/shared/Notice';
import type { ItemFormat } from '@/config/governmentTemplate';
import type { FormItem } from '@/domain/governmentForm';
import { hasWrongCheckDigit } from '@/domain/governmentNumbers';

import type { GovernmentForm } from '../hooks/useGovernmentForm';

const INPUT_PROPS: Partial<Record<ItemFormat, Pick<TextInputProps, 'inputMode' | 'multiline'>>> = {
  note: { multiline: true },
  amount: { inputMode: 'numeric' },
  digits: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
};

interface ItemFieldProps {
  control: GovernmentForm['control'];
  item: FormItem;
  issueMessage: string | undefined;
  isOptional: boolean;
  isReadOnly: boolean;
  /** Where the picker of an empty date field opens. */
  initialDate: string | undefined;
}

/** Memoized, because each keystroke renders the whole form to list its issues. */
export const ItemField = memo(function ItemField({
  control,
  item,
  issueMessage,
  isOptional,
  isReadOnly,
  initialDate,
}: ItemFieldProps) {
  const { t } = useTranslation();
  const { name, format, digitCount } = item;
  return (
    <FormField
      control={control}
      name={name}
      render={({ value, onChange, error }) => {
        const props = {
          name,
          label: t(`government.field.${name}`),
          error: error ?? issueMessage,
          isOptional,
          disabled: isReadOnly,
        };
        if (format === 'date') {
          return (
            <DateField
              {...props}
              value={value || null}
              initialDate={initialDate}
              onChange={(date) => onChange(date ?? '')}
            />
          );
        }
        const hasCheckWarning = name === 'contractorCorpNo' && hasWrongCheckDigit(value);
        const hint =
          digitCount && !hasCheckWarning ? t('government.digitHint', { digitCount }) : undefined;
        return (
          <TextField
            {...props}
            {...INPUT_PROPS[format]}
            hint={hint}
            autoCorrect={false}
            value={value}
            onChange={onChange}
          >
            {hasCheckWarning && <Notice title={t('government.checkDigitWarning')} />}
          </TextField>
        );
      }}
    />
  );
});
