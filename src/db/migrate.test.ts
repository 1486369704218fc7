import { readFileSync } from 'node:fs';

import { getTableColumns, getTableName, sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { getDraft } from '@/repositories/drafts';
import { getQueueCounts } from '@/repositories/pendingCounts';
import { getRecord } from '@/repositories/records';

import { getFixturePath } from '../../test/fixturePaths';
import type { Database } from './database';
import { migrateDatabase } from './migrate';
import migrations from './migrations/migrations';
import * as schema from './schema';

const PART_ID = '00000000-0000-4000-8000-000000000005';

/** Opens a database at the first migration that holds an offline day's work. */
async function openStoredDatabase(): Promise<Database> {
  const client = new (await initSqlJs()).Database();
  const database: Database = drizzle(client, { schema });
  const journal = { entries: migrations.journal.entries.slice(0, 1) };
  await migrate(database as Parameters<typeof migrate>[0], { ...migrations, journal });
  client.exec(readFileSync(getFixturePath('device-data-0000.sql'), 'utf8'));
  return database;
}

test('migrating keeps records, unsent work and drafts', async () => {
  const database = await openStoredDatabase();

  await migrateDatabase(database);

  expect(getRecord(database, 'part', PART_ID)).toMatchObject({
    room: '機械室',
    notes: '点検口から確認',
  });
  expect(getQueueCounts(database)).toMatchObject({ pendingCount: 2, notSentCount: 1 });
  expect(getDraft(database, 'client:new')).toEqual({ name: '青葉不動産' });
});

test('the migrations create every column of the schema', async () => {
  const database = await openStoredDatabase();

  await migrateDatabase(database);

  for (const table of Object.values(schema)) {
    const rows = database.all<{ name: string }>(
      sql`select name from pragma_table_info(${getTableName(table)})`,
    );
    expect(rows.map(({ name }) => name).sort()).toEqual(Object.keys(getTableColumns(table)).sort());
  }
});
