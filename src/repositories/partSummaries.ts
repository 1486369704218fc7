/**
 * The lean rows of the survey lists. Each statement returns one JSON text, because crossing from
 * SQLite to JavaScript once per cell takes several times as long for thousands of parts.
 */
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { parts, photos, plots } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import { SUMMARY_FIELDS, type PartSummary } from '@/domain/findings';
import { sortByPlanOrder } from '@/domain/planOrder';

/** The tables that a `PartSummary` is read from. */
export const PART_SUMMARY_TABLES = ['part', 'photo', 'plot'] as const;

function prepareJsonList(
  database: Database,
  table: typeof parts | typeof photos | typeof plots,
  element: SQL,
  condition?: SQL,
) {
  return database
    .select({ json: sql<string>`json_group_array(${element})` })
    .from(table)
    .where(and(eq(table.projectId, sql.placeholder('projectId')), condition))
    .prepare();
}

type JsonListStatement = ReturnType<typeof prepareJsonList>;

const getStatements = cacheStatements((database) => {
  const columns = SUMMARY_FIELDS.map((field) => parts[field]);
  const summary = sql`json_array(${sql.join(columns, sql`, `)})`;
  return {
    allParts: prepareJsonList(database, parts, summary),
    sampledParts: prepareJsonList(database, parts, summary, isNotNull(parts.sampleId)),
    photoPartIds: prepareJsonList(database, photos, sql`${photos.partId}`),
    plotPartIds: prepareJsonList(database, plots, sql`${plots.partId}`),
  };
});

function readJsonList<Element>(statement: JsonListStatement, projectId: string): Element[] {
  return JSON.parse(statement.get({ projectId })?.json ?? '[]') as Element[];
}

function countByPartId(statement: JsonListStatement, projectId: string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const partId of readJsonList<string>(statement, projectId)) {
    counts.set(partId, (counts.get(partId) ?? 0) + 1);
  }
  return counts;
}

/** `values` are in the order of `SUMMARY_FIELDS`. */
function toSummaryFields(values: unknown[]): PartSummary {
  const summary: Partial<Record<keyof PartSummary, unknown>> = {};
  SUMMARY_FIELDS.forEach((field, index) => (summary[field] = values[index]));
  return summary as PartSummary;
}

function readSummaries(
  database: Database,
  statement: JsonListStatement,
  projectId: string,
): PartSummary[] {
  const { photoPartIds, plotPartIds } = getStatements(database);
  const photoCounts = countByPartId(photoPartIds, projectId);
  const plotCounts = countByPartId(plotPartIds, projectId);
  const summaries = readJsonList<unknown[]>(statement, projectId).map((values) => {
    const summary = toSummaryFields(values);
    summary.photoCount = photoCounts.get(summary.id) ?? 0;
    summary.plotCount = plotCounts.get(summary.id) ?? 0;
    return summary;
  });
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
