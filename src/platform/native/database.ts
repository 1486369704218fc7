import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import * as schema from '@/db/schema';

import type { DatabaseConnection } from '../services';

export async function openDatabase(name: string): Promise<DatabaseConnection> {
  const client = await openDatabaseAsync(name);
  await client.execAsync('PRAGMA journal_mode = WAL');
  return { database: drizzle(client, { schema }), close: () => client.closeAsync() };
}
