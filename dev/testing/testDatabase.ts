import path from 'node:path';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import initSqlJs from 'sql.js';

import { createDatabaseConnection, type DatabaseConnection, type SqlDriver, type SqlValue } from '@/lib/db/database';
import { migrateDatabase } from '@/lib/db/migrateDatabase';

const MIGRATIONS_DIRECTORY = path.resolve(__dirname, '../../src/lib/db/migrations');

/** Real SQLite, in memory. */
export async function createMemoryDriver(): Promise<SqlDriver> {
  const { Database } = await initSqlJs();
  const connection = new Database();
  return {
    async executeSql(sql, params) {
      const [result] = connection.exec(sql, params);
      return (result?.values ?? []) as SqlValue[][];
    },
  };
}

export async function createTestDatabase(driver?: SqlDriver): Promise<DatabaseConnection> {
  const database = createDatabaseConnection(driver ?? (await createMemoryDriver()));
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) => sql);
  await migrateDatabase(database, migrations);
  return database;
}
