import type { TFunction } from 'i18next';

import type { Part } from '@/domain/entities';
import { formatPartRoom } from '@/i18n/partLabels';

/** Returns text such as `Part 12 · 1F Boiler room · 3 samples planned`. */
export function describePart(t: TFunction, part: Part): string {
  const plan =
    part.plannedAction === 'sample'
      ? t('survey.plannedSamples', { count: part.sampleCount })
      : t('plannedAction.visual');
  return [t('survey.partNumber', { partNumber: part.partNumber }), formatPartRoom(part), plan].join(
    ' · ',
  );
}
