import { sortParentsFirst } from '@/db/registry';
import { formatRecordKey, type PendingChange } from '@/domain/changes';
import { MAX_PUSH_BYTES } from '@/domain/limits';
import type { RepositoryContext } from '@/repositories/context';
import { listDependencies } from '@/repositories/replica/enqueue';
import { groupByRecord, listChanges } from '@/repositories/replica/queue';

/** One UTF-16 code unit takes at most three bytes in UTF-8. */
const MAX_BYTES_PER_CHARACTER = 3;
const ENVELOPE_BYTES_PER_CHANGE = 300;

function isAbsentOnServer(change: PendingChange): boolean {
  return change.op === 'create' || change.op === 'restore' || change.conflict?.kind === 'deleted';
}

/** Lists the oldest change of each record whose parents are on the server. Deletes go last. */
function listSendableChanges(context: RepositoryContext): PendingChange[] {
  const changes = listChanges(context.database);
  const absentKeys = new Set(changes.filter(isAbsentOnServer).map(formatRecordKey));
  const isWaiting = (change: PendingChange): boolean =>
    change.state === 'queued' &&
    absentKeys.size > 0 &&
    listDependencies(context, change).some((key) => absentKeys.has(formatRecordKey(key)));

  const sendable = groupByRecord(changes)
    .map(([oldestChange]) => oldestChange)
    .filter((change) => change.state !== 'conflict' && !isWaiting(change));
  const writes = sendable.filter((change) => change.op !== 'delete');
  if (writes.length > 0) return writes;
  // Children first, so that a parent's delete does not hide a child before the child's own.
  return sortParentsFirst(sendable).reverse();
}

/** Returns the next changes to push, at most `batchSize` and within the server's byte limit. */
export function selectBatch(context: RepositoryContext, batchSize: number): PendingChange[] {
  const batch: PendingChange[] = [];
  let byteCount = 0;
  for (const change of listSendableChanges(context).slice(0, batchSize)) {
    byteCount +=
      JSON.stringify(change.payload).length * MAX_BYTES_PER_CHARACTER + ENVELOPE_BYTES_PER_CHANGE;
    if (byteCount > MAX_PUSH_BYTES && batch.length > 0) break;
    batch.push(change);
  }
  return batch;
}
