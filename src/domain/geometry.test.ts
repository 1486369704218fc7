import type { Point } from './entities';
import {
  buildRectangle,
  findNearestIndex,
  getSegmentDistance,
  isInsidePolygon,
  translatePoints,
} from './geometry';

const L_SHAPE: Point[] = [
  [0, 0],
  [2, 0],
  [2, 1],
  [1, 1],
  [1, 2],
  [0, 2],
];

test('a point in the arm of a concave polygon is inside', () => {
  expect(isInsidePolygon([0.5, 1.5], L_SHAPE)).toBe(true);
});

test('a point in the notch of a concave polygon is outside', () => {
  expect(isInsidePolygon([1.5, 1.5], L_SHAPE)).toBe(false);
});

test('the distance to a segment is measured from its end beyond that end', () => {
  expect(getSegmentDistance([13, 4], [0, 0], [10, 0])).toBe(5);
});

test('findNearestIndex prefers the nearer of two points in range', () => {
  expect(
    findNearestIndex(
      [
        [3, 0],
        [9, 0],
      ],
      [5, 0],
      10,
    ),
  ).toBe(0);
});

test('findNearestIndex returns -1 when no point is in range', () => {
  expect(findNearestIndex([[30, 0]], [5, 0], 10)).toBe(-1);
});

test('translated points stop at the edge of the drawing and keep their form', () => {
  const square = buildRectangle([0.5, 0.5], [0.75, 0.75]);

  expect(translatePoints(square, [0.5, 0.5], [2, 0.5])).toEqual(
    buildRectangle([0.75, 0.5], [1, 0.75]),
  );
});
