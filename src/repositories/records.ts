/** Reads and writes of synced records. A write stores the row and its queue entry together. */
import type { Database } from '@/db/database';
import { getChangedValues, getDefinition, listEditableFields, listFileKeys } from '@/db/registry';
import { pickFields, type FieldValues, type RecordKey, type SyncedRecord } from '@/domain/changes';
import type { EditableFields, EntityName, Project, RecordByEntity } from '@/domain/entities';

import { runTransaction, type RepositoryContext } from './context';
import { markFilesDiscarded } from './localFiles';
import { enqueueEdit } from './replica/enqueue';
import { getRow, listChildKeys, listRows } from './replica/rows';

export { runTransaction } from './context';

type ProjectEntityName = Exclude<EntityName, 'client' | 'project'>;

export function getRecord<Entity extends EntityName>(
  database: Database,
  entity: Entity,
  id: string,
): RecordByEntity[Entity] | undefined {
  return getRow(database, { entity, entityId: id }) as RecordByEntity[Entity] | undefined;
}

/** The order is unspecified. */
export function listProjectRecords<Entity extends ProjectEntityName>(
  database: Database,
  entity: Entity,
  projectId: string,
): RecordByEntity[Entity][] {
  const rows: unknown[] = listRows(database, entity, 'projectId', projectId);
  return rows as RecordByEntity[Entity][];
}

/** Passing the `id` of a record that this device deleted brings that record back. */
export function createRecord<Entity extends EntityName>(
  context: RepositoryContext,
  entity: Entity,
  fields: EditableFields<Entity>,
  id: string = context.createId(),
): RecordByEntity[Entity] {
  const payload = pickFields(fields, listEditableFields(entity));
  const record = buildNewRecord(context, { entity, entityId: id }, payload);
  const version = runTransaction(context, () =>
    enqueueEdit(context, entity, record, { op: 'create', payload, baseVersion: 0 }),
  );
  return { ...record, version } as unknown as RecordByEntity[Entity];
}

export function buildNewRecord(
  { user, clock }: RepositoryContext,
  { entity, entityId }: RecordKey,
  payload: FieldValues,
): SyncedRecord {
  const now = clock.now().toISOString();
  return {
    ...payload,
    ...getDefinition(entity).getDerivedFields?.(user),
    id: entityId,
    version: 0,
    createdAt: now,
    createdBy: user.id,
    updatedAt: now,
    updatedBy: user.id,
  };
}

/**
 * Saves the `values` that differ from `openedRecord`, against the version of `openedRecord`, so an
 * edit that arrived after the form opened causes a conflict. Returns the form's next `openedRecord`.
 */
export function updateRecord<Entity extends EntityName>(
  context: RepositoryContext,
  entity: Entity,
  openedRecord: RecordByEntity[Entity],
  values: Partial<EditableFields<Entity>>,
): RecordByEntity[Entity] {
  const opened: SyncedRecord = { ...openedRecord };
  const payload = getChangedValues(entity, opened, values);
  if (Object.keys(payload).length === 0) return openedRecord;
  runTransaction(context, () =>
    enqueueEdit(context, entity, opened, { op: 'update', payload, baseVersion: opened.version }),
  );
  return { ...openedRecord, ...payload };
}

/** Deletes `record` with the children that are on this device. A project is archived instead. */
export function deleteRecord<Entity extends EntityName>(
  context: RepositoryContext,
  entity: Entity,
  record: RecordByEntity[Entity],
): void {
  const { database } = context;
  const key = { entity, entityId: record.id };
  runTransaction(context, () => {
    if (!getRow(database, key)) return;
    const childKeys = listChildKeys(database, key);
    const fileKeys = [key, ...childKeys].flatMap((deletedKey) =>
      listFileKeys(deletedKey.entity, { ...getRow(database, deletedKey) }),
    );
    const payload =
      childKeys.length > 0 ? { childIds: childKeys.map((child) => child.entityId) } : {};
    enqueueEdit(
      context,
      entity,
      { ...record },
      { op: 'delete', payload, baseVersion: record.version },
    );
    markFilesDiscarded(context, fileKeys);
  });
}

/** Brings an archived project back. */
export function restoreProject(context: RepositoryContext, project: Project): void {
  runTransaction(context, () =>
    enqueueEdit(
      context,
      'project',
      { ...project },
      { op: 'restore', payload: {}, baseVersion: project.version },
    ),
  );
}
