import { and, count, eq, isNull, sql } from 'drizzle-orm';

import { prepareBulkSelect } from '@/db/bulkSelect';
import type { Database } from '@/db/database';
import { parts, plots } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import type { Drawing, Plot, Point } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import type { PlotLink } from '@/domain/plotting';

import type { RepositoryContext } from './context';
import { createRecord } from './records';

const getLinkSelect = cacheStatements((database) =>
  prepareBulkSelect<PlotLink>(
    database,
    plots,
    { partId: plots.partId, drawingId: plots.drawingId },
    eq(plots.projectId, sql.placeholder('projectId')),
  ),
);

/** The order is unspecified. */
export function listPlotLinks(database: Database, projectId: string): PlotLink[] {
  return getLinkSelect(database).all({ projectId });
}

export function listDrawingPlots(database: Database, drawingId: string): Plot[] {
  return database
    .select()
    .from(plots)
    .where(eq(plots.drawingId, drawingId))
    .orderBy(plots.createdAt)
    .all();
}

export function listPartPlots(database: Database, partId: string): Plot[] {
  return database
    .select()
    .from(plots)
    .where(eq(plots.partId, partId))
    .orderBy(plots.createdAt)
    .all();
}

export function countUnplottedParts(database: Database, projectId: string): number {
  const row = database
    .select({ partCount: count() })
    .from(parts)
    .leftJoin(plots, eq(plots.partId, parts.id))
    .where(and(eq(parts.projectId, projectId), isNull(plots.id)))
    .get();
  return row?.partCount ?? 0;
}

export function createPlot(
  context: RepositoryContext,
  drawing: Drawing,
  part: PartOutline,
  [x, y]: Point,
): Plot {
  return createRecord(context, 'plot', {
    projectId: drawing.projectId,
    drawingId: drawing.id,
    partId: part.id,
    x,
    y,
  });
}
