import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildRectangle } from '@/domain/geometry';
import { MAX_ZOOM } from '@/domain/viewport';
import { createI18n } from '@/i18n/i18n';

import { CANVAS_FRAME, fireGesture, layOutCanvas, listGestures } from '../../../test/canvas';
import { buildRecord } from '../../../test/factories';
import { DrawingCanvas } from './DrawingCanvas';
import { getLevelPaint } from './shapePaint';

jest.mock('@/components/files/useDrawingRaster', () => ({
  useDrawingRaster: () => ({ status: 'ready', uri: 'file:///raster.jpg' }),
}));

const FRAME_COUNT = 60;

/** Returns a function that counts the commits since the canvas was laid out. */
async function renderCanvas(markerCount: number, shapeCount: number): Promise<() => number> {
  const markers = Array.from({ length: markerCount }, (_, index) => ({
    part: buildRecord('part', { partNumber: index + 1 }),
    plot: buildRecord('plot', { x: index / markerCount }),
  }));
  const shapes = Array.from({ length: shapeCount }, (_, index) =>
    buildRecord('shape', {
      kind: 'impact',
      points: buildRectangle([index / shapeCount, 0], [1, 0.5]),
      ...getLevelPaint(1),
    }),
  );
  const onRender = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <GestureHandlerRootView>
        <Profiler id="canvas" onRender={onRender}>
          <DrawingCanvas
            drawing={buildRecord('drawing')}
            markers={markers}
            shapes={shapes}
            onTap={jest.fn()}
          />
        </Profiler>
      </GestureHandlerRootView>
    </I18nextProvider>,
  );
  await layOutCanvas();
  await act(async () => {});
  onRender.mockClear();
  return () => onRender.mock.calls.length;
}

/** Sends `FRAME_COUNT` updates. `getEvent` receives the progress, from 0 to 1. */
function fireFrames(name: 'pan' | 'pinch', getEvent: (progress: number) => object): Promise<void> {
  const frames = Array.from({ length: FRAME_COUNT + 1 }, (_, index) => ({
    state: State.ACTIVE,
    ...getEvent(index / FRAME_COUNT),
  }));
  return fireGesture(name, [
    { state: State.BEGAN, ...getEvent(0) },
    ...frames,
    { state: State.END, ...getEvent(1) },
  ]);
}

function pinchToMaxZoom(): Promise<void> {
  return fireFrames('pinch', (progress) => ({
    scale: (MAX_ZOOM + 1) ** progress,
    focalX: 500,
    focalY: 350,
  }));
}

function expectMarkerLayer(style: object): Promise<void> {
  return waitFor(() =>
    expect(getAnimatedStyle(screen.getByTestId('marker-layer'))).toMatchObject(style),
  );
}

test('500 markers and 200 shapes pan without a render', async () => {
  const countRenders = await renderCanvas(500, 200);

  await fireFrames('pan', (progress) => ({
    translationX: 120 * progress,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  }));

  await expectMarkerLayer({
    transform: [{ translateX: expect.closeTo(120) }, { translateY: expect.closeTo(0) }],
  });
  expect(countRenders()).toBe(0);
});

test('500 markers and 200 shapes zoom without a render', async () => {
  const countRenders = await renderCanvas(500, 200);

  await pinchToMaxZoom();

  await expectMarkerLayer({ width: CANVAS_FRAME.width * MAX_ZOOM });
  expect(countRenders()).toBe(0);
});

test('the SVG keeps the size of the canvas at the highest zoom', async () => {
  await renderCanvas(1, 1);

  await pinchToMaxZoom();

  await expectMarkerLayer({ width: CANVAS_FRAME.width * MAX_ZOOM });
  expect(screen.getByTestId('shape-layer')).toHaveStyle({
    width: CANVAS_FRAME.width,
    height: CANVAS_FRAME.height,
  });
});

test('a double tap zooms in', async () => {
  await renderCanvas(1, 1);

  await fireGesture('double-tap', [{ x: 500, y: 350 }]);

  await expectMarkerLayer({ width: CANVAS_FRAME.width * 2.5 });
});

test('every gesture runs on the UI thread', async () => {
  await renderCanvas(1, 1);

  const flags = listGestures().flatMap(({ handlers }) => handlers.isWorklet.filter(() => true));

  expect(new Set(flags)).toEqual(new Set([true]));
});
