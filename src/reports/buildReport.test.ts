import type { Workbook } from 'exceljs';

import { buildRecord, buildUser } from '../../test/factories';
import { buildTestReport } from '../../test/reports/buildTestReport';
import { getSheet, listRows, listSheetNames } from '../../test/reports/sheetContent';
import { buildLargeSurvey, buildParts } from '../../test/reports/sampleRecords';

const SURVEY = buildLargeSurvey({ partCount: 10, mapCount: 2, photoCount: 2 });

function readRows(workbook: Workbook, sheetName: string): string[][] {
  return listRows(getSheet(workbook, sheetName));
}

describe('the preliminary report', () => {
  test('has its sheets in reading order', async () => {
    expect(listSheetNames(await buildTestReport(SURVEY))).toEqual([
      'Cover',
      'Asbestos materials',
      'All parts',
      'Not inspected',
      'Quantities by material',
      'Samples and results',
      'Map 1F plan',
      'Map 2F plan',
      'Photo ledger',
    ]);
  });

  test('lists each part with its finding', async () => {
    const parts = buildParts({
      judgement: 'present',
      evidence: 'certificate',
      level: 3,
      sampleId: 'S-1',
      notes: 'Cracked',
    });

    expect(readRows(await buildTestReport({ parts }), 'All parts')).toContainEqual([
      '1',
      '1F',
      'Office',
      'Ceiling',
      'Gypsum board',
      'Asbestos present',
      'Maker’s certificate',
      '3',
      'S-1',
      'Cracked',
    ]);
  });

  test('is written in Japanese on request', async () => {
    const parts = buildParts({ judgement: 'absent', evidence: 'manufactureDate' });

    expect(
      readRows(await buildTestReport({ parts }, { language: 'ja' }), '調査結果一覧'),
    ).toContainEqual(['1', '1F', 'Office', '天井', '石膏ボード', '石綿なし', '製造年月日']);
  });

  test('lists only present and deemed parts as asbestos materials', async () => {
    const parts = buildParts(
      { judgement: 'present', level: 1 },
      { judgement: 'absent' },
      { judgement: 'deemedPresent', level: 3 },
    );

    const rows = readRows(await buildTestReport({ parts }), 'Asbestos materials');

    expect(rows.slice(2).map(([partNumber]) => partNumber)).toEqual(['1', '3']);
  });

  test.each(['unsurveyed', 'pendingAnalysis'] as const)(
    'does not call a building with a part that is %s free of asbestos',
    async (judgement) => {
      const parts = buildParts({ judgement: 'absent' }, { judgement });

      const texts = readRows(await buildTestReport({ parts }), 'Asbestos materials').flat();

      expect(texts).toContain('No part has been judged to contain asbestos so far.');
      expect(texts).toContainEqual(
        expect.stringContaining('must not be treated as free of asbestos'),
      );
    },
  );

  test('lists a part that could not be inspected with its reason', async () => {
    const parts = buildParts({}, { inaccessibleReason: 'Locked' });

    expect(readRows(await buildTestReport({ parts }), 'Not inspected').slice(3)).toEqual([
      ['2', '1F', 'Office', 'Ceiling', 'Gypsum board', 'Unsurveyed', 'Locked'],
    ]);
  });

  test('totals quantities by material', async () => {
    const parts = buildParts(
      { judgement: 'present', level: 3, quantity: 10.5, quantityUnit: 'm2' },
      { judgement: 'absent', quantity: 2, quantityUnit: 'm2' },
    );

    expect(readRows(await buildTestReport({ parts }), 'Quantities by material')).toContainEqual([
      'Gypsum board',
      '2',
      'm²',
      '10.5',
      '0',
      '2',
      '12.5',
    ]);
  });

  test('prints a whole quantity without decimals', async () => {
    const parts = buildParts({ judgement: 'absent', quantity: 6, quantityUnit: 'piece' });

    const sheet = getSheet(await buildTestReport({ parts }), 'Quantities by material');

    expect(sheet.getCell('G3').numFmt).toMatch(/^#,##0_W;/);
  });

  test('lists each sample with its parts and its result, if any', async () => {
    const parts = buildParts(
      { sampleId: 'S-10', judgement: 'pendingAnalysis' },
      { sampleId: 'S-2', judgement: 'present' },
      { sampleId: 'S-2', judgement: 'present' },
    );
    const samples = [
      buildRecord('sample', {
        sampleId: 'S-2',
        result: 'detected',
        asbestosTypes: ['amosite'],
        analysedOn: '2026-04-15',
      }),
    ];

    expect(
      readRows(await buildTestReport({ parts, samples }), 'Samples and results').slice(2),
    ).toEqual([
      ['S-2', 'Gypsum board', '2, 3', 'Detected', 'Amosite', '15 Apr 2026'],
      ['S-10', 'Gypsum board', '1', 'No result yet'],
    ]);
  });

  test('marks a part that its sample’s negative result has not decided', async () => {
    const parts = buildParts(
      { sampleId: 'S-1', judgement: 'absent' },
      { sampleId: 'S-1', judgement: 'pendingAnalysis' },
    );
    const samples = [buildRecord('sample', { sampleId: 'S-1', result: 'notDetected' })];

    const rows = readRows(await buildTestReport({ parts, samples }), 'Samples and results');

    expect(rows.flat()).toContain('1, 2 (Pending analysis)');
  });

  test('warns beside the quantities of an undetermined part that has none', async () => {
    const parts = buildParts({ judgement: 'absent', quantity: 2, quantityUnit: 'm2' }, {});

    const rows = readRows(await buildTestReport({ parts }), 'Quantities by material');

    expect(rows.flat()).toContainEqual(
      expect.stringContaining('must not be treated as free of asbestos'),
    );
  });

  test('says on a map how many parts have no marker', async () => {
    const workbook = await buildTestReport({ ...SURVEY, plots: SURVEY.plots.slice(2) });

    expect(readRows(workbook, 'Map 1F plan').flat()).toContainEqual(
      expect.stringContaining('2 parts are on no map'),
    );
  });

  test('keeps a note that looks like a formula as text', async () => {
    const workbook = await buildTestReport({ parts: buildParts({ notes: '=1+1\x07' }) });

    expect(getSheet(workbook, 'All parts').getCell('J3').value).toBe('=1+1');
  });
});

describe('the cover', () => {
  test('counts parts by judgement and level', async () => {
    const parts = buildParts(
      { judgement: 'present', level: 1 },
      { judgement: 'present', level: 3 },
      {},
    );

    expect(readRows(await buildTestReport({ parts }), 'Cover')).toEqual(
      expect.arrayContaining([
        ['Asbestos present', '2', '1', '0', '1'],
        ['Unsurveyed', '1', '–', '–', '–'],
        ['Total', '3', '1', '0', '1'],
      ]),
    );
  });

  test('names who surveyed, with their qualification', async () => {
    const surveyor = buildUser({
      id: 'surveyor',
      displayName: 'Site Surveyor',
      qualificationNo: 'A-100',
    });
    const parts = buildParts({ judgement: 'absent', surveyedBy: surveyor.id });

    expect(
      readRows(await buildTestReport({ parts, users: [buildUser(), surveyor] }), 'Cover'),
    ).toContainEqual(['Surveyor', 'Site Surveyor (qualification no. A-100)']);
  });

  test('gives calendar dates as text, which no time zone shifts', async () => {
    const project = buildRecord('project', { surveyFrom: '2026-01-01', surveyTo: '2026-12-31' });

    expect(readRows(await buildTestReport({ project }), 'Cover')).toContainEqual([
      'Survey period',
      '1 Jan 2026 to 31 Dec 2026',
    ]);
  });
});

describe('a report of one floor', () => {
  test('says so on its cover', async () => {
    expect(readRows(await buildTestReport(SURVEY, { floor: '2F' }), 'Cover')).toContainEqual([
      'Scope of this report',
      '2F only. Other floors are not covered.',
    ]);
  });

  test('says so in the title of the asbestos materials', async () => {
    const rows = readRows(await buildTestReport(SURVEY, { floor: '2F' }), 'Asbestos materials');

    expect(rows[0]).toEqual(['Asbestos materials (2F only)']);
  });

  test('leaves out the maps and photos of other floors', async () => {
    const sheetNames = listSheetNames(await buildTestReport(SURVEY, { floor: '2F' }));

    expect(sheetNames.filter((name) => /^(Map|Photo)/.test(name))).toEqual(['Map 2F plan']);
  });
});

test('a report without photos has no photo ledger', async () => {
  expect(listSheetNames(await buildTestReport(SURVEY, { includesPhotos: false }))).not.toContain(
    'Photo ledger',
  );
});

test('the alternative format has a block per room', async () => {
  const parts = buildParts({ room: 'Office' }, { room: 'Kitchen' }, { room: 'Office' });

  const rows = readRows(await buildTestReport({ parts }, { kind: 'prelimAlt' }), 'Rooms 1F');

  expect(rows.map(([firstText]) => firstText)).toEqual([
    '1F Office',
    'No.',
    '1',
    '3',
    '1F Kitchen',
    'No.',
    '2',
  ]);
});

describe('the analysis request', () => {
  test('lists the pending parts that have a sample ID, grouped by that ID', async () => {
    const parts = buildParts(
      { judgement: 'pendingAnalysis', sampleId: 'S-2' },
      { judgement: 'pendingAnalysis', sampleId: 'S-1' },
      { judgement: 'pendingAnalysis', sampleId: 'S-2' },
      { judgement: 'pendingAnalysis' },
      { judgement: 'absent', sampleId: 'S-3' },
    );

    const rows = readRows(
      await buildTestReport({ parts }, { kind: 'analysisRequest' }),
      'Analysis request',
    );

    expect(rows.slice(6).map((row) => row.slice(0, 2))).toEqual([
      ['S-1', '2'],
      ['S-2', '1'],
      ['S-2', '3'],
    ]);
  });

  test('names the requester and the building', async () => {
    const rows = readRows(
      await buildTestReport(SURVEY, { kind: 'analysisRequest' }),
      'Analysis request',
    );

    expect(rows).toContainEqual([
      'Requester',
      'Test Survey',
      'Building name',
      'Minato Office Building',
    ]);
  });
});
