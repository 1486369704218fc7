import { useMemo } from 'react';

import type { Drawing, Plot, Shape } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { buildMarkers } from '@/domain/plotting';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { RepositoryContext } from '@/repositories/context';
import { DRAWING_PART_TABLES, listDrawingParts } from '@/repositories/drawingParts';
import { listDrawingPlots } from '@/repositories/plots';
import { listDrawingShapes } from '@/repositories/shapes';

import type { MapContent } from './MapLayers';
import { applyPartLevel } from './shapePaint';

export function indexParts(parts: PartOutline[]): Map<string, PartOutline> {
  return new Map(parts.map((part) => [part.id, part]));
}

function buildMapContent(parts: PartOutline[], plots: Plot[], shapes: Shape[]): MapContent {
  const partById = indexParts(parts);
  return {
    markers: buildMarkers(plots, partById),
    shapes: shapes.map((shape) => applyPartLevel(shape, partById)),
  };
}

export function loadMapContent(
  database: RepositoryContext['database'],
  { id }: Drawing,
): MapContent {
  return buildMapContent(
    listDrawingParts(database, id),
    listDrawingPlots(database, id),
    listDrawingShapes(database, id),
  );
}

/** The live markers and saved shapes of a drawing. */
export function useMapContent({ id }: Drawing): MapContent & { savedShapes: Shape[] } {
  const parts = useLiveQuery(DRAWING_PART_TABLES, (database) => listDrawingParts(database, id), [
    id,
  ]);
  const plots = useLiveQuery(['plot'], (database) => listDrawingPlots(database, id), [id]);
  const savedShapes = useLiveQuery(['shape'], (database) => listDrawingShapes(database, id), [id]);
  return useMemo(
    () => ({ ...buildMapContent(parts, plots, savedShapes), savedShapes }),
    [parts, plots, savedShapes],
  );
}
