import { createDatabaseConnection, type DatabaseConnection, type SqlDriver } from './database';
import { migrateDatabase } from './migrateDatabase';
import bundledMigrations from './migrations/migrations';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

export async function openDatabase(driver: SqlDriver): Promise<DatabaseConnection> {
  const database = createDatabaseConnection(driver);
  const scripts: string[] = Object.values(bundledMigrations.migrations);
  await migrateDatabase(
    database,
    scripts.map((script) => script.split(STATEMENT_SEPARATOR)),
  );
  await database.executeSql('PRAGMA journal_mode = WAL', []);
  return database;
}
