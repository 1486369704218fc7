/** Stores the results of one push. Needs an open transaction. */
import type { PushResult } from '@/api/sync';
import { listFileKeys, sortParentsFirst } from '@/db/registry';
import { formatRecordKey, type ConflictDetails, type PendingChange } from '@/domain/changes';
import { groupBy } from '@/domain/groupBy';
import type { RepositoryContext } from '@/repositories/context';
import { releaseUploads } from '@/repositories/localFiles';
import { getBaseRecord, saveBaseRecord } from '@/repositories/replica/baseRecords';
import { confirmUpdates } from '@/repositories/replica/confirmUpdates';
import { listDependencies } from '@/repositories/replica/enqueue';
import {
  applyChanges,
  applyServerDeletion,
  isRemoval,
  refreshRow,
} from '@/repositories/replica/localView';
import { moveToNotSent, type NotSentCause } from '@/repositories/replica/notSentEntries';
import { addOwnVersion } from '@/repositories/replica/ownVersions';
import {
  deleteChanges,
  groupByRecord,
  listChanges,
  listRecordChanges,
  saveChange,
} from '@/repositories/replica/queue';
import { describeSubject } from '@/repositories/replica/subjects';

import type { SyncNotice } from '../cycle';

export interface ChangeResult {
  change: PendingChange;
  result: PushResult;
}

const CONFLICT_KINDS: Partial<Record<string, ConflictDetails['kind']>> = {
  record_deleted: 'deleted',
  parent_deleted: 'parentDeleted',
  unseen_children: 'unseenChildren',
};

/** Returns what the user should be told. */
export function applyResults(context: RepositoryContext, results: ChangeResult[]): SyncNotice[] {
  const applied = results.filter(({ result }) => result.status === 'applied');
  const conflicts = results.filter(({ result }) => result.status === 'conflict');
  const refused = results.filter(({ result }) => ['forbidden', 'invalid'].includes(result.status));

  applySuccesses(context, applied);
  conflicts.forEach((changeResult) => applyConflict(context, changeResult));
  const numbers = applied.flatMap(listRenumbering);

  const notices: SyncNotice[] = [];
  if (numbers.length > 0) notices.push({ type: 'renumbered', numbers });
  if (conflicts.length > 0) notices.push({ type: 'conflicts' });
  if (refused.length > 0) notices.push({ type: 'refused', count: applyRefusals(context, refused) });
  return notices;
}

function listRenumbering({
  change,
  result,
}: ChangeResult): { previous: number; current: number }[] {
  const previous = change.payload.partNumber;
  const current = result.record?.partNumber;
  const isNumbered = typeof previous === 'number' && typeof current === 'number';
  return isNumbered && previous !== current ? [{ previous, current }] : [];
}

function applySuccesses(context: RepositoryContext, applied: ChangeResult[]): void {
  deleteChanges(
    context,
    applied.map(({ change }) => change),
  );
  const changesByRecord = groupBy(listChanges(context.database), formatRecordKey);
  const lastUpdates = applied
    .filter(({ change, result }) => change.op === 'update' && !result.record)
    .map(({ change }) => change)
    .filter((change) => !changesByRecord.has(formatRecordKey(change)));
  const confirmedKeys = confirmUpdates(context, lastUpdates);
  for (const changeResult of applied) {
    const { change, result } = changeResult;
    const key = formatRecordKey(change);
    const successors = changesByRecord.get(key) ?? [];
    const version = result.version ?? change.baseVersion;
    recordSuccess(context, change, version, successors);
    if (!confirmedKeys.has(key)) refreshAppliedRow(context, changeResult, version, successors);
  }
}

