import { getTableColumns } from 'drizzle-orm';

import { createTestContext } from '../../test/createTestContext';
import { buildRecord } from '../../test/factories';
import { prepareBulkSelect } from './bulkSelect';
import { parts, photos } from './schema';

test.each([
  ['a real of 17 digits', parts, buildRecord('part', { quantity: 0.1 + 0.2 })],
  ['a whole real', parts, buildRecord('part', { order: -Number.MAX_SAFE_INTEGER })],
  ['a real beyond 64 bits', parts, buildRecord('part', { quantity: 1e30 })],
  ['a null real', parts, buildRecord('part', { quantity: null })],
  ['text that looks like JSON', parts, buildRecord('part', { notes: '["髙"]\n\\', room: 'NULL' })],
  ['a boolean and a JSON column', photos, buildRecord('photo', { boardShown: true })],
])('a bulk select preserves %s', async (_name, table, record) => {
  const { database } = await createTestContext();
  database.insert(table).values(record).run();

  const rows = prepareBulkSelect(database, table, getTableColumns(table), undefined).all({});

  expect(rows).toEqual([record]);
});
