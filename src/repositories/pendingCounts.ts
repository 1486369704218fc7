import { count, countDistinct, eq, inArray, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';
import { localFiles, notSentEntries, pendingChanges } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import type { EntityName } from '@/domain/entities';

import type { TableName } from './context';

/** The tables that the counts of this module depend on. */
export const PENDING_TABLES: readonly TableName[] = ['pendingChange', 'file', 'notSent'];

export interface QueueCounts {
  /** The number of records with an unsent change or file. */
  pendingCount: number;
  conflictCount: number;
  notSentCount: number;
  failedUploadCount: number;
}

const getStatements = cacheStatements((database) => {
  const pendingRecords = union(
    database
      .select({
        projectId: pendingChanges.projectId,
        entity: pendingChanges.entity,
        entityId: pendingChanges.entityId,
      })
      .from(pendingChanges),
    database
      .select({
        projectId: localFiles.projectId,
        entity: sql<EntityName>`${localFiles.entity}`,
        entityId: sql<string>`${localFiles.entityId}`,
      })
      .from(localFiles)
      .where(inArray(localFiles.state, ['pending', 'failed'])),
  ).as('pending_records');
  return {
    countPending: database
      .select({ projectId: pendingRecords.projectId, count: count() })
      .from(pendingRecords)
      .groupBy(pendingRecords.projectId)
      .prepare(),
    countConflicts: database
      .select({ projectId: pendingChanges.projectId, count: count() })
      .from(pendingChanges)
      .where(eq(pendingChanges.state, 'conflict'))
      .groupBy(pendingChanges.projectId)
      .prepare(),
    countNotSent: database.select({ count: count() }).from(notSentEntries).prepare(),
    countFailedUploads: database
      .select({ count: countDistinct(localFiles.entityId) })
      .from(localFiles)
      .where(eq(localFiles.state, 'failed'))
      .prepare(),
  };
});

type ProjectCounts = { projectId: string | null; count: number }[];

function sumCounts(rows: { count: number }[]): number {
  return rows.reduce((sum, row) => sum + row.count, 0);
}

function mapByProject(rows: ProjectCounts): Map<string | null, number> {
  return new Map(rows.map((row) => [row.projectId, row.count]));
}

/** Maps project ids to their pending counts. A project without pending records is absent. */
export function countPendingByProject(database: Database): Map<string | null, number> {
  return mapByProject(getStatements(database).countPending.all());
}

export function countConflictsByProject(database: Database): Map<string | null, number> {
  return mapByProject(getStatements(database).countConflicts.all());
}

export function getQueueCounts(database: Database): QueueCounts {
  const statements = getStatements(database);
  return {
    pendingCount: sumCounts(statements.countPending.all()),
    conflictCount: sumCounts(statements.countConflicts.all()),
    notSentCount: sumCounts(statements.countNotSent.all()),
    failedUploadCount: sumCounts(statements.countFailedUploads.all()),
  };
}
