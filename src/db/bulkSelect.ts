/**
 * Selects many rows as one JSON text. Crossing from SQLite to JavaScript once per cell, and
 * Drizzle's mapping of each cell, take several times as long.
 */
import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

export interface BulkSelect<Row> {
  /** The order of the rows is unspecified. */
  all(parameters: Record<string, unknown>): Row[];
}

/**
 * The JSON functions of older SQLite versions round a real to 15 digits. `quote` is exact but slow,
 * so a whole number goes out as an integer.
 */
function toJsonValue(column: SQLiteColumn): SQL | SQLiteColumn {
  if (column.getSQLType() !== 'real') return column;
  const integer = sql`cast(${column} as integer)`;
  return sql`case when ${column} is ${integer} then ${integer} else json(quote(${column})) end`;
}

/** Prepares a select whose rows have the keys of `selection`. */
export function prepareBulkSelect<Row>(
  database: Database,
  table: SQLiteTable,
  selection: Record<string, SQLiteColumn>,
  condition: SQL | undefined,
): BulkSelect<Row> {
  const names = Object.keys(selection);
  const columns = Object.values(selection);
  // A copy of a complete row has all its keys at once, which is faster than adding them one by one.
  const nullRow = Object.fromEntries(names.map((name) => [name, null]));
  const jsonRow = sql`json_array(${sql.join(columns.map(toJsonValue), sql`, `)})`;
  const statement = database
    .select({ json: sql<string>`json_group_array(${jsonRow})` })
    .from(table)
    .where(condition)
    .prepare();

  function toRow(values: unknown[]): Row {
    const row: Record<string, unknown> = { ...nullRow };
    values.forEach((value, index) => {
      if (value !== null) row[names[index]!] = columns[index]!.mapFromDriverValue(value);
    });
    return row as Row;
  }

  return {
    all: (parameters) =>
      (JSON.parse(statement.get(parameters)?.json ?? '[]') as unknown[][]).map(toRow),
  };
}
