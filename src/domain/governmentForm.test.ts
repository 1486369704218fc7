import type { SurveyFacts } from '@/config/governmentTemplate';

import { buildRecord, buildUser } from '../../test/factories';
import { buildCompleteForm } from '../../test/reports/governmentFields';
import {
  createGovernmentSchema,
  getGovernmentValues,
  toGovReportFields,
  type GovernmentValues,
} from './governmentForm';
import { listIssues } from './governmentIssues';
import { hasWrongCheckDigit } from './governmentNumbers';

const SOURCE = { project: buildRecord('project'), client: undefined, samples: [] };
const COMPLETE = getGovernmentValues(
  buildRecord('govReport', buildCompleteForm()),
  SOURCE,
  buildUser(),
);
const FACTS: SurveyFacts = { workType: 'demolition', hasAnalysis: false, hasAsbestos: false };

function listCodes(
  values: Partial<GovernmentValues>,
  facts: Partial<SurveyFacts> = {},
  earliestStart: string | null = null,
): string[] {
  return listIssues({ ...COMPLETE, ...values }, { ...FACTS, ...facts }, earliestStart).map(
    ({ name, code }) => `${name} ${code}`,
  );
}

describe('listIssues', () => {
  test('finds nothing in a complete form', () => {
    expect(listCodes({})).toEqual([]);
  });

  test.each<[Partial<GovernmentValues>, string]>([
    [{ contractorCorpNo: '123456789012' }, 'contractorCorpNo digitCount'],
    [{ contractorCorpNo: '12345678901234' }, 'contractorCorpNo digitCount'],
    [{ contractorCorpNo: 'T700001205000' }, 'contractorCorpNo notDigits'],
    [{ labourInsuranceNo: '1310' }, 'labourInsuranceNo digitCount'],
    [{ contractorPhone: '0000' }, 'contractorPhone phone'],
    [{ contractSum: '-100' }, 'contractSum amount'],
    [{ workEnd: '2026-05-31' }, 'workEnd endBeforeStart'],
    [{ workOutline: ' \u3000' }, 'workOutline missing'],
  ])('refuses %j', (values, expected) => {
    expect(listCodes(values)).toEqual([expected]);
  });

  test.each<Partial<GovernmentValues>>([
    { contractorCorpNo: '７ー００００　１２０５－０００２' },
    { contractorCorpNo: '1234567890123' },
    { contractorPhone: '０３（００００）００００' },
    { contractSum: '￥１，５００，０００' },
    { workEnd: COMPLETE.workStart },
  ])('accepts %j', (values) => {
    expect(listCodes(values)).toEqual([]);
  });

  test.each<[Partial<SurveyFacts>, keyof GovernmentValues]>([
    [{ workType: 'renovation' }, 'contractSum'],
    [{ workType: 'repair' }, 'contractSum'],
    [{ hasAnalysis: true }, 'analystName'],
    [{ hasAnalysis: true }, 'labName'],
    [{ hasAsbestos: true }, 'workSupervisor'],
  ])('only with %j is %s required', (facts, name) => {
    expect(listCodes({ [name]: '' })).toEqual([]);
    expect(listCodes({ [name]: '' }, facts)).toEqual([`${name} missing`]);
  });

  test('refuses a new form that starts before today', () => {
    expect(listCodes({ workStart: '2026-05-31' }, {}, '2026-06-01')).toEqual([
      'workStart startInPast',
    ]);
  });

  test('accepts a new form that starts today', () => {
    expect(listCodes({ workStart: '2026-06-01' }, {}, '2026-06-01')).toEqual([]);
  });
});

test.each([
  ['7000012050002', false],
  ['1234567890123', true],
  ['123', false],
])('hasWrongCheckDigit(%s) is %s', (corporateNumber, expected) => {
  expect(hasWrongCheckDigit(corporateNumber)).toBe(expected);
});

test('the schema stores numbers as plain digits', () => {
  const values = { ...COMPLETE, contractorCorpNo: '７ 0000-1205-0002', contractSum: '1,500,000円' };

  expect(createGovernmentSchema(null).parse(values)).toMatchObject({
    contractorCorpNo: '7000012050002',
    contractSum: '1500000',
  });
});

test('a new form is prefilled from the project, its client, its samples and the user', () => {
  const source = {
    project: buildRecord('project', { surveyTo: '2026-04-10' }),
    client: buildRecord('client', { address: '2-2 Shiba' }),
    samples: [buildRecord('sample', { labName: 'Test Laboratory' })],
  };

  expect(
    getGovernmentValues(undefined, source, buildUser({ qualificationNo: 'A-100' })),
  ).toMatchObject({
    ordererName: 'Aoba Estate',
    ordererAddress: '2-2 Shiba',
    surveyEndDate: '2026-04-10',
    labName: 'Test Laboratory',
    surveyorName: 'Test Surveyor',
    surveyorQualNo: 'A-100',
  });
});

test('saving keeps an extra item that this template does not have', () => {
  expect(toGovReportFields('project', COMPLETE, { newerItem: 'kept' }).extra.newerItem).toBe(
    'kept',
  );
});
