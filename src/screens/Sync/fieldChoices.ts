import type { TFunction } from 'i18next';

import {
  ASBESTOS_TYPES,
  EVIDENCE_TYPES,
  JUDGEMENTS,
  LEVELS,
  PLANNED_ACTIONS,
  PROJECT_STATUSES,
  QUANTITY_UNITS,
  SAMPLE_RESULTS,
  SHAPE_KINDS,
  STRUCTURES,
  WORK_TYPES,
} from '@/domain/entities';
import type { RepositoryContext } from '@/repositories/context';
import { listCompanies } from '@/repositories/directory';
import { listClients } from '@/repositories/clients';
import { STROKE_COLORS } from '@/theme/appearance';

export interface Choice {
  value: string | number;
  label: string;
}

type Database = RepositoryContext['database'];

function createChoices<Value extends string | number>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): Choice[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

function createNameChoices(records: { id: string; name: string }[]): Choice[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

const COLOR_NAMES = Object.keys(STROKE_COLORS) as (keyof typeof STROKE_COLORS)[];

const CHOICES_BY_FIELD: Record<string, (t: TFunction, database: Database) => Choice[]> = {
  judgement: (t) => createChoices(JUDGEMENTS, (value) => t(`judgement.${value}`)),
  evidence: (t) => createChoices(EVIDENCE_TYPES, (value) => t(`evidence.${value}`)),
  level: (t) => createChoices(LEVELS, (level) => t('level.long', { level })),
  plannedAction: (t) => createChoices(PLANNED_ACTIONS, (value) => t(`plannedAction.${value}`)),
  quantityUnit: (t) => createChoices(QUANTITY_UNITS, (value) => t(`quantityUnit.${value}`)),
  status: (t) => createChoices(PROJECT_STATUSES, (value) => t(`projectStatus.${value}`)),
  structure: (t) => createChoices(STRUCTURES, (value) => t(`structure.${value}`)),
  workType: (t) => createChoices(WORK_TYPES, (value) => t(`workType.${value}`)),
  result: (t) => createChoices(SAMPLE_RESULTS, (value) => t(`sampleResult.${value}`)),
  asbestosTypes: (t) => createChoices(ASBESTOS_TYPES, (value) => t(`asbestosType.${value}`)),
  kind: (t) => createChoices(SHAPE_KINDS, (value) => t(`map.editor.tool.${value}`)),
  stroke: (t) =>
    COLOR_NAMES.map((name) => ({
      value: STROKE_COLORS[name],
      label: t(`map.editor.color.${name}`),
    })),
  clientId: (_t, database) => createNameChoices(listClients(database)),
  partnerCompanyIds: (_t, database) =>
    createNameChoices(listCompanies(database).filter(({ type }) => type === 'partner')),
};

/** Returns the values that `field` can take, or undefined when it takes free input. */
export function listChoices(t: TFunction, database: Database, field: string): Choice[] | undefined {
  return CHOICES_BY_FIELD[field]?.(t, database);
}
