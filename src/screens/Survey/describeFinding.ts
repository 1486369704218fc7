import type { TFunction } from 'i18next';

import { isLevelRequired, type Finding } from '@/domain/findings';

/** Returns text such as `Asbestos present, Level 1, Analysis, S-012`. */
export function describeFinding(t: TFunction, finding: Finding): string {
  const { judgement, level, evidence, sampleId, inaccessibleReason } = finding;
  return [
    t(`judgement.${judgement}`),
    inaccessibleReason !== null && t('survey.notInspected'),
    level !== null && isLevelRequired(judgement) && t('level.long', { level }),
    evidence && t(`evidence.${evidence}`),
    sampleId,
  ]
    .filter(Boolean)
    .join(t('listSeparator'));
}
