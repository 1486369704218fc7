import { getProjectId, listReferences } from '@/db/registry';
import type { Edit, PendingChange, RecordKey, SyncedRecord } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';

import type { RepositoryContext } from '../context';
import { getBaseRecord } from './baseRecords';
import {
  getServerState,
  isRemoval,
  listAllChildKeys,
  refreshRow,
  refreshRowAndChildren,
} from './localView';
import { advanceVersion, getOwnVersions } from './ownVersions';
import { deleteChanges, listRecordChanges, saveChange } from './queue';
import { isLinked } from './rows';

/**
 * Queues `edit` and updates the record's row, inside the open transaction. `record` is the record
 * as the user last saw it, and serves as the base when the device no longer has one. Returns the
 * version that the edit is queued against.
 */
export function enqueueEdit(
  context: RepositoryContext,
  entity: EntityName,
  record: SyncedRecord,
  edit: Edit,
): number {
  const { database } = context;
  const key = { entity, entityId: record.id };
  const base = getServerState(database, key) ?? { record, isDeleted: record.version > 0 };
  const changes = listRecordChanges(database, key);
  const lastChange = changes.at(-1);
  const nextEdit = followOwnWrites(context, key, edit, lastChange);
  const metadata = {
    ...key,
    projectId: getProjectId(entity, record),
    state: 'queued' as const,
    conflict: null,
    editedAt: context.clock.now().toISOString(),
  };

  if (lastChange?.state !== 'queued' || !isMergeable(context, lastChange, nextEdit)) {
    saveChange(context, { ...metadata, ...nextEdit, id: context.createId() });
  } else if (lastChange.op === 'create' && nextEdit.op === 'delete') {
    // The record never left the device, and so neither did its children.
    const unsentKeys = [key, ...listAllChildKeys(database, key)];
    deleteChanges(
      context,
      unsentKeys.flatMap((unsentKey) => listRecordChanges(database, unsentKey)),
    );
  } else {
    saveChange(context, { ...lastChange, ...metadata, ...mergeEdits(lastChange, nextEdit) });
  }
  refreshRow(context, key, base);
  if (edit.op === 'delete' || lastChange?.op === 'delete') refreshRowAndChildren(context, key);
  return nextEdit.baseVersion;
}

/** Takes this device's earlier writes into account. Writing to what it deleted is a restore. */
function followOwnWrites(
  { database }: RepositoryContext,
  key: RecordKey,
  edit: Edit,
  lastChange: PendingChange | undefined,
): Edit {
  const isWrite = edit.op === 'create' || edit.op === 'update';
  if (isWrite && lastChange && isRemoval(lastChange)) {
    return { ...edit, op: 'restore', baseVersion: lastChange.baseVersion };
  }
  if (edit.op === 'create' && lastChange) {
    return { ...edit, op: 'update', baseVersion: lastChange.baseVersion };
  }
  if (edit.op !== 'create') {
    return { ...edit, baseVersion: advanceVersion(database, key, edit.baseVersion) };
  }
  const ownVersions = getOwnVersions(database, key);
  if (ownVersions?.isDeleted) return { ...edit, op: 'restore', baseVersion: ownVersions.version };
  return edit;
}

/** A delete can be refused, and archiving keeps the project, so neither replaces an update. */
function isMergeable({ database }: RepositoryContext, change: PendingChange, edit: Edit): boolean {
  if (change.op === 'restore') return false;
  if (change.entity === 'project') return edit.op === 'update' && change.op !== 'delete';
  // The server refuses a link to a record that it never received.
  return edit.op !== 'delete' || (change.op === 'create' && !isLinked(database, change));
}

function mergeEdits(first: Edit, second: Edit): Edit {
  // The older version decides, so that an edit from a stale form still meets its conflict.
  const baseVersion = Math.min(first.baseVersion, second.baseVersion);
  if (first.op === 'delete') return { op: 'update', payload: second.payload, baseVersion };
  return { op: first.op, payload: { ...first.payload, ...second.payload }, baseVersion };
}

/** Lists the records that `change` needs on the server. */
export function listDependencies(context: RepositoryContext, change: PendingChange): RecordKey[] {
  const record = getBaseRecord(context.database, change)?.record;
  return listReferences(change.entity, { ...record, ...change.payload });
}
