/** The lean rows of the survey lists. */
import { and, eq, sql } from 'drizzle-orm';

import { prepareBulkSelect, type BulkSelect } from '@/db/bulkSelect';
import type { Database } from '@/db/database';
import { parts, photos, plots } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import { SUMMARY_FIELDS, type PartSummary } from '@/domain/findings';
import { sortByPlanOrder } from '@/domain/planOrder';

import { listCachedParts } from './replica/partCache';

/** The tables that a `PartSummary` is read from. */
export const PART_SUMMARY_TABLES = ['part', 'photo', 'plot'] as const;

type SummaryFields = Omit<PartSummary, 'photoCount' | 'plotCount'>;
type PartIdSelect = BulkSelect<{ partId: string }>;

const getStatements = cacheStatements((database) => {
  const projectId = sql.placeholder('projectId');
  const isInProject = eq(parts.projectId, projectId);
  const hasId = eq(parts.id, sql.placeholder('partId'));
  const columns = Object.fromEntries(SUMMARY_FIELDS.map((field) => [field, parts[field]]));
  const selectPartIds = (table: typeof photos | typeof plots): PartIdSelect =>
    prepareBulkSelect(database, table, { partId: table.partId }, eq(table.projectId, projectId));
  return {
    allParts: prepareBulkSelect<SummaryFields>(database, parts, columns, isInProject),
    onePart: prepareBulkSelect<SummaryFields>(database, parts, columns, and(hasId, isInProject)),
    photoPartIds: selectPartIds(photos),
    plotPartIds: selectPartIds(plots),
  };
});

function readParts(database: Database, projectId: string, partId?: string): SummaryFields[] {
  const { allParts, onePart } = getStatements(database);
  return partId ? onePart.all({ projectId, partId }) : allParts.all({ projectId });
}

function countByPartId(statement: PartIdSelect, projectId: string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { partId } of statement.all({ projectId })) {
    counts.set(partId, (counts.get(partId) ?? 0) + 1);
  }
  return counts;
}

function summarizeParts(
  database: Database,
  projectId: string,
  rows: SummaryFields[],
): PartSummary[] {
  const { photoPartIds, plotPartIds } = getStatements(database);
  const photoCounts = countByPartId(photoPartIds, projectId);
  const plotCounts = countByPartId(plotPartIds, projectId);
  return rows.map((row) => {
    // Spreading thousands of rows takes longer than reading them.
    const summary: Partial<Record<keyof PartSummary, unknown>> = {
      photoCount: photoCounts.get(row.id) ?? 0,
      plotCount: plotCounts.get(row.id) ?? 0,
    };
    for (const field of SUMMARY_FIELDS) summary[field] = row[field];
    return summary as PartSummary;
  });
}

/** Lists the project's parts in plan order. */
export function listPartSummaries(database: Database, projectId: string): PartSummary[] {
  const rows = listCachedParts(database, projectId, readParts);
  return summarizeParts(database, projectId, sortByPlanOrder(rows));
}

/** Lists the parts that have a sample ID, in plan order and without their photo and plot counts. */
export function listSampledRows(database: Database, projectId: string): SummaryFields[] {
  const rows = listCachedParts(database, projectId, readParts);
  return sortByPlanOrder(rows.filter(({ sampleId }) => sampleId !== null));
}

/** Lists the parts that have a sample ID, in plan order. */
export function listSampledParts(database: Database, projectId: string): PartSummary[] {
  return summarizeParts(database, projectId, listSampledRows(database, projectId));
}
