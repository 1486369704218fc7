import { drizzle } from 'drizzle-orm/sql-js';
import { createStore, get, promisifyRequest } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import * as schema from '@/db/schema';
import type { DatabaseConnection } from '@/platform/services';

const databaseStore = createStore('sekimap-databases', 'databases');

/** `export` reopens the connection, which resets every PRAGMA. */
function exportDatabase(client: initSqlJs.Database): Uint8Array {
  const foreignKeys = client.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  const bytes = client.export();
  client.run(`PRAGMA foreign_keys = ${Number(foreignKeys)}`);
  return bytes;
}

function storeDatabase(name: string, client: initSqlJs.Database): Promise<void> {
  const bytes = exportDatabase(client);
  return databaseStore('readwrite', (store) => {
    store.put(bytes, name);
    // An explicit commit completes even when the page unloads before the request's event.
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });
}

/** Runs SQLite in memory and copies the whole database to IndexedDB after each write. */
export async function openDatabase(name: string): Promise<DatabaseConnection> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const client = new Database(await get<Uint8Array>(name, databaseStore));
  let isStoreScheduled = false;
  let lastStore = Promise.resolve();

  // Transactions are synchronous, so a microtask runs only after the commit or rollback.
  function scheduleStore(statement: string): void {
    if (isStoreScheduled || /^\s*select\b/i.test(statement)) return;
    isStoreScheduled = true;
    lastStore = Promise.resolve().then(() => {
      isStoreScheduled = false;
      return storeDatabase(name, client);
    });
  }

  return {
    database: drizzle(client, { schema, logger: { logQuery: scheduleStore } }),
    async close() {
      await lastStore;
      client.close();
    },
  };
}
