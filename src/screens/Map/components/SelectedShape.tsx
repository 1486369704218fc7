import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { CanvasState } from '@/components/drawing/DrawingCanvas';
import { LivePath } from '@/components/drawing/LivePath';
import { hasLabel, ShapeLabel } from '@/components/drawing/ShapeLabel';
import { buildHandlesPath, buildShapePath, getLabelPoint } from '@/components/drawing/shapePaths';
import type { MapShape } from '@/domain/shapes';
import { toScreenPoint } from '@/domain/viewport';
import { colors } from '@/theme/theme';

import { applyDrag, getHandles, type EditorTarget } from '../editorDrag';

/** The selected shape with its handles. It follows a drag without a render. */
export function SelectedShape({
  shape,
  frame,
  drag,
  canvas,
}: CanvasState<EditorTarget> & { shape: MapShape }) {
  const points = useDerivedValue(() => applyDrag(shape, drag.get()));
  const shapeData = useDerivedValue(() => buildShapePath(shape.kind, points.get(), frame.get(), 1));
  const handleData = useDerivedValue(() =>
    buildHandlesPath(getHandles({ ...shape, points: points.get() }), frame.get()),
  );
  const labelStyle = useAnimatedStyle(() => {
    const [translateX, translateY] = toScreenPoint(getLabelPoint(points.get()), frame.get());
    return { transform: [{ translateX }, { translateY }] };
  });

  return (
    <>
      <Svg width={canvas.width} height={canvas.height} style={styles.origin}>
        <LivePath data={shapeData} stroke={shape.stroke} fill={shape.fill} />
        <LivePath data={handleData} stroke={colors.accent} fill={colors.surface} fillOpacity={1} />
      </Svg>
      {hasLabel(shape) && (
        <Animated.View style={[styles.origin, labelStyle]}>
          <ShapeLabel shape={shape} isSelected />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0 },
});
