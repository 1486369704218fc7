import { buildRecord } from '../../test/factories';
import { getNextSampleId, groupBySample } from './samples';

describe('getNextSampleId', () => {
  it.each([
    [[], 'S-001'],
    [['S-001', 'S-012', 'S-003'], 'S-013'],
    [['S-999'], 'S-1000'],
    [['試料9', '試料10'], '試料11'],
    [['2026-A-07'], '2026-A-08'],
    [['ceiling'], 'S-001'],
  ])('follows %j with %s', (usedIds, expectedId) => {
    expect(getNextSampleId(usedIds)).toBe(expectedId);
  });
});

describe('groupBySample', () => {
  it('groups parts by sample ID in natural order', () => {
    const parts = ['S-10', 'S-2', null, 'S-10'].map((sampleId) =>
      buildRecord('part', { sampleId }),
    );
    const groups = groupBySample(parts, []);
    expect(groups.map((group) => [group.sampleId, group.parts.length])).toEqual([
      ['S-2', 1],
      ['S-10', 2],
    ]);
  });

  it('keeps a result whose parts are gone', () => {
    const sample = buildRecord('sample', { sampleId: 'S-001' });
    expect(groupBySample([], [sample])).toEqual([{ sampleId: 'S-001', parts: [], sample }]);
  });
});
