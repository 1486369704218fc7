import { plannedPartSchema, proposeNextName, splitNames } from './plan';

const names = { floor: '1F', room: 'Office', location: 'wall', materialCategory: 'other' };

test('sampling requires at least one sample', () => {
  const result = plannedPartSchema.safeParse({ ...names, isSampled: true, sampleCount: 0 });

  expect(result.error?.issues).toMatchObject([{ path: ['sampleCount'] }]);
});

test('a visual check has no samples', () => {
  const part = plannedPartSchema.parse({ ...names, isSampled: false, sampleCount: 3 });

  expect(part).toMatchObject({ plannedAction: 'visual', sampleCount: 0 });
});

test('names are split at line breaks and at English and Japanese commas', () => {
  expect(splitNames('Office\n\n会議室、WC, Office')).toEqual(['Office', '会議室', 'WC']);
});

test.each([
  ['1F', ['1F', '2F'], '3F'],
  ['１階', [], '2階'],
  ['Room 009', [], 'Room 010'],
  ['Office', [], ''],
])('the name after %s, given %j, is "%s"', (name, usedNames, expected) => {
  expect(proposeNextName(name, usedNames)).toBe(expected);
});

test('names that differ only in character width are one name', () => {
  expect(splitNames('会議室1、会議室１')).toEqual(['会議室1']);
});
