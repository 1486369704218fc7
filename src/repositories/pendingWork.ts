/** What the sync screen lists as waiting. */
import type { Database } from '@/db/database';
import { listFileKeys } from '@/db/registry';
import {
  formatRecordKey,
  type NotSentEntry,
  type Operation,
  type RecordKey,
} from '@/domain/changes';
import type { Instant } from '@/domain/entities';
import { groupBy } from '@/domain/groupBy';

import { getLocalFile, listUploads, type LocalFile } from './localFiles';
import { groupByRecord, listChanges } from './replica/queue';

export { describeSubject } from './replica/subjects';

export interface PendingRecord extends RecordKey {
  op: Operation;
  editedAt: Instant;
}

export interface RecordUpload extends RecordKey {
  files: [LocalFile, ...LocalFile[]];
}

/** Lists the records with a queued change, newest first, without those in conflict. */
export function listPendingRecords(database: Database): PendingRecord[] {
  return groupByRecord(listChanges(database))
    .filter(([oldest]) => oldest.state !== 'conflict')
    .map((changes) => {
      const [oldest] = changes;
      const newest = changes.at(-1) ?? oldest;
      const op = newest.op === 'update' ? oldest.op : newest.op;
      return { entity: oldest.entity, entityId: oldest.entityId, op, editedAt: newest.editedAt };
    })
    .reverse();
}

/** Lists the accepted records whose files the server has not confirmed. */
export function listRecordUploads(database: Database): RecordUpload[] {
  const uploads = listUploads(database).flatMap((file) =>
    file.entity && file.entityId ? { ...file, entity: file.entity, entityId: file.entityId } : [],
  );
  return [...groupBy(uploads, formatRecordKey).values()].map((files) => ({
    entity: files[0].entity,
    entityId: files[0].entityId,
    files,
  }));
}

/** Returns the photo, the drawing's original or the report file of an entry, if the device has it. */
export function getEntryFile(database: Database, entry: NotSentEntry): LocalFile | undefined {
  const [fileKey] = listFileKeys(entry.entity, entry.payload);
  return fileKey ? getLocalFile(database, fileKey) : undefined;
}
