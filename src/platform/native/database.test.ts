import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function stubClient() {
  const client = { execAsync: jest.fn(), closeAsync: jest.fn() };
  jest.mocked(openDatabaseAsync).mockResolvedValue(client as unknown as SQLiteDatabase);
  return client;
}

test('a database opens with a write-ahead log', async () => {
  const client = stubClient();

  await openDatabase('account.db');

  expect(client.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

test('close releases the connection', async () => {
  const client = stubClient();
  const connection = await openDatabase('account.db');

  await connection.close();

  expect(client.closeAsync).toHaveBeenCalled();
});
