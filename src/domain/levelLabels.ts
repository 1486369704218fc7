/** Places the level labels of impact areas where markers and other labels do not cover them. */
import type { Point } from './entities';
import { getBounds, getOutlineDistance, getVertex, isInsidePolygon, type Bounds } from './geometry';
import { estimateTextSize, type MapShape } from './shapes';
import { toScreenPoint, toScreenPoints, type Frame, type Size } from './viewport';

export const LEVEL_LABEL_SIZE: Size = { width: 24, height: 16 };

/** The distance from a label's anchor, inside its area and outside it. */
const GAP = { inside: 6, outside: 1 };

/** The diagonals, clockwise from the top left. */
const DIRECTIONS: Point[] = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

export interface LabelPlacement {
  /** A point of the area's outline, in the drawing's normalized coordinates. */
  anchor: Point;
  /** From the anchor to the label's centre, in screen points. It is the same at every zoom. */
  offset: Point;
}

interface MapLayout {
  /** The drawing at the lowest zoom, where markers are closest to the labels. */
  frame: Frame;
  canvas: Size;
  markerPoints: Point[];
  markerSize: number;
}

/** An impact area. `outline` and `bounds` are in screen points. */
interface Area {
  id: string;
  points: Point[];
  outline: Point[];
  bounds: Bounds;
}

