import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { CanvasState } from '@/components/drawing/DrawingCanvas';
import { LivePath } from '@/components/drawing/LivePath';
import { buildHandlesPath } from '@/components/drawing/shapePaths';
import type { ShapeGeometry } from '@/domain/shapes';
import { colors } from '@/theme/theme';

import { applyDrag, getHandles, type EditorTarget } from '../editorDrag';

export function ShapeHandles({
  shape,
  frame,
  drag,
  canvas,
}: CanvasState<EditorTarget> & { shape: ShapeGeometry }) {
  const data = useDerivedValue(() => {
    const points = applyDrag(shape, drag.get());
    return buildHandlesPath(getHandles({ ...shape, points }), frame.get());
  });
  return (
    <View style={styles.handles}>
      <Svg width={canvas.width} height={canvas.height}>
        <LivePath data={data} stroke={colors.accent} fill={colors.surface} fillOpacity={1} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  handles: { position: 'absolute', pointerEvents: 'none' },
});
