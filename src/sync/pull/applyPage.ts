/** Stores one pulled page. Needs an open transaction. */
import type { PullPage } from '@/api/sync';
import { ENTITY_NAMES, listReferences } from '@/db/registry';
import { formatRecordKey, type SyncedRecord } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';
import type { RepositoryContext } from '@/repositories/context';
import { storeCompany, storeUser } from '@/repositories/directory';
import { getBaseRecordKeys } from '@/repositories/replica/baseRecords';
import { applyServerDeletion, refreshRow } from '@/repositories/replica/localView';
import { writeRow } from '@/repositories/replica/rows';

import type { SyncNotice } from '../cycle';
import { getSyncState, updateSyncState } from '../syncState';
import { purgeProject, removeUnassignedClients } from './purge';
import { finishRecovery, verifyRecord } from './recovery';
import { resumeUploads } from './resumeUploads';

/** Returns what the user should be told. */
export function applyPage(context: RepositoryContext, page: PullPage): SyncNotice[] {
  const { isRecovering } = getSyncState(context.database);
  const notices = page.purgedProjectIds.flatMap((projectId) => purgeProject(context, projectId));

  page.records.company.forEach((company) => storeCompany(context, company));
  page.records.user.forEach((user) => storeUser(context, user));
  const baseKeys = getBaseRecordKeys(context.database);
  for (const entity of ENTITY_NAMES) {
    for (const record of page.records[entity]) {
      if (isRecovering) verifyRecord(context, { entity, entityId: record.id }, record);
      storeRecord(context, entity, record, baseKeys);
    }
  }
  // A newer server can name entities that this version of the app lacks.
  for (const { entity, id } of page.deletedRecords) {
    if (!ENTITY_NAMES.includes(entity)) continue;
    if (isRecovering) verifyRecord(context, { entity, entityId: id }, null);
    applyServerDeletion(context, { entity, entityId: id });
  }
  resumeUploads(context, page);

  updateSyncState(context, { cursor: page.cursor });
  if (page.hasMore) return notices;
  if (isRecovering) notices.push(finishRecovery(context));
  removeUnassignedClients(context);
  updateSyncState(context, { lastSyncedAt: context.clock.now().toISOString() });
  return notices;
}

/** A record that differs on this device, or whose parent does, is kept beside the local edits. */
function storeRecord(
  context: RepositoryContext,
  entity: EntityName,
  record: SyncedRecord,
  baseKeys: Set<string>,
): void {
  const key = { entity, entityId: record.id };
  const isAffected =
    baseKeys.size > 0 &&
    [key, ...listReferences(entity, record).filter((parent) => parent.isCascading)].some(
      (affectedKey) => baseKeys.has(formatRecordKey(affectedKey)),
    );
  if (isAffected) refreshRow(context, key, { record, isDeleted: false });
  else writeRow(context, entity, record);
}
