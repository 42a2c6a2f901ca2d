import type { Database } from './database';

/** The SQL statements of one schema version. */
export type Migration = string[];

export class NewerSchemaError extends Error {}

/** Applies the migrations after PRAGMA user_version in one transaction, so that a failure leaves the file untouched. */
export async function migrateDatabase(database: Database, migrations: Migration[]): Promise<void> {
  const [versionRow] = await database.executeSql('PRAGMA user_version', []);
  const schemaVersion = Number(versionRow?.[0]);
  if (schemaVersion === migrations.length) return;
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(`user_version ${schemaVersion} is newer than the supported ${migrations.length}`);
  }

  await database.runTransaction(async (transaction) => {
    for (const statement of migrations.slice(schemaVersion).flat()) {
      await transaction.executeSql(statement, []);
    }
    await transaction.executeSql(`PRAGMA user_version = ${migrations.length}`, []);
  });
}
