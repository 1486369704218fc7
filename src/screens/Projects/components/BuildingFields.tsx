import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Card } from '@/components/shared/Card';
import { DateField } from '@/components/shared/form/DateField';
import { FieldRow } from '@/components/shared/form/FieldFrame';
import { FormField, FormTextField } from '@/components/shared/form/FormField';
import { SegmentedField } from '@/components/shared/form/SegmentedField';
import { SuggestionChips } from '@/components/shared/form/SuggestionChips';
import { TextField } from '@/components/shared/form/TextField';
import { STRUCTURES } from '@/domain/entities';
import { projectSchema, type ProjectValues } from '@/domain/project';

interface BuildingFieldsProps {
  control: Control<ProjectValues, unknown, z.output<typeof projectSchema>>;
}

export function BuildingFields({ control }: BuildingFieldsProps) {
  const { t } = useTranslation();
  const yearBuilt = projectSchema.shape.yearBuilt.safeParse(
    useWatch({ control, name: 'yearBuilt' }),
  ).data;
  const buildingUses = Object.values(t('projects.buildingUses', { returnObjects: true }));
  return (
    <Card>
      <FormField
        control={control}
        name="buildingUse"
        render={(field) => (
          <TextField {...field} label={t('projectField.buildingUse')}>
            <SuggestionChips suggestions={buildingUses} onSelect={field.onChange} />
          </TextField>
        )}
      />
      <FormField
        control={control}
        name="structure"
        render={(field) => (
          <SegmentedField
            {...field}
            label={t('projectField.structure')}
            options={STRUCTURES.map((value) => ({ value, label: t(`structure.${value}`) }))}
          />
        )}
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="floorAreaM2"
          label={t('projectField.floorAreaM2')}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="yearBuilt"
          label={t('projectField.yearBuilt')}
          inputMode="numeric"
        />
      </FieldRow>
      <FormField
        control={control}
        name="constructionStart"
        render={(field) => (
          <DateField
            {...field}
            label={t('projectField.constructionStart')}
            hint={t('projects.constructionStartHint')}
            initialDate={yearBuilt ? `${yearBuilt}-01-01` : undefined}
          />
        )}
      />
    </Card>
  );
}
