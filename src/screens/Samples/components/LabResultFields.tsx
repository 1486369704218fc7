import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { DateField } from '@/components/shared/form/DateField';
import { FormField, FormTextField } from '@/components/shared/form/FormField';
import { SuggestionChips } from '@/components/shared/form/SuggestionChips';
import { TextField } from '@/components/shared/form/TextField';
import { TileField } from '@/components/shared/form/TileField';
import { SAMPLE_RESULTS } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import type { LabResult, LabResultValues } from '@/domain/labResults';
import type { SampleGroup } from '@/domain/samples';

import { RESULT_APPEARANCE } from '../sampleAppearance';
import { AsbestosTypesField } from './AsbestosTypesField';
import { LevelChoicesField } from './LevelChoicesField';

const QUALITATIVE_METHODS = ['JIS A 1481-1', 'JIS A 1481-2'];

interface LabResultFieldsProps {
  control: Control<LabResultValues, unknown, LabResult>;
  group: SampleGroup<PartOutline>;
  /** The number of parts that saving would change. */
  changeCount: number;
  disabled: boolean;
}

export function LabResultFields({ control, group, changeCount, disabled }: LabResultFieldsProps) {
  const { t } = useTranslation();
  const isDetected = useWatch({ control, name: 'result' }) === 'detected';
  const resultOptions = SAMPLE_RESULTS.map((value) => {
    const { icon, tone } = RESULT_APPEARANCE[value];
    return { value, label: t(`sampleResult.${value}`), icon, tone };
  });

  return (
    <Card>
      <FormField
        control={control}
        name="result"
        render={(field) => (
          <TileField
            {...field}
            label={t('samples.form.result')}
            hint={
              changeCount > 0 ? t('samples.form.changeHint', { count: changeCount }) : undefined
            }
            options={resultOptions}
            columnCount={2}
            disabled={disabled}
          />
        )}
      />
      {isDetected && (
        <>
          <FormField
            control={control}
            name="asbestosTypes"
            render={(field) => <AsbestosTypesField {...field} disabled={disabled} />}
          />
          <FormField
            control={control}
            name="levelChoices"
            render={(field) => <LevelChoicesField {...field} group={group} disabled={disabled} />}
          />
        </>
      )}
      <FormField
        control={control}
        name="method"
        render={(field) => (
          <TextField {...field} label={t('samples.form.method')} isOptional disabled={disabled}>
            {!disabled && (
              <SuggestionChips
                suggestions={QUALITATIVE_METHODS.filter((method) => method !== field.value)}
                onSelect={field.onChange}
              />
            )}
          </TextField>
        )}
      />
      <FormTextField
        control={control}
        name="labName"
        label={t('samples.form.labName')}
        isOptional
        disabled={disabled}
      />
      <FormField
        control={control}
        name="analysedOn"
        render={(field) => (
          <DateField
            {...field}
            label={t('samples.form.analysedOn')}
            isOptional
            disabled={disabled}
          />
        )}
      />
    </Card>
  );
}
