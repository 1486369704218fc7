import { createSheetName, createWorkbook, readWorkbook, toCellText, writeWorkbook } from './xlsx';

async function writeAndRead(text: string): Promise<unknown> {
  const workbook = createWorkbook();
  workbook.addWorksheet('Sheet').getCell('A1').value = toCellText(text);
  const parsed = await readWorkbook(await writeWorkbook(workbook));
  return parsed.getWorksheet('Sheet')?.getCell('A1').value;
}

test('writeWorkbook returns a plain Uint8Array, which native modules accept', async () => {
  const bytes = await writeWorkbook(createWorkbook());

  expect(bytes.constructor.name).toBe('Uint8Array');
});

describe('cell text', () => {
  test.each(['=SUM(A1:A9)', '+81 3', '-5', '@home', '<b>&amp;</b>', '_x000A_', '𠮷田\n二行目'])(
    '%j is read back unchanged',
    async (text) => {
      expect(await writeAndRead(text)).toBe(text);
    },
  );

  test('drops the characters that XML cannot hold', async () => {
    expect(await writeAndRead('a\0b\x07c\uFFFFd\uD800e')).toBe('abcde');
  });
});

describe('createSheetName', () => {
  test.each([
    ['1F/2F', '1F 2F'],
    ["'Annex' [old]?", 'Annex old'],
    ['History', 'History (2)'],
    ['x'.repeat(40), 'x'.repeat(31)],
  ])('turns %j into %j', (title, expected) => {
    expect(createSheetName(createWorkbook(), title)).toBe(expected);
  });

  test('numbers a name that differs only in case', () => {
    const workbook = createWorkbook();
    workbook.addWorksheet('Plan');

    expect(createSheetName(workbook, 'PLAN')).toBe('PLAN (2)');
  });

  test('numbers a name that differs only after 31 characters', () => {
    const workbook = createWorkbook();
    workbook.addWorksheet('x'.repeat(31));

    expect(createSheetName(workbook, `${'x'.repeat(31)}y`)).toBe(`${'x'.repeat(27)} (2)`);
  });
});
