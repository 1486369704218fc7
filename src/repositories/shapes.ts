import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { shapes } from '@/db/schema';
import type { Drawing, Shape } from '@/domain/entities';
import type { ShapeEdit } from '@/domain/shapeEdits';

import type { RepositoryContext } from './context';
import { createRecord, deleteRecord, getRecord, runTransaction, updateRecord } from './records';

export function listDrawingShapes(database: Database, drawingId: string): Shape[] {
  return database
    .select()
    .from(shapes)
    .where(eq(shapes.drawingId, drawingId))
    .orderBy(shapes.createdAt)
    .all();
}

function saveShapeEdit(context: RepositoryContext, drawing: Drawing, edit: ShapeEdit): void {
  if (!edit.shape) {
    if (edit.opened) deleteRecord(context, 'shape', edit.opened);
    return;
  }
  const { id, ...values } = edit.shape;
  // The linked part can be deleted while the editor is open.
  const part = values.partId ? getRecord(context.database, 'part', values.partId) : undefined;
  const fields = {
    ...values,
    partId: part?.id ?? null,
    projectId: drawing.projectId,
    drawingId: drawing.id,
  };
  if (edit.opened) updateRecord(context, 'shape', edit.opened, fields);
  else createRecord(context, 'shape', fields, id);
}

export function saveShapeEdits(
  context: RepositoryContext,
  drawing: Drawing,
  edits: ShapeEdit[],
): void {
  runTransaction(context, () => edits.forEach((edit) => saveShapeEdit(context, drawing, edit)));
}
