/** The table of Not sent entries. Writes need an open transaction. */
import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { listFileKeys } from '@/db/registry';
import { notSentEntries } from '@/db/schema';
import { cacheStatements, prepareUpsert } from '@/db/statements';
import type { NotSentEntry, PendingChange } from '@/domain/changes';

import type { RepositoryContext } from '../context';
import { updateLocalFile } from '../localFiles';
import { refreshRowAndChildren } from './localView';
import { deleteChanges } from './queue';
import { describeSubject } from './subjects';

export type NotSentCause = Pick<NotSentEntry, 'reason'> &
  Partial<Pick<NotSentEntry, 'errorCode' | 'invalidFields'>>;

type UnsentEdit = Omit<PendingChange, 'sequence' | 'id' | 'state' | 'conflict'>;

const getStatements = cacheStatements((database) => ({
  selectAll: database.select().from(notSentEntries).orderBy(notSentEntries.sequence).prepare(),
  insert: prepareUpsert(database, notSentEntries, [notSentEntries.sequence]),
}));

export function listNotSentEntries(database: Database): NotSentEntry[] {
  return getStatements(database).selectAll.all();
}

/** Call while the record is still on the device. */
export function addNotSentEntry(
  context: RepositoryContext,
  edit: UnsentEdit,
  cause: NotSentCause,
): void {
  getStatements(context.database).insert.run({
    ...edit,
    errorCode: null,
    invalidFields: [],
    ...cause,
    sequence: null,
    subject: describeSubject(context.database, edit),
  });
  context.transactions.markChanged('notSent');
}

/** Stops the uploads of an edit's files until the edit is resent and accepted. */
export function suspendUploads(context: RepositoryContext, edit: UnsentEdit): void {
  for (const fileKey of listFileKeys(edit.entity, edit.payload)) {
    updateLocalFile(context, fileKey, { state: 'waiting' });
  }
}

export function deleteNotSentEntry(context: RepositoryContext, { sequence }: NotSentEntry): void {
  context.database.delete(notSentEntries).where(eq(notSentEntries.sequence, sequence)).run();
  context.transactions.markChanged('notSent');
}

/** Gives the project's entries the purge as their reason, and returns their count. */
export function markEntriesPurged(context: RepositoryContext, projectId: string): number {
  context.transactions.markChanged('notSent');
  return context.database
    .update(notSentEntries)
    .set({ reason: 'purged', errorCode: null })
    .where(eq(notSentEntries.projectId, projectId))
    .returning({ sequence: notSentEntries.sequence })
    .all().length;
}

/** Combines consecutive changes of one record. Returns undefined when they cancel out. */
function combineChanges(changes: UnsentEdit[]): UnsentEdit | undefined {
  const [first] = changes;
  const last = changes.at(-1);
  if (!first || !last) return undefined;
  const writes = changes.filter((change) => change.op !== 'delete');
  if (last.op === 'delete' && last.entity !== 'project') {
    return first.op === 'create' ? undefined : last;
  }
  const payload = Object.assign({}, ...writes.map((change) => change.payload));
  return { ...first, op: writes[0]?.op ?? last.op, payload, editedAt: last.editedAt };
}

/** Moves each group of one record's changes to one entry, and shows the server's records again. */
export function moveToNotSent(
  context: RepositoryContext,
  groups: { changes: PendingChange[]; cause: NotSentCause }[],
): void {
  for (const { changes, cause } of groups) {
    const edit = combineChanges(changes);
    if (edit) addNotSentEntry(context, edit, cause);
  }
  const changes = groups.flatMap((group) => group.changes);
  deleteChanges(context, changes);
  changes.forEach((change) => refreshRowAndChildren(context, change));
}
