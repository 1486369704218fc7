import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import type { Drawing, Plot } from '@/domain/entities';
import { getPlotPoint } from '@/domain/plotting';
import {
  fitDrawing,
  focusViewport,
  getFrame,
  toScreenPoint,
  type Frame,
  type Size,
} from '@/domain/viewport';

import { useMapContent } from './mapContent';
import { MARKER_SIZE } from './MarkerSymbol';
import { StaticMapLayers } from './StaticMapLayers';
import { useElementSize } from './useElementSize';

const CROP_LONG_EDGE = 900;

interface PositionCropProps {
  drawing: Drawing;
  rasterUri: string;
  plot: Plot;
}

function getCropFrame(drawing: Drawing, plot: Plot, canvas: Size): Frame {
  const layout = { canvas, fitted: fitDrawing(drawing, canvas) };
  return getFrame(focusViewport(getPlotPoint(plot), CROP_LONG_EDGE, layout), layout);
}

function isInView(plot: Plot, frame: Frame, { width, height }: Size): boolean {
  const [x, y] = toScreenPoint(getPlotPoint(plot), frame);
  return Math.min(x, y, width - x, height - y) > -MARKER_SIZE / 2;
}

/** The surroundings of one marker. It fills its parent. */
export function PositionCrop({ drawing, rasterUri, plot }: PositionCropProps) {
  const { markers, shapes } = useMapContent(drawing);
  const [canvas, handleLayout] = useElementSize();
  const frame = canvas && getCropFrame(drawing, plot, canvas);
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.crop}>
      {canvas && frame && (
        <>
          <Image
            source={{ uri: rasterUri }}
            accessibilityLabel=""
            contentFit="fill"
            cachePolicy="memory"
            style={[styles.raster, frame]}
          />
          <StaticMapLayers
            markers={markers.filter((marker) => isInView(marker.plot, frame, canvas))}
            shapes={shapes}
            frame={frame}
            canvas={canvas}
            highlightedPartId={plot.partId}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { flex: 1, overflow: 'hidden' },
  raster: { position: 'absolute' },
});
