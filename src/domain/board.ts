/** The layout of the site information board, in proportion to the photo. */
import type { BoardText } from './entities';
import type { Size } from './viewport';

/** In clockwise order. */
const BOARD_CORNERS = ['bottomLeft', 'topLeft', 'topRight', 'bottomRight'] as const;

export type BoardCorner = (typeof BOARD_CORNERS)[number];

export const MAX_FREE_LINE_LENGTH = 60;

/** A drag across this fraction of the photo moves the board to the other side. */
const DRAG_THRESHOLD = 0.15;
/** As a fraction of the long edge: 18 px on the 800 px copy. */
const FONT_SIZE_RATIO = 0.0225;
/** Text shrinks from this many characters on, down to `MIN_FONT_SCALE`. */
const FULL_SIZE_CHARACTER_COUNT = 110;
const MIN_FONT_SCALE = 0.8;

export interface BoardMetrics {
  fontSize: number;
  maxWidth: number;
  margin: number;
}

export function getBoardMetrics(photo: Size, text: BoardText): BoardMetrics {
  const shortEdge = Math.min(photo.width, photo.height);
  // A panorama is treated as 16:9, so that the board fits its short edge.
  const longEdge = Math.min(Math.max(photo.width, photo.height), (shortEdge * 16) / 9);
  const lengthRatio = Math.max(1, Object.values(text).join('').length / FULL_SIZE_CHARACTER_COUNT);
  const margin = longEdge * 0.02;
  return {
    fontSize: longEdge * FONT_SIZE_RATIO * Math.max(MIN_FONT_SCALE, 1 / Math.sqrt(lengthRatio)),
    maxWidth: Math.min(photo.width - 2 * margin, longEdge * 0.5 * Math.sqrt(lengthRatio)),
    margin,
  };
}

export function getCornerSides(corner: BoardCorner): { isTop: boolean; isLeft: boolean } {
  return { isTop: corner.startsWith('top'), isLeft: corner.endsWith('Left') };
}

export function getNextCorner(corner: BoardCorner): BoardCorner {
  return BOARD_CORNERS[BOARD_CORNERS.indexOf(corner) + 1] ?? BOARD_CORNERS[0];
}

/** Returns the corner that the board takes after a drag by `offset` from `corner`. */
export function getDropCorner(
  corner: BoardCorner,
  offset: { x: number; y: number },
  photo: Size,
): BoardCorner {
  const sides = getCornerSides(corner);
  const isTop = Math.abs(offset.y) > photo.height * DRAG_THRESHOLD ? offset.y < 0 : sides.isTop;
  const isLeft = Math.abs(offset.x) > photo.width * DRAG_THRESHOLD ? offset.x < 0 : sides.isLeft;
  return `${isTop ? 'top' : 'bottom'}${isLeft ? 'Left' : 'Right'}`;
}
