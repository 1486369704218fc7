import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import {
  isEqualValue,
  pickFields,
  type FieldValues,
  type RecordKey,
  type SyncedRecord,
} from '@/domain/changes';
import type { EntityName, RecordByEntity, User } from '@/domain/entities';

import * as schema from './schema';

interface Reference<Field> {
  field: Field;
  entity: EntityName;
  /** Deleting the referenced record hides this one. */
  isCascading?: boolean;
}

interface EntityDefinition<Row = FieldValues, Field = keyof Row & string> {
  table: SQLiteTable & { $inferSelect: Row };
  references?: Reference<Field>[];
  /** Groups of fields that one rule ties together. A change to one field sends its whole group. */
  linkedFields?: Field[][];
  fileFields?: Field[];
  /** The values that the server derives, as the device shows them until then. */
  getDerivedFields?(user: Pick<User, 'id' | 'companyId'>): Partial<Row>;
}

const project = { field: 'projectId', entity: 'project' } as const;
const owningPart = { field: 'partId', entity: 'part', isCascading: true } as const;
const owningDrawing = { field: 'drawingId', entity: 'drawing', isCascading: true } as const;

/** Everything that sync knows about an entity. Parents are listed before their children. */
const definitions: { [Entity in EntityName]: EntityDefinition<RecordByEntity[Entity]> } = {
  client: {
    table: schema.clients,
    getDerivedFields: ({ companyId }) => ({ companyId }),
  },
  project: {
    table: schema.projects,
    references: [{ field: 'clientId', entity: 'client' }],
    linkedFields: [['surveyFrom', 'surveyTo']],
    getDerivedFields: ({ companyId }) => ({ companyId, archivedAt: null }),
  },
  part: {
    table: schema.parts,
    references: [project],
    linkedFields: [
      ['judgement', 'level', 'evidence', 'inaccessibleReason', 'surveyedBy', 'surveyedAt'],
      ['plannedAction', 'sampleCount'],
      ['quantity', 'quantityUnit'],
    ],
  },
  drawing: {
    table: schema.drawings,
    references: [project],
    fileFields: ['fileKey', 'rasterFileKey', 'thumbnailFileKey'],
  },
  plot: {
    table: schema.plots,
    references: [project, owningPart, owningDrawing],
    linkedFields: [['x', 'y']],
  },
  shape: {
    table: schema.shapes,
    references: [project, owningDrawing, { field: 'partId', entity: 'part' }],
    linkedFields: [['kind', 'points', 'text', 'level', 'partId']],
  },
  photo: {
    table: schema.photos,
    references: [project, owningPart],
    fileFields: ['fileKey', 'thumbnailFileKey'],
  },
  govReport: {
    table: schema.govReports,
    references: [project],
    linkedFields: [['workStart', 'workEnd']],
  },
  reportFile: {
    table: schema.reportFiles,
    references: [project],
    fileFields: ['fileKey'],
    getDerivedFields: ({ id }) => ({ uploadedBy: id }),
  },
  sample: {
    table: schema.samples,
    references: [project],
    linkedFields: [['result', 'asbestosTypes']],
  },
};

export const ENTITY_NAMES = Object.keys(definitions) as EntityName[];

const SERVER_FIELDS = new Set([
  'id',
  'version',
  'createdAt',
  'createdBy',
  'updatedAt',
  'updatedBy',
  'companyId',
  'archivedAt',
  'uploadedBy',
]);

export function getDefinition(entity: EntityName): EntityDefinition<object, string> {
  return definitions[entity];
}

export function getColumn(entity: EntityName, field: string): SQLiteColumn {
  const column = getTableColumns(getDefinition(entity).table)[field];
  if (!column) throw new Error(`Entity ${entity} has no field ${field}`);
  return column;
}

export function listEditableFields(entity: EntityName): string[] {
  const fields = Object.keys(getTableColumns(getDefinition(entity).table));
  return fields.filter((field) => !SERVER_FIELDS.has(field));
}

/** Returns the editable `values` that differ from `record`, with the fields linked to them. */
export function getChangedValues(
  entity: EntityName,
  record: FieldValues,
  values: FieldValues,
): FieldValues {
  const changedFields = listEditableFields(entity).filter(
    (field) => values[field] !== undefined && !isEqualValue(values[field], record[field]),
  );
  const linkedFields = (getDefinition(entity).linkedFields ?? [])
    .filter((group) => group.some((field) => changedFields.includes(field)))
    .flat();
  return { ...pickFields(record, linkedFields), ...pickFields(values, changedFields) };
}

/** Returns null for a record that belongs to no project. */
export function getProjectId(entity: EntityName, record: SyncedRecord): string | null {
  if (entity === 'project') return record.id;
  return typeof record.projectId === 'string' ? record.projectId : null;
}

/** Lists the records that `values` refers to. */
export function listReferences(
  entity: EntityName,
  values: FieldValues,
): (RecordKey & { isCascading: boolean })[] {
  return (getDefinition(entity).references ?? []).flatMap((reference) => {
    const entityId = values[reference.field];
    if (typeof entityId !== 'string') return [];
    return { entity: reference.entity, entityId, isCascading: reference.isCascading ?? false };
  });
}

interface Relation {
  entity: EntityName;
  field: string;
  isCascading: boolean;
}

/** Lists the entities that refer to `targetEntity`, with the referring field. */
export function listRelations(targetEntity: EntityName): Relation[] {
  return ENTITY_NAMES.flatMap((entity) =>
    (getDefinition(entity).references ?? [])
      .filter((reference) => reference.entity === targetEntity)
      .map(({ field, isCascading = false }) => ({ entity, field, isCascading })),
  );
}

/** Lists the relations whose records a deleted `parentEntity` hides. */
export function listChildRelations(parentEntity: EntityName): Relation[] {
  return listRelations(parentEntity).filter(({ isCascading }) => isCascading);
}

export function listFileKeys(entity: EntityName, values: FieldValues): string[] {
  return (getDefinition(entity).fileFields ?? [])
    .map((field) => values[field])
    .filter((fileKey) => typeof fileKey === 'string');
}

/** Returns a copy of `items` with parents before children, and otherwise in the same order. */
export function sortParentsFirst<Item extends { entity: EntityName }>(items: Item[]): Item[] {
  return ENTITY_NAMES.flatMap((entity) => items.filter((item) => item.entity === entity));
}
