import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/shared/form/FormField';
import { PickerField } from '@/components/shared/form/PickerField';
import { StepperField } from '@/components/shared/form/StepperField';
import { SuggestionChips } from '@/components/shared/form/SuggestionChips';
import { SwitchField } from '@/components/shared/form/SwitchField';
import { TextField } from '@/components/shared/form/TextField';
import { LOCATION_CODES } from '@/config/catalogue';
import type { PartOutline } from '@/domain/findings';
import { MAX_SAMPLE_COUNT } from '@/domain/limits';
import type { PlannedPart, PlannedPartValues } from '@/domain/plan';
import { formatMaterial } from '@/i18n/partLabels';

import { listGroupNames } from '../groupNames';
import { FloorField } from './FloorField';
import { MaterialPickerSheet } from './MaterialPickerSheet';

const MAX_ROOM_SUGGESTION_COUNT = 30;

interface PartFieldsProps {
  form: UseFormReturn<PlannedPartValues, unknown, PlannedPart>;
  planParts: PartOutline[];
}

export function PartFields({ form: { control, setValue }, planParts }: PartFieldsProps) {
  const { t } = useTranslation();
  const [floor, isSampled, sampleCount] = useWatch({
    control,
    name: ['floor', 'isSampled', 'sampleCount'],
  });
  const [isPickingMaterial, setIsPickingMaterial] = useState(false);
  const rooms = listGroupNames(planParts, 'room', floor).slice(-MAX_ROOM_SUGGESTION_COUNT);

  function changeSampling(isOn: boolean) {
    setValue('isSampled', isOn);
    setValue('sampleCount', isOn ? Math.max(1, sampleCount) : 0);
  }

  return (
    <>
      <FormField
        control={control}
        name="floor"
        render={(field) => <FloorField {...field} planParts={planParts} />}
      />
      <FormField
        control={control}
        name="room"
        render={(field) => (
          <TextField {...field} label={t('partField.room')}>
            <SuggestionChips suggestions={rooms} onSelect={field.onChange} />
          </TextField>
        )}
      />
      <FormField
        control={control}
        name="location"
        render={(field) => (
          <TextField {...field} label={t('partField.location')}>
            <SuggestionChips
              suggestions={LOCATION_CODES.map((code) => t(`location.${code}`))}
              onSelect={field.onChange}
            />
          </TextField>
        )}
      />
      <FormField
        control={control}
        name="materialCategory"
        render={({ name, value, error, onChange }) => (
          <>
            <PickerField
              name={name}
              error={error}
              label={t('partField.materialCategory')}
              text={value ? formatMaterial(t, value) : null}
              onPress={() => setIsPickingMaterial(true)}
            />
            {isPickingMaterial && (
              <MaterialPickerSheet
                planParts={planParts}
                value={value}
                onChange={onChange}
                onClose={() => setIsPickingMaterial(false)}
              />
            )}
          </>
        )}
      />
      <SwitchField
        label={t('plan.sampling')}
        hint={t('plan.samplingHint')}
        value={isSampled}
        onChange={changeSampling}
      />
      {isSampled && (
        <FormField
          control={control}
          name="sampleCount"
          render={(field) => (
            <StepperField
              {...field}
              label={t('partField.sampleCount')}
              minimum={0}
              maximum={MAX_SAMPLE_COUNT}
            />
          )}
        />
      )}
    </>
  );
}
