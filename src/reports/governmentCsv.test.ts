import { parse } from 'papaparse';

import type { Part } from '@/domain/entities';

import { buildRecord } from '../../test/factories';
import { buildCompleteForm } from '../../test/reports/governmentFields';
import { buildParts } from '../../test/reports/sampleRecords';
import { buildGovernmentCsv } from './governmentCsv';

function exportRows(parts: Part[]): Record<string, string>[] {
  const text = Buffer.from(
    buildGovernmentCsv(buildRecord('project'), buildCompleteForm(), parts),
  ).toString();
  return parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

test('has one row per present or deemed part', () => {
  const parts = buildParts(
    { judgement: 'present', level: 1 },
    { judgement: 'absent' },
    { judgement: 'pendingAnalysis' },
    {},
    { judgement: 'deemedPresent', level: 3 },
  );

  expect(exportRows(parts).map((row) => row['部位番号'])).toEqual(['1', '5']);
});

test('combines the project, the form and the part in Japanese', () => {
  const [row] = exportRows(buildParts({ judgement: 'present', level: 3, evidence: 'analysis' }));

  expect(row).toMatchObject({
    工事の名称: 'Minato Office Building',
    工事の場所: '2-4 Kaigan, Minato, Tokyo',
    工事の種類: '解体',
    工事開始日: '2026-06-01',
    労働保険番号: '13101000000000',
    部位: '天井',
    建材の種類: '石膏ボード',
    判断根拠: '分析',
    レベル: '3',
  });
});

test('reports a free-text material under the category Other, with its name', () => {
  const [row] = exportRows(
    buildParts({ judgement: 'present', level: 3, materialCategory: 'Gasket' }),
  );

  expect(row).toMatchObject({ 建材の種類: 'その他の材料', 建材名: 'Gasket' });
});
