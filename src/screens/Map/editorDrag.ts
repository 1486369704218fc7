/** What a one-finger drag does in the map editor. All of it runs on the UI thread. */
import type { Drag } from '@/components/drawing/useCanvasGestures';
import type { Point } from '@/domain/entities';
import { clampPoint, translatePoints } from '@/domain/geometry';
import { getVertices, isShapeTouched, moveVertex, type ShapeGeometry } from '@/domain/shapes';
import { findTouchedIndex, type Frame } from '@/domain/viewport';

import type { Tool } from './hooks/useMapEditor';

/** A number is the index of a vertex of the selected shape. */
export type EditorTarget = 'newShape' | 'selectedShape' | number;

export function getHandles({ kind, points }: ShapeGeometry): Point[] {
  'worklet';
  return kind === 'text' ? [] : getVertices(kind, points);
}

/** A handle wins over the tool, so a shape can be corrected right after it is drawn. */
export function findEditorTarget(
  tool: Tool,
  selectedShape: ShapeGeometry | undefined,
  point: Point,
  frame: Frame,
): EditorTarget | null {
  'worklet';
  const handleIndex = selectedShape
    ? findTouchedIndex(getHandles(selectedShape), point, frame)
    : -1;
  if (handleIndex >= 0) return handleIndex;
  if (tool !== 'select' && tool !== 'text') return 'newShape';
  return selectedShape && isShapeTouched(selectedShape, point, frame) ? 'selectedShape' : null;
}

/** Returns the points of the selected `shape` as `drag` moves or reshapes it. */
export function applyDrag(shape: ShapeGeometry, drag: Drag<EditorTarget> | null): Point[] {
  'worklet';
  if (!drag || drag.target === 'newShape') return shape.points;
  if (drag.target === 'selectedShape') return translatePoints(shape.points, drag.start, drag.end);
  return moveVertex(shape, drag.target, drag.start, drag.end);
}

/** True when a drag adds to an outline instead of drawing a whole shape. */
export function isOutlining(tool: Tool, corners: Point[]): boolean {
  'worklet';
  return tool === 'polygon' || corners.length > 0;
}

/** The first drag of an outline draws an edge, and each later one adds a corner. */
export function getDraggedCorners(corners: Point[], { start, end }: Drag<EditorTarget>): Point[] {
  'worklet';
  return (corners.length === 0 ? [start, end] : [end]).map((point) => clampPoint(point));
}
