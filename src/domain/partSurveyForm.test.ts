import { buildRecord } from '../../test/factories';
import { getPartSurveyValues, partSurveySchema, type PartSurveyValues } from './partSurveyForm';

function parseForm(values: Partial<PartSurveyValues>) {
  return partSurveySchema.safeParse({ ...getPartSurveyValues(buildRecord('part')), ...values });
}

function listInvalidFields(values: Partial<PartSurveyValues>) {
  return parseForm(values).error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

it.each(['present', 'deemedPresent'] as const)('requires a level for %s', (judgement) => {
  expect(listInvalidFields({ judgement })).toEqual(['level']);
});

it('drops the level of an absent part', () => {
  expect(parseForm({ judgement: 'absent', level: 1 }).data?.level).toBeNull();
});

it('requires a reason for a part that could not be inspected', () => {
  expect(listInvalidFields({ isInaccessible: true, inaccessibleReason: ' ' })).toEqual([
    'inaccessibleReason',
  ]);
});

it('refuses to judge a part absent that could not be inspected', () => {
  expect(
    listInvalidFields({ judgement: 'absent', isInaccessible: true, inaccessibleReason: 'Locked' }),
  ).toEqual(['judgement']);
});

it('lets a part that could not be inspected be deemed present', () => {
  expect(
    listInvalidFields({
      judgement: 'deemedPresent',
      level: 2,
      isInaccessible: true,
      inaccessibleReason: 'Locked',
    }),
  ).toEqual([]);
});

it('drops the reason once the part has been inspected', () => {
  expect(
    parseForm({ isInaccessible: false, inaccessibleReason: 'Locked' }).data?.inaccessibleReason,
  ).toBeNull();
});

it('reads a full-width quantity', () => {
  expect(parseForm({ quantity: '１２．５', quantityUnit: 'm' }).data).toMatchObject({
    quantity: 12.5,
    quantityUnit: 'm',
  });
});

it('stores no unit without a quantity', () => {
  expect(parseForm({ quantity: '' }).data).toMatchObject({ quantity: null, quantityUnit: null });
});

it.each(['-1', 'about 3', '1,5', '9'.repeat(20)])('refuses the quantity %s', (quantity) => {
  expect(listInvalidFields({ quantity })).toEqual(['quantity']);
});

it('folds the width of a sample ID', () => {
  expect(parseForm({ sampleId: ' Ｓ－０１２　' }).data?.sampleId).toBe('S-012');
});
