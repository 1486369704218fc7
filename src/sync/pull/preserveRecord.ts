import { getProjectId, listEditableFields } from '@/db/registry';
import { pickFields, type NotSentReason, type SyncedRecord } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';
import type { RepositoryContext } from '@/repositories/context';
import { addNotSentEntry } from '@/repositories/replica/notSentEntries';

/** Copies a whole record to Not sent, from where it can be created again. */
export function preserveRecord(
  context: RepositoryContext,
  entity: EntityName,
  record: SyncedRecord,
  reason: NotSentReason,
): void {
  addNotSentEntry(
    context,
    {
      entity,
      entityId: record.id,
      projectId: getProjectId(entity, record),
      op: 'create',
      payload: pickFields(record, listEditableFields(entity)),
      baseVersion: 0,
      editedAt: record.updatedAt,
    },
    { reason },
  );
}
