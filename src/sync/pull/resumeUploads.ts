/** Resumes the uploads that a purge or a restore suspended. Needs an open transaction. */
import type { PullPage } from '@/api/sync';
import { ENTITY_NAMES, getChangedValues, listFileKeys } from '@/db/registry';
import type { SyncedRecord } from '@/domain/changes';
import type { RepositoryContext } from '@/repositories/context';
import { getWaitingFileKeys, releaseUploads } from '@/repositories/localFiles';
import { deleteNotSentEntry, listNotSentEntries } from '@/repositories/replica/notSentEntries';

/**
 * A pulled record can name a file that waits on this device. The file is then due, and the Not sent
 * entry that only repeats the record is obsolete.
 */
export function resumeUploads(context: RepositoryContext, page: PullPage): void {
  const waitingKeys = getWaitingFileKeys(context.database);
  if (waitingKeys.size === 0) return;
  const entries = listNotSentEntries(context.database);
  for (const entity of ENTITY_NAMES) {
    const records: SyncedRecord[] = page.records[entity];
    for (const record of records) {
      const fileKeys = listFileKeys(entity, record);
      if (!fileKeys.some((fileKey) => waitingKeys.has(fileKey))) continue;
      releaseUploads(context, { entity, entityId: record.id }, fileKeys);
      entries
        .filter(({ op, entityId }) => op === 'create' && entityId === record.id)
        .filter(
          ({ payload }) => Object.keys(getChangedValues(entity, record, payload)).length === 0,
        )
        .forEach((entry) => deleteNotSentEntry(context, entry));
    }
  }
}
