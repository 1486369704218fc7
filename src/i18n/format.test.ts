import {
  formatByteSize,
  formatDate,
  formatDateTime,
  formatNarrowDateTime,
  preventLineBreaks,
} from './format';

test.each([
  ['en', '1 Mar 2027'],
  ['ja', '2027年3月1日'],
])('a calendar date in %s is %s', (language, expected) => {
  expect(formatDate(language, '2027-03-01')).toBe(expected);
});

test('an instant of the current day is shown as today', () => {
  const instant = new Date(2027, 0, 12, 9, 42).toISOString();

  expect(formatDateTime('en', instant, new Date(2027, 0, 12, 18))).toBe('Today 09:42');
});

test('a value that wraps as a whole has no-break spaces', () => {
  expect(preventLineBreaks('1 Mar 2027')).toBe('1\u00A0Mar\u00A02027');
});

test('a value that wraps as a whole has a word joiner beside each kanji', () => {
  expect(preventLineBreaks('3月15日')).toBe('3\u2060月\u206015\u2060日');
});

test.each([
  [12, 'Today\u00A009:42'],
  [5, '5\u00A0Jan\u00A02027 09:42'],
])('in a narrow column, an instant of day %i is %s', (day, expected) => {
  const instant = new Date(2027, 0, day, 9, 42).toISOString();

  expect(formatNarrowDateTime('en', instant, new Date(2027, 0, 12, 18))).toBe(expected);
});

test('a byte size uses the largest unit that fits', () => {
  expect(formatByteSize('en', 1.5 * 1024 * 1024)).toBe('1.5 MB');
});
