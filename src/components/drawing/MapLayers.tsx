import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Marker } from '@/domain/plotting';
import type { MapShape } from '@/domain/shapes';
import type { Frame, Size } from '@/domain/viewport';
import { colors } from '@/theme/theme';

import { PlacedMarker } from './PlacedMarker';
import { hasLabel, ShapeLabel } from './ShapeLabel';
import { ShapeLayer } from './ShapeLayer';
import { getLabelPoint } from './shapePaths';

const COMPACT_MARKER_SCALE = 0.75;

export interface MapContent {
  markers: Marker[];
  shapes: MapShape[];
}

interface MapLayersProps extends MapContent {
  frame: DerivedValue<Frame>;
  canvas: Size;
  highlightedPartId?: string | null;
  hasCompactMarkers?: boolean;
  /** Multiplies the size of markers, labels and lines. */
  symbolScale?: number;
  /** Drawn above the shapes and below the markers. */
  children?: ReactNode;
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
  highlightedPartId,
  hasCompactMarkers,
  symbolScale = 1,
  children,
}: MapLayersProps) {
  // Position and size are separate styles, so that panning causes no layout.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: frame.get().left }, { translateY: frame.get().top }],
  }));
  const sizeStyle = useAnimatedStyle(() => ({
    width: frame.get().width,
    height: frame.get().height,
  }));

  return (
    <View testID="map-layers" style={styles.layers}>
      <ShapeLayer shapes={shapes} frame={frame} canvas={canvas} symbolScale={symbolScale} />
      {children}
      <Animated.View testID="marker-layer" style={[styles.anchor, positionStyle, sizeStyle]}>
        <View style={styles.edge} />
        {shapes.filter(hasLabel).map((shape) => {
          const [x, y] = getLabelPoint(shape.points);
          return (
            <View
              key={shape.id}
              style={[styles.anchor, { left: `${x * 100}%`, top: `${y * 100}%` }]}
            >
              <ShapeLabel shape={shape} symbolScale={symbolScale} />
            </View>
          );
        })}
        {markers.map(({ plot, part }) => (
          <PlacedMarker
            key={plot.id}
            x={plot.x}
            y={plot.y}
            partNumber={part.partNumber}
            judgement={part.judgement}
            isHighlighted={part.id === highlightedPartId}
            symbolScale={symbolScale * (hasCompactMarkers ? COMPACT_MARKER_SCALE : 1)}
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
