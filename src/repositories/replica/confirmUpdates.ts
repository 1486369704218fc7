/** A bulk form of `refreshRow` for the usual result of a push. Needs an open transaction. */
import { and, eq, sql } from 'drizzle-orm';

import { getColumn, getDefinition } from '@/db/registry';
import { baseRecords } from '@/db/schema';
import { matchJsonArray } from '@/db/statements';
import { formatRecordKey, type PendingChange } from '@/domain/changes';
import type { EntityName } from '@/domain/entities';
import { groupBy } from '@/domain/groupBy';

import type { RepositoryContext } from '../context';
import { markRowChanged } from './rows';

/** Returns the ids of the rows that were confirmed. */
function confirmRows(context: RepositoryContext, entity: EntityName, ids: string[]): string[] {
  const { database } = context;
  const { table } = getDefinition(entity);
  const id = getColumn(entity, 'id');
  const version = getColumn(entity, 'version');
  const baseVersion = database
    .select({ version: sql`json_extract(${baseRecords.record}, '$.version')` })
    .from(baseRecords)
    .where(and(eq(baseRecords.entity, entity), eq(baseRecords.entityId, id)));
  const idsJson =
    database
      .select({ json: sql<string>`json_group_array(${id})` })
      .from(table)
      .where(and(matchJsonArray(id, JSON.stringify(ids)), eq(version, baseVersion)))
      .get()?.json ?? '[]';
  // `or fail` spares SQLite a journal for this statement. An error rolls back the transaction anyway.
  database.run(
    sql`update or fail ${table} set ${sql.identifier(version.name)} = ${version} + 1
      where ${matchJsonArray(id, idsJson)}`,
  );
  database
    .delete(baseRecords)
    .where(and(eq(baseRecords.entity, entity), matchJsonArray(baseRecords.entityId, idsJson)))
    .run();
  const confirmedIds = JSON.parse(idsJson) as string[];
  confirmedIds.forEach((confirmedId) => markRowChanged(context, entity, confirmedId));
  return confirmedIds;
}

/**
 * Takes applied `updates` whose records have no other change. Their rows already show the server's
 * state, and need only the next version. A row that is hidden, or whose base has moved on, is left
 * as it is. Returns the `formatRecordKey` strings of the other rows.
 */
export function confirmUpdates(context: RepositoryContext, updates: PendingChange[]): Set<string> {
  return new Set(
    [...groupBy(updates, ({ entity }) => entity)].flatMap(([entity, entityUpdates]) =>
      confirmRows(
        context,
        entity,
        entityUpdates.map(({ entityId }) => entityId),
      ).map((entityId) => formatRecordKey({ entity, entityId })),
    ),
  );
}
