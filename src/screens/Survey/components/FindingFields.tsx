import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/shared/form/FieldFrame';
import { TileField } from '@/components/shared/form/TileField';
import {
  EVIDENCE_TYPES,
  JUDGEMENTS,
  LEVELS,
  type EvidenceType,
  type Judgement,
  type Level,
} from '@/domain/entities';
import { isAllowedWithoutInspection } from '@/domain/findings';
import { JUDGEMENT_APPEARANCE, LEVEL_APPEARANCE } from '@/theme/appearance';

interface ChoiceProps<Value> extends Partial<FieldProps> {
  value: Value | null;
  /** Also called for the selected tile. */
  onChange(value: Value): void;
}

const INSPECTED_JUDGEMENTS = JUDGEMENTS.filter((judgement) => judgement !== 'unsurveyed');
const UNINSPECTED_JUDGEMENTS = JUDGEMENTS.filter(isAllowedWithoutInspection);
const LEVEL_TONES = { 1: 'danger', 2: 'warning', 3: 'warning' } as const;

export function JudgementField({
  isInaccessible,
  ...field
}: ChoiceProps<Judgement> & { isInaccessible?: boolean }) {
  const { t } = useTranslation();
  const judgements = isInaccessible ? UNINSPECTED_JUDGEMENTS : INSPECTED_JUDGEMENTS;
  const options = judgements.map((value) => {
    const { icon, tone } = JUDGEMENT_APPEARANCE[value];
    return { value, label: t(`judgement.${value}`), icon, tone };
  });
  return (
    <TileField label={t('partField.judgement')} options={options} columnCount={2} {...field} />
  );
}

export function LevelField(field: ChoiceProps<Level>) {
  const { t } = useTranslation();
  const options = LEVELS.map((level) => ({
    value: level,
    label: t('level.long', { level }),
    dotColor: LEVEL_APPEARANCE[level].color,
    tone: LEVEL_TONES[level],
  }));
  return <TileField label={t('partField.level')} options={options} columnCount={3} {...field} />;
}

export function EvidenceField(field: ChoiceProps<EvidenceType>) {
  const { t } = useTranslation();
  const options = EVIDENCE_TYPES.map((value) => ({ value, label: t(`evidence.${value}`) }));
  return <TileField label={t('partField.evidence')} options={options} columnCount={3} {...field} />;
}
