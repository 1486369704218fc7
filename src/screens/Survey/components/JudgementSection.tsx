import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/shared/form/FormField';
import type { Judgement } from '@/domain/entities';
import { getSuggestedLevel, isLevelRequired } from '@/domain/findings';
import { formatMaterial } from '@/i18n/partLabels';

import type { PartSurveyState } from '../hooks/usePartSurvey';
import { EvidenceField, JudgementField, LevelField } from './FindingFields';

/** The judgement with its level and evidence. */
export function JudgementSection({ survey }: { survey: PartSurveyState }) {
  const { t } = useTranslation();
  const { part, form, control, isReadOnly } = survey;
  const [judgement, isInaccessible] = useWatch({ control, name: ['judgement', 'isInaccessible'] });
  const suggestedLevel = getSuggestedLevel(part.materialCategory);
  const material = formatMaterial(t, part.materialCategory);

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
}
