/** The lean rows of the survey lists. */
import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { prepareBulkSelect, type BulkSelect } from '@/db/bulkSelect';
import type { Database } from '@/db/database';
import { parts, photos, plots } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import { SUMMARY_FIELDS, type PartSummary } from '@/domain/findings';
import { sortByPlanOrder } from '@/domain/planOrder';

/** The tables that a `PartSummary` is read from. */
export const PART_SUMMARY_TABLES = ['part', 'photo', 'plot'] as const;

type PartIdSelect = BulkSelect<{ partId: string }>;

const getStatements = cacheStatements((database) => {
  const projectId = sql.placeholder('projectId');
  const isInProject = eq(parts.projectId, projectId);
  const columns = Object.fromEntries(SUMMARY_FIELDS.map((field) => [field, parts[field]]));
  const selectPartIds = (table: typeof photos | typeof plots): PartIdSelect =>
    prepareBulkSelect(database, table, { partId: table.partId }, eq(table.projectId, projectId));
  return {
    allParts: prepareBulkSelect<PartSummary>(database, parts, columns, isInProject),
    sampledParts: prepareBulkSelect<PartSummary>(
      database,
      parts,
      columns,
      and(isInProject, isNotNull(parts.sampleId)),
    ),
    photoPartIds: selectPartIds(photos),
    plotPartIds: selectPartIds(plots),
  };
});

function countByPartId(statement: PartIdSelect, projectId: string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { partId } of statement.all({ projectId })) {
    counts.set(partId, (counts.get(partId) ?? 0) + 1);
  }
  return counts;
}

function readSummaries(
  database: Database,
  statement: BulkSelect<PartSummary>,
  projectId: string,
): PartSummary[] {
  const { photoPartIds, plotPartIds } = getStatements(database);
  const photoCounts = countByPartId(photoPartIds, projectId);
  const plotCounts = countByPartId(plotPartIds, projectId);
  const summaries = statement.all({ projectId });
  for (const summary of summaries) {
    summary.photoCount = photoCounts.get(summary.id) ?? 0;
    summary.plotCount = plotCounts.get(summary.id) ?? 0;
  }
  return sortByPlanOrder(summaries);
}

/** Lists the project's parts in plan order. */
export function listPartSummaries(database: Database, projectId: string): PartSummary[] {
  return readSummaries(database, getStatements(database).allParts, projectId);
}

/** Lists the parts that have a sample ID, in plan order. */
export function listSampledParts(database: Database, projectId: string): PartSummary[] {
  return readSummaries(database, getStatements(database).sampledParts, projectId);
}
