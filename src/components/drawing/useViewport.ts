import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type { Point } from '@/domain/entities';
import {
  FITTED_VIEWPORT,
  focusViewport,
  getFrame,
  zoomViewport,
  type CanvasLayout,
  type Frame,
  type Viewport,
} from '@/domain/viewport';

const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
/** The size, in screen points, at which the room names of a usual plan are legible. */
const FOCUS_LONG_EDGE = 800;

export interface ViewportControl {
  viewport: SharedValue<Viewport>;
  frame: DerivedValue<Frame>;
  zoomBy(factor: number): void;
  fit(): void;
}

export function animateViewport(viewport: SharedValue<Viewport>, target: Viewport): void {
  'worklet';
  viewport.set(withTiming(target, TIMING));
}

/** Holds the zoom and position on the UI thread, and moves to each new `focusPoint`. */
export function useViewport(layout: CanvasLayout, focusPoint: Point | undefined): ViewportControl {
  const viewport = useSharedValue(
    focusPoint ? focusViewport(focusPoint, FOCUS_LONG_EDGE, layout) : FITTED_VIEWPORT,
  );
  const frame = useDerivedValue(() => getFrame(viewport.get(), layout));

  const moveToFocusPoint = useEffectEvent(() => {
    if (!focusPoint) return;
    const { width, height } = frame.get();
    const longEdge = Math.max(FOCUS_LONG_EDGE, width, height);
    animateViewport(viewport, focusViewport(focusPoint, longEdge, layout));
  });
  useEffect(() => moveToFocusPoint(), [focusPoint]);

  return {
    viewport,
    frame,
    zoomBy(factor) {
      const center: Point = [layout.canvas.width / 2, layout.canvas.height / 2];
      animateViewport(viewport, zoomViewport(viewport.get(), factor, center, layout));
    },
    fit: () => animateViewport(viewport, FITTED_VIEWPORT),
  };
}
