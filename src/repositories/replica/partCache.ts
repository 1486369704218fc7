/**
 * Keeps the part outlines of the project that was read last. Each tab of a project lists them all
 * after every save, so only the written rows are read again. Whatever writes to `parts` must report
 * here.
 */
import { and, eq, sql } from 'drizzle-orm';

import { prepareBulkSelect } from '@/db/bulkSelect';
import type { Database } from '@/db/database';
import { parts } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import { OUTLINE_FIELDS, type PartOutline } from '@/domain/findings';

/** Above this count, one read of the project is faster than a read of each row. */
const MAX_STALE_COUNT = 200;

interface CachedProject {
  projectId: string;
  outlinesById: Map<string, PartOutline>;
  staleIds: Set<string>;
}

const cachedProjects = new WeakMap<Database, CachedProject>();

const getStatements = cacheStatements((database) => {
  const isInProject = eq(parts.projectId, sql.placeholder('projectId'));
  const hasId = eq(parts.id, sql.placeholder('partId'));
  const columns = Object.fromEntries(OUTLINE_FIELDS.map((field) => [field, parts[field]]));
  return {
    selectAll: prepareBulkSelect<PartOutline>(database, parts, columns, isInProject),
    selectOne: prepareBulkSelect<PartOutline>(database, parts, columns, and(hasId, isInProject)),
  };
});

export function clearPartCache(database: Database): void {
  cachedProjects.delete(database);
}

export function markPartStale(database: Database, partId: string): void {
  const staleIds = cachedProjects.get(database)?.staleIds.add(partId);
  if (staleIds && staleIds.size > MAX_STALE_COUNT) clearPartCache(database);
}

/** The order is unspecified. The outlines are shared and must not be changed. */
export function listCachedOutlines(database: Database, projectId: string): PartOutline[] {
  const { selectAll, selectOne } = getStatements(database);
  const cached = cachedProjects.get(database);
  if (cached?.projectId !== projectId) {
    const outlines = selectAll.all({ projectId });
    const outlinesById = new Map(outlines.map((outline) => [outline.id, outline]));
    cachedProjects.set(database, { projectId, outlinesById, staleIds: new Set() });
    return outlines;
  }
  for (const partId of cached.staleIds) {
    const [outline] = selectOne.all({ projectId, partId });
    if (outline) cached.outlinesById.set(partId, outline);
    else cached.outlinesById.delete(partId);
  }
  cached.staleIds.clear();
  return [...cached.outlinesById.values()];
}
