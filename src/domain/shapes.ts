/** The rules of drawn shapes: validity, level, reshaping and hit testing. */
import type { Level, Part, Point, Shape, ShapeKind } from './entities';
import {
  buildRectangle,
  clampPoint,
  getDistance,
  getOutlineDistance,
  getSignedArea,
  getVertex,
  isAxisAlignedRectangle,
  isInsidePolygon,
  translatePoint,
} from './geometry';
import { toScreenPoint, toScreenPoints, TOUCH_RADIUS, type Frame, type Size } from './viewport';

/** A shape without sync metadata. The editor holds unsaved shapes in this form. */
export type MapShape = Pick<
  Shape,
  'id' | 'partId' | 'kind' | 'points' | 'text' | 'level' | 'stroke' | 'fill'
>;

export type ShapeGeometry = Pick<Shape, 'kind' | 'points' | 'text'>;

/** Text keeps this size, in screen points, at every zoom. */
export const SHAPE_TEXT = { fontSize: 14, lineHeight: 18, maxWidth: 240 } as const;

/** Absorbs the rounding error in the area of collinear points. */
const MIN_AREA = 1e-9;

/** A linked area has the level of its part, or its own while the part has none. */
export function getImpactLevel(
  shape: Pick<Shape, 'level'>,
  part: Pick<Part, 'level'> | undefined,
): Level | null {
  return part?.level ?? shape.level;
}

export function isClosedKind(kind: ShapeKind): boolean {
  'worklet';
  return kind === 'rect' || kind === 'polygon' || kind === 'impact';
}

/** Returns the points that are joined on the screen. A `rect` stores only two of its corners. */
export function getVertices(kind: ShapeKind, points: Point[]): Point[] {
  'worklet';
  return kind === 'rect' ? buildRectangle(getVertex(points, 0), getVertex(points, 1)) : points;
}

export function isValidGeometry(kind: ShapeKind, points: Point[]): boolean {
  if (kind === 'text') return points.length === 1;
  if (kind === 'line' || kind === 'arrow') {
    return points.length === 2 && getDistance(getVertex(points, 0), getVertex(points, 1)) > 0;
  }
  const hasPointCount = kind === 'rect' ? points.length === 2 : points.length >= 3;
  return hasPointCount && Math.abs(getSignedArea(getVertices(kind, points))) > MIN_AREA;
}

/** Returns the points of the shape that a drag from `start` to `end` draws. */
export function getDraggedPoints(kind: ShapeKind, start: Point, end: Point): Point[] {
  'worklet';
  const from = clampPoint(start);
  const to = clampPoint(end);
  return kind === 'impact' ? buildRectangle(from, to) : [from, to];
}

/** Drags one vertex by the offset from `start` to `end`. A rectangle stays a rectangle. */
export function moveVertex(
  { kind, points }: ShapeGeometry,
  vertexIndex: number,
  start: Point,
  end: Point,
): Point[] {
  'worklet';
  const vertices = getVertices(kind, points);
  const moved = translatePoint(getVertex(vertices, vertexIndex), start, end);
  if (isAxisAlignedRectangle(vertices)) {
    const opposite = getVertex(vertices, vertexIndex + 2);
    return kind === 'rect' ? [opposite, moved] : buildRectangle(opposite, moved);
  }
  return vertices.map((vertex, index) => (index === vertexIndex ? moved : vertex));
}

/** Assumes square full-width characters and narrower Latin ones. */
export function estimateTextSize(text: string): Size {
  'worklet';
  const emCount = [...text].reduce((sum, character) => sum + (character > '\u00ff' ? 1 : 0.6), 0);
  const length = emCount * SHAPE_TEXT.fontSize;
  return {
    width: Math.min(length, SHAPE_TEXT.maxWidth),
    height: Math.ceil(length / SHAPE_TEXT.maxWidth) * SHAPE_TEXT.lineHeight,
  };
}

/** Returns the screen distance from `touch` to the shape's line, or to its text. */
function getEdgeDistance(shape: ShapeGeometry, touch: Point, frame: Frame): number {
  'worklet';
  const [x, y] = toScreenPoint(touch, frame);
  const vertices = toScreenPoints(getVertices(shape.kind, shape.points), frame);
  if (shape.kind !== 'text') return getOutlineDistance([x, y], vertices);
  const [centerX, centerY] = getVertex(vertices, 0);
  const { width, height } = estimateTextSize(shape.text ?? '');
  return Math.max(0, Math.abs(x - centerX) - width / 2, Math.abs(y - centerY) - height / 2);
}

function isInsideShape({ kind, points }: ShapeGeometry, touch: Point): boolean {
  'worklet';
  return isClosedKind(kind) && isInsidePolygon(touch, getVertices(kind, points));
}

export function isShapeTouched(shape: ShapeGeometry, touch: Point, frame: Frame): boolean {
  'worklet';
  return isInsideShape(shape, touch) || getEdgeDistance(shape, touch, frame) <= TOUCH_RADIUS;
}

/** Prefers the nearest edge, so that a line or a small area inside a large one stays reachable. */
export function findTouchedShape(
  shapes: MapShape[],
  touch: Point,
  frame: Frame,
): MapShape | undefined {
  const candidates = shapes
    .filter((shape) => isShapeTouched(shape, touch, frame))
    .map((shape) => ({ shape, distance: getEdgeDistance(shape, touch, frame) }));
  return candidates.reverse().sort((first, second) => first.distance - second.distance)[0]?.shape;
}
