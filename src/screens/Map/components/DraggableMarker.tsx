import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { CanvasState } from '@/components/drawing/DrawingCanvas';
import { PlacedMarker } from '@/components/drawing/PlacedMarker';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import type { Point } from '@/domain/entities';
import { clampNumber, translatePoint } from '@/domain/geometry';
import { getPlotPoint, type Marker } from '@/domain/plotting';
import { toScreenPoint } from '@/domain/viewport';
import { colors, radius, shadows, sizes, spacing } from '@/theme/theme';

const CALLOUT = { width: 200, height: sizes.touchTarget - spacing.sm, gap: 28 };
/** Nearer to the top edge than this, the callout goes below its marker. */
const CALLOUT_FLIP_DISTANCE = 140;
/** The offset of each assistive move, as fractions of the drawing's size. */
const MOVE_STEPS = [
  { direction: 'left', offset: [-0.02, 0] },
  { direction: 'right', offset: [0.02, 0] },
  { direction: 'up', offset: [0, -0.02] },
  { direction: 'down', offset: [0, 0.02] },
] as const satisfies { direction: string; offset: Point }[];

interface DraggableMarkerProps extends CanvasState<string> {
  marker: Marker;
  /** Shows the delete button. */
  isSelected: boolean;
  onMove(marker: Marker, point: Point): void;
  onDelete(marker: Marker): void;
}

/** A marker that follows a drag whose target is the id of its plot. */
export function DraggableMarker({
  marker,
  isSelected,
  onMove,
  onDelete,
  frame,
  drag,
  canvas,
}: DraggableMarkerProps) {
  const { t } = useTranslation();
  const { id } = marker.plot;
  const point = getPlotPoint(marker.plot);
  const actions = [
    ...MOVE_STEPS.map(({ direction, offset }) => ({
      label: t(`map.plot.move.${direction}`),
      run: () => onMove(marker, translatePoint(point, [0, 0], offset)),
    })),
    { label: t('map.plot.deleteMarker'), run: () => onDelete(marker) },
  ];

  const screenPoint = useDerivedValue(() => {
    const currentDrag = drag.get();
    const shownPoint =
      currentDrag?.target === id
        ? translatePoint(point, currentDrag.start, currentDrag.end)
        : point;
    return toScreenPoint(shownPoint, frame.get());
  });
  const markerStyle = useAnimatedStyle(() => {
    const [translateX, translateY] = screenPoint.get();
    return { transform: [{ translateX }, { translateY }] };
  });
  const calloutStyle = useAnimatedStyle(() => {
    const [x, y] = screenPoint.get();
    const left = x - CALLOUT.width / 2;
    const isInView = x >= 0 && x <= canvas.width;
    const top = y < CALLOUT_FLIP_DISTANCE ? y + CALLOUT.gap : y - CALLOUT.gap - CALLOUT.height;
    return {
      transform: [
        { translateX: isInView ? clampNumber(left, 0, canvas.width - CALLOUT.width) : left },
        { translateY: top },
      ],
    };
  });

  return (
    <>
      <Animated.View style={[styles.marker, markerStyle]}>
        <PlacedMarker
          x={0}
          y={0}
          partNumber={marker.part.partNumber}
          judgement={marker.part.judgement}
          isHighlighted
          symbolScale={1}
          actions={actions}
        />
      </Animated.View>
      {isSelected && (
        <Animated.View style={[styles.callout, calloutStyle]}>
          <Touchable hitSlop={spacing.xs} onPress={() => onDelete(marker)} style={styles.button}>
            <Icon name="trash-2" size={16} color={colors.textInverse} />
            <Text variant="label" color={colors.textInverse}>
              {t('map.plot.deleteMarker')}
            </Text>
          </Touchable>
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  callout: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: CALLOUT.width,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: {
    height: CALLOUT.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
});
