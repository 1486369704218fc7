import { buildShapePath } from './shapePaths';

const FRAME = { left: 10, top: 20, width: 100, height: 200 };

test('a rectangle is drawn through its four corners in screen points', () => {
  expect(
    buildShapePath(
      'rect',
      [
        [0, 0],
        [0.5, 0.5],
      ],
      FRAME,
      1,
    ),
  ).toBe('M10.0 20.0L60.0 20.0L60.0 120.0L10.0 120.0Z');
});

test('an area drawn counterclockwise is wound clockwise', () => {
  expect(
    buildShapePath(
      'impact',
      [
        [0, 1],
        [1, 0],
        [0, 0],
      ],
      FRAME,
      1,
    ),
  ).toBe('M10.0 20.0L110.0 20.0L10.0 220.0Z');
});

test.each([100, 800])('the head of an arrow has one size on a drawing %d wide', (width) => {
  const path = buildShapePath(
    'arrow',
    [
      [1, 0],
      [0, 0],
    ],
    { ...FRAME, width },
    1,
  );

  expect(path).toContain('M22.1 13.0L10.0 20.0L22.1 27.0');
});
