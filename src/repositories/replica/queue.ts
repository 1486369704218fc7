/** The table of pending changes. Writes need an open transaction. */
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { pendingChanges } from '@/db/schema';
import { cacheStatements, matchRecordKey, prepareUpsert } from '@/db/statements';
import { formatRecordKey, type PendingChange, type RecordKey } from '@/domain/changes';
import { groupBy } from '@/domain/groupBy';

import type { RepositoryContext } from '../context';

const getStatements = cacheStatements((database) => {
  const select = () => database.select(getTableColumns(pendingChanges)).from(pendingChanges);
  const hasSequence = eq(pendingChanges.sequence, sql.placeholder('sequence'));
  return {
    selectAll: select().orderBy(pendingChanges.sequence).prepare(),
    selectByRecord: select()
      .where(matchRecordKey(pendingChanges))
      .orderBy(pendingChanges.sequence)
      .prepare(),
    selectQueued: select().where(eq(pendingChanges.state, 'queued')).limit(1).prepare(),
    upsert: prepareUpsert(database, pendingChanges, [pendingChanges.sequence]),
    markSent: database.update(pendingChanges).set({ state: 'sent' }).where(hasSequence).prepare(),
    delete: database.delete(pendingChanges).where(hasSequence).prepare(),
  };
});

export function listChanges(database: Database): PendingChange[] {
  return getStatements(database).selectAll.all();
}

export function listRecordChanges(database: Database, key: RecordKey): PendingChange[] {
  return getStatements(database).selectByRecord.all({ entity: key.entity, entityId: key.entityId });
}

export function hasQueuedChanges(database: Database): boolean {
  return getStatements(database).selectQueued.get() !== undefined;
}

/** Replaces the change with the same `sequence`, or appends one that has none. */
export function saveChange(
  context: RepositoryContext,
  change: Omit<PendingChange, 'sequence'> & { sequence?: number },
): void {
  getStatements(context.database).upsert.run({ sequence: null, ...change });
  context.transactions.markChanged('pendingChange');
}

export function markChangeSent(context: RepositoryContext, { sequence }: PendingChange): void {
  getStatements(context.database).markSent.run({ sequence });
}

export function deleteChange(context: RepositoryContext, { sequence }: PendingChange): void {
  getStatements(context.database).delete.run({ sequence });
  context.transactions.markChanged('pendingChange');
}

/** Groups `changes` by record, in the order of each record's oldest change. */
export function groupByRecord(changes: PendingChange[]): [PendingChange, ...PendingChange[]][] {
  return [...groupBy(changes, formatRecordKey).values()];
}
