import { sql } from 'drizzle-orm';

import { createTestContext } from '../../test/createTestContext';
import { buildFields } from '../../test/factories';
import { runTransaction } from './context';
import { getDraft, saveDraft } from './drafts';
import { createRecord, getRecord } from './records';
import { listChanges } from './replica/queue';

test('an error rolls back a record together with its queue entry', async () => {
  const context = await createTestContext();

  expect(() =>
    runTransaction(context, () => {
      createRecord(context, 'client', buildFields('client'), 'client-id');
      throw new Error('interrupted');
    }),
  ).toThrow('interrupted');

  expect(getRecord(context.database, 'client', 'client-id')).toBeUndefined();
  expect(listChanges(context.database)).toEqual([]);
});

test('a row that cannot be stored leaves no queue entry', async () => {
  const context = await createTestContext();
  context.database.run(
    sql`create trigger refuse before insert on clients begin select raise(abort, 'refused'); end`,
  );

  expect(() => createRecord(context, 'client', buildFields('client'))).toThrow('refused');

  expect(listChanges(context.database)).toEqual([]);
});

test('a nested error rolls back the outer transaction even when it is caught', async () => {
  const context = await createTestContext();
  const fail = (): void => {
    throw new Error('nested');
  };

  expect(() =>
    runTransaction(context, () => {
      saveDraft(context, 'key', 'value');
      expect(() => runTransaction(context, fail)).toThrow();
    }),
  ).toThrow('nested');

  expect(getDraft(context.database, 'key')).toBeUndefined();
});

test('nested writes notify once, after the commit', async () => {
  const context = await createTestContext();
  const listener = jest.fn();
  context.transactions.subscribe(listener);

  runTransaction(context, () => {
    createRecord(context, 'client', buildFields('client'));
    createRecord(context, 'part', buildFields('part'));
    expect(listener).not.toHaveBeenCalled();
  });

  expect(listener.mock.calls).toEqual([[new Set(['pendingChange', 'client', 'part'])]]);
});

test('a write to a full database reports the cause and keeps earlier data', async () => {
  const context = await createTestContext();
  saveDraft(context, 'key', 'earlier');
  context.database.run(sql`pragma max_page_count = 1`);

  expect(() => saveDraft(context, 'key', 'x'.repeat(100_000))).toThrow('disk is full');

  expect(getDraft(context.database, 'key')).toBe('earlier');
});
