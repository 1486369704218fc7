import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { parts, photos, plots } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import type { Part } from '@/domain/entities';
import {
  getFinding,
  getSurveyStamp,
  isEqualFinding,
  type Finding,
  type FindingChange,
  type PartSummary,
} from '@/domain/findings';
import type { PartSurvey } from '@/domain/partSurveyForm';
import { groupByRoom } from '@/domain/rooms';

import type { RepositoryContext } from './context';
import { getRecord, runTransaction, updateRecord } from './records';

function prepareSummaries(database: Database, condition?: SQL) {
  return database
    .select({
      id: parts.id,
      partNumber: parts.partNumber,
      floor: parts.floor,
      room: parts.room,
      location: parts.location,
      materialCategory: parts.materialCategory,
      plannedAction: parts.plannedAction,
      judgement: parts.judgement,
      level: parts.level,
      evidence: parts.evidence,
      materialName: parts.materialName,
      sampleId: parts.sampleId,
      inaccessibleReason: parts.inaccessibleReason,
      photoCount: database.$count(photos, eq(photos.partId, parts.id)),
      plotCount: database.$count(plots, eq(plots.partId, parts.id)),
    })
    .from(parts)
    .where(and(eq(parts.projectId, sql.placeholder('projectId')), condition))
    .orderBy(parts.order, parts.partNumber)
    .prepare();
}

const getStatements = cacheStatements((database) => ({
  selectAll: prepareSummaries(database),
  selectSampled: prepareSummaries(database, isNotNull(parts.sampleId)),
}));

/** The tables that a `PartSummary` is read from. */
export const PART_SUMMARY_TABLES = ['part', 'photo', 'plot'] as const;

/** Lists the project's parts room by room, as the Survey tab shows them. */
export function listPartSummaries(database: Database, projectId: string): PartSummary[] {
  const summaries = getStatements(database).selectAll.all({ projectId });
  return groupByRoom(summaries).flatMap((room) => room.parts);
}

/** Lists the parts that have a sample ID, in plan order. */
export function listSampledParts(database: Database, projectId: string): PartSummary[] {
  return getStatements(database).selectSampled.all({ projectId });
}

/** Saves `values` against `openedPart`, and records who surveyed the part and when. */
export function saveFinding(
  context: RepositoryContext,
  openedPart: Part,
  values: Finding | PartSurvey,
): Part {
  const now = context.clock.now().toISOString();
  const stamp = getSurveyStamp(openedPart, values, context.user.id, now);
  return updateRecord(context, 'part', openedPart, { ...values, ...stamp });
}

export function getExistingPart(database: Database, partId: string): Part {
  const part = getRecord(database, 'part', partId);
  if (!part) throw new Error(`Part ${partId} does not exist`);
  return part;
}

export interface PartRevision {
  before: Part;
  after: Part;
}

/** Saves all `changes` in one transaction. Pass the result to `undoBulkEdit` to revert them. */
export function saveBulkEdit(context: RepositoryContext, changes: FindingChange[]): PartRevision[] {
  return runTransaction(context, () =>
    changes.map(({ part, finding }) => {
      const before = getExistingPart(context.database, part.id);
      return { before, after: saveFinding(context, before, finding) };
    }),
  );
}

/** Returns the number of parts restored. A part that was edited or deleted since is skipped. */
export function undoBulkEdit(context: RepositoryContext, revisions: PartRevision[]): number {
  return runTransaction(context, () => {
    let restoredCount = 0;
    for (const { before, after } of revisions) {
      const current = getRecord(context.database, 'part', before.id);
      if (!current || !isEqualFinding(current, after)) continue;
      const { surveyedBy, surveyedAt } = before;
      updateRecord(context, 'part', current, { ...getFinding(before), surveyedBy, surveyedAt });
      restoredCount += 1;
    }
    return restoredCount;
  });
}
