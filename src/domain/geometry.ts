/**
 * Plane geometry. Gestures call the worklets on the UI thread. A worklet is not hoisted, so it is
 * declared after the worklets that it calls.
 */
import type { Point } from './entities';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns the nearest point on the drawing. */
export function clampPoint([x, y]: Point): Point {
  'worklet';
  return [clampNumber(x, 0, 1), clampNumber(y, 0, 1)];
}

/** Returns the point at `index`, which wraps around as on a closed outline. */
export function getVertex(points: Point[], index: number): Point {
  'worklet';
  const vertex = points[index % points.length];
  if (!vertex) throw new RangeError(`No vertex ${index} among ${points.length} points`);
  return vertex;
}

export function isOnDrawing([x, y]: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function getSegmentDistance(point: Point, from: Point, to: Point): number {
  'worklet';
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return getDistance(point, from);
  const projection = (point[0] - from[0]) * deltaX + (point[1] - from[1]) * deltaY;
  const fraction = clampNumber(projection / squaredLength, 0, 1);
  return getDistance(point, [from[0] + fraction * deltaX, from[1] + fraction * deltaY]);
}

/** Returns the distance from `point` to the nearest edge of the closed `polygon`. */
export function getOutlineDistance(point: Point, polygon: Point[]): number {
  'worklet';
  const distances = polygon.map((vertex, index) =>
    getSegmentDistance(point, vertex, getVertex(polygon, index + 1)),
  );
  return Math.min(...distances);
}

/** Returns the index of the point nearest to `target`, or -1 when none is within `maxDistance`. */
export function findNearestIndex(points: Point[], target: Point, maxDistance: number): number {
  'worklet';
  let nearestIndex = -1;
  let nearestDistance = maxDistance;
  points.forEach((point, index) => {
    const distance = getDistance(point, target);
    if (distance > nearestDistance) return;
    nearestIndex = index;
    nearestDistance = distance;
  });
  return nearestIndex;
}

/** The area is positive when the vertices run clockwise on the screen. */
export function getSignedArea(polygon: Point[]): number {
  'worklet';
  const doubledArea = polygon.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = getVertex(polygon, index + 1);
    return sum + x * nextY - nextX * y;
  }, 0);
  return doubledArea / 2;
}

export function isInsidePolygon([x, y]: Point, polygon: Point[]): boolean {
  'worklet';
  const crossedEdges = polygon.filter(([fromX, fromY], index) => {
    const [toX, toY] = getVertex(polygon, index + 1);
    return fromY > y !== toY > y && x < fromX + ((y - fromY) * (toX - fromX)) / (toY - fromY);
  });
  return crossedEdges.length % 2 === 1;
}

export function getBounds(points: Point[]): Bounds {
  'worklet';
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** Returns the four corners in order, starting at `corner`. */
export function buildRectangle(corner: Point, opposite: Point): Point[] {
  'worklet';
  return [corner, [opposite[0], corner[1]], opposite, [corner[0], opposite[1]]];
}

export function isAxisAlignedRectangle(polygon: Point[]): boolean {
  'worklet';
  return (
    polygon.length === 4 &&
    polygon.every(([x, y], index) => {
      const [nextX, nextY] = getVertex(polygon, index + 1);
      return x === nextX || y === nextY;
    })
  );
}

/** Moves `point` by the offset from `from` to `to`, and stops it at the edge of the drawing. */
export function translatePoint([x, y]: Point, from: Point, to: Point): Point {
  'worklet';
  return clampPoint([x + to[0] - from[0], y + to[1] - from[1]]);
}

/** Like `translatePoint`, but all `points` stop together, so a shape keeps its form. */
export function translatePoints(points: Point[], from: Point, to: Point): Point[] {
  'worklet';
  const { left, top, right, bottom } = getBounds(points);
  const deltaX = clampNumber(to[0] - from[0], -left, 1 - right);
  const deltaY = clampNumber(to[1] - from[1], -top, 1 - bottom);
  return points.map(([x, y]) => clampPoint([x + deltaX, y + deltaY]));
}
