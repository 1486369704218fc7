/** The user's work that the server did not take, and what the user can do with it. */
import type { Database } from '@/db/database';
import { getColumn, listReferences, sortParentsFirst } from '@/db/registry';
import { formatRecordKey, type FieldValues, type NotSentEntry } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';

import { runTransaction, type RepositoryContext } from './context';
import { buildNewRecord } from './records';
import { enqueueEdit } from './replica/enqueue';
import { deleteNotSentEntry, listNotSentEntries } from './replica/notSentEntries';
import { getRow } from './replica/rows';

export { listNotSentEntries } from './replica/notSentEntries';

/** Returns the id of the part that a shape links, if the device lacks that part. */
function getMissingPartId(
  database: Database,
  { entity, payload }: NotSentEntry,
): string | undefined {
  const { partId } = payload;
  if (entity !== 'shape' || typeof partId !== 'string') return undefined;
  return getRow(database, { entity: 'part', entityId: partId }) ? undefined : partId;
}

/** False while the entry's project, part, drawing or record is not on the device. */
export function canResend(database: Database, entry: NotSentEntry): boolean {
  const missingPartId = getMissingPartId(database, entry);
  const isWaitingForPart =
    missingPartId !== undefined &&
    listNotSentEntries(database).some(
      ({ op, entityId }) => op === 'create' && entityId === missingPartId,
    );
  if (isWaitingForPart) return false;
  if (entry.op !== 'create') return getRow(database, entry) !== undefined;
  // A project's client can be replaced when the entry is fixed.
  if (entry.entity === 'project') return entry.reason !== 'purged';
  return listReferences(entry.entity, entry.payload)
    .filter((parent) => parent.isCascading || parent.entity === 'project')
    .every((parent) => getRow(database, parent) !== undefined);
}

/** Queues the entry again with `fixedValues`, along with the entries that were waiting for it. */
export function resendEntry(
  context: RepositoryContext,
  entry: NotSentEntry,
  fixedValues: FieldValues = {},
): void {
  runTransaction(context, () => {
    const entries = listNotSentEntries(context.database);
    if (!entries.some(({ sequence }) => sequence === entry.sequence)) return;
    enqueueEntry(context, { ...entry, payload: { ...entry.payload, ...fixedValues } });
    if (entry.op !== 'create') return;

    const resentKeys = new Set([formatRecordKey(entry)]);
    for (const candidate of sortParentsFirst(entries)) {
      const isWaiting =
        candidate.reason !== 'invalid' &&
        listReferences(candidate.entity, candidate.payload).some((parent) =>
          resentKeys.has(formatRecordKey(parent)),
        );
      if (!isWaiting || !canResend(context.database, candidate)) continue;
      enqueueEntry(context, candidate);
      resentKeys.add(formatRecordKey(candidate));
    }
  });
}

function enqueueEntry(context: RepositoryContext, entry: NotSentEntry): void {
  const { entity, op, baseVersion } = entry;
  // The server refuses a link to a part that it never received, and a shape is valid without one.
  const hasMissingPart = getMissingPartId(context.database, entry) !== undefined;
  const payload = hasMissingPart ? { ...entry.payload, partId: null } : entry.payload;
  const row = getRow(context.database, entry);
  const record = op === 'create' ? buildNewRecord(context, entry, payload) : row;
  if (!record) throw new Error(`Cannot resend op ${op} of a ${entity} that is not on the device`);
  // The entry's own version is kept, so that an edit made meanwhile causes a conflict.
  enqueueEdit(context, entity, record, { op, payload, baseVersion });
  deleteNotSentEntry(context, entry);
}

/** The entry's files are removed after the next sync. */
export function discardEntry(context: RepositoryContext, entry: NotSentEntry): void {
  runTransaction(context, () => deleteNotSentEntry(context, entry));
}

export function isOptionalField(entity: EntityName, field: string): boolean {
  return !getColumn(entity, field).notNull;
}
