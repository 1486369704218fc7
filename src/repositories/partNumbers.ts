import { eq, max, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { parts, retiredPartNumbers } from '@/db/schema';
import { cacheStatements } from '@/db/statements';

const getStatements = cacheStatements((database) => ({
  selectHighest: database
    .select({ partNumber: max(parts.partNumber) })
    .from(parts)
    .where(eq(parts.projectId, sql.placeholder('projectId')))
    .prepare(),
  selectRetired: database
    .select()
    .from(retiredPartNumbers)
    .where(eq(retiredPartNumbers.projectId, sql.placeholder('projectId')))
    .prepare(),
  retire: database
    .insert(retiredPartNumbers)
    .select(
      database
        .select({ projectId: parts.projectId, partNumber: parts.partNumber })
        .from(parts)
        .where(eq(parts.id, sql.placeholder('partId'))),
    )
    .onConflictDoUpdate({
      target: retiredPartNumbers.projectId,
      set: { partNumber: sql`max(${retiredPartNumbers.partNumber}, excluded."partNumber")` },
    })
    .prepare(),
}));

/** Returns a number above those of the project's parts, deleted ones included. */
export function getNextPartNumber(database: Database, projectId: string): number {
  const statements = getStatements(database);
  const highest = statements.selectHighest.get({ projectId })?.partNumber ?? 0;
  const retired = statements.selectRetired.get({ projectId })?.partNumber ?? 0;
  return Math.max(highest, retired) + 1;
}

/** Call before the part's row is deleted. */
export function retirePartNumber(database: Database, partId: string): void {
  getStatements(database).retire.run({ partId });
}
