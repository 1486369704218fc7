import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, FormTextField } from '@/components/shared/form/FormField';
import { SegmentedField } from '@/components/shared/form/SegmentedField';
import { QUANTITY_UNITS } from '@/domain/entities';

import { useSampleGroups } from '../hooks/useSampleGroups';
import { SampleIdField } from './SampleIdField';
import type { SectionProps } from './sectionProps';

/** The sample ID, material name and quantity. */
export const MaterialSection = memo(function MaterialSection({
  form,
  projectId,
  materialCategory,
  isReadOnly,
}: SectionProps) {
  const { t } = useTranslation();
  const { control } = form;
  const sampleGroups = useSampleGroups(projectId);
  const hasQuantity = useWatch({ control, name: 'quantity' }) !== '';
  const unitOptions = QUANTITY_UNITS.map((value) => ({ value, label: t(`quantityUnit.${value}`) }));
  return (
    <>
      <FormField
        control={control}
        name="sampleId"
        render={(field) => (
          <SampleIdField
            {...field}
            groups={sampleGroups}
            materialCategories={[materialCategory]}
            disabled={isReadOnly}
          />
        )}
      />
      <FormTextField
        control={control}
        name="materialName"
        label={t('partField.materialName')}
        disabled={isReadOnly}
      />
      <FormTextField
        control={control}
        name="quantity"
        label={t('partField.quantity')}
        inputMode="decimal"
        disabled={isReadOnly}
      />
      {hasQuantity && (
        <FormField
          control={control}
          name="quantityUnit"
          render={(field) => (
            <SegmentedField
              {...field}
              label={t('partField.quantityUnit')}
              options={unitOptions}
              disabled={isReadOnly}
            />
          )}
        />
      )}
    </>
  );
});
