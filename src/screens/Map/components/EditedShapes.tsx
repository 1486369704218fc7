import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { CanvasState } from '@/components/drawing/DrawingCanvas';
import { LivePath } from '@/components/drawing/LivePath';
import { hasLabel, ShapeLabel } from '@/components/drawing/ShapeLabel';
import type { ShapePaint } from '@/components/drawing/shapePaint';
import { buildPolylinePath, buildShapePath } from '@/components/drawing/shapePaths';
import type { Point } from '@/domain/entities';
import { getVertex } from '@/domain/geometry';
import { followAnchor, type LabelPlacement } from '@/domain/levelLabels';
import { getDraggedPoints, type MapShape } from '@/domain/shapes';
import { toScreenPoint, toScreenPoints } from '@/domain/viewport';

import { applyDrag, getDraggedCorners, isOutlining, type EditorTarget } from '../editorDrag';
import type { Tool } from '../hooks/useMapEditor';

interface NewShapeProps extends CanvasState<EditorTarget> {
  tool: Tool;
  paint: ShapePaint;
  /** The corners of an unfinished outline. */
  corners: Point[];
}

type SelectedShapeProps = CanvasState<EditorTarget> & { shape: MapShape };

/** The selected shape and the one being drawn. Both follow a drag without a render. */
export function EditedShapes({
  selectedShape,
  labelPlacement,
  ...props
}: NewShapeProps & {
  selectedShape: MapShape | undefined;
  labelPlacement: LabelPlacement | undefined;
}) {
  return (
    <>
      <Svg width={props.canvas.width} height={props.canvas.height} style={styles.origin}>
        {selectedShape && <SelectedPath key={selectedShape.id} {...props} shape={selectedShape} />}
        <NewPath {...props} />
      </Svg>
      {selectedShape && hasLabel(selectedShape) && (
        <SelectedLabel
          key={selectedShape.id}
          {...props}
          shape={selectedShape}
          placement={labelPlacement}
        />
      )}
    </>
  );
}

function SelectedPath({ shape, frame, drag }: SelectedShapeProps) {
  const data = useDerivedValue(() =>
    buildShapePath(shape.kind, applyDrag(shape, drag.get()), frame.get(), 1),
  );
  return <LivePath data={data} stroke={shape.stroke} fill={shape.fill} />;
}

function SelectedLabel({
  shape,
  placement,
  frame,
  drag,
}: SelectedShapeProps & { placement: LabelPlacement | undefined }) {
  const positionStyle = useAnimatedStyle(() => {
    const points = applyDrag(shape, drag.get());
    const anchor = placement
      ? followAnchor(placement.anchor, shape.points, points)
      : getVertex(points, 0);
    const [translateX, translateY] = toScreenPoint(anchor, frame.get());
    return { transform: [{ translateX }, { translateY }] };
  });
  return (
    <Animated.View style={[styles.origin, positionStyle]}>
      <ShapeLabel shape={shape} offset={placement?.offset} isSelected />
    </Animated.View>
  );
}

function NewPath({ tool, paint, corners, frame, drag }: NewShapeProps) {
  const data = useDerivedValue(() => {
    const currentDrag = drag.get();
    const newDrag = currentDrag?.target === 'newShape' ? currentDrag : null;
    if (isOutlining(tool, corners)) {
      const points = newDrag ? [...corners, ...getDraggedCorners(corners, newDrag)] : corners;
      return buildPolylinePath(toScreenPoints(points, frame.get()));
    }
    if (!newDrag || tool === 'select') return '';
    return buildShapePath(tool, getDraggedPoints(tool, newDrag.start, newDrag.end), frame.get(), 1);
  });
  return <LivePath data={data} stroke={paint.stroke} fill={paint.fill} />;
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0 },
});
