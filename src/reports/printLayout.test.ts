import type { Worksheet } from 'exceljs';

import { buildRecord } from '../../test/factories';
import { buildTestReport, writeTestReport } from '../../test/reports/buildTestReport';
import { createJpeg } from '../../test/reports/createJpeg';
import { getImageBytes, getSheet, listRows, listSheetNames } from '../../test/reports/sheetContent';
import { buildLargeSurvey, buildParts } from '../../test/reports/sampleRecords';
import type { JpegImage } from './files/jpeg';
import { readWorkbook } from './files/xlsx';
import type { ProjectRecords, ReportImages, SpreadsheetKind } from './reportModel';

const EMU_PER_POINT = 12_700;
const LANDSCAPE = createJpeg(800, 600);
const PORTRAIT = createJpeg(600, 800);

function assignImage({ drawings, photos }: ProjectRecords, image: JpegImage): ReportImages {
  return new Map([...drawings, ...photos].map(({ id }) => [id, { ...image }]));
}

function listAspectRatios(sheet: Worksheet): number[] {
  return sheet.getImages().map(({ range: { tl, br } }) => {
    let height = (br.nativeRowOff - tl.nativeRowOff) / EMU_PER_POINT;
    for (let row = tl.nativeRow; row < br.nativeRow; row += 1)
      height += sheet.getRow(row + 1).height;
    return (br.nativeColOff - tl.nativeColOff) / EMU_PER_POINT / height;
  });
}

describe.each([
  ['prelim', 'Photo ledger'],
  ['prelim', 'Map 1F plan'],
  ['prelimAlt', 'Rooms 1F'],
] as const)('%s, sheet %s', (kind, sheetName) => {
  const survey = buildLargeSurvey({ partCount: 1, mapCount: 1, photoCount: 1 });

  test.each([LANDSCAPE, PORTRAIT])(
    'shows a $width by $height image in its true proportions',
    async (image) => {
      const workbook = await buildTestReport(survey, { kind, images: assignImage(survey, image) });

      expect(listAspectRatios(getSheet(workbook, sheetName))).toEqual([
        expect.closeTo(image.width / image.height, 3),
      ]);
    },
  );

  test('marks an image that is not available', async () => {
    const workbook = await buildTestReport(survey, { kind });

    expect(listRows(getSheet(workbook, sheetName)).flat()).toContainEqual(
      expect.stringContaining('was not available'),
    );
  });
});

test('each photo stands beside its own part', async () => {
  const parts = buildParts({}, {});
  const photos = parts.map((part) => buildRecord('photo', { partId: part.id })).reverse();
  const images = new Map([
    [photos[1]!.id, LANDSCAPE],
    [photos[0]!.id, PORTRAIT],
  ]);

  const workbook = await buildTestReport({ parts, photos }, { images });

  expect(getImageBytes(workbook, getSheet(workbook, 'Photo ledger'))).toEqual([
    Buffer.from(LANDSCAPE.bytes),
    Buffer.from(PORTRAIT.bytes),
  ]);
});

test('a legend longer than a page continues beside a copy of the map', async () => {
  const survey = buildLargeSurvey({ partCount: 100, mapCount: 1, photoCount: 0 });

  const sheet = getSheet(
    await buildTestReport(survey, { images: assignImage(survey, LANDSCAPE) }),
    'Map 1F plan',
  );

  const firstTexts = listRows(sheet).map(([text]) => text);
  expect(firstTexts.filter((text) => Number(text) > 0)).toHaveLength(100);
  expect(sheet.getImages().length).toBeGreaterThan(1);
  expect(sheet.getImages()).toHaveLength(firstTexts.filter((text) => text === 'Legend').length);
});

test('drawings named 1F/2F get valid and distinct sheets', async () => {
  const drawings = [
    buildRecord('drawing', { name: '1F/2F' }),
    buildRecord('drawing', { name: '1f/2f' }),
  ];
  const shapes = drawings.map(({ id }) => buildRecord('shape', { drawingId: id }));

  const sheetNames = listSheetNames(await buildTestReport({ drawings, shapes }));

  expect(sheetNames.slice(-2)).toEqual(['Map 1F 2F', 'Map 1f 2f (2)']);
});

