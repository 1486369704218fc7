import { ENTITY_NAMES, listEditableFields } from '@/db/registry';
import { getTranslator } from '@/i18n/i18n';

import { createTestContext } from '../../../test/createTestContext';
import { buildRecord } from '../../../test/factories';
import { describeFields, listDifferences, type Wording } from './fieldText';

let wording: Wording;

beforeEach(async () => {
  wording = { t: getTranslator('ja'), language: 'ja', context: await createTestContext() };
});

test.each(ENTITY_NAMES)('no id or code of a %s is shown', (entity) => {
  const fields = describeFields(
    wording,
    entity,
    { ...buildRecord(entity) },
    listEditableFields(entity),
  );

  expect(fields.length).toBeGreaterThan(0);
  expect(
    fields.filter(({ text }) => /[\da-f]{8}-|^[a-z]+([A-Z][a-z]+)*$|object|#/.test(text ?? '')),
  ).toEqual([]);
});

test('the items of the government form differ one by one', () => {
  const describe = (extra: object) => describeFields(wording, 'govReport', { extra }, ['extra']);

  const differences = listDifferences(
    describe({ ordererName: '青葉不動産', contractSum: '1200000' }),
    describe({ ordererName: '青葉不動産', workOutline: '解体' }),
  );

  expect(differences).toMatchObject([
    { label: '請負金額（円）', mine: '1200000', server: null },
    { label: '工事の概要', mine: null, server: '解体' },
  ]);
});
