/** Conversions between a drawing's normalized coordinates and the canvas that shows it. */
import type { Point } from './entities';
import { clampNumber, clampPoint, findNearestIndex } from './geometry';

export const MAX_ZOOM = 8;

/** The distance, in screen points, within which a finger hits a marker, handle or line. */
export const TOUCH_RADIUS = 24;

export interface Size {
  width: number;
  height: number;
}

/** The rectangle that the whole drawing covers, in the canvas's screen points. */
export interface Frame extends Size {
  left: number;
  top: number;
}

/** `x` and `y` are the drawing's point at the centre of the canvas, so they survive a rotation. */
export type Viewport = { zoom: number; x: number; y: number };

/** `fitted` is the size of the drawing at zoom 1. */
export interface CanvasLayout {
  canvas: Size;
  fitted: Size;
}

export const FITTED_VIEWPORT: Viewport = { zoom: 1, x: 0.5, y: 0.5 };

export function fitDrawing(drawing: { widthPx: number; heightPx: number }, canvas: Size): Size {
  const scale = Math.min(canvas.width / drawing.widthPx, canvas.height / drawing.heightPx);
  return { width: drawing.widthPx * scale, height: drawing.heightPx * scale };
}

export function getFrame({ zoom, x, y }: Viewport, { canvas, fitted }: CanvasLayout): Frame {
  'worklet';
  const width = fitted.width * zoom;
  const height = fitted.height * zoom;
  return { left: canvas.width / 2 - x * width, top: canvas.height / 2 - y * height, width, height };
}

export function toScreenPoint([x, y]: Point, frame: Frame): Point {
  'worklet';
  return [frame.left + x * frame.width, frame.top + y * frame.height];
}

/** The result is outside 0 to 1 when the screen point is beside the drawing. */
export function toDrawingPoint([x, y]: Point, frame: Frame): Point {
  'worklet';
  return [(x - frame.left) / frame.width, (y - frame.top) / frame.height];
}

export function toScreenPoints(points: Point[], frame: Frame): Point[] {
  'worklet';
  return points.map((point) => toScreenPoint(point, frame));
}

/** Returns the index of the nearest of `points` that a finger at `touch` hits, or -1. */
export function findTouchedIndex(points: Point[], touch: Point, frame: Frame): number {
  'worklet';
  return findNearestIndex(toScreenPoints(points, frame), toScreenPoint(touch, frame), TOUCH_RADIUS);
}

/** Moves the drawing by a screen offset. Its edges stop at the centre of the canvas. */
export function panViewport(viewport: Viewport, offset: Point, { fitted }: CanvasLayout): Viewport {
  'worklet';
  const [x, y] = clampPoint([
    viewport.x - offset[0] / (fitted.width * viewport.zoom),
    viewport.y - offset[1] / (fitted.height * viewport.zoom),
  ]);
  return { zoom: viewport.zoom, x, y };
}

/** Multiplies the zoom by `factor` and keeps the drawing still under the screen point `focus`. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: Point,
  layout: CanvasLayout,
): Viewport {
  'worklet';
  const zoomed = { ...viewport, zoom: clampNumber(viewport.zoom * factor, 1, MAX_ZOOM) };
  const anchor = toDrawingPoint(focus, getFrame(viewport, layout));
  const [movedX, movedY] = toScreenPoint(anchor, getFrame(zoomed, layout));
  return panViewport(zoomed, [focus[0] - movedX, focus[1] - movedY], layout);
}

/** Shows the drawing at least `longEdge` screen points long, as near to centred on `point` as fills the canvas. */
export function focusViewport(point: Point, longEdge: number, layout: CanvasLayout): Viewport {
  const { canvas, fitted } = layout;
  const zoom = clampNumber(longEdge / Math.max(fitted.width, fitted.height), 1, MAX_ZOOM);
  const marginX = Math.min(0.5, canvas.width / (2 * fitted.width * zoom));
  const marginY = Math.min(0.5, canvas.height / (2 * fitted.height * zoom));
  return {
    zoom,
    x: clampNumber(point[0], marginX, 1 - marginX),
    y: clampNumber(point[1], marginY, 1 - marginY),
  };
}
