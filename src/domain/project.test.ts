import { buildRecord } from '../../test/factories';
import { getCompletionPercent } from './completion';
import { getDaysUntilRemoval, getProjectValues, projectSchema } from './project';

const values = getProjectValues(buildRecord('project', { surveyFrom: '2026-04-01' }), '2026-04-01');

test.each([
  [0, 0, 0],
  [2, 3, 66],
  [29, 100, 29],
  [999, 1000, 99],
])('%i of %i surveyed parts is %i percent', (surveyedCount, partCount, expected) => {
  expect(getCompletionPercent({ surveyedCount, partCount })).toBe(expected);
});

test('a floor area with full-width digits and separators is read as a number', () => {
  expect(projectSchema.parse({ ...values, floorAreaM2: '１，２５０．５' }).floorAreaM2).toBe(
    1250.5,
  );
});

test.each([
  ['floorAreaM2', '12,5'],
  ['floorAreaM2', '0'],
  ['yearBuilt', '53'],
  ['surveyTo', '2026-03-31'],
  ['name', '   '],
])('%s "%s" is refused', (field, value) => {
  expect(projectSchema.safeParse({ ...values, [field]: value }).error?.issues).toMatchObject([
    { path: [field] },
  ]);
});

test.each([
  [null, 30],
  ['2026-04-01T00:00:00.000Z', 20],
  ['2026-01-01T00:00:00.000Z', 0],
])('a project archived at %s has %i days left', (archivedAt, expected) => {
  expect(getDaysUntilRemoval(archivedAt, new Date('2026-04-11T12:00:00Z'))).toBe(expected);
});
