import type { Database } from '@/db/database';
import type { RecordKey, RecordSubject, SyncedRecord } from '@/domain/changes';
import type { EntityName, Part } from '@/domain/entities';

import { getBaseRecord } from './baseRecords';
import { getRow } from './rows';

/** Finds a record whether it is visible or hidden. */
function findRecord(database: Database, key: RecordKey): SyncedRecord | undefined {
  return getRow(database, key) ?? getBaseRecord(database, key)?.record;
}

/** Collects what identifies a record to the user, from the records that are still on the device. */
export function describeSubject(database: Database, key: RecordKey): RecordSubject {
  const record = findRecord(database, key);
  const findRelated = (entity: EntityName, field: string): SyncedRecord | undefined => {
    const entityId = key.entity === entity ? key.entityId : record?.[field];
    return typeof entityId === 'string' ? findRecord(database, { entity, entityId }) : undefined;
  };
  const part = findRelated('part', 'partId') as Part | undefined;
  const sampleId = key.entity === 'sample' ? record?.sampleId : undefined;
  const name =
    record?.name ?? record?.fileName ?? sampleId ?? findRelated('drawing', 'drawingId')?.name;
  return {
    projectName: (findRelated('project', 'projectId')?.name as string | undefined) ?? null,
    name: (name as string | undefined) ?? null,
    part: part
      ? {
          partNumber: part.partNumber,
          floor: part.floor,
          room: part.room,
          location: part.location,
          materialCategory: part.materialCategory,
        }
      : null,
  };
}
