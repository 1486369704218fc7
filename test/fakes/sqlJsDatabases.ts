import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import * as schema from '@/db/schema';
import type { Services } from '@/platform/services';

/** Returns an `openDatabase` whose databases keep their content after `close`, as files do. */
export function createDatabaseOpener(): Services['openDatabase'] {
  const clientsByName = new Map<string, initSqlJs.Database>();
  return async (name) => {
    const { Database } = await initSqlJs();
    const client = clientsByName.get(name) ?? new Database();
    clientsByName.set(name, client);
    return { database: drizzle(client, { schema }), close: async () => {} };
  };
}
