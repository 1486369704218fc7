/** The table of pending changes. Writes need an open transaction. */
import { eq, getTableColumns, sql } from 'drizzle-orm';

import { prepareBulkSelect } from '@/db/bulkSelect';
import type { Database } from '@/db/database';
import { pendingChanges } from '@/db/schema';
import { cacheStatements, matchJsonArray, matchRecordKey, prepareUpsert } from '@/db/statements';
import { formatRecordKey, type PendingChange, type RecordKey } from '@/domain/changes';
import { groupBy } from '@/domain/groupBy';

import type { RepositoryContext } from '../context';

const getStatements = cacheStatements((database) => {
  const columns = getTableColumns(pendingChanges);
  const select = () => database.select(columns).from(pendingChanges);
  const isInSequences = matchJsonArray(pendingChanges.sequence, sql.placeholder('sequences'));
  return {
    selectAll: prepareBulkSelect<PendingChange>(database, pendingChanges, columns, undefined),
    selectByRecord: select()
      .where(matchRecordKey(pendingChanges))
      .orderBy(pendingChanges.sequence)
      .prepare(),
    selectQueued: select().where(eq(pendingChanges.state, 'queued')).limit(1).prepare(),
    upsert: prepareUpsert(database, pendingChanges, [pendingChanges.sequence]),
    markSent: database.update(pendingChanges).set({ state: 'sent' }).where(isInSequences).prepare(),
    delete: database.delete(pendingChanges).where(isInSequences).prepare(),
  };
});

export function listChanges(database: Database): PendingChange[] {
  return getStatements(database)
    .selectAll.all({})
    .sort((left, right) => left.sequence - right.sequence);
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

function formatSequences(changes: PendingChange[]): string {
  return JSON.stringify(changes.map(({ sequence }) => sequence));
}

export function markChangesSent(context: RepositoryContext, changes: PendingChange[]): void {
  getStatements(context.database).markSent.run({ sequences: formatSequences(changes) });
}

export function deleteChanges(context: RepositoryContext, changes: PendingChange[]): void {
  if (changes.length === 0) return;
  getStatements(context.database).delete.run({ sequences: formatSequences(changes) });
  context.transactions.markChanged('pendingChange');
}

/** Groups `changes` by record, in the order of each record's oldest change. */
export function groupByRecord(changes: PendingChange[]): [PendingChange, ...PendingChange[]][] {
  return [...groupBy(changes, formatRecordKey).values()];
}
