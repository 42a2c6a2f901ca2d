import { getTableColumns, getTableName, sql, type InferSelectModel, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database, SqlValue } from './database';

// Drizzle's insert builder and its row mapper allocate several objects per value, which dominates the cost of any
// statement with many rows. selectRows and replaceRows convert the values themselves.

/** Keeps the widest table under SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

interface SelectOptions {
  where?: SQL;
  orderBy: (SQLiteColumn | SQL)[];
}

/** Like Drizzle's inArray, with one parameter for any number of values. */
export function isInList(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

function joinColumnNames(table: SQLiteTable): string {
  return Object.values(getTableColumns(table))
    .map(({ name }) => `"${name}"`)
    .join(',');
}

/** Reads complete rows. */
export async function selectRows<Table extends SQLiteTable>(
  { orm }: Database,
  table: Table,
  { where = sql`true`, orderBy }: SelectOptions,
): Promise<InferSelectModel<Table>[]> {
  const columns = Object.entries(getTableColumns(table)).map(([key, column], index) => ({ key, column, index }));
  const valueRows = await orm.values<SqlValue[]>(
    sql`select ${sql.raw(joinColumnNames(table))} from ${table} where ${where} order by ${sql.join(orderBy, sql`, `)}`,
  );
  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    for (const { key, column, index } of columns) {
      const value = values[index];
      row[key] = value === null ? null : column.mapFromDriverValue(value);
    }
    return row as InferSelectModel<Table>;
  });
}

/** Inserts complete rows, replacing any with the same primary key. */
export async function replaceRows(database: Database, table: SQLiteTable, rows: object[]): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({ key, column }));
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT) as Record<string, unknown>[];
    const params: SqlValue[] = [];
    for (const row of batch) {
      for (const { key, column } of columns) params.push(column.mapToDriverValue(row[key]) as SqlValue);
    }
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await database.executeSql(
      `INSERT OR REPLACE INTO "${getTableName(table)}" (${joinColumnNames(table)}) VALUES ${placeholders}`,
      params,
    );
  }
}
