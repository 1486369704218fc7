/** Remembers which versions this device created, so that it never conflicts with itself. */
import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { ownVersions } from '@/db/schema';
import { cacheStatements, matchRecordKey, prepareUpsert } from '@/db/statements';
import type { PendingChange, RecordKey } from '@/domain/changes';

type OwnVersionRange = typeof ownVersions.$inferSelect;

const baseVersionName = sql.identifier(ownVersions.baseVersion.name);

const getStatements = cacheStatements((database) => ({
  select: database.select().from(ownVersions).where(matchRecordKey(ownVersions)).prepare(),
  upsert: prepareUpsert(database, ownVersions, [ownVersions.entity, ownVersions.entityId], {
    // A write that follows the stored range extends it.
    baseVersion: sql`iif(${ownVersions.version} = excluded.${baseVersionName}, ${ownVersions.baseVersion}, excluded.${baseVersionName})`,
  }),
}));

export function getOwnVersions(database: Database, key: RecordKey): OwnVersionRange | undefined {
  return getStatements(database).select.get({ entity: key.entity, entityId: key.entityId });
}

/** Records that `change` took the record from `baseVersion` to `version`. */
export function addOwnVersion(
  database: Database,
  change: PendingChange,
  baseVersion: number,
  version: number,
): void {
  getStatements(database).upsert.run({
    entity: change.entity,
    entityId: change.entityId,
    projectId: change.projectId,
    baseVersion,
    version,
    isDeleted: change.op === 'delete' && change.entity !== 'project',
  });
}

/** Advances `openedVersion` past the versions that this device has created since. */
export function advanceVersion(database: Database, key: RecordKey, openedVersion: number): number {
  const range = getOwnVersions(database, key);
  const isInRange = range && range.baseVersion <= openedVersion && openedVersion <= range.version;
  return isInRange ? range.version : openedVersion;
}
