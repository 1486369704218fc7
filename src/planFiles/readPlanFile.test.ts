import { readFileSync } from 'node:fs';

import { getTranslator } from '@/i18n/i18n';
import { createWorkbook, writeWorkbook } from '@/reports/files/xlsx';

import { getFixturePath } from '../../test/fixturePaths';
import { readPlanFile } from './readPlanFile';
import { writePlanFile } from './writePlanFile';

const HEADER = 'Floor,Room,Location,Material,Action,Samples';
const TITLE_LINES = 'Survey plan\n'.repeat(12);
const PLAN_CSV = readFileSync(getFixturePath('plan.csv'), 'utf8');

function buildExpectedParts(boilerRoom = 'Boiler room', office = 'Office') {
  return [
    ['1F', boilerRoom, 'ceiling', 'sprayedCoating', 'sample', 3],
    ['1F', boilerRoom, 'pipe', 'insulation', 'sample', 1],
    ['1F', office, 'wall', 'gypsumBoard', 'visual', 0],
    ['2F', office, 'floor', 'vinylFloorTile', 'visual', 0],
  ].map(([floor, room, location, materialCategory, plannedAction, sampleCount]) => ({
    floor,
    room,
    location,
    materialCategory,
    plannedAction,
    sampleCount,
  }));
}

async function readParts(fileName: string, bytes: Uint8Array) {
  const { rows, problems } = await readPlanFile(fileName, bytes);
  expect(problems).toEqual([]);
  return rows.map((row) => row.part);
}

function readCsv(text: string) {
  return readPlanFile('plan.csv', Buffer.from(text));
}

function writeSheets(rowsBySheetName: Record<string, unknown[][]>) {
  const workbook = createWorkbook();
  Object.entries(rowsBySheetName).forEach(([name, rows]) =>
    workbook.addWorksheet(name).addRows(rows),
  );
  return writeWorkbook(workbook);
}

test.each([
  ['plan.csv', buildExpectedParts()],
  ['plan-merged-cells.xlsx', buildExpectedParts()],
  ['plan-cp932.csv', buildExpectedParts('ボイラー室', '事務室')],
])('%s gives its four parts', async (fileName, expected) => {
  expect(await readParts(fileName, readFileSync(getFixturePath(fileName)))).toEqual(expected);
});

