import { useTranslation } from 'react-i18next';

import { SuggestionChips } from '@/components/shared/form/SuggestionChips';
import { TextField, type TextFieldProps } from '@/components/shared/form/TextField';
import { IconButton } from '@/components/shared/IconButton';
import {
  getNextSampleId,
  hasMaterial,
  listMaterials,
  normalizeSampleId,
  type SampleGroup,
} from '@/domain/samples';
import { formatMaterial } from '@/i18n/partLabels';

interface SampleIdFieldProps extends Omit<TextFieldProps, 'label'> {
  groups: SampleGroup[];
  /** The materials of the parts that are being edited. */
  materialCategories: string[];
}

/** Proposes the next free sample ID, and the existing samples of the same material. */
export function SampleIdField({ groups, materialCategories, ...field }: SampleIdFieldProps) {
  const { t } = useTranslation();
  const label = t('partField.sampleId');
  const sampleId = normalizeSampleId(field.value);
  const isEmpty = sampleId === '';
  const isSameMaterial = (group: SampleGroup) =>
    materialCategories.every((category) => hasMaterial(group, category));

  const nextId = getNextSampleId(groups.map((group) => group.sampleId));
  const idsByLabel = new Map([[t('survey.sampleId.next', { sampleId: nextId }), nextId]]);
  for (const group of groups.filter(isSameMaterial).reverse()) {
    idsByLabel.set(t('survey.sampleId.existing', { sampleId: group.sampleId }), group.sampleId);
  }

  function getHint(): string | undefined {
    const group = groups.find((candidate) => candidate.sampleId === sampleId);
    if (group && group.parts.length > 0 && !isSameMaterial(group)) {
      const materials = listMaterials(group.parts).map((category) => formatMaterial(t, category));
      return t('survey.sampleId.otherMaterial', { sampleId, materials: materials.join(' / ') });
    }
    if (!group?.sample) return undefined;
    return t('survey.sampleId.result', {
      sampleId,
      result: t(`sampleResult.${group.sample.result}`),
    });
  }

  return (
    <TextField
      label={label}
      accessory={
        !field.disabled &&
        !isEmpty && (
          <IconButton
            variant="plain"
            icon="x"
            label={t('action.clearField', { label })}
            onPress={() => field.onChange('')}
          />
        )
      }
      hint={getHint()}
      autoCapitalize="characters"
      autoCorrect={false}
      {...field}
    >
      {!field.disabled && isEmpty && (
        <SuggestionChips
          suggestions={[...idsByLabel.keys()]}
          onSelect={(suggestion) => field.onChange(idsByLabel.get(suggestion) ?? '')}
        />
      )}
    </TextField>
  );
}
