import { eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';

import { prepareBulkSelect } from '@/db/bulkSelect';
import type { Database } from '@/db/database';
import { parts, plots, shapes } from '@/db/schema';
import { cacheStatements } from '@/db/statements';
import type { Part } from '@/domain/entities';

/** The tables that `listDrawingParts` reads. */
export const DRAWING_PART_TABLES = ['part', 'plot', 'shape'] as const;

const getSelect = cacheStatements((database) => {
  const isLinkedBy = (table: typeof plots | typeof shapes) =>
    inArray(
      parts.id,
      database
        .select({ partId: table.partId })
        .from(table)
        .where(eq(table.drawingId, sql.placeholder('drawingId'))),
    );
  const condition = or(isLinkedBy(plots), isLinkedBy(shapes));
  return prepareBulkSelect<Part>(database, parts, getTableColumns(parts), condition);
});

/** Lists the parts that a plot or a shape of the drawing refers to, in no particular order. */
export function listDrawingParts(database: Database, drawingId: string): Part[] {
  return getSelect(database).all({ drawingId });
}
