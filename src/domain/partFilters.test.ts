import { buildPartSummary } from '../../test/buildPartSummary';
import type { PartSummary } from './findings';
import { listOpenItems, type OpenItem } from './partFilters';

const FINISHED = { judgement: 'absent', evidence: 'documents' } as const;

it.each<[string, Partial<PartSummary>, OpenItem[]]>([
  ['a finished part', FINISHED, []],
  ['an unsurveyed part', {}, ['unsurveyed']],
  ['a part without a marker', { ...FINISHED, plotCount: 0 }, ['unplotted']],
  ['a part without a photo', { ...FINISHED, photoCount: 0 }, ['noPhoto']],
  ['a planned sample without an ID', { ...FINISHED, plannedAction: 'sample' }, ['noSampleId']],
  ['a pending part without an ID', { judgement: 'pendingAnalysis' }, ['noSampleId']],
  ['absent on visual evidence', { judgement: 'absent', evidence: 'visual' }, ['visualOnly']],
  ['absent without evidence', { judgement: 'absent' }, ['visualOnly']],
  [
    'a part that could not be inspected',
    { inaccessibleReason: 'Locked', plannedAction: 'sample', photoCount: 0, plotCount: 0 },
    ['unplotted'],
  ],
])('lists the open items of %s', (_description, fields, expectedItems) => {
  expect(listOpenItems(buildPartSummary(fields))).toEqual(expectedItems);
});
