import { useEffect, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/domain/entities';
import {
  FITTED_VIEWPORT,
  getFrame,
  MAX_ZOOM,
  panViewport,
  toDrawingPoint,
  zoomViewport,
  type CanvasLayout,
  type Frame,
  type Viewport,
} from '@/domain/viewport';

import { animateViewport } from './useViewport';

/** A finger that moves less than this many points taps. */
const TAP_SLOP = 8;
const DOUBLE_TAP_SLOP = 24;
const DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
/** After a fling the drawing travels on for this long at the finger's last velocity. */
const FLING_SECONDS = 0.08;

/** A one-finger drag that edits something. Points are in the drawing's coordinates. */
export interface Drag<Target> {
  target: Target;
  start: Point;
  end: Point;
}

export interface CanvasInteraction<Target> {
  onTap(point: Point, frame: Frame): void;
  /** A worklet that returns what a finger at `point` drags. For null, the finger pans. */
  findDragTarget?(point: Point, frame: Frame): Target | null;
  onDragEnd?(drag: Drag<Target>): void;
  /** Delivers each tap at once, for tools that are tapped in quick succession. */
  isDoubleTapDisabled?: boolean;
}

/** Pinch, pan, double tap and drag run on the UI thread. Only a tap or a finished drag reaches React. */
export function useCanvasGestures<Target>(
  viewport: SharedValue<Viewport>,
  layout: CanvasLayout,
  { onTap, findDragTarget, onDragEnd, isDoubleTapDisabled }: CanvasInteraction<Target>,
): { gesture: ComposedGesture; drag: SharedValue<Drag<Target> | null> } {
  const touchStart = useSharedValue<Point>([0, 0]);
  const drag = useSharedValue<Drag<Target> | null>(null);
  const [finishedDrag, setFinishedDrag] = useState<Drag<Target>>();

  // The drag stays visible until the render that shows its result.
  useEffect(() => drag.set(null), [drag, finishedDrag]);

  const finishDrag = (result: Drag<Target>): void => {
    onDragEnd?.(result);
    setFinishedDrag(result);
  };

  const pan = Gesture.Pan()
    .withTestId('canvas-pan')
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      'worklet';
      cancelAnimation(viewport);
      touchStart.set([x, y]);
    })
    .onStart(({ x, y, numberOfPointers }) => {
      'worklet';
      if (numberOfPointers > 1 || !findDragTarget) return;
      const frame = getFrame(viewport.get(), layout);
      const start = toDrawingPoint(touchStart.get(), frame);
      const target = findDragTarget(start, frame);
      drag.set(target === null ? null : { target, start, end: toDrawingPoint([x, y], frame) });
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      'worklet';
      const currentDrag = drag.get();
      if (currentDrag && numberOfPointers === 1) {
        drag.set({ ...currentDrag, end: toDrawingPoint([x, y], getFrame(viewport.get(), layout)) });
        return;
      }
      drag.set(null);
      viewport.set(panViewport(viewport.get(), [changeX, changeY], layout));
    })
    .onEnd(({ velocityX, velocityY }, isSuccess) => {
      'worklet';
      const currentDrag = drag.get();
      if (!isSuccess) drag.set(null);
      else if (currentDrag) scheduleOnRN(finishDrag, currentDrag);
      else {
        const offset: Point = [velocityX * FLING_SECONDS, velocityY * FLING_SECONDS];
        animateViewport(viewport, panViewport(viewport.get(), offset, layout));
      }
    });

  const pinch = Gesture.Pinch()
    .withTestId('canvas-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      drag.set(null);
      viewport.set(zoomViewport(viewport.get(), scaleChange, [focalX, focalY], layout));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('canvas-double-tap')
    .enabled(!isDoubleTapDisabled)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onStart(({ x, y }) => {
      'worklet';
      const current = viewport.get();
      const zoomed = zoomViewport(current, DOUBLE_TAP_ZOOM_FACTOR, [x, y], layout);
      animateViewport(viewport, current.zoom > MAX_ZOOM / 2 ? FITTED_VIEWPORT : zoomed);
    });

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      'worklet';
      const frame = getFrame(viewport.get(), layout);
      scheduleOnRN(onTap, toDrawingPoint([x, y], frame), frame);
    });

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  return { gesture, drag };
}
