import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/shared/form/FormField';
import type { Judgement } from '@/domain/entities';
import { getSuggestedLevel, isLevelRequired } from '@/domain/findings';
import { formatMaterial } from '@/i18n/partLabels';

import { EvidenceField, JudgementField, LevelField } from './FindingFields';
import type { SectionProps } from './sectionProps';

/** The judgement with its level and evidence. */
export const JudgementSection = memo(function JudgementSection({
  form,
  materialCategory,
  isReadOnly,
}: SectionProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [judgement, isInaccessible] = useWatch({ control, name: ['judgement', 'isInaccessible'] });
  const suggestedLevel = getSuggestedLevel(materialCategory);
  const material = formatMaterial(t, materialCategory);

  function suggestLevel(nextJudgement: Judgement): void {
    if (isLevelRequired(nextJudgement) && form.getValues('level') === null) {
      form.setValue('level', suggestedLevel);
    }
  }

  return (
    <>
      <FormField
        control={control}
        name="judgement"
        render={(field) => (
          <JudgementField
            {...field}
            isInaccessible={isInaccessible}
            disabled={isReadOnly}
            onChange={(value) => {
              suggestLevel(value);
              field.onChange(value);
            }}
          />
        )}
      />
      {isLevelRequired(judgement) && (
        <FormField
          control={control}
          name="level"
          render={(field) => (
            <LevelField
              {...field}
              disabled={isReadOnly}
              hint={
                suggestedLevel
                  ? t('survey.form.suggestedLevel', { material, level: suggestedLevel })
                  : undefined
              }
            />
          )}
        />
      )}
      <FormField
        control={control}
        name="evidence"
        render={(field) => (
          <EvidenceField
            {...field}
            disabled={isReadOnly}
            hint={
              judgement === 'absent' && field.value === 'visual'
                ? t('survey.form.visualOnly')
                : undefined
            }
            onChange={(value) => field.onChange(value === field.value ? null : value)}
          />
        )}
      />
    </>
  );
});
