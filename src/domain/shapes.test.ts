import { buildRecord } from '../../test/factories';
import type { Point, ShapeKind } from './entities';
import { buildRectangle } from './geometry';
import {
  findTouchedShape,
  getDraggedPoints,
  getImpactLevel,
  isValidGeometry,
  moveVertex,
} from './shapes';

const FRAME = { left: 0, top: 0, width: 1000, height: 1000 };
const area = buildRecord('shape', {
  kind: 'impact',
  points: buildRectangle([0.25, 0.25], [0.75, 0.75]),
});

test.each<[string, ShapeKind, Point[]]>([
  [
    'a polygon of two points',
    'polygon',
    [
      [0, 0],
      [1, 1],
    ],
  ],
  [
    'an impact area of collinear points',
    'impact',
    [
      [0.1, 0.1],
      [0.2, 0.2],
      [0.7, 0.7],
    ],
  ],
  [
    'a rectangle without height',
    'rect',
    [
      [0, 0.5],
      [1, 0.5],
    ],
  ],
  [
    'a line without length',
    'line',
    [
      [0.5, 0.5],
      [0.5, 0.5],
    ],
  ],
])('%s is invalid', (_description, kind, points) => {
  expect(isValidGeometry(kind, points)).toBe(false);
});

test('a triangle is a valid impact area', () => {
  expect(
    isValidGeometry('impact', [
      [0, 0],
      [1, 0],
      [0, 1],
    ]),
  ).toBe(true);
});

test('a drag beyond the drawing ends at its edge', () => {
  expect(getDraggedPoints('line', [-0.2, 0.5], [0.5, 1.3])).toEqual([
    [0, 0.5],
    [0.5, 1],
  ]);
});

test('the level of the part overrides that of its area', () => {
  expect(getImpactLevel({ level: 3 }, { level: 1 })).toBe(1);
});

test('an area keeps its own level while its part has none', () => {
  expect(getImpactLevel({ level: 3 }, { level: null })).toBe(3);
});

test('a rectangular area stays rectangular when a corner moves', () => {
  expect(moveVertex(area, 2, [0.75, 0.75], [1, 0.5])).toEqual(
    buildRectangle([0.25, 0.25], [1, 0.5]),
  );
});

test('only the dragged corner of a triangle moves', () => {
  const triangle = buildRecord('shape', {
    kind: 'polygon',
    points: [
      [0, 0],
      [1, 0],
      [0, 1],
    ],
  });

  expect(moveVertex(triangle, 1, [1, 0], [0.5, 0.25])).toEqual([
    [0, 0],
    [0.5, 0.25],
    [0, 1],
  ]);
});

test('a line under an area can be touched', () => {
  const line = buildRecord('shape', {
    points: [
      [0.4, 0.5],
      [0.6, 0.5],
    ],
  });

  expect(findTouchedShape([line, area], [0.5, 0.51], FRAME)).toBe(line);
});

test('a long text can be touched at its end', () => {
  const text = buildRecord('shape', {
    kind: 'text',
    points: [[0.5, 0.5]],
    text: '天井裏の吹付け材は廊下まで連続',
  });

  expect(findTouchedShape([text], [0.6, 0.5], FRAME)).toBe(text);
});

test('a touch away from every shape finds none', () => {
  expect(findTouchedShape([area], [0.1, 0.1], FRAME)).toBeUndefined();
});
