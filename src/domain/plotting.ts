/** Markers, and the order in which the plot screen visits drawings and parts. */
import type { Drawing, Plot, Point } from './entities';
import type { PartOutline } from './findings';
import { isSameFloor } from './floors';
import { isInsidePolygon } from './geometry';
import { findTouchedIndex, type Frame } from './viewport';

export interface Marker {
  plot: Plot;
  part: PartOutline;
}

/** Which drawing shows which part, without the position. */
export type PlotLink = Pick<Plot, 'partId' | 'drawingId'>;

export function getPlotPoint({ x, y }: Plot): Point {
  return [x, y];
}

/** Skips a plot whose part has not arrived yet. */
export function buildMarkers(plots: Plot[], partById: Map<string, PartOutline>): Marker[] {
  return plots.flatMap((plot) => {
    const part = partById.get(plot.partId);
    return part ? [{ plot, part }] : [];
  });
}

export function findTouchedMarker(
  markers: Marker[],
  touch: Point,
  frame: Frame,
): Marker | undefined {
  const points = markers.map(({ plot }) => getPlotPoint(plot));
  return markers[findTouchedIndex(points, touch, frame)];
}

/**
 * Prefers a drawing that has a marker of `part`, then one of its floor. Among equals, the open
 * drawing stays.
 */
export function chooseDrawing(
  part: PartOutline,
  drawings: Drawing[],
  plots: PlotLink[],
  openDrawing: Drawing,
): Drawing {
  const candidates = [openDrawing, ...drawings];
  const partPlots = plots.filter(({ partId }) => partId === part.id);
  return (
    candidates.find(({ id }) => partPlots.some(({ drawingId }) => drawingId === id)) ??
    candidates.find(({ floor }) => isSameFloor(floor, part.floor)) ??
    openDrawing
  );
}

/** Moves the parts of `floor` to the front and otherwise keeps the order. */
export function sortByFloorFirst(parts: PartOutline[], floor: string): PartOutline[] {
  // Comparing floors normalizes their text, which is too slow to repeat for thousands of parts.
  const distinctFloors = [...new Set(parts.map((part) => part.floor))];
  const spellings = distinctFloors.filter((candidate) => isSameFloor(candidate, floor));
  return [
    ...parts.filter((part) => spellings.includes(part.floor)),
    ...parts.filter((part) => !spellings.includes(part.floor)),
  ];
}

/** Continues in plan order after `current`, and finishes its floor before starting another. */
export function findNextUnplottedPart(
  unplottedParts: PartOutline[],
  current: PartOutline,
): PartOutline | undefined {
  const others = unplottedParts.filter(({ id }) => id !== current.id);
  const inPlanOrder = [
    ...others.filter(({ order }) => order >= current.order),
    ...others.filter(({ order }) => order < current.order),
  ];
  return sortByFloorFirst(inPlanOrder, current.floor)[0];
}

/** Returns the position of the marker of `part`, or else of another part in the same room. */
export function findFocusPoint(part: PartOutline, markers: Marker[]): Point | undefined {
  const marker =
    markers.find((candidate) => candidate.part.id === part.id) ??
    markers.find(
      (candidate) =>
        candidate.part.room === part.room && isSameFloor(candidate.part.floor, part.floor),
    );
  return marker && getPlotPoint(marker.plot);
}

/** Returns the part with the most hazardous level among the markers inside `polygon`. */
export function findEnclosedPart(polygon: Point[], markers: Marker[]): PartOutline | undefined {
  return markers
    .filter(({ plot, part }) => part.level !== null && isInsidePolygon(getPlotPoint(plot), polygon))
    .map(({ part }) => part)
    .sort((first, second) => Number(first.level) - Number(second.level))[0];
}
