/**
 * Recovery from a server that was restored from a backup. The device keeps its rows while it pulls
 * everything again, so it stays usable if the connection drops halfway.
 */
import { sql } from 'drizzle-orm';

import {
  ENTITY_NAMES,
  getColumn,
  getDefinition,
  getProjectId,
  getChangedValues,
  sortParentsFirst,
} from '@/db/registry';
import { baseRecords, ownVersions, unverifiedRecords } from '@/db/schema';
import { cacheStatements, matchRecordKey } from '@/db/statements';
import type { RecordKey, SyncedRecord } from '@/domain/changes';
import { runTransaction, type RepositoryContext } from '@/repositories/context';
import { requeueOwnUploads } from '@/repositories/localFiles';
import { getServerState, refreshRow } from '@/repositories/replica/localView';
import {
  addNotSentEntry,
  listNotSentEntries,
  suspendUploads,
} from '@/repositories/replica/notSentEntries';
import { getOwnVersions } from '@/repositories/replica/ownVersions';
import { deleteChanges, listRecordChanges, saveChange } from '@/repositories/replica/queue';
import { getRow } from '@/repositories/replica/rows';

import type { SyncNotice } from '../cycle';
import { updateSyncState } from '../syncState';
import { preserveRecord } from './preserveRecord';

const getVerifyStatement = cacheStatements((database) =>
  database.delete(unverifiedRecords).where(matchRecordKey(unverifiedRecords)).returning().prepare(),
);

/** Marks every record as unverified and forgets the cursor. */
export function beginRecovery(context: RepositoryContext): void {
  const { database } = context;
  const queries = [
    ...ENTITY_NAMES.map(
      (entity) =>
        sql`select ${entity}, ${getColumn(entity, 'id')} from ${getDefinition(entity).table}`,
    ),
    sql`select ${baseRecords.entity}, ${baseRecords.entityId} from ${baseRecords}`,
  ];
  runTransaction(context, () => {
    queries.forEach((query) =>
      database.run(sql`insert or ignore into ${unverifiedRecords} ${query}`),
    );
    updateSyncState(context, { cursor: undefined, isRecovering: true });
  });
}

function isOwnRecord(context: RepositoryContext, key: RecordKey, record: SyncedRecord): boolean {
  return (
    record.updatedBy === context.user.id ||
    record.createdBy === context.user.id ||
    getOwnVersions(context.database, key) !== undefined
  );
}

/**
 * Call before `serverRecord` replaces the local one; null stands for a deleted record. Copies to
 * Not sent the values of the user's own record that the server has lost.
 */
export function verifyRecord(
  context: RepositoryContext,
  key: RecordKey,
  serverRecord: SyncedRecord | null,
): void {
  const { entity, entityId } = key;
  const state = getServerState(context.database, key);
  const isUnverified = getVerifyStatement(context.database).all({ entity, entityId }).length > 0;
  if (!isUnverified || !state || state.isDeleted || state.record.version === 0) return;
  const { record } = state;
  if (serverRecord) verifyValues(context, key, record, serverRecord);
  else if (isOwnRecord(context, key, record))
    preserveRecord(context, entity, record, 'serverRestored');
}

function verifyValues(
  context: RepositoryContext,
  key: RecordKey,
  record: SyncedRecord,
  serverRecord: SyncedRecord,
): void {
  const payload = getChangedValues(key.entity, serverRecord, record);
  if (Object.keys(payload).length === 0) return;

  // Edits after the restore reuse version numbers, so a matching baseVersion proves nothing.
  const conflictingVersion = serverRecord.version - 1;
  for (const change of listRecordChanges(context.database, key)) {
    if (change.baseVersion !== serverRecord.version) continue;
    saveChange(context, { ...change, baseVersion: conflictingVersion });
  }

  // A higher version may or may not include this device's last write, so that write is kept.
  const hasOwnValues =
    serverRecord.version > record.version
      ? getOwnVersions(context.database, key)?.version === record.version
      : isOwnRecord(context, key, record);
  if (!hasOwnValues) return;
  const hasUnseenEdit =
    serverRecord.version >= record.version || serverRecord.updatedAt > record.updatedAt;
  addNotSentEntry(
    context,
    {
      ...key,
      projectId: getProjectId(key.entity, record),
      op: 'update',
      payload,
      baseVersion: hasUnseenEdit ? conflictingVersion : serverRecord.version,
      editedAt: record.updatedAt,
    },
    { reason: 'serverRestored' },
  );
}

/** Removes the records that the server lacks, and copies the user's own to Not sent. */
export function finishRecovery(context: RepositoryContext): SyncNotice {
  const { database } = context;
  const lostRecords = sortParentsFirst(database.select().from(unverifiedRecords).all()).flatMap(
    (key) => {
      const record = getServerState(database, key)?.record;
      // A record with version 0 has not been sent yet, and stays in the queue.
      return record && record.version > 0 ? { key, record } : [];
    },
  );
  for (const { key } of lostRecords) {
    const row = getRow(database, key);
    if (row && isOwnRecord(context, key, row))
      preserveRecord(context, key.entity, row, 'serverRestored');
  }
  for (const { key, record } of lostRecords) {
    deleteChanges(context, listRecordChanges(database, key));
    refreshRow(context, key, { record, isDeleted: true });
  }

  // The backup can also lack files that the server had confirmed.
  requeueOwnUploads(context);
  const entries = listNotSentEntries(database).filter(({ reason }) => reason === 'serverRestored');
  entries.forEach((entry) => suspendUploads(context, entry));

  database.delete(unverifiedRecords).run();
  database.delete(ownVersions).run();
  updateSyncState(context, { isRecovering: false });
  return { type: 'serverRestored', notSentCount: entries.length };
}
