import { count, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { clients, parts, projects } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import type { Completion } from '@/domain/completion';
import type { Judgement, Project } from '@/domain/entities';

export interface ProjectProgress extends Completion {
  pendingAnalysisCount: number;
}

export interface ProjectSummary extends Pick<
  Project,
  'id' | 'name' | 'siteAddress' | 'status' | 'archivedAt'
> {
  /** Null until the client's record has arrived. */
  clientName: string | null;
}

const getStatements = cacheStatements((database) => ({
  selectSummaries: database
    .select({
      id: projects.id,
      name: projects.name,
      siteAddress: projects.siteAddress,
      status: projects.status,
      archivedAt: projects.archivedAt,
      clientName: clients.name,
    })
    .from(projects)
    .leftJoin(clients, eq(clients.id, projects.clientId))
    .orderBy(desc(projects.surveyFrom), projects.name)
    .prepare(),
  countJudgements: database
    .select({ judgement: parts.judgement, count: count() })
    .from(parts)
    .where(eq(parts.projectId, sql.placeholder('projectId')))
    .groupBy(parts.judgement)
    .prepare(),
}));

/** Lists every project, the latest survey first. */
export function listProjectSummaries(database: Database): ProjectSummary[] {
  return getStatements(database).selectSummaries.all();
}

export function getProjectProgress(database: Database, projectId: string): ProjectProgress {
  const rows = getStatements(database).countJudgements.all({ projectId });
  const countOf = (judgement: Judgement) =>
    rows.find((row) => row.judgement === judgement)?.count ?? 0;
  const partCount = rows.reduce((sum, row) => sum + row.count, 0);
  return {
    partCount,
    surveyedCount: partCount - countOf('unsurveyed'),
    pendingAnalysisCount: countOf('pendingAnalysis'),
  };
}
