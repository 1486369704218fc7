import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { groupBy } from '@/domain/groupBy';
import type { MapShape } from '@/domain/shapes';
import type { Frame, Size } from '@/domain/viewport';

import { LivePath } from './LivePath';
import { buildShapePath } from './shapePaths';

type PaintGroup = [MapShape, ...MapShape[]];

interface ShapeLayerProps {
  shapes: MapShape[];
  frame: DerivedValue<Frame>;
  canvas: Size;
  symbolScale: number;
}

/** The order is level 3, 2 and 1, then lines, so the more important group is on top. */
function groupByPaint(shapes: MapShape[]): [string, PaintGroup][] {
  const inPaintOrder = shapes
    .filter(({ kind }) => kind !== 'text')
    .sort((first, second) => (second.level ?? 0) - (first.level ?? 0));
  return [...groupBy(inPaintOrder, ({ stroke, fill }) => `${stroke} ${fill}`)];
}

/**
 * Draws lines and areas with one path per colour. The SVG has the size of the canvas and not of the
 * zoomed drawing, because it is backed by a bitmap of its own size.
 */
export function ShapeLayer({ shapes, canvas, ...pathProps }: ShapeLayerProps) {
  const groups = useMemo(() => groupByPaint(shapes), [shapes]);
  if (groups.length === 0) return null;
  return (
    <Svg testID="shape-layer" width={canvas.width} height={canvas.height} style={styles.layer}>
      {groups.map(([key, group]) => (
        <ShapeGroup key={key} shapes={group} {...pathProps} />
      ))}
    </Svg>
  );
}

function ShapeGroup({
  shapes,
  frame,
  symbolScale,
}: Omit<ShapeLayerProps, 'canvas' | 'shapes'> & { shapes: PaintGroup }) {
  const data = useDerivedValue(() => {
    const currentFrame = frame.get();
    return shapes
      .map(({ kind, points }) => buildShapePath(kind, points, currentFrame, symbolScale))
      .join('');
  });
  const { stroke, fill } = shapes[0];
  return <LivePath data={data} stroke={stroke} fill={fill} symbolScale={symbolScale} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
