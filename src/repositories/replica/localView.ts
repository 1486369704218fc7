/**
 * A record's row is its base record with its pending changes applied. This module keeps that
 * equation true. Writes need an open transaction.
 */
import type { Database } from '@/db/database';
import { listReferences } from '@/db/registry';
import type { FieldValues, PendingChange, RecordKey, SyncedRecord } from '@/domain/changes';

import type { RepositoryContext } from '../context';
import {
  deleteBaseRecord,
  getBaseRecord,
  listBaseChildKeys,
  saveBaseRecord,
  type BaseRecord,
} from './baseRecords';
import { listRecordChanges } from './queue';
import { deleteRow, getRow, listChildKeys, writeRow } from './rows';

/** Deleting a project archives it, so its row stays. */
export function isRemoval(change: Pick<PendingChange, 'entity' | 'op'>): boolean {
  return change.op === 'delete' && change.entity !== 'project';
}

function getChangedFields(base: SyncedRecord, change: PendingChange): FieldValues {
  if (change.entity === 'project' && change.op === 'delete') {
    return { status: 'archived', archivedAt: change.editedAt };
  }
  if (change.entity === 'project' && change.op === 'restore') {
    // Only the server knows the status that an archived project had, and its result brings it.
    return { status: base.status === 'archived' ? 'planning' : base.status, archivedAt: null };
  }
  return change.op === 'delete' ? {} : change.payload;
}

/** The result keeps the changes' `baseVersion`, so that a later edit meets the same conflict. */
export function applyChanges(
  record: SyncedRecord,
  changes: PendingChange[],
  userId: string,
): SyncedRecord {
  return changes.reduce(
    (result, change) => ({
      ...result,
      ...getChangedFields(record, change),
      version: change.baseVersion,
      updatedAt: change.editedAt,
      updatedBy: userId,
    }),
    record,
  );
}

/** Returns the server's state of a record, which is its row unless it differs on this device. */
export function getServerState(database: Database, key: RecordKey): BaseRecord | undefined {
  const base = getBaseRecord(database, key);
  if (base) return base;
  const record = getRow(database, key);
  return record && { record, isDeleted: false };
}

function hasPendingRemoval(database: Database, key: RecordKey): boolean {
  const lastChange = listRecordChanges(database, key).at(-1);
  return lastChange !== undefined && isRemoval(lastChange);
}

/** Rebuilds the row from `base` and the record's `changes`, and keeps `base` only while the two differ. */
export function refreshRow(
  context: RepositoryContext,
  key: RecordKey,
  base: BaseRecord | undefined = getBaseRecord(context.database, key),
  changes: PendingChange[] = listRecordChanges(context.database, key),
): void {
  if (!base) return;
  const { database } = context;
  if (changes.length === 0 && (base.isDeleted || base.record.version === 0)) {
    deleteRow(context, key);
    deleteBaseRecord(database, key);
    return;
  }

  const record = applyChanges(base.record, changes, context.user.id);
  const isHidden =
    changes.slice(-1).some(isRemoval) ||
    listReferences(key.entity, record).some(
      (parent) => parent.isCascading && hasPendingRemoval(database, parent),
    );
  if (isHidden) deleteRow(context, key);
  else writeRow(context, key.entity, record);

  if (isHidden || changes.length > 0) saveBaseRecord(database, key.entity, base);
  else deleteBaseRecord(database, key);
}

/** Rebuilds the rows of a record and its children, after its delete was queued or withdrawn. */
export function refreshRowAndChildren(context: RepositoryContext, key: RecordKey): void {
  refreshRow(context, key);
  for (const childKey of listAllChildKeys(context.database, key)) {
    refreshRow(context, childKey, getServerState(context.database, childKey));
  }
}

/** Lists the visible and the hidden children of `parent`. */
export function listAllChildKeys(database: Database, parent: RecordKey): RecordKey[] {
  const keys = [...listChildKeys(database, parent), ...listBaseChildKeys(database, parent)];
  return [...new Map(keys.map((key) => [key.entityId, key])).values()];
}

/** Applies a deletion on the server to a record and its children. Unsent edits stay visible. */
export function applyServerDeletion(context: RepositoryContext, key: RecordKey): void {
  for (const deletedKey of [key, ...listAllChildKeys(context.database, key)]) {
    const state = getServerState(context.database, deletedKey);
    if (state) refreshRow(context, deletedKey, { record: state.record, isDeleted: true });
  }
}
