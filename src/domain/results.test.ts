import { MATERIAL_CODES } from '@/config/catalogue';

import { buildParts } from '../../test/reports/sampleRecords';
import type { Judgement } from './entities';
import { listCategoryResults, listQuantityTotals } from './results';

describe('listCategoryResults', () => {
  test('lists every category in the order of the government form', () => {
    expect(listCategoryResults([]).map(({ material }) => material)).toEqual(MATERIAL_CODES);
  });

  test.each<[Judgement[], Judgement | null]>([
    [['absent', 'deemedPresent', 'present'], 'present'],
    [['absent', 'pendingAnalysis', 'deemedPresent'], 'deemedPresent'],
    [['absent', 'pendingAnalysis'], 'pendingAnalysis'],
    [['absent', 'unsurveyed'], 'unsurveyed'],
    [['absent', 'absent'], 'absent'],
    [[], null],
  ])('summarizes %j as %s', (judgements, expected) => {
    const parts = judgements.map((judgement) => ({
      judgement,
      materialCategory: 'sprayedCoating',
    }));

    expect(listCategoryResults(parts)[0]?.judgement).toBe(expected);
  });

  test('counts free text as Other', () => {
    expect(
      listCategoryResults([{ judgement: 'present', materialCategory: 'Gasket' }]),
    ).toContainEqual({ material: 'other', judgement: 'present', partCount: 1 });
  });
});

describe('listQuantityTotals', () => {
  test('never adds different units', () => {
    const parts = buildParts(
      { quantity: 1, quantityUnit: 'm2' },
      { quantity: 2, quantityUnit: 'm' },
      { quantity: 4, quantityUnit: 'm2' },
    );

    expect(listQuantityTotals(parts)).toMatchObject([
      { unit: 'm2', total: 5 },
      { unit: 'm', total: 2 },
    ]);
  });

  test('keeps an undetermined quantity apart from an absent one', () => {
    const parts = buildParts({ judgement: 'pendingAnalysis', quantity: 3, quantityUnit: 'm2' });

    expect(listQuantityTotals(parts)).toMatchObject([{ undetermined: 3, absent: 0 }]);
  });

  test('adds decimals exactly', () => {
    const parts = buildParts(
      { quantity: 0.1, quantityUnit: 'm' },
      { quantity: 0.2, quantityUnit: 'm' },
    );

    expect(listQuantityTotals(parts)[0]?.total).toBe(0.3);
  });
});
