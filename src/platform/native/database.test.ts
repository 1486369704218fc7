import { sql } from 'drizzle-orm';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function stubClient() {
  const client = {
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
    prepareSync: jest.fn((_source: string) => ({ executeSync: () => ({ changes: 0 }) })),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(client as unknown as SQLiteDatabase);
  return client;
}

test('a database opens with a write-ahead log', async () => {
  const client = stubClient();

  await openDatabase('account.db');

  expect(client.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

test('each SQL text is prepared once, whatever its parameters', async () => {
  const client = stubClient();
  const { database } = await openDatabase('account.db');

  database.run(sql`delete from parts where id = ${'a'}`);
  database.run(sql`delete from photos where id = ${'a'}`);
  database.run(sql`delete from parts where id = ${'b'}`);

  expect(client.prepareSync.mock.calls).toEqual([
    ['delete from parts where id = ?'],
    ['delete from photos where id = ?'],
  ]);
});

test('close releases the connection', async () => {
  const client = stubClient();
  const connection = await openDatabase('account.db');

  await connection.close();

  expect(client.closeAsync).toHaveBeenCalled();
});
