import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import { CONNECTION_PRAGMAS } from '@/db/pragmas';
import * as schema from '@/db/schema';

import type { DatabaseConnection } from '../services';

/**
 * Returns the client for Drizzle, which calls only `prepareSync`. Drizzle prepares a statement for
 * every query and finalizes none, so each would hold native memory until the database closes.
 * Sharing is safe because a synchronous query reads all its rows before the next one starts.
 */
function createStatementCache(client: SQLiteDatabase): Pick<SQLiteDatabase, 'prepareSync'> {
  const statements = new Map<string, SQLiteStatement>();
  return {
    prepareSync(source) {
      const statement = statements.get(source) ?? client.prepareSync(source);
      statements.set(source, statement);
      return statement;
    },
  };
}

export async function openDatabase(name: string): Promise<DatabaseConnection> {
  const client = await openDatabaseAsync(name);
  for (const pragma of CONNECTION_PRAGMAS) await client.execAsync(`PRAGMA ${pragma}`);
  const database = drizzle(createStatementCache(client) as SQLiteDatabase, { schema });
  return { database, close: () => client.closeAsync() };
}
