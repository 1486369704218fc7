import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { getVertex } from '@/domain/geometry';
import type { LabelPlacement } from '@/domain/levelLabels';
import type { Marker } from '@/domain/plotting';
import type { MapShape } from '@/domain/shapes';
import type { Frame, Size } from '@/domain/viewport';
import { colors } from '@/theme/theme';

import { PlacedMarker } from './PlacedMarker';
import { hasLabel, ShapeLabel } from './ShapeLabel';
import { ShapeLayer } from './ShapeLayer';
import { useLevelPlacements } from './useLevelPlacements';

const COMPACT_MARKER_SCALE = 0.75;

export interface MapContent {
  markers: Marker[];
  shapes: MapShape[];
}

interface MapLayersProps extends MapContent {
  frame: DerivedValue<Frame>;
  canvas: Size;
  /** `frame` at the lowest zoom. */
  fittedFrame: Frame;
  /** The plots of those `markers` that another layer draws. Level labels avoid them too. */
  overlayPlotIds?: string[];
  highlightedPartId?: string | null;
  hasCompactMarkers?: boolean;
  /** Multiplies the size of markers, labels and lines. */
  symbolScale?: number;
  /** The one of `shapes` that `renderUnderlay` draws instead of these layers. */
  underlayShapeId?: string;
  /** Drawn above the shapes and below the markers. */
  renderUnderlay?(levelPlacements: Map<string, LabelPlacement>): ReactNode;
}

/**
 * Draws shapes and markers over a drawing, for the screens and for the report image. Markers and
 * labels are positioned in percent inside one view that follows `frame`, so a gesture animates that
 * view alone and they keep their size.
 */
export function MapLayers({
  markers,
  shapes,
  frame,
  canvas,
  fittedFrame,
  overlayPlotIds = [],
  highlightedPartId,
  hasCompactMarkers,
  symbolScale = 1,
  underlayShapeId,
  renderUnderlay,
}: MapLayersProps) {
  // Position and size are separate styles, so that panning causes no layout.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: frame.get().left }, { translateY: frame.get().top }],
  }));
  const sizeStyle = useAnimatedStyle(() => ({
    width: frame.get().width,
    height: frame.get().height,
  }));

  const drawnShapes = useMemo(
    () => shapes.filter(({ id }) => id !== underlayShapeId),
    [shapes, underlayShapeId],
  );
  const drawnMarkers = markers.filter(({ plot }) => !overlayPlotIds.includes(plot.id));
  const markerScale = hasCompactMarkers ? COMPACT_MARKER_SCALE : 1;
  const levelPlacements = useLevelPlacements(shapes, markers, {
    fittedFrame,
    canvas,
    symbolScale,
    markerScale,
  });

  return (
    <View testID="map-layers" style={styles.layers}>
      <ShapeLayer shapes={drawnShapes} frame={frame} canvas={canvas} symbolScale={symbolScale} />
      {renderUnderlay?.(levelPlacements)}
      <Animated.View testID="marker-layer" style={[styles.anchor, positionStyle, sizeStyle]}>
        <View style={styles.edge} />
        {drawnShapes.filter(hasLabel).map((shape) => {
          const placement = levelPlacements.get(shape.id);
          const [x, y] = placement?.anchor ?? getVertex(shape.points, 0);
          return (
            <View
              key={shape.id}
              testID="label-anchor"
              style={[styles.anchor, { left: `${x * 100}%`, top: `${y * 100}%` }]}
            >
              <ShapeLabel shape={shape} offset={placement?.offset} symbolScale={symbolScale} />
            </View>
          );
        })}
        {drawnMarkers.map(({ plot, part }) => (
          <PlacedMarker
            key={plot.id}
            x={plot.x}
            y={plot.y}
            partNumber={part.partNumber}
            judgement={part.judgement}
            isHighlighted={part.id === highlightedPartId}
            symbolScale={symbolScale * markerScale}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  edge: { position: 'absolute', inset: -1, borderWidth: 1, borderColor: colors.border },
  anchor: { position: 'absolute', left: 0, top: 0 },
});
