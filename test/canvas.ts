/** Drives the visible `DrawingCanvas`. Every `Point` is in the coordinates of the fitted drawing. */
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { GestureDetector, State, type GestureType } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';

import type { Point } from '@/domain/entities';
import { toScreenPoint } from '@/domain/viewport';

/** Has the proportions of the demo drawings, which therefore fill it. */
export const CANVAS_FRAME = { left: 0, top: 0, width: 1000, height: 707 };

type GestureName = 'pan' | 'pinch' | 'tap' | 'double-tap';

export function getCanvas(): ReactTestInstance {
  return screen.getByTestId('drawing-canvas');
}

/** Gives the canvas a size, which the test renderer does not measure, and waits for its drawing. */
export async function layOutCanvas(): Promise<void> {
  fireEvent(await screen.findByTestId('drawing-canvas'), 'layout', {
    nativeEvent: { layout: CANVAS_FRAME },
  });
  await waitFor(() => within(getCanvas()).getByTestId('drawing-raster'));
}

export function listGestures(): GestureType[] {
  return getCanvas().findByType(GestureDetector).props.gesture.toGestureArray();
}

export async function fireGesture(name: GestureName, events: object[]): Promise<void> {
  const gesture = listGestures().find(({ config }) => config.testId === `canvas-${name}`);
  if (!gesture) throw new Error(`The canvas has no ${name} gesture`);
  await act(async () => fireGestureHandler(gesture, events));
}

function toPosition(point: Point): { x: number; y: number } {
  const [x, y] = toScreenPoint(point, CANVAS_FRAME);
  return { x, y };
}

export function tapCanvas(point: Point): Promise<void> {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
    state,
    ...toPosition(point),
  }));
  return fireGesture('tap', events);
}

/** `finalPointerCount` is the number of fingers that touch the screen when the drag ends. */
export function dragOnCanvas(from: Point, to: Point, finalPointerCount = 1): Promise<void> {
  const end = {
    ...toPosition(to),
    numberOfPointers: finalPointerCount,
    velocityX: 0,
    velocityY: 0,
  };
  return fireGesture('pan', [
    { state: State.BEGAN, ...toPosition(from), numberOfPointers: 1 },
    { state: State.ACTIVE, ...toPosition(from), numberOfPointers: 1 },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);
}
