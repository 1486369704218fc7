import { proposeFloor, proposeName, type LabelWording, type PageDescription } from './drawingLabel';

const WORDING: LabelWording = {
  nameFloorPlan: (floor) => `${floor} plan`,
  namePage: (fileTitle, pageNumber) => `${fileTitle} p.${pageNumber}`,
};

function buildPage(overrides: Partial<PageDescription>): PageDescription {
  return { fileName: 'set.pdf', pageIndex: 1, pageCount: 3, lines: [], ...overrides };
}

describe('proposeFloor', () => {
  test.each([
    ['2F floor plan', '2F'],
    ['地下１階平面図', '地下1階'],
    ['３ 階 天 井 伏 図', '3階'],
    ['屋上平面図', '屋上'],
    ['配置図 (鉄骨造3階建)', ''],
    ['2階平面図参照', ''],
  ])('reads the title "%s" as "%s"', (title, expected) => {
    expect(proposeFloor(buildPage({ lines: ['Office', title] }), [])).toBe(expected);
  });

  test('ignores a floor outside the title', () => {
    expect(proposeFloor(buildPage({ lines: ['Stairs to 2F', 'Site plan'] }), [])).toBe('');
  });

  test('uses the spelling of the project’s plan', () => {
    expect(proposeFloor(buildPage({ lines: ['2階平面図'] }), ['1F', '2F'])).toBe('2F');
  });

  test('reads the name of a single-page file', () => {
    expect(proposeFloor(buildPage({ fileName: '本館_b1f.jpg', pageCount: 1 }), [])).toBe('B1F');
  });

  test('assigns floors in order to a scan with one page for each', () => {
    expect(proposeFloor(buildPage({}), ['B1F', '1F', '2F'])).toBe('1F');
  });

  test('does not guess for a scan with another number of pages', () => {
    expect(proposeFloor(buildPage({}), ['1F', '2F'])).toBe('');
  });
});

describe('proposeName', () => {
  test.each<[string, Partial<PageDescription>, string, string]>([
    ['the page’s title', { lines: ['2F floor plan'] }, '2F', '2F floor plan'],
    ['the name of a single-page file', { fileName: '本館2階.pdf', pageCount: 1 }, '2F', '本館2階'],
    [
      'the floor instead of a camera’s file name',
      { fileName: 'IMG_0042.HEIC', pageCount: 1 },
      '2F',
      '2F plan',
    ],
    ['the page number when nothing else is known', {}, '', 'set p.2'],
  ])('uses %s', (_description, page, floor, expected) => {
    expect(proposeName(buildPage(page), floor, WORDING)).toBe(expected);
  });

  test('stays within the length that the server accepts', () => {
    const page = buildPage({ fileName: `${'図'.repeat(250)}.pdf` });

    expect(proposeName(page, '', WORDING)).toHaveLength(200);
  });
});
