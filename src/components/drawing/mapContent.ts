import type { Drawing, Part } from '@/domain/entities';
import { buildMarkers } from '@/domain/plotting';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { RepositoryContext } from '@/repositories/context';
import { listDrawingPlots } from '@/repositories/plots';
import { listProjectRecords } from '@/repositories/records';
import { listDrawingShapes } from '@/repositories/shapes';

import type { MapContent } from './MapLayers';
import { applyPartLevel } from './shapePaint';

export function loadMapContent(
  database: RepositoryContext['database'],
  { id, projectId }: Pick<Drawing, 'id' | 'projectId'>,
): MapContent {
  const parts = listProjectRecords(database, 'part', projectId);
  const partById = indexParts(parts);
  return {
    markers: buildMarkers(listDrawingPlots(database, id), partById),
    shapes: listDrawingShapes(database, id).map((shape) => applyPartLevel(shape, partById)),
  };
}

export function indexParts(parts: Part[]): Map<string, Part> {
  return new Map(parts.map((part) => [part.id, part]));
}

/** The live markers and saved shapes of `drawing`. */
export function useMapContent({ id, projectId }: Drawing): MapContent {
  return useLiveQuery(
    ['part', 'plot', 'shape'],
    (database) => loadMapContent(database, { id, projectId }),
    [id, projectId],
  );
}
