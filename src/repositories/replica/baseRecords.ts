/** The server's state of the records that differ on this device. Writes need an open transaction. */
import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { getProjectId, listChildRelations } from '@/db/registry';
import { baseRecords } from '@/db/schema';
import { cacheStatements, matchRecordKey, prepareUpsert } from '@/db/statements';
import { formatRecordKey, type RecordKey, type SyncedRecord } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';

export interface BaseRecord {
  record: SyncedRecord;
  isDeleted: boolean;
}

const getStatements = cacheStatements((database) => ({
  select: database
    .select({ record: baseRecords.record, isDeleted: baseRecords.isDeleted })
    .from(baseRecords)
    .where(matchRecordKey(baseRecords))
    .prepare(),
  selectAll: database.select().from(baseRecords).prepare(),
  selectKeys: database
    .select({ entity: baseRecords.entity, entityId: baseRecords.entityId })
    .from(baseRecords)
    .prepare(),
  selectByField: database
    .select({ entity: baseRecords.entity, entityId: baseRecords.entityId })
    .from(baseRecords)
    .where(
      and(
        eq(baseRecords.entity, sql.placeholder('entity')),
        sql`json_extract(${baseRecords.record}, ${sql.placeholder('path')}) = ${sql.placeholder('value')}`,
      ),
    )
    .prepare(),
  upsert: prepareUpsert(database, baseRecords, [baseRecords.entity, baseRecords.entityId]),
  delete: database.delete(baseRecords).where(matchRecordKey(baseRecords)).prepare(),
}));

export function getBaseRecord(database: Database, key: RecordKey): BaseRecord | undefined {
  return getStatements(database).select.get({ entity: key.entity, entityId: key.entityId });
}

export function listBaseRecords(database: Database): (RecordKey & BaseRecord)[] {
  return getStatements(database).selectAll.all();
}

/** Returns the `formatRecordKey` strings of all base records. */
export function getBaseRecordKeys(database: Database): Set<string> {
  return new Set(getStatements(database).selectKeys.all().map(formatRecordKey));
}

/** Lists the children of `parent` that have a base record, which includes every hidden one. */
export function listBaseChildKeys(database: Database, parent: RecordKey): RecordKey[] {
  const { selectByField } = getStatements(database);
  return listChildRelations(parent.entity).flatMap(({ entity, field }) =>
    selectByField.all({ entity, path: `$.${field}`, value: parent.entityId }),
  );
}

export function saveBaseRecord(database: Database, entity: EntityName, base: BaseRecord): void {
  getStatements(database).upsert.run({
    ...base,
    entity,
    entityId: base.record.id,
    projectId: getProjectId(entity, base.record),
  });
}

export function deleteBaseRecord(database: Database, key: RecordKey): void {
  getStatements(database).delete.run({ entity: key.entity, entityId: key.entityId });
}
