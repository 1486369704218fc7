import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { DateField } from '@/components/shared/form/DateField';
import { FormField } from '@/components/shared/form/FormField';
import { TextField } from '@/components/shared/form/TextField';
import { Notice } from '@/components/shared/Notice';
import type { ItemFormat } from '@/config/governmentTemplate';
import type { FormItem } from '@/domain/governmentForm';
import type { Issue } from '@/domain/governmentIssues';
import { hasWrongCheckDigit } from '@/domain/governmentNumbers';

import type { GovernmentForm } from '../hooks/useGovernmentForm';

const INPUT_PROPS: Partial<Record<ItemFormat, Pick<TextInputProps, 'inputMode' | 'multiline'>>> = {
  note: { multiline: true },
  amount: { inputMode: 'numeric' },
  digits: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
};

function formatError(
  t: TFunction,
  { code, digitCount = 0, enteredCount: count = 0 }: Issue,
): string {
  if (code !== 'digitCount') return t(`government.error.${code}`, { digitCount });
  return count < digitCount
    ? t('government.error.tooFewDigits', { count, digitCount })
    : t('government.error.tooManyDigits', { count, digitCount });
}

export function ItemField({ form, item }: { form: GovernmentForm; item: FormItem }) {
  const { t } = useTranslation();
  const { name, format, digitCount } = item;
  const issue = form.fieldIssues.find((candidate) => candidate.name === name);
  return (
    <FormField
      control={form.control}
      name={name}
      render={({ value, onChange, error }) => {
        const props = {
          name,
          label: t(`government.field.${name}`),
          error: error ?? (issue && formatError(t, issue)),
          isOptional: !item.isRequired(form.facts),
          disabled: form.isReadOnly,
        };
        if (format === 'date') {
          const initialDate = name === 'workEnd' ? form.values.workStart || undefined : undefined;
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
}
