/** The rows of the survey lists: part outlines with their photo and plot counts. */
import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { photos, plots } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import type { PartOutline, PartSummary } from '@/domain/findings';

type CountsByPartId = Map<string, number>;

const getStatements = cacheStatements((database) => {
  const selectPartIds = (table: typeof photos | typeof plots) =>
    database
      .select({ json: sql<string>`json_group_array(${table.partId})` })
      .from(table)
      .where(eq(table.projectId, sql.placeholder('projectId')))
      .prepare();
  return { photo: selectPartIds(photos), plot: selectPartIds(plots) };
});

export function countByPartId(
  database: Database,
  entity: 'photo' | 'plot',
  projectId: string,
): CountsByPartId {
  const json = getStatements(database)[entity].get({ projectId })?.json ?? '[]';
  const counts: CountsByPartId = new Map();
  for (const partId of JSON.parse(json) as string[]) {
    counts.set(partId, (counts.get(partId) ?? 0) + 1);
  }
  return counts;
}

export function summarizeParts(
  outlines: PartOutline[],
  photoCounts: CountsByPartId,
  plotCounts: CountsByPartId,
): PartSummary[] {
  return outlines.map((outline) => ({
    photoCount: photoCounts.get(outline.id) ?? 0,
    plotCount: plotCounts.get(outline.id) ?? 0,
    ...outline,
  }));
}
