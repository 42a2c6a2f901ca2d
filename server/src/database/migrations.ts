import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { runWithAdvisoryLock } from './connection';

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithAdvisoryLock(databaseUrl, 'overtop_migrations', (client) =>
    migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
