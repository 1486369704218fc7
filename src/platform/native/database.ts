import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import { CONNECTION_PRAGMAS } from '@/db/pragmas';
import * as schema from '@/db/schema';

import type { DatabaseConnection } from '../services';

export async function openDatabase(name: string): Promise<DatabaseConnection> {
  const client = await openDatabaseAsync(name);
  for (const pragma of CONNECTION_PRAGMAS) await client.execAsync(`PRAGMA ${pragma}`);
  return { database: drizzle(client, { schema }), close: () => client.closeAsync() };
}
