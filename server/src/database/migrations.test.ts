import { describe, expect, it, onTestFinished } from 'vitest';
import { buildTemporaryDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '../../dev/databases';
import { parseDevEnvironment } from '../../dev/environment';
import journal from '../../migrations/meta/_journal.json';
import { runWithConnection } from './connection';
import { migrateDatabase } from './migrations';

describe('migrateDatabase', () => {
  it('applies each migration once when three processes start together', async () => {
    const databaseUrl = buildTemporaryDatabaseUrl(parseDevEnvironment().DATABASE_URL);
    await createDatabaseIfMissing(databaseUrl);
    onTestFinished(() => dropDatabase(databaseUrl));

    await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

    const { rowCount } = await runWithConnection(databaseUrl, (client) =>
      client.query('SELECT FROM drizzle.__drizzle_migrations'),
    );
    expect(rowCount).toBe(journal.entries.length);
  });
});
