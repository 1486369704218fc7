import type { TFunction } from 'i18next';

import { listMaterials, type SampleGroup } from '@/domain/samples';
import { formatMaterial } from '@/i18n/partLabels';

/** Returns text such as `Vinyl floor tile · 30 parts`. */
export function describeSample(t: TFunction, { parts }: SampleGroup): string {
  if (parts.length === 0) return t('samples.noParts');
  const materials = listMaterials(parts).map((category) => formatMaterial(t, category));
  return `${materials.join(' / ')} · ${t('survey.partCount', { count: parts.length })}`;
}
