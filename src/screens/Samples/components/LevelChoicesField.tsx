import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/shared/form/FieldFrame';
import type { Level } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { resolveFindings, type LevelChoice } from '@/domain/labResults';
import { listMaterials, type SampleGroup } from '@/domain/samples';
import { formatMaterial } from '@/i18n/partLabels';
import { LevelField } from '@/screens/Survey/components/FindingFields';

interface LevelChoicesFieldProps extends Omit<FieldProps, 'label'> {
  group: SampleGroup<PartOutline>;
  value: LevelChoice[];
  onChange(value: LevelChoice[]): void;
}

/** One level field for each material that a detected result makes present. */
export function LevelChoicesField({
  group,
  value,
  onChange,
  name,
  error,
  disabled,
}: LevelChoicesFieldProps) {
  const { t } = useTranslation();
  const findings = resolveFindings(group, 'detected', value);

  function chooseLevel(materialCategory: string, level: Level): void {
    const otherChoices = value.filter((choice) => choice.materialCategory !== materialCategory);
    onChange([...otherChoices, { materialCategory, level }]);
  }

  return listMaterials(findings.map(({ part }) => part)).map((materialCategory, index) => {
    const levels = findings
      .filter(({ part }) => part.materialCategory === materialCategory)
      .map(({ finding }) => finding.level);
    const commonLevel = levels.every((level) => level === levels[0]) ? levels[0] : null;
    return (
      <LevelField
        key={materialCategory}
        name={`${name}.${index}`}
        label={t('samples.form.level', { material: formatMaterial(t, materialCategory) })}
        value={commonLevel ?? null}
        error={levels.includes(null) ? error : undefined}
        disabled={disabled}
        onChange={(level) => chooseLevel(materialCategory, level)}
      />
    );
  });
}
