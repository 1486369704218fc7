/** The conflict list and the two ways out of a conflict. */
import type { Database } from '@/db/database';
import { ENTITY_NAMES, listEditableFields } from '@/db/registry';
import {
  formatRecordKey,
  isEqualValue,
  type ConflictDetails,
  type Edit,
  type PendingChange,
  type RecordKey,
  type RecordSubject,
  type SyncedRecord,
} from '@/domain/changes';

import { runTransaction, type RepositoryContext, type TableName } from './context';
import { getBaseRecord, type BaseRecord } from './replica/baseRecords';
import { applyChanges, listAllChildKeys, refreshRowAndChildren } from './replica/localView';
import {
  deleteChanges,
  groupByRecord,
  listChanges,
  listRecordChanges,
  saveChange,
} from './replica/queue';

/** The tables that `listConflicts` depends on. */
export const CONFLICT_TABLES: readonly TableName[] = ['pendingChange', ...ENTITY_NAMES];

export interface Conflict extends RecordKey {
  kind: ConflictDetails['kind'];
  subject: RecordSubject;
  deletedParents: RecordKey[];
  /** True when the user deleted the record, or archived the project. */
  isDeletion: boolean;
  /** The record as "Keep mine" would leave it. */
  mine: SyncedRecord;
  /** Null when the server has never had the record. */
  server: SyncedRecord | null;
  differingFields: string[];
  /** The children that the user had not seen when deleting the record. */
  unseenChildren: RecordKey[];
}

/** A pull since the conflict arose can have deleted or restored the record. */
function getCurrentKind({ kind }: ConflictDetails, base: BaseRecord): Conflict['kind'] {
  if (kind !== 'edited' && kind !== 'deleted') return kind;
  return base.isDeleted ? 'deleted' : 'edited';
}

function listUnseenChildren(database: Database, change: PendingChange): RecordKey[] {
  const seenIds = (change.payload.childIds ?? []) as string[];
  return listAllChildKeys(database, change).filter(({ entityId }) => !seenIds.includes(entityId));
}

export function listConflicts({ database, user }: RepositoryContext): Conflict[] {
  return groupByRecord(listChanges(database)).flatMap((changes) => {
    const [change] = changes;
    const base = change.conflict && getBaseRecord(database, change);
    if (!change.conflict || !base) return [];
    const mine = applyChanges(base.record, changes, user.id);
    return {
      ...change.conflict,
      entity: change.entity,
      entityId: change.entityId,
      kind: getCurrentKind(change.conflict, base),
      isDeletion: changes.at(-1)?.op === 'delete',
      mine,
      server: base.record.version > 0 ? base.record : null,
      differingFields: listEditableFields(change.entity).filter(
        (field) => !isEqualValue(mine[field], base.record[field]),
      ),
      unseenChildren: change.op === 'delete' ? listUnseenChildren(database, change) : [],
    };
  });
}

/** Discards the user's changes of the record. */
export function keepServer(context: RepositoryContext, key: RecordKey): void {
  runTransaction(context, () => {
    const changes = listRecordChanges(context.database, key);
    if (changes[0]?.state !== 'conflict') return;
    deleteChanges(context, changes);
    refreshRowAndChildren(context, key);
  });
}

/** Queues the user's changes again, against the server's version that the conflict shows. */
export function keepMine(context: RepositoryContext, key: RecordKey): void {
  const { database } = context;
  runTransaction(context, () => {
    const [change, ...successors] = listRecordChanges(database, key);
    const base = getBaseRecord(database, key);
    if (!change?.conflict || !base) return;

    const baseVersion = base.record.version;
    const kind = getCurrentKind(change.conflict, base);
    requeueChange(context, {
      ...change,
      ...getOverridingEdit(database, change, kind, baseVersion),
    });
    successors.forEach((successor) => saveChange(context, { ...successor, baseVersion }));
    refreshRowAndChildren(context, key);

    change.conflict.deletedParents.forEach((parent) => restoreParent(context, parent, change));
    if (kind === 'deleted' || kind === 'parentDeleted') requeueUnblockedConflicts(context);
  });
}

function getOverridingEdit(
  database: Database,
  change: PendingChange,
  kind: Conflict['kind'],
  baseVersion: number,
): Edit {
  const { op, payload } = change;
  if (op === 'delete') {
    const childIds = listAllChildKeys(database, change).map(({ entityId }) => entityId);
    return { op, payload: childIds.length > 0 ? { childIds } : {}, baseVersion };
  }
  if (baseVersion === 0 || (op === 'restore' && change.entity === 'project')) {
    return { op, payload, baseVersion };
  }
  const isRestore = kind === 'deleted' || (kind === 'parentDeleted' && op !== 'update');
  return { op: isRestore ? 'restore' : 'update', payload, baseVersion };
}

/** The server remembers the result of a change id, so a new attempt needs a new id. */
function requeueChange(context: RepositoryContext, change: PendingChange): void {
  saveChange(context, { ...change, id: context.createId(), state: 'queued', conflict: null });
}

/** A parent with a change of its own is left to that change, which its children wait for. */
function restoreParent(context: RepositoryContext, parent: RecordKey, child: PendingChange): void {
  if (listRecordChanges(context.database, parent).length > 0) return;
  saveChange(context, {
    ...parent,
    id: context.createId(),
    projectId: parent.entity === 'client' ? null : child.projectId,
    op: 'restore',
    payload: {},
    baseVersion: 0,
    state: 'queued',
    conflict: null,
    editedAt: context.clock.now().toISOString(),
  });
}

/** Restoring a part answers the conflicts of all its photos and plots. */
function requeueUnblockedConflicts(context: RepositoryContext): void {
  const changes = listChanges(context.database);
  const restoredKeys = new Set(
    changes
      .filter(({ op, state }) => op === 'restore' && state !== 'conflict')
      .map(formatRecordKey),
  );
  for (const change of changes) {
    if (change.conflict?.kind !== 'parentDeleted') continue;
    const { deletedParents } = change.conflict;
    if (deletedParents.every((parent) => restoredKeys.has(formatRecordKey(parent)))) {
      requeueChange(context, change);
    }
  }
}
