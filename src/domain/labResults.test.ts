import { buildPartSummary } from '../../test/buildPartSummary';
import { buildRecord } from '../../test/factories';
import type { SampleResult } from './entities';
import type { PartSummary } from './findings';
import {
  countOutdatedParts,
  createLabResultSchema,
  getNewLabResultValues,
  planLabResult,
  planResultRemoval,
  type LabResultValues,
} from './labResults';

const PENDING = { judgement: 'pendingAnalysis' } as const;
const ANALYSED_PRESENT = { judgement: 'present', level: 1, evidence: 'analysis' } as const;
const NOW = new Date(2026, 4, 10, 12);

function buildGroup(parts: Partial<PartSummary>[], storedResult?: SampleResult) {
  const sample = storedResult && buildRecord('sample', { result: storedResult });
  return { sampleId: 'S-001', parts: parts.map(buildPartSummary), sample };
}

describe('planLabResult', () => {
  it('makes a pending part present at its material’s level', () => {
    const group = buildGroup([{ ...PENDING, materialCategory: 'insulation' }]);
    expect(planLabResult(group, 'detected', [])).toMatchObject([
      { finding: { judgement: 'present', level: 2, evidence: 'analysis' } },
    ]);
  });

  it('makes a pending part absent', () => {
    expect(planLabResult(buildGroup([PENDING]), 'notDetected', [])).toMatchObject([
      { finding: { judgement: 'absent', level: null, evidence: 'analysis' } },
    ]);
  });

  it('applies a chosen level only to its material', () => {
    const group = buildGroup([PENDING, { ...PENDING, materialCategory: 'insulation' }]);
    const changes = planLabResult(group, 'detected', [
      { materialCategory: 'insulation', level: 1 },
    ]);
    expect(changes.map(({ finding }) => finding.level)).toEqual([3, 1]);
  });

  it('changes only pending parts on first entry', () => {
    const group = buildGroup([{}, { judgement: 'deemedPresent', level: 3 }, ANALYSED_PRESENT]);
    expect(planLabResult(group, 'notDetected', [])).toEqual([]);
  });

  it('corrects the parts that were judged by analysis', () => {
    const group = buildGroup([ANALYSED_PRESENT], 'detected');
    expect(planLabResult(group, 'notDetected', [])).toMatchObject([
      { finding: { judgement: 'absent', level: null } },
    ]);
  });

  it('does not correct a part that was judged on other evidence', () => {
    const group = buildGroup([{ ...ANALYSED_PRESENT, evidence: 'documents' }], 'detected');
    expect(planLabResult(group, 'notDetected', [])).toEqual([]);
  });
});

it('planResultRemoval sets analysed parts back to pending', () => {
  expect(planResultRemoval(buildGroup([ANALYSED_PRESENT], 'detected'))).toMatchObject([
    { finding: { ...PENDING, level: null, evidence: null } },
  ]);
});

it('countOutdatedParts counts the parts that disagree with the stored result', () => {
  const group = buildGroup(
    [ANALYSED_PRESENT, PENDING, { judgement: 'absent', evidence: 'analysis' }],
    'detected',
  );
  expect(countOutdatedParts(group)).toBe(2);
});

describe('createLabResultSchema', () => {
  function parseForm(values: Partial<LabResultValues>, parts: Partial<PartSummary>[] = [PENDING]) {
    return createLabResultSchema(buildGroup(parts)).safeParse({
      ...getNewLabResultValues([], NOW),
      ...values,
    });
  }

  it('requires a result', () => {
    expect(parseForm({}).error?.issues).toMatchObject([
      { path: ['result'], message: 'validation.choiceRequired' },
    ]);
  });

  it('requires an asbestos type when detected', () => {
    expect(parseForm({ result: 'detected' }).error?.issues).toMatchObject([
      { path: ['asbestosTypes'] },
    ]);
  });

  it('requires a level when the material suggests none', () => {
    const parsed = parseForm({ result: 'detected', asbestosTypes: ['amosite'] }, [
      { ...PENDING, materialCategory: 'Gasket' },
    ]);
    expect(parsed.error?.issues).toMatchObject([{ path: ['levelChoices'] }]);
  });

  it('drops the asbestos types when not detected', () => {
    expect(
      parseForm({ result: 'notDetected', asbestosTypes: ['amosite'] }).data?.asbestosTypes,
    ).toEqual([]);
  });
});

describe('getNewLabResultValues', () => {
  const report = { labName: 'Test Lab', method: 'JIS A 1481-1', analysedOn: '2026-05-07' };

  it('repeats the lab, method and date of a result that was entered today', () => {
    const sample = buildRecord('sample', { ...report, createdAt: NOW.toISOString() });
    expect(getNewLabResultValues([buildRecord('sample'), sample], NOW)).toMatchObject({
      ...report,
      result: null,
    });
  });

  it('proposes today after a result of an earlier day', () => {
    expect(getNewLabResultValues([buildRecord('sample', report)], NOW).analysedOn).toBe(
      '2026-05-10',
    );
  });
});