/** `successors` are the record's remaining changes, oldest first. */
function recordSuccess(
  context: RepositoryContext,
  change: PendingChange,
  version: number,
  successors: PendingChange[],
): void {
  const { database } = context;
  // The server checks no version for a bare restore or a repeated delete, so others may have written.
  const isDirectSuccessor = change.op === 'create' || version === change.baseVersion + 1;
  addOwnVersion(database, change, isDirectSuccessor ? change.baseVersion : version, version);
  releaseUploads(context, change, listFileKeys(change.entity, change.payload));
  for (const successor of successors) {
    // A successor from an older form keeps its version, and so meets its conflict.
    if (!isDirectSuccessor || successor.baseVersion !== change.baseVersion) continue;
    successor.baseVersion = version;
    saveChange(context, successor);
  }
}

function refreshAppliedRow(
  context: RepositoryContext,
  { change, result }: ChangeResult,
  version: number,
  successors: PendingChange[],
): void {
  const { database } = context;
  const base = getBaseRecord(database, change);
  // A parent that was restored for its child's sake arrives with the pull.
  if (!base) return;
  const record = result.record ?? {
    ...applyChanges(base.record, [change], context.user.id),
    version,
  };
  // A pull can have brought a newer state while the result was lost.
  if (base.record.version > record.version) refreshRow(context, change, base, successors);
  else if (isRemoval(change)) applyServerDeletion(context, change);
  else refreshRow(context, change, { record, isDeleted: result.isDeleted ?? false }, successors);
}

/** Keeps the result's record as the base, unless a pull has brought a newer one. */
function storeServerRecord(context: RepositoryContext, { change, result }: ChangeResult): void {
  const base = getBaseRecord(context.database, change);
  if (!result.record || !base || base.record.version >= result.record.version) return;
  const isDeleted = result.isDeleted ?? false;
  saveBaseRecord(context.database, change.entity, { record: result.record, isDeleted });
}

function applyConflict(context: RepositoryContext, changeResult: ChangeResult): void {
  const { change, result } = changeResult;
  const conflict: ConflictDetails = {
    kind: CONFLICT_KINDS[result.error?.code ?? ''] ?? 'edited',
    deletedParents: (result.error?.deletedParents ?? []).map(({ entity, id }) => ({
      entity,
      entityId: id,
    })),
    subject: describeSubject(context.database, change),
  };
  saveChange(context, { ...change, state: 'conflict', conflict });
  storeServerRecord(context, changeResult);
  refreshRow(context, change);
}

/** Moves refused changes to Not sent, with what depends on a refused create. Returns the count. */
function applyRefusals(context: RepositoryContext, refused: ChangeResult[]): number {
  const groups = refused.map(({ change, result }) => {
    const cause: NotSentCause = {
      reason: result.status === 'forbidden' ? 'forbidden' : 'invalid',
      errorCode: result.error?.code ?? null,
      invalidFields: Object.keys(result.error?.fields ?? {}),
    };
    const changes = change.op === 'create' ? listRecordChanges(context.database, change) : [change];
    return { changes, cause };
  });
  const refusedCreates = refused.map(({ change }) => change).filter(({ op }) => op === 'create');
  for (const changes of listDependentChanges(context, refusedCreates)) {
    groups.push({ changes, cause: { reason: 'parentRefused' } });
  }
  refused.forEach((changeResult) => storeServerRecord(context, changeResult));
  moveToNotSent(context, groups);
  return groups.length;
}

/** Lists, by record, the queued changes that refer to one of `creates`, directly or indirectly. */
function listDependentChanges(
  context: RepositoryContext,
  creates: PendingChange[],
): PendingChange[][] {
  if (creates.length === 0) return [];
  const absentKeys = new Set(creates.map(formatRecordKey));
  const queuedChanges = listChanges(context.database).filter(
    (change) => change.state === 'queued' && !absentKeys.has(formatRecordKey(change)),
  );
  const dependents: PendingChange[][] = [];
  for (const changes of groupByRecord(sortParentsFirst(queuedChanges))) {
    const dependencies = changes.flatMap((change) => listDependencies(context, change));
    if (!dependencies.some((key) => absentKeys.has(formatRecordKey(key)))) continue;
    dependents.push(changes);
    if (changes[0].op === 'create') absentKeys.add(formatRecordKey(changes[0]));
  }
  return dependents;
}