function buildBox([x, y]: Point, { width, height }: Size): Bounds {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function getOverlapArea(first: Bounds, second: Bounds): number {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return width > 0 && height > 0 ? width * height : 0;
}

function getOffset([directionX, directionY]: Point, gap: number): Point {
  const { width, height } = LEVEL_LABEL_SIZE;
  return [directionX * (width / 2 + gap), directionY * (height / 2 + gap)];
}

/** The offset of a label inside the top left corner of its area. */
export const DEFAULT_LABEL_OFFSET = getOffset([1, 1], GAP.inside);

function getCenter({ anchor, offset }: LabelPlacement, frame: Frame): Point {
  const [x, y] = toScreenPoint(anchor, frame);
  return [x + offset[0], y + offset[1]];
}

/** Returns the outermost vertex on each diagonal, then the middle of the edge that follows each. */
function listAnchors(points: Point[]): Point[] {
  const cornerIndexes = DIRECTIONS.map(([directionX, directionY]) => {
    const extents = points.map(([x, y]) => x * directionX + y * directionY);
    return extents.indexOf(Math.max(...extents));
  });
  const midpoints = cornerIndexes.map((index): Point => {
    const [from, to] = [getVertex(points, index), getVertex(points, index + 1)];
    return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  });
  return [...cornerIndexes.map((index) => getVertex(points, index)), ...midpoints];
}

/**
 * In order of preference: inside the area, outside along an edge, and outside beyond a corner.
 * Those within one of `nearAreas` are last, because a label there seems to state that area's level.
 */
function listCandidates(
  { points, outline }: Area,
  nearAreas: Area[],
  frame: Frame,
): LabelPlacement[] {
  const anchors = listAnchors(points);
  const listPlacements = (gap: number): LabelPlacement[] =>
    anchors.flatMap((anchor) =>
      DIRECTIONS.map((direction) => ({ anchor, offset: getOffset(direction, gap) })),
    );
  const isInside = (placement: LabelPlacement): boolean =>
    isInsidePolygon(getCenter(placement, frame), outline);
  const outside = listPlacements(GAP.outside)
    .filter((placement) => !isInside(placement))
    .map((placement) => {
      const center = getCenter(placement, frame);
      return {
        placement,
        areaCount: nearAreas.filter((area) => isInsidePolygon(center, area.outline)).length,
        distance: Math.round(getOutlineDistance(center, outline)),
      };
    })
    .sort(
      (first, second) => first.areaCount - second.areaCount || first.distance - second.distance,
    );
  return [
    ...listPlacements(GAP.inside).filter(isInside),
    ...outside.map(({ placement }) => placement),
  ];
}

/** Returns the area of `box` that is under an obstacle or outside `visibleBounds`. */
function getHiddenArea(box: Bounds, obstacles: Bounds[], visibleBounds: Bounds): number {
  const croppedArea = getOverlapArea(box, box) - getOverlapArea(box, visibleBounds);
  return obstacles.reduce((sum, obstacle) => sum + getOverlapArea(box, obstacle), croppedArea);
}

/** Returns the first candidate that nothing hides, or else the least hidden one. */
function findPlacement(
  area: Area,
  areas: Area[],
  obstacles: Bounds[],
  frame: Frame,
  visibleBounds: Bounds,
): LabelPlacement {
  const { left, top, right, bottom } = area.bounds;
  const margin = LEVEL_LABEL_SIZE.width + GAP.inside;
  const reach = {
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  };
  const nearObstacles = obstacles.filter((obstacle) => getOverlapArea(reach, obstacle) > 0);
  const nearAreas = areas.filter(({ bounds }) => getOverlapArea(reach, bounds) > 0);
  const candidates = listCandidates(area, nearAreas, frame);
  let bestPlacement = candidates[0] ?? {
    anchor: getVertex(area.points, 0),
    offset: DEFAULT_LABEL_OFFSET,
  };
  // The label of an area that is out of view must not move into view.
  if (getOverlapArea(area.bounds, visibleBounds) === 0) return bestPlacement;

  let leastHiddenArea = Infinity;
  for (const placement of candidates) {
    const box = buildBox(getCenter(placement, frame), LEVEL_LABEL_SIZE);
    const hiddenArea = getHiddenArea(box, nearObstacles, visibleBounds);
    if (hiddenArea === 0) return placement;
    if (hiddenArea < leastHiddenArea) [bestPlacement, leastHiddenArea] = [placement, hiddenArea];
  }
  return bestPlacement;
}

/** Returns the placement of each impact area's label, by the id of its shape. */
export function placeLevelLabels(
  shapes: MapShape[],
  { frame, canvas, markerPoints, markerSize }: MapLayout,
): Map<string, LabelPlacement> {
  const visibleBounds = {
    left: Math.max(0, frame.left),
    top: Math.max(0, frame.top),
    right: Math.min(canvas.width, frame.left + frame.width),
    bottom: Math.min(canvas.height, frame.top + frame.height),
  };
  const markerBoxes = toScreenPoints(markerPoints, frame).map((center) =>
    buildBox(center, { width: markerSize, height: markerSize }),
  );
  const textBoxes = shapes
    .filter(({ kind }) => kind === 'text')
    .map(({ points, text }) =>
      buildBox(toScreenPoint(getVertex(points, 0), frame), estimateTextSize(text ?? '')),
    );
  const obstacles = [...markerBoxes, ...textBoxes];
  const areas = shapes
    .filter(({ kind }) => kind === 'impact')
    .map(({ id, points }): Area => {
      const outline = toScreenPoints(points, frame);
      return { id, points, outline, bounds: getBounds(outline) };
    });
  const placements = new Map<string, LabelPlacement>();
  for (const area of areas) {
    const placement = findPlacement(area, areas, obstacles, frame, visibleBounds);
    placements.set(area.id, placement);
    obstacles.push(buildBox(getCenter(placement, frame), LEVEL_LABEL_SIZE));
  }
  return placements;
}

/** Returns where `anchor` is while a drag moves or resizes its area from `points` to `draggedPoints`. */
export function followAnchor([x, y]: Point, points: Point[], draggedPoints: Point[]): Point {
  'worklet';
  const from = getBounds(points);
  const to = getBounds(draggedPoints);
  return [
    to.left + ((x - from.left) / (from.right - from.left)) * (to.right - to.left),
    to.top + ((y - from.top) / (from.bottom - from.top)) * (to.bottom - to.top),
  ];
}
