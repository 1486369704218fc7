import { getBoardMetrics, getDropCorner, getNextCorner } from './board';

const TEXT = {
  project: 'Minato',
  part: '1F Office',
  date: '2026-05-01',
  surveyor: 'Demo',
  free: '',
};
const THUMBNAIL = { width: 600, height: 800 };

test('the board scales with the photo', () => {
  const small = getBoardMetrics(THUMBNAIL, TEXT);
  const large = getBoardMetrics({ width: 1200, height: 1600 }, TEXT);

  expect(large).toEqual({
    fontSize: small.fontSize * 2,
    maxWidth: small.maxWidth * 2,
    margin: small.margin * 2,
  });
});

test('the longest project name keeps 14 px text on the 800 px copy', () => {
  const { fontSize } = getBoardMetrics(THUMBNAIL, { ...TEXT, project: '館'.repeat(200) });

  expect(fontSize).toBeGreaterThanOrEqual(14);
});

test('a long text does not widen the board beyond the photo', () => {
  const { maxWidth, margin } = getBoardMetrics(THUMBNAIL, { ...TEXT, project: '館'.repeat(200) });

  expect(maxWidth + 2 * margin).toBeLessThanOrEqual(THUMBNAIL.width);
});

test.each([
  [{ x: 20, y: -20 }, 'bottomLeft'],
  [{ x: 200, y: 0 }, 'bottomRight'],
  [{ x: -200, y: -400 }, 'topLeft'],
  [{ x: 200, y: -400 }, 'topRight'],
])('a drag by %o from the bottom left ends at %s', (offset, expected) => {
  expect(getDropCorner('bottomLeft', offset, THUMBNAIL)).toBe(expected);
});

test('the last corner is followed by the first', () => {
  expect(getNextCorner('bottomRight')).toBe('bottomLeft');
});
