import { joinTextRuns, type TextRun } from './textLines';

function buildRun(str: string, x: number, y: number, height = 10): TextRun {
  return { str, height, width: str.length * height, transform: [height, 0, 0, height, x, y] };
}

test('runs that a wide space separates form one line', () => {
  expect(joinTextRuns([buildRun('2階', 0, 0), buildRun('平面図', 30, 0)])).toEqual(['2階 平面図']);
});

test('runs on a rotated baseline form one line', () => {
  const runs = [
    { ...buildRun('2階', 0, 0), transform: [0, 10, -10, 0, 0, 0] },
    { ...buildRun('平面図', 0, 0), transform: [0, 10, -10, 0, 0, 30] },
  ];

  expect(joinTextRuns(runs)).toEqual(['2階 平面図']);
});

test.each([
  ['far along the baseline', buildRun('A-102', 100, 0)],
  ['on the next baseline', buildRun('A-102', 20, -12)],
])('a run %s starts a line', (_description, run) => {
  expect(joinTextRuns([buildRun('2階', 0, 0), run])).toEqual(['2階', 'A-102']);
});

test('the largest line comes first', () => {
  const runs = [buildRun('note', 0, 0), buildRun('title', 0, 100, 20)];

  expect(joinTextRuns(runs)).toEqual(['title', 'note']);
});
