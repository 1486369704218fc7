/** The table of the files that are on the device. */
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { localFiles } from '@/db/schema';
import { cacheStatements, prepareUpsert } from '@/db/statements';
import type { RecordKey } from '@/domain/changes';

import { runTransaction, type RepositoryContext } from './context';

export type LocalFile = typeof localFiles.$inferSelect;

export type FileDescriptor = Pick<LocalFile, 'fileKey' | 'projectId' | 'fileName' | 'mime'>;

export type UploadState = 'pending' | 'uploaded' | 'failed';

const getStatements = cacheStatements((database) => {
  const hasFileKey = eq(localFiles.fileKey, sql.placeholder('fileKey'));
  return {
    select: database.select().from(localFiles).where(hasFileKey).prepare(),
    selectUploads: database
      .select()
      .from(localFiles)
      .where(inArray(localFiles.state, ['pending', 'failed']))
      .orderBy(sql`rowid`)
      .prepare(),
    selectWaiting: database
      .select({ fileKey: localFiles.fileKey })
      .from(localFiles)
      .where(eq(localFiles.state, 'waiting'))
      .prepare(),
    upsert: prepareUpsert(database, localFiles, [localFiles.fileKey]),
    delete: database.delete(localFiles).where(hasFileKey).prepare(),
  };
});

/** Returns undefined when the file is not on the device. */
export function getLocalFile(database: Database, fileKey: string): LocalFile | undefined {
  return getStatements(database).select.get({ fileKey });
}

/** Lists the files on the device, of one project or of all. */
export function listLocalFiles(database: Database, projectId?: string): LocalFile[] {
  const isInProject = projectId ? eq(localFiles.projectId, projectId) : undefined;
  return database.select().from(localFiles).where(isInProject).all();
}

/** Lists the files that the server expects and has not confirmed, oldest first. */
export function listUploads(database: Database): LocalFile[] {
  return getStatements(database).selectUploads.all();
}

export function getWaitingFileKeys(database: Database): Set<string> {
  const files = getStatements(database).selectWaiting.all();
  return new Set(files.map(({ fileKey }) => fileKey));
}

/** Returns the combined state of one record's files. A file of another device counts as uploaded. */
export function getUploadState(database: Database, fileKeys: string[]): UploadState {
  const states = fileKeys.map((fileKey) => getLocalFile(database, fileKey)?.state ?? 'uploaded');
  if (states.includes('failed')) return 'failed';
  return states.every((state) => state === 'uploaded') ? 'uploaded' : 'pending';
}

function saveLocalFile(context: RepositoryContext, file: LocalFile): void {
  runTransaction(context, () => {
    getStatements(context.database).upsert.run(file);
    context.transactions.markChanged('file');
  });
}

export function addLocalFile(
  context: RepositoryContext,
  file: FileDescriptor,
  state: 'waiting' | 'uploaded',
): void {
  saveLocalFile(context, {
    ...file,
    state,
    entity: null,
    entityId: null,
    failureCount: 0,
    errorCode: null,
    isDiscarded: false,
  });
}

/** Does nothing when the file has left the device. */
export function updateLocalFile(
  context: RepositoryContext,
  fileKey: string,
  values: Partial<LocalFile>,
): void {
  const file = getLocalFile(context.database, fileKey);
  if (file) saveLocalFile(context, { ...file, ...values });
}

export function deleteLocalFile(context: RepositoryContext, fileKey: string): void {
  runTransaction(context, () => {
    getStatements(context.database).delete.run({ fileKey });
    context.transactions.markChanged('file');
  });
}

/** Makes the waiting files among `fileKeys` due, because the server has accepted `record`. */
export function releaseUploads(
  context: RepositoryContext,
  { entity, entityId }: RecordKey,
  fileKeys: string[],
): void {
  for (const fileKey of fileKeys) {
    if (getLocalFile(context.database, fileKey)?.state !== 'waiting') continue;
    updateLocalFile(context, fileKey, { state: 'pending', failureCount: 0, entity, entityId });
  }
}

/** Allows the files to be removed if their upload has failed and no record names them. */
export function markFilesDiscarded(context: RepositoryContext, fileKeys: string[]): void {
  fileKeys.forEach((fileKey) => updateLocalFile(context, fileKey, { isDiscarded: true }));
}

/** Queues again every file that this device has uploaded. */
export function requeueOwnUploads(context: RepositoryContext): void {
  runTransaction(context, () => {
    context.database
      .update(localFiles)
      .set({ state: 'pending', failureCount: 0 })
      .where(and(eq(localFiles.state, 'uploaded'), sql`${localFiles.entity} is not null`))
      .run();
    context.transactions.markChanged('file');
  });
}
