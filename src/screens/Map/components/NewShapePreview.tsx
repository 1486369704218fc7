import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { CanvasState } from '@/components/drawing/DrawingCanvas';
import { LivePath } from '@/components/drawing/LivePath';
import type { ShapePaint } from '@/components/drawing/shapePaint';
import {
  buildHandlesPath,
  buildPolylinePath,
  buildShapePath,
} from '@/components/drawing/shapePaths';
import type { Point, ShapeKind } from '@/domain/entities';
import { getDraggedPoints } from '@/domain/shapes';
import { toScreenPoints } from '@/domain/viewport';
import { colors } from '@/theme/theme';

import { getDraggedCorners, isOutlining, type EditorTarget } from '../editorDrag';

interface NewShapePreviewProps extends CanvasState<EditorTarget>, ShapePaint {
  kind: ShapeKind;
  /** The corners of an unfinished outline. */
  corners: Point[];
}

/** The shape that is being dragged out, or the corners placed so far. */
export function NewShapePreview({
  kind,
  corners,
  stroke,
  fill,
  frame,
  drag,
  canvas,
}: NewShapePreviewProps) {
  const shapeData = useDerivedValue(() => {
    const currentDrag = drag.get();
    const newDrag = currentDrag?.target === 'newShape' ? currentDrag : null;
    if (isOutlining(kind, corners)) {
      const points = newDrag ? [...corners, ...getDraggedCorners(corners, newDrag)] : corners;
      return buildPolylinePath(toScreenPoints(points, frame.get()));
    }
    return newDrag
      ? buildShapePath(kind, getDraggedPoints(kind, newDrag.start, newDrag.end), frame.get(), 1)
      : '';
  });
  const handleData = useDerivedValue(() => buildHandlesPath(corners, frame.get()));

  return (
    <Svg width={canvas.width} height={canvas.height} style={styles.preview}>
      <LivePath data={shapeData} stroke={stroke} fill={fill} />
      <LivePath data={handleData} stroke={colors.accent} fill={colors.surface} fillOpacity={1} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute' },
});
