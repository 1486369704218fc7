import type { TFunction } from 'i18next';

import type { Part } from '@/domain/entities';
import { hasAsbestos } from '@/domain/results';
import { formatDate, formatNumber } from '@/i18n/format';
import { formatLocation, formatMaterial } from '@/i18n/partLabels';

import { CELL_STYLES, JUDGEMENT_STYLES } from '../layout/cellStyles';
import type { Column } from '../layout/table';
import { joinLines, type ReportContext } from './reportContext';

/** Returns text such as `Asbestos present · Level 1`. */
export function formatFinding(t: TFunction, part: Part, separator = ' · '): string {
  const judgement = t(`judgement.${part.judgement}`);
  if (!hasAsbestos(part) || part.level === null) return judgement;
  return `${judgement}${separator}${t('level.long', { level: part.level })}`;
}

/** The columns that tables of parts choose from. A table overrides `width` where it needs to. */
export function createPartColumns({ t, language, model }: ReportContext) {
  const { center, text } = CELL_STYLES;

  function defineColumn(
    field: Exclude<
      keyof Part,
      'id' | 'version' | 'projectId' | 'order' | `created${string}` | `updated${string}`
    >,
    width: number,
    style: Column<Part>['style'],
    getValue: Column<Part>['getValue'],
  ): Column<Part> {
    return { header: t(`partField.${field}`), width, style, getValue };
  }

  function formatQuantity({ quantity, quantityUnit }: Part): string | null {
    if (quantity === null) return null;
    const unit = quantityUnit ? ` ${t(`quantityUnit.${quantityUnit}`)}` : '';
    return `${formatNumber(language, quantity)}${unit}`;
  }

  function formatNotes({ inaccessibleReason: reason, notes }: Part): string {
    return joinLines(reason !== null && t('reports.sheet.notInspectedNote', { reason }), notes);
  }

  return {
    partNumber: defineColumn('partNumber', 32, center, (part) => part.partNumber),
    floor: defineColumn('floor', 36, center, (part) => part.floor),
    room: defineColumn('room', 84, text, (part) => part.room),
    location: defineColumn('location', 82, text, (part) => formatLocation(t, part.location)),
    material: defineColumn('materialCategory', 126, text, (part) =>
      joinLines(formatMaterial(t, part.materialCategory), part.materialName),
    ),
    judgement: defineColumn(
      'judgement',
      90,
      (part) => JUDGEMENT_STYLES[part.judgement],
      (part) => t(`judgement.${part.judgement}`),
    ),
    evidence: defineColumn(
      'evidence',
      74,
      text,
      (part) => part.evidence && t(`evidence.${part.evidence}`),
    ),
    level: {
      ...defineColumn('level', 38, center, (part) => (hasAsbestos(part) ? part.level : null)),
      header: t('reports.sheet.level'),
    },
    sampleId: defineColumn('sampleId', 56, center, (part) => part.sampleId),
    sampleCount: defineColumn('sampleCount', 44, center, (part) => part.sampleCount || null),
    quantity: defineColumn('quantity', 62, CELL_STYLES.right, formatQuantity),
    notes: defineColumn('notes', 146, text, formatNotes),
    reason: defineColumn('inaccessibleReason', 200, text, (part) => part.inaccessibleReason),
    surveyedAt: defineColumn(
      'surveyedAt',
      84,
      center,
      ({ surveyedAt }) => surveyedAt && formatDate(language, surveyedAt),
    ),
    surveyedBy: defineColumn(
      'surveyedBy',
      80,
      text,
      ({ surveyedBy }) => model.usersById.get(surveyedBy ?? '')?.displayName ?? null,
    ),
  };
}
