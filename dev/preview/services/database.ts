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

/**
 * Runs SQLite in memory. After a write it copies the whole database to IndexedDB, after the next
 * paint, or at once when the page is about to be hidden or unloaded.
 */
export async function openDatabase(name: string): Promise<DatabaseConnection> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const client = new Database(await get<Uint8Array>(name, databaseStore));
  let hasUnstoredWrites = false;
  let lastStore = Promise.resolve();

  function storeWrites(): void {
    if (!hasUnstoredWrites) return;
    hasUnstoredWrites = false;
    lastStore = storeDatabase(name, client);
  }

  // Transactions are synchronous, so the callback runs only after the commit or rollback.
  function scheduleStore(statement: string): void {
    if (hasUnstoredWrites || /^\s*select\b/i.test(statement)) return;
    hasUnstoredWrites = true;
    if (document.hidden) queueMicrotask(storeWrites);
    else requestAnimationFrame(() => setTimeout(storeWrites));
  }

  const controller = new AbortController();
  for (const type of ['beforeunload', 'pagehide', 'visibilitychange']) {
    window.addEventListener(type, storeWrites, { signal: controller.signal });
  }

  return {
    database: drizzle(client, { schema, logger: { logQuery: scheduleStore } }),
    async close() {
      controller.abort();
      storeWrites();
      await lastStore;
      client.close();
    },
  };
}