test('a note too long for one row continues in further rows', async () => {
  const notes = '長い備考です。'.repeat(1_400);

  const sheet = getSheet(await buildTestReport({ parts: buildParts({ notes }) }), 'All parts');

  const rows = sheet.getRows(3, sheet.rowCount - 2) ?? [];
  expect(rows.map((row) => row.getCell('J').text).join('')).toBe(notes);
  expect(Math.max(...rows.map((row) => row.height))).toBeLessThanOrEqual(409);
});

test('a table prints on A4, fitted to the width, with its header repeated', async () => {
  const sheet = getSheet(await buildTestReport({ parts: buildParts({}) }), 'All parts');

  expect(sheet.pageSetup).toMatchObject({
    paperSize: 9,
    fitToPage: true,
    fitToWidth: 1,
    fitToHeight: 0,
    printTitlesRow: '2:2',
  });
});

test('a map prints on A3 landscape', async () => {
  const workbook = await buildTestReport(
    buildLargeSurvey({ partCount: 1, mapCount: 1, photoCount: 0 }),
  );

  expect(getSheet(workbook, 'Map 1F plan').pageSetup).toMatchObject({
    paperSize: 8,
    orientation: 'landscape',
  });
});

test('the footer has page numbers and keeps an ampersand of the project name as text', async () => {
  const workbook = await buildTestReport({
    project: buildRecord('project', { name: 'R&D Centre' }),
  });

  expect(getSheet(workbook, 'Cover').headerFooter.oddFooter).toMatch(/R&&D Centre&R.*&P \/ &N$/);
});

describe('page breaks', () => {
  /** exceljs does not parse page breaks, so they are read from the uncompressed archive. */
  async function buildPagedSheet(survey: ProjectRecords, kind: SpreadsheetKind, sheetName: string) {
    const bytes = await writeTestReport(survey, { kind, images: assignImage(survey, LANDSCAPE) });
    const breaks = Buffer.from(bytes)
      .toString('latin1')
      .matchAll(/<brk id="(\d+)"/g);
    return {
      sheet: getSheet(await readWorkbook(bytes), sheetName),
      breakRows: [...breaks].map(([, row]) => Number(row)),
    };
  }

  test('the photo ledger has three photos to a page', async () => {
    const survey = buildLargeSurvey({ partCount: 7, mapCount: 1, photoCount: 7 });

    const { sheet, breakRows } = await buildPagedSheet(survey, 'prelim', 'Photo ledger');

    const getPageIndex = (rowIndex: number) => breakRows.filter((row) => row <= rowIndex).length;
    const pages = sheet
      .getImages()
      .map(({ range }) => [getPageIndex(range.tl.nativeRow), getPageIndex(range.br.nativeRow)]);
    expect(pages).toEqual([0, 0, 0, 1, 1, 1, 2].map((page) => [page, page]));
  });

  test('each room starts a page', async () => {
    const survey = buildLargeSurvey({ partCount: 15, mapCount: 1, photoCount: 0 });

    const { sheet, breakRows } = await buildPagedSheet(survey, 'prelimAlt', 'Rooms 1F');

    expect(breakRows.map((row) => sheet.getCell(row + 1, 1).text)).toEqual([
      '1F Room 2',
      '1F Room 3',
    ]);
  });
});

test('a room longer than a page repeats its name', async () => {
  const survey = buildLargeSurvey({ partCount: 1, mapCount: 1, photoCount: 6 });

  const workbook = await buildTestReport(survey, {
    kind: 'prelimAlt',
    images: assignImage(survey, LANDSCAPE),
  });

  expect(listRows(getSheet(workbook, 'Rooms 1F'))).toContainEqual(['1F Room 1 (continued)']);
});
