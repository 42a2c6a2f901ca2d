import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database, SqlValue } from './database';

/** Keeps the widest table under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** Like Drizzle's inArray, with one parameter for any number of values. */
export function isInList(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts complete rows, replacing any with the same primary key. The statement is built here because Drizzle's insert
 * builder allocates several objects per value, which dominates an import or a first sync.
 */
export async function replaceRows(database: Database, table: SQLiteTable, rows: object[]): Promise<void> {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([, column]) => `"${column.name}"`).join(',');
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT) as Record<string, unknown>[];
    const params = batch.flatMap((row) => columns.map(([key, column]) => column.mapToDriverValue(row[key])));
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await database.executeSql(
      `INSERT OR REPLACE INTO "${getTableName(table)}" (${columnNames}) VALUES ${placeholders}`,
      params as SqlValue[],
    );
  }
}
