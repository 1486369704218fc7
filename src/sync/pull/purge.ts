/** Removes what the user may no longer read. Needs an open transaction. */
import { eq, notInArray } from 'drizzle-orm';

import { ENTITY_NAMES, getColumn, getDefinition } from '@/db/registry';
import { baseRecords, clients, ownVersions, projects, retiredPartNumbers } from '@/db/schema';
import { formatRecordKey } from '@/domain/changes';
import type { RepositoryContext } from '@/repositories/context';
import { getUser } from '@/repositories/directory';
import { listLocalFiles, updateLocalFile } from '@/repositories/localFiles';
import { deleteProjectValues } from '@/repositories/localValues';
import { getRecord } from '@/repositories/records';
import { markEntriesPurged, moveToNotSent } from '@/repositories/replica/notSentEntries';
import { clearPartCache } from '@/repositories/replica/partCache';
import { groupByRecord, listChanges } from '@/repositories/replica/queue';
import { getRow } from '@/repositories/replica/rows';

import type { SyncNotice } from '../cycle';
import { preserveRecord } from './preserveRecord';

/**
 * Moves the project's unsent work to Not sent, then deletes its rows and drafts. Its files become
 * unused.
 */
export function purgeProject(context: RepositoryContext, projectId: string): SyncNotice[] {
  const { database } = context;
  const project = getRecord(database, 'project', projectId);

  preserveUnconfirmedFiles(context, projectId);
  const changes = listChanges(database).filter((change) => change.projectId === projectId);
  moveToNotSent(
    context,
    groupByRecord(changes).map((group) => ({ changes: group, cause: { reason: 'purged' } })),
  );
  deleteProjectRows(context, projectId);
  deleteProjectValues(context, projectId);
  clearPartCache(context.database);

  const notSentCount = markEntriesPurged(context, projectId);
  return project ? [{ type: 'purged', projectName: project.name, notSentCount }] : [];
}

function preserveUnconfirmedFiles(context: RepositoryContext, projectId: string): void {
  const uploads = listLocalFiles(context.database, projectId).filter(
    ({ state }) => state === 'pending' || state === 'failed',
  );
  const preservedKeys = new Set<string>();
  for (const { fileKey, entity, entityId } of uploads) {
    updateLocalFile(context, fileKey, { state: 'waiting' });
    if (!entity || !entityId || preservedKeys.has(formatRecordKey({ entity, entityId }))) continue;
    preservedKeys.add(formatRecordKey({ entity, entityId }));
    const record = getRow(context.database, { entity, entityId });
    if (record) preserveRecord(context, entity, record, 'purged');
  }
}

function deleteProjectRows(context: RepositoryContext, projectId: string): void {
  const { database } = context;
  for (const entity of ENTITY_NAMES.filter((name) => name !== 'client')) {
    const column = getColumn(entity, entity === 'project' ? 'id' : 'projectId');
    database.delete(getDefinition(entity).table).where(eq(column, projectId)).run();
    context.transactions.markChanged(entity);
  }
  for (const table of [baseRecords, ownVersions, retiredPartNumbers]) {
    database.delete(table).where(eq(table.projectId, projectId)).run();
  }
}

/** A partner may read only the clients of its projects. Call after the last page of a pull. */
export function removeUnassignedClients(context: RepositoryContext): void {
  const { database } = context;
  if (getUser(database, context.user.id)?.role !== 'partner') return;
  const assignedIds = database.select({ clientId: projects.clientId }).from(projects);
  const removed = database
    .delete(clients)
    .where(notInArray(clients.id, assignedIds))
    .returning({ id: clients.id })
    .all();
  if (removed.length > 0) context.transactions.markChanged('client');
}
