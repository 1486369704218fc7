import { compareFloors, compareNaturally, isSameFloor } from './floors';

test('floors run from the lowest basement to the roof, then other text', () => {
  const expected = ['地下2階', 'B1F', '1F', 'M2F', '２階', '10F', 'RF', '', '外部'];

  expect([...expected].reverse().sort(compareFloors)).toEqual(expected);
});

test.each([
  ['2F', '２階', true],
  ['B1', '地下1階', true],
  ['RF', '屋上', true],
  ['B1F', '1F', false],
  ['外部', '別棟', false],
])('isSameFloor(%s, %s) is %s', (first, second, expected) => {
  expect(isSameFloor(first, second)).toBe(expected);
});

test('numbers in names are compared by value', () => {
  expect(['Plan 10', 'Plan 2'].sort(compareNaturally)).toEqual(['Plan 2', 'Plan 10']);
});
