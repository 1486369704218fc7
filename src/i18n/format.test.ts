import { formatByteSize, formatDate, formatDateTime } from './format';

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

test('a byte size uses the largest unit that fits', () => {
  expect(formatByteSize('en', 1.5 * 1024 * 1024)).toBe('1.5 MB');
});
