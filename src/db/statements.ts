import { and, eq, getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/**
 * Returns a getter that calls `prepare` once per database. Building a Drizzle statement costs about
 * ten times as much as running it.
 */
export function cacheStatements<Statements>(
  prepare: (database: Database) => Statements,
): (database: Database) => Statements {
  const cache = new WeakMap<Database, Statements>();
  return (database) => {
    const statements = cache.get(database) ?? prepare(database);
    cache.set(database, statements);
    return statements;
  };
}

function isStoredAsIs({ dataType }: SQLiteColumn): boolean {
  return dataType === 'string' || dataType === 'number';
}

/**
 * Prepares an upsert whose parameters are named after the columns of `table`. An existing row takes
 * the parameters, except in the columns that `conflictValues` computes.
 */
export function prepareUpsert(
  database: Database,
  table: SQLiteTable,
  keyColumns: SQLiteColumn[],
  conflictValues: Record<string, SQL> = {},
): { run(row: object): unknown } {
  const values: Record<string, Placeholder | SQL> = {};
  const set: Record<string, SQL> = {};
  for (const [name, column] of Object.entries(getTableColumns(table))) {
    const placeholder = sql.placeholder(name);
    // Inside `sql`, a placeholder bypasses the column's encoder and is bound several times faster.
    values[name] = isStoredAsIs(column) ? sql`${placeholder}` : placeholder;
    if (!keyColumns.includes(column)) set[name] = sql`excluded.${sql.identifier(column.name)}`;
  }
  const statement = database
    .insert(table)
    .values(values)
    .onConflictDoUpdate({ target: keyColumns, set: { ...set, ...conflictValues } })
    .prepare();
  return { run: (row) => statement.run(row as Record<string, unknown>) };
}

/** Matches the parameters `entity` and `entityId`. */
export function matchRecordKey(table: {
  entity: SQLiteColumn;
  entityId: SQLiteColumn;
}): SQL | undefined {
  return and(
    eq(table.entity, sql.placeholder('entity')),
    eq(table.entityId, sql.placeholder('entityId')),
  );
}

/** Matches the values of a JSON array, which is one parameter however many values it has. */
export function matchJsonArray(column: SQLiteColumn, json: string | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${json}))`;
}
