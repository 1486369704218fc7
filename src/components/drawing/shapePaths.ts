/** Builds SVG path data in screen points, so that lines keep their width at every zoom. */
import type { Point, ShapeKind } from '@/domain/entities';
import { getSignedArea, getVertex } from '@/domain/geometry';
import { getVertices, isClosedKind } from '@/domain/shapes';
import { toScreenPoints, type Frame } from '@/domain/viewport';

const HANDLE_RADIUS = 8;
const ARROWHEAD_LENGTH = 14;
const ARROWHEAD_ANGLE = Math.PI / 6;

export function buildPolylinePath(screenPoints: Point[]): string {
  'worklet';
  return screenPoints
    .map(([x, y], index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** Returns a circle around each of `points`. */
export function buildHandlesPath(points: Point[], frame: Frame): string {
  'worklet';
  const arc = `a${HANDLE_RADIUS} ${HANDLE_RADIUS} 0 1 0`;
  const circle = `${arc} ${2 * HANDLE_RADIUS} 0${arc} ${-2 * HANDLE_RADIUS} 0`;
  return toScreenPoints(points, frame)
    .map(([x, y]) => buildPolylinePath([[x - HANDLE_RADIUS, y]]) + circle)
    .join('');
}

function buildArrowheadPath(tail: Point, tip: Point, length: number): string {
  'worklet';
  const direction = Math.atan2(tail[1] - tip[1], tail[0] - tip[0]);
  const getBarb = (angle: number): Point => [
    tip[0] + length * Math.cos(angle),
    tip[1] + length * Math.sin(angle),
  ];
  return buildPolylinePath([
    getBarb(direction - ARROWHEAD_ANGLE),
    tip,
    getBarb(direction + ARROWHEAD_ANGLE),
  ]);
}

export function buildShapePath(
  kind: ShapeKind,
  points: Point[],
  frame: Frame,
  symbolScale: number,
): string {
  'worklet';
  if (kind === 'text' || points.length === 0) return '';
  const vertices = toScreenPoints(getVertices(kind, points), frame);
  if (isClosedKind(kind)) {
    // Areas share a path, in which two of opposite winding would cancel each other's fill.
    return `${buildPolylinePath(getSignedArea(vertices) < 0 ? vertices.reverse() : vertices)}Z`;
  }
  const line = buildPolylinePath(vertices);
  if (kind === 'line') return line;
  return (
    line +
    buildArrowheadPath(
      getVertex(vertices, 0),
      getVertex(vertices, 1),
      ARROWHEAD_LENGTH * symbolScale,
    )
  );
}
