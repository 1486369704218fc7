import type { Point } from './entities';
import {
  fitDrawing,
  FITTED_VIEWPORT,
  focusViewport,
  getFrame,
  MAX_ZOOM,
  panViewport,
  toDrawingPoint,
  zoomViewport,
} from './viewport';

const canvas = { width: 400, height: 600 };
const layout = { canvas, fitted: fitDrawing({ widthPx: 4000, heightPx: 2000 }, canvas) };

test('the fitted drawing is whole and centred', () => {
  expect(getFrame(FITTED_VIEWPORT, layout)).toEqual({ left: 0, top: 200, width: 400, height: 200 });
});

test('zooming keeps the drawing still under the focus', () => {
  const focus: Point = [100, 350];

  const zoomed = zoomViewport(FITTED_VIEWPORT, 4, focus, layout);

  expect(toDrawingPoint(focus, getFrame(zoomed, layout))).toEqual([0.25, 0.75]);
});

test.each([
  [100, MAX_ZOOM],
  [0.01, 1],
])('a zoom factor of %d stops at %d', (factor, expectedZoom) => {
  expect(zoomViewport(FITTED_VIEWPORT, factor, [200, 300], layout).zoom).toBe(expectedZoom);
});

test('panning cannot move the drawing off the canvas', () => {
  const panned = panViewport(FITTED_VIEWPORT, [10_000, 10_000], layout);

  expect(getFrame(panned, layout)).toMatchObject({ left: 200, top: 300 });
});

test('focusing on a corner leaves no gap beside the drawing', () => {
  const focused = focusViewport([0, 0], 1600, layout);

  expect(getFrame(focused, layout)).toEqual({ left: 0, top: 0, width: 1600, height: 800 });
});
