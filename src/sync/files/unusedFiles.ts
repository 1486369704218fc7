import { and, eq, inArray, notInArray, or } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { ENTITY_NAMES, getColumn, getDefinition, listFileKeys } from '@/db/registry';
import { localFiles } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import type { TableName } from '@/repositories/context';
import { listNotSentEntries } from '@/repositories/replica/notSentEntries';
import { listBaseRecords } from '@/repositories/replica/baseRecords';

const FILE_ENTITIES = ENTITY_NAMES.filter((entity) => getDefinition(entity).fileFields);

/** A file can become unused only through a write to one of these tables. */
export const FILE_USAGE_TABLES: readonly TableName[] = [...FILE_ENTITIES, 'notSent', 'file'];

const getStatement = cacheStatements((database) => {
  const isUnreferenced = FILE_ENTITIES.flatMap((entity) => {
    const { table, fileFields = [] } = getDefinition(entity);
    return fileFields.map((field) =>
      notInArray(
        localFiles.fileKey,
        database.select({ fileKey: getColumn(entity, field) }).from(table),
      ),
    );
  });
  // A deleted record can be restored, so the server still needs its files. Deleting the record is
  // also the only way to give up an upload that keeps failing.
  const isExpendable = or(
    inArray(localFiles.state, ['uploaded', 'waiting']),
    and(eq(localFiles.state, 'failed'), eq(localFiles.isDiscarded, true)),
  );
  return database
    .select({ fileKey: localFiles.fileKey })
    .from(localFiles)
    .where(and(isExpendable, ...isUnreferenced))
    .prepare();
});

/** Lists the local files that no record, hidden record or Not sent entry names. */
export function listUnusedFileKeys(database: Database): string[] {
  const candidates = getStatement(database).all();
  if (candidates.length === 0) return [];
  const retainedKeys = new Set([
    ...listBaseRecords(database).flatMap(({ entity, record }) => listFileKeys(entity, record)),
    ...listNotSentEntries(database).flatMap(({ entity, payload }) => listFileKeys(entity, payload)),
  ]);
  return candidates.map(({ fileKey }) => fileKey).filter((fileKey) => !retainedKeys.has(fileKey));
}
