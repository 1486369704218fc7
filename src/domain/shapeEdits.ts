/** Unsaved changes to a drawing's shapes. They lie over the saved shapes, which stay live. */
import { isEqualValue } from './changes';
import type { Point, Shape } from './entities';
import type { MapShape } from './shapes';

export interface ShapeEdit {
  /** The saved record when it was first edited, or null for a new shape. */
  opened: Shape | null;
  /** Null when the shape is deleted. */
  shape: MapShape | null;
}

/** The corners placed so far of a shape that is drawn tap by tap. */
export interface Outline {
  kind: 'polygon' | 'impact';
  points: Point[];
}

export interface MapDraft {
  editById: Record<string, ShapeEdit>;
  outline: Outline | null;
}

export const EMPTY_DRAFT: MapDraft = { editById: {}, outline: null };

export function isEmptyDraft({ editById, outline }: MapDraft): boolean {
  return outline === null && Object.keys(editById).length === 0;
}

export function toMapShape(shape: MapShape): MapShape {
  const { id, partId, kind, points, text, level, stroke, fill } = shape;
  return { id, partId, kind, points, text, level, stroke, fill };
}

export function applyDraft(savedShapes: Shape[], { editById }: MapDraft): MapShape[] {
  const editedShapes = Object.values(editById).flatMap(({ shape }) => shape ?? []);
  return [...savedShapes.filter(({ id }) => !editById[id]), ...editedShapes];
}

/** Adds, replaces or, for a null `shape`, deletes the shape `id`. An edit without effect is dropped. */
export function editShape(
  draft: MapDraft,
  savedShapes: Shape[],
  id: string,
  shape: MapShape | null,
): MapDraft {
  const { [id]: previousEdit, ...otherEdits } = draft.editById;
  const opened = previousEdit?.opened ?? savedShapes.find((saved) => saved.id === id) ?? null;
  const edit = { opened, shape: shape && toMapShape(shape) };
  const isUnchanged = isEqualValue(edit.shape, opened && toMapShape(opened));
  return { ...draft, editById: isUnchanged ? otherEdits : { ...otherEdits, [id]: edit } };
}
