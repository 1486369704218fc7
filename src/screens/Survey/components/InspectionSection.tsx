import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/shared/form/FormField';
import { SuggestionChips } from '@/components/shared/form/SuggestionChips';
import { SwitchField } from '@/components/shared/form/SwitchField';
import { TextField } from '@/components/shared/form/TextField';

import type { SectionProps } from './sectionProps';

const COMMON_REASONS = ['locked', 'outOfReach', 'concealed', 'inUse'] as const;

/** "Could not inspect" and its reason. */
export const InspectionSection = memo(function InspectionSection({
  form,
  isReadOnly,
}: SectionProps) {
  const { t } = useTranslation();
  const { control } = form;
  const isInaccessible = useWatch({ control, name: 'isInaccessible' });
  const reasons = COMMON_REASONS.map((reason) => t(`survey.form.reasons.${reason}`));
  return (
    <>
      <FormField
        control={control}
        name="isInaccessible"
        render={({ value, onChange }) => (
          <SwitchField
            label={t('survey.form.inaccessible')}
            hint={value ? t('survey.form.inaccessibleHint') : undefined}
            value={value}
            onChange={(isOn) => {
              form.clearErrors('judgement');
              onChange(isOn);
            }}
            disabled={isReadOnly}
          />
        )}
      />
      {isInaccessible && (
        <FormField
          control={control}
          name="inaccessibleReason"
          render={(field) => (
            <TextField {...field} label={t('partField.inaccessibleReason')} disabled={isReadOnly}>
              {!isReadOnly && <SuggestionChips suggestions={reasons} onSelect={field.onChange} />}
            </TextField>
          )}
        />
      )}
    </>
  );
});
