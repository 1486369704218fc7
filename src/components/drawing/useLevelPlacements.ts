import { useMemo } from 'react';

import { placeLevelLabels, type LabelPlacement } from '@/domain/levelLabels';
import { getPlotPoint, type Marker } from '@/domain/plotting';
import type { MapShape } from '@/domain/shapes';
import type { Frame, Size } from '@/domain/viewport';

import { MARKER_SHAPE_SIZE } from './MarkerSymbol';

interface MapScales {
  fittedFrame: Frame;
  canvas: Size;
  symbolScale: number;
  /** The size of markers relative to that of labels. */
  markerScale: number;
}

/** Places the level labels, again only when the content or the canvas changes. */
export function useLevelPlacements(
  shapes: MapShape[],
  markers: Marker[],
  { fittedFrame, canvas, symbolScale, markerScale }: MapScales,
): Map<string, LabelPlacement> {
  const { left, top, width, height } = fittedFrame;
  return useMemo(() => {
    const unscale = (length: number): number => length / symbolScale;
    return placeLevelLabels(shapes, {
      frame: {
        left: unscale(left),
        top: unscale(top),
        width: unscale(width),
        height: unscale(height),
      },
      canvas: { width: unscale(canvas.width), height: unscale(canvas.height) },
      markerPoints: markers.map(({ plot }) => getPlotPoint(plot)),
      markerSize: MARKER_SHAPE_SIZE * markerScale,
    });
  }, [shapes, markers, left, top, width, height, canvas, symbolScale, markerScale]);
}
