import { and, count, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { parts, plots } from '@/db/schema';
import type { Drawing, Part, Plot, Point } from '@/domain/entities';

import type { RepositoryContext } from './context';
import { createRecord } from './records';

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

export function listPlottedPartIds(database: Database, projectId: string): Set<string> {
  const rows = database
    .select({ partId: plots.partId })
    .from(plots)
    .where(eq(plots.projectId, projectId))
    .all();
  return new Set(rows.map(({ partId }) => partId));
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
  part: Part,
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
