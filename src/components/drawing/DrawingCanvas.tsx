import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { FilePlaceholder } from '@/components/files/FilePlaceholder';
import { useDrawingRaster } from '@/components/files/useDrawingRaster';
import type { Drawing, Point } from '@/domain/entities';
import type { LabelPlacement } from '@/domain/levelLabels';
import { fitDrawing, FITTED_VIEWPORT, getFrame, type Frame, type Size } from '@/domain/viewport';
import { colors } from '@/theme/theme';

import { toAccessibilityProps, type AssistiveAction } from './assistiveActions';
import { MapLayers, type MapContent } from './MapLayers';
import { useCanvasGestures, type CanvasInteraction, type Drag } from './useCanvasGestures';
import { useElementSize } from './useElementSize';
import { useViewport } from './useViewport';
import { ZoomControls } from './ZoomControls';

/** What a layer needs to follow the gestures without a render. */
export interface CanvasState<Target> {
  frame: DerivedValue<Frame>;
  drag: SharedValue<Drag<Target> | null>;
  canvas: Size;
}

interface DrawingCanvasProps<Target> extends MapContent, CanvasInteraction<Target> {
  drawing: Drawing;
  /** The plots of those `markers` that `renderOverlay` draws. */
  overlayPlotIds?: string[];
  /** The one of `shapes` that `renderUnderlay` draws. */
  underlayShapeId?: string;
  highlightedPartId?: string | null;
  /** For an overview on a phone: smaller markers, and the zoom buttons in a row. */
  isCompact?: boolean;
  focusPoint?: Point;
  /** The height that other controls cover at the bottom. */
  bottomInset?: number;
  drawingActions?: AssistiveAction[];
  /** Drawn above the shapes and below the markers. It receives no touches. */
  renderUnderlay?(
    state: CanvasState<Target>,
    levelPlacements: Map<string, LabelPlacement>,
  ): ReactNode;
  /** Drawn above the markers. Its buttons take touches from the canvas. */
  renderOverlay?(state: CanvasState<Target>): ReactNode;
}

/** A zoomable drawing with its markers and shapes, or the reason why it cannot be shown. */
export function DrawingCanvas<Target>(props: DrawingCanvasProps<Target>) {
  const raster = useDrawingRaster(props.drawing);
  const [canvas, handleLayout] = useElementSize();
  return (
    <View testID="drawing-canvas" onLayout={handleLayout} style={styles.canvas}>
      {raster.status !== 'ready' && <FilePlaceholder state={raster} />}
      {raster.status === 'ready' && canvas && (
        <ZoomableDrawing key={props.drawing.id} {...props} rasterUri={raster.uri} canvas={canvas} />
      )}
    </View>
  );
}

function ZoomableDrawing<Target>({
  drawing,
  rasterUri,
  canvas,
  markers,
  shapes,
  overlayPlotIds,
  underlayShapeId,
  highlightedPartId,
  isCompact,
  focusPoint,
  bottomInset = 0,
  drawingActions,
  renderUnderlay,
  renderOverlay,
  ...interaction
}: DrawingCanvasProps<Target> & { rasterUri: string; canvas: Size }) {
  const { t } = useTranslation();
  const fitted = fitDrawing(drawing, canvas);
  const layout = { canvas, fitted };
  const { viewport, frame, zoomBy, fit } = useViewport(layout, focusPoint);
  const { gesture, drag } = useCanvasGestures(viewport, layout, interaction);
  const state = { frame, drag, canvas };

  // The raster is decoded once and scaled by the GPU, so zooming allocates nothing.
  const rasterStyle = useAnimatedStyle(() => {
    const { left, top, width } = frame.get();
    return {
      transform: [{ translateX: left }, { translateY: top }, { scale: width / fitted.width }],
    };
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            testID="drawing-raster"
            accessible
            role="img"
            aria-label={t('map.drawingLabel', { name: drawing.name })}
            {...toAccessibilityProps(drawingActions)}
            style={[styles.raster, fitted, rasterStyle]}
          >
            <Image
              source={{ uri: rasterUri }}
              accessibilityLabel=""
              contentFit="fill"
              allowDownscaling={false}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
          <MapLayers
            {...{
              markers,
              shapes,
              overlayPlotIds,
              underlayShapeId,
              frame,
              canvas,
              highlightedPartId,
            }}
            fittedFrame={getFrame(FITTED_VIEWPORT, layout)}
            hasCompactMarkers={isCompact}
            renderUnderlay={(levelPlacements) => renderUnderlay?.(state, levelPlacements)}
          />
        </View>
      </GestureDetector>
      {renderOverlay?.(state)}
      <ZoomControls zoomBy={zoomBy} fit={fit} bottom={bottomInset} isRow={isCompact} />
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  raster: {
    position: 'absolute',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
