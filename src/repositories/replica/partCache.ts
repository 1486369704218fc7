/**
 * Keeps the parts of the project that was read last. Each tab of a project lists them all after
 * every save, so only the written rows are read again. Whatever writes to `parts` must report here.
 */
import type { Database } from '@/db/database';

/** Above this count, one read of the project is faster than a read of each row. */
const MAX_STALE_COUNT = 200;

/** Selects the parts of `projectId`, or only the part `partId` if it is one of them. */
export type PartReader<Row extends { id: string }> = (
  database: Database,
  projectId: string,
  partId?: string,
) => Row[];

interface CachedProject {
  projectId: string;
  rowsById: Map<string, unknown>;
  staleIds: Set<string>;
}

/** Each reader selects its own columns, and so has its own entry. */
const caches = new WeakMap<Database, Map<object, CachedProject>>();

export function clearPartCache(database: Database): void {
  caches.delete(database);
}

export function markPartStale(database: Database, partId: string): void {
  caches.get(database)?.forEach(({ staleIds }, reader, cache) => {
    staleIds.add(partId);
    if (staleIds.size > MAX_STALE_COUNT) cache.delete(reader);
  });
}

/** The array is the caller's, but its rows are shared and must not be changed. */
export function listCachedParts<Row extends { id: string }>(
  database: Database,
  projectId: string,
  readParts: PartReader<Row>,
): Row[] {
  const cache = caches.get(database) ?? new Map<object, CachedProject>();
  caches.set(database, cache);
  const cached = cache.get(readParts);
  if (cached?.projectId !== projectId) {
    const rows = readParts(database, projectId);
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    cache.set(readParts, { projectId, rowsById, staleIds: new Set() });
    return rows;
  }
  for (const partId of cached.staleIds) {
    const [row] = readParts(database, projectId, partId);
    if (row) cached.rowsById.set(partId, row);
    else cached.rowsById.delete(partId);
  }
  cached.staleIds.clear();
  return [...cached.rowsById.values()] as Row[];
}
