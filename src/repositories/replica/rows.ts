/** Reads and writes of the entity tables that bypass the queue. Writes need an open transaction. */
import { eq, getTableColumns, sql } from 'drizzle-orm';

import { prepareBulkSelect } from '@/db/bulkSelect';
import type { Database } from '@/db/database';
import { getColumn, getDefinition, listChildRelations, listRelations } from '@/db/registry';
import { cacheStatements, prepareUpsert } from '@/db/statements';
import type { RecordKey, SyncedRecord } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';

import type { RepositoryContext } from '../context';
import { retirePartNumber } from '../partNumbers';
import { markPartStale } from './partCache';

function prepareEntityStatements(database: Database, entity: EntityName) {
  const { table } = getDefinition(entity);
  const idColumn = getColumn(entity, 'id');
  const selectBy = (field: string) =>
    prepareBulkSelect<SyncedRecord>(
      database,
      table,
      getTableColumns(table),
      eq(getColumn(entity, field), sql.placeholder('value')),
    );
  const selects = new Map<string, ReturnType<typeof selectBy>>();
  return {
    getSelect(field: string) {
      const select = selects.get(field) ?? selectBy(field);
      selects.set(field, select);
      return select;
    },
    upsert: prepareUpsert(database, table, [idColumn]),
    delete: database
      .delete(table)
      .where(eq(idColumn, sql.placeholder('id')))
      .prepare(),
  };
}

type EntityStatements = ReturnType<typeof prepareEntityStatements>;

const getCache = cacheStatements<Partial<Record<EntityName, EntityStatements>>>(() => ({}));

function getStatements(database: Database, entity: EntityName): EntityStatements {
  return (getCache(database)[entity] ??= prepareEntityStatements(database, entity));
}

export function listRows(
  database: Database,
  entity: EntityName,
  field: string,
  value: string,
): SyncedRecord[] {
  return getStatements(database, entity).getSelect(field).all({ value });
}

export function getRow(database: Database, key: RecordKey): SyncedRecord | undefined {
  return listRows(database, key.entity, 'id', key.entityId)[0];
}

/** Lists the visible records that deleting `parent` would hide. */
export function listChildKeys(database: Database, parent: RecordKey): RecordKey[] {
  return listChildRelations(parent.entity).flatMap(({ entity, field }) =>
    listRows(database, entity, field, parent.entityId).map(({ id }) => ({ entity, entityId: id })),
  );
}

/** True when a record that outlives a delete of `target` refers to it, as a shape to its part. */
export function isLinked(database: Database, target: RecordKey): boolean {
  return listRelations(target.entity).some(
    ({ entity, field, isCascading }) =>
      !isCascading && listRows(database, entity, field, target.entityId).length > 0,
  );
}

export function markRowChanged(context: RepositoryContext, entity: EntityName, id: string): void {
  if (entity === 'part') markPartStale(context.database, id);
  context.transactions.markChanged(entity);
}

export function writeRow(
  context: RepositoryContext,
  entity: EntityName,
  record: SyncedRecord,
): void {
  getStatements(context.database, entity).upsert.run(record);
  markRowChanged(context, entity, record.id);
}

export function deleteRow(context: RepositoryContext, { entity, entityId }: RecordKey): void {
  if (entity === 'part') retirePartNumber(context.database, entityId);
  getStatements(context.database, entity).delete.run({ id: entityId });
  markRowChanged(context, entity, entityId);
}
