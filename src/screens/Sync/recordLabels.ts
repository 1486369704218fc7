import type { TFunction } from 'i18next';

import type { IconName } from '@/components/shared/Icon';
import type { RecordSubject } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';
import { formatPartRoom, formatPartTitle } from '@/i18n/partLabels';

export const ENTITY_ICONS: Record<EntityName, IconName> = {
  client: 'briefcase',
  project: 'folder',
  part: 'clipboard',
  drawing: 'layout',
  plot: 'map-pin',
  shape: 'hexagon',
  photo: 'camera',
  govReport: 'file-text',
  reportFile: 'file',
  sample: 'thermometer',
};

export function joinLabels(labels: (string | null | undefined | false)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** Returns text such as `Ceiling · Sprayed coating` or `Photo · Ceiling · Sprayed coating`. */
export function formatRecordTitle(
  t: TFunction,
  entity: EntityName,
  subject: RecordSubject,
): string {
  const name = subject.part ? formatPartTitle(t, subject.part) : subject.name;
  return entity === 'part' && name ? name : joinLabels([t(`sync.entity.${entity}`), name]);
}

/** Returns text such as `1F Boiler room · No. 3`, or empty text for a record without a part. */
export function formatPartPosition(t: TFunction, { part }: RecordSubject): string {
  if (!part) return '';
  return joinLabels([formatPartRoom(part), t('sync.partNumber', { partNumber: part.partNumber })]);
}

/** Returns text such as `Minato Office Building · 1F Boiler room · No. 3`. */
export function formatRecordContext(
  t: TFunction,
  entity: EntityName,
  subject: RecordSubject,
): string {
  return joinLabels([entity !== 'project' && subject.projectName, formatPartPosition(t, subject)]);
}