test.each([
  ['a byte order mark', Buffer.from(`\uFEFF${PLAN_CSV}`)],
  ['UTF-16 and tabs', Buffer.from(`\uFEFF${PLAN_CSV.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'semicolons under a title',
    Buffer.from(`Survey plan, draft\n\n${PLAN_CSV.replaceAll(',', ';')}`),
  ],
  ['commas under many title lines', Buffer.from(TITLE_LINES + PLAN_CSV)],
  ['tabs under many title lines', Buffer.from(TITLE_LINES + PLAN_CSV.replaceAll(',', '\t'))],
  [
    'semicolons under many title lines with commas',
    Buffer.from('Survey plan, draft\n'.repeat(12) + PLAN_CSV.replaceAll(',', ';')),
  ],
  ['an extra column', Buffer.from(PLAN_CSV.replace(/^(?=.)/gm, 'Memo,'))],
  ['blanks from merged cells', Buffer.from(PLAN_CSV.replace('1F,Boiler room,Pipe', ',,Pipe'))],
  ['ditto marks', Buffer.from(PLAN_CSV.replace('1F,Boiler room,Pipe', '〃,同上,Pipe'))],
  ['a repeated header', Buffer.from(PLAN_CSV.replace('2F,', `${HEADER}\n2F,`))],
])('a file with %s gives the same parts', async (_variant, bytes) => {
  expect(await readParts('plan.csv', bytes)).toEqual(buildExpectedParts());
});

test('a short file with tabs is read between empty lines', async () => {
  const { rows } = await readCsv(
    '計画\n\n\n階\t部屋\t部位\t建材\n1F\t事務室\t天井\t石膏ボード\n\n\n\n',
  );

  expect(rows).toMatchObject([{ rowNumber: 5, part: { room: '事務室' } }]);
});

test('columns are found in any order', async () => {
  const { rows } = await readCsv('部位,建材,室名,階\n天井,石膏ボード,事務室,2F');

  expect(rows[0].part).toMatchObject({
    floor: '2F',
    room: '事務室',
    location: 'ceiling',
    materialCategory: 'gypsumBoard',
  });
});

test.each([
  ['1F,Office,Wall,,visual,0', 'empty'],
  ['1F,Office,Wall,#N/A,visual,0', 'cellError'],
  ['1F,Office,Wall,Other,maybe,0', 'unknownAction'],
  ['1F,Office,Wall,Other,sample,11', 'invalidCount'],
  ['1F,Office,Wall,Other,sample,0', 'samplingWithoutCount'],
  ['1F,Office,Wall,Other,visual,2', 'visualWithCount'],
])('the row "%s" has the problem %s, with its row number', async (row, code) => {
  const { problems } = await readCsv(`${HEADER}\n\n${row}`);

  expect(problems).toMatchObject([{ rowNumber: 3, code }]);
});

test('a new floor does not inherit the room above it', async () => {
  const { problems } = await readCsv(`${HEADER}\n1F,Office,Wall,Other,,\n2F,,Wall,Other,,`);

  expect(problems).toMatchObject([{ rowNumber: 3, code: 'empty', column: 'room' }]);
});

test.each([
  [
    'Floor,Room,Location\n1F,Office,Wall',
    { code: 'missingColumns', columns: ['materialCategory'] },
  ],
  [`${HEADER},Room\n1F,Office,Wall,Other,,,Hall`, { code: 'repeatedColumn', columns: ['room'] }],
  [`${HEADER}\n1F,"Office,Wall,Other,,`, { code: 'unclosedQuote', rowNumber: 2 }],
  [HEADER, { code: 'noRows' }],
])('the file %j is rejected', async (text, failure) => {
  await expect(readCsv(text)).rejects.toMatchObject({ failure });
});

test('UTF-8 with a NUL byte is rejected for its encoding', async () => {
  const bytes = Buffer.from(PLAN_CSV.replace('Office', 'Off\0ice'));

  await expect(readPlanFile('plan.csv', bytes)).rejects.toMatchObject({
    failure: { code: 'unknownEncoding' },
  });
});

test.each([
  ['little-endian', Buffer.from(PLAN_CSV, 'utf16le')],
  ['big-endian', Buffer.from(PLAN_CSV, 'utf16le').swap16()],
])('%s UTF-16 needs no byte order mark', async (_byteOrder, bytes) => {
  const plan = await readPlanFile('plan.csv', bytes);

  expect(plan).toEqual(await readPlanFile('plan.csv', Buffer.from(PLAN_CSV)));
});

test('a damaged workbook is rejected', async () => {
  const bytes = readFileSync(getFixturePath('plan-merged-cells.xlsx')).subarray(0, 500);

  await expect(readPlanFile('plan.xlsx', bytes)).rejects.toMatchObject({
    failure: { code: 'unreadable' },
  });
});

test('every sheet with a plan is read', async () => {
  const header = HEADER.split(',');
  const bytes = await writeSheets({
    Cover: [['Survey']],
    First: [header, ['1F', 'Hall', 'Wall', 'Other']],
    Second: [header, ['2F', 'Hall', 'Wall', 'Other']],
  });

  const { rows } = await readPlanFile('plan.xlsx', bytes);

  expect(rows.map((row) => row.sheetName)).toEqual(['First', 'Second']);
});

test('a room that Excel turned into a date is a problem', async () => {
  const bytes = await writeSheets({
    Plan: [HEADER.split(','), ['1F', new Date('2026-01-02'), 'Wall', 'Other']],
  });

  const { problems } = await readPlanFile('plan.xlsx', bytes);

  expect(problems).toMatchObject([{ rowNumber: 2, code: 'date', column: 'room' }]);
});

test.each(['en', 'ja'])('a plan exported in %s imports unchanged', async (language) => {
  const parts = [
    ...buildExpectedParts('=1+1', '会議室①'),
    { ...buildExpectedParts()[0], location: '窓まわり', materialCategory: 'シーリング' },
  ];

  expect(await readParts('plan.xlsx', await writePlanFile(getTranslator(language), parts))).toEqual(
    parts,
  );
});
