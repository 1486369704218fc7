import { buildPartSummary } from '../../test/buildPartSummary';
import {
  applyPatch,
  EMPTY_PATCH,
  isReplacement,
  isSafeTarget,
  planBulkEdit,
  type FindingPatch,
} from './bulkEdit';
import type { PartSummary } from './findings';

function buildChange(fields: Partial<PartSummary>, patch: Partial<FindingPatch>) {
  const part = buildPartSummary(fields);
  return { part, finding: applyPatch(part, { ...EMPTY_PATCH, ...patch }) };
}

describe('applyPatch', () => {
  it('keeps the fields that the patch leaves empty', () => {
    const fields = { judgement: 'present', level: 2, evidence: 'documents' } as const;
    expect(buildChange(fields, { sampleId: 'S-001' }).finding).toMatchObject({
      ...fields,
      sampleId: 'S-001',
    });
  });

  it('takes the level from the material', () => {
    expect(
      buildChange({ materialCategory: 'insulation' }, { judgement: 'present' }).finding.level,
    ).toBe(2);
  });

  it('prefers the part’s own level to that of its material', () => {
    expect(
      buildChange({ judgement: 'deemedPresent', level: 1 }, { judgement: 'present' }).finding.level,
    ).toBe(1);
  });

  it('gives an absent part no level', () => {
    expect(buildChange({ judgement: 'absent' }, { level: 1 }).finding.level).toBeNull();
  });

  it('clears the evidence of a judgement that it replaces', () => {
    expect(
      buildChange({ judgement: 'absent', evidence: 'analysis' }, { judgement: 'deemedPresent' })
        .finding.evidence,
    ).toBeNull();
  });

  it('keeps the reason of an inaccessible part that is deemed present', () => {
    expect(
      buildChange({ inaccessibleReason: 'Locked' }, { judgement: 'deemedPresent' }).finding
        .inaccessibleReason,
    ).toBe('Locked');
  });

  it('clears the reason of an inaccessible part that is judged absent', () => {
    expect(
      buildChange({ inaccessibleReason: 'Locked' }, { judgement: 'absent' }).finding
        .inaccessibleReason,
    ).toBeNull();
  });
});

it('planBulkEdit omits the parts that would not change', () => {
  const unsurveyed = buildPartSummary();
  const changes = planBulkEdit([buildPartSummary({ judgement: 'absent' }), unsurveyed], {
    ...EMPTY_PATCH,
    judgement: 'absent',
  });
  expect(changes.map(({ part }) => part)).toEqual([unsurveyed]);
});

describe('isReplacement', () => {
  it.each<[string, Partial<PartSummary>, Partial<FindingPatch>, boolean]>([
    ['a first judgement', {}, { judgement: 'absent' }, false],
    ['added evidence', { judgement: 'absent' }, { evidence: 'documents' }, false],
    ['another judgement', { judgement: 'absent' }, { judgement: 'present' }, true],
    ['another sample ID', { sampleId: 'S-001' }, { sampleId: 'S-002' }, true],
    ['a cleared reason', { inaccessibleReason: 'Locked' }, { judgement: 'absent' }, true],
  ])('classifies %s', (_description, fields, patch, expected) => {
    expect(isReplacement(buildChange(fields, patch))).toBe(expected);
  });
});

describe('isSafeTarget', () => {
  const source = buildPartSummary({
    judgement: 'deemedPresent',
    level: 3,
    materialName: 'Board A',
  });

  it.each<[string, Partial<PartSummary>, boolean]>([
    ['an unsurveyed part', {}, true],
    ['a part with another judgement', { judgement: 'absent' }, false],
    ['a part with another material name', { materialName: 'Board B' }, false],
    ['a part that could not be inspected', { inaccessibleReason: 'Locked' }, false],
    ['the category Other at the same location', { materialCategory: 'other' }, true],
    [
      'the category Other at another location',
      { materialCategory: 'other', location: 'duct' },
      false,
    ],
  ])('classifies %s', (_description, fields, expected) => {
    expect(isSafeTarget(buildPartSummary(fields), source)).toBe(expected);
  });
});
