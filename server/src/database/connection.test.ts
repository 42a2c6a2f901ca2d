import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildTemporaryDatabaseUrl } from '../../dev/databases';
import { createLogger } from '../logger';
import { databaseUrl } from '../testing/testServer';
import { openDatabase, runWithConnection } from './connection';

function openTestDatabase() {
  const database = openDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(() => database.$client.end());
  return database;
}

describe('openDatabase', () => {
  it('replaces an idle connection that PostgreSQL ended', async () => {
    const database = openTestDatabase();
    const { rows } = await database.execute(sql`SELECT pg_backend_pid() AS pid`);

    await runWithConnection(databaseUrl, (client) => client.query('SELECT pg_terminate_backend($1)', [rows[0].pid]));
    await expect.poll(() => database.$client.totalCount).toBe(0);

    await expect(database.execute(sql`SELECT 1`)).resolves.toMatchObject({ rowCount: 1 });
  });

  it('releases a connection that is lost during a transaction', async () => {
    const database = openTestDatabase();

    const result = database.transaction((transaction) =>
      transaction.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`),
    );

    await expect(result).rejects.toThrow();
    expect(database.$client.totalCount).toBe(0);
  });

  it('has PostgreSQL end a transaction that is idle for a minute', async () => {
    const { rows } = await openTestDatabase().execute(sql`SHOW idle_in_transaction_session_timeout`);

    expect(rows).toEqual([{ idle_in_transaction_session_timeout: '1min' }]);
  });

  it('releases a connection that is lost before BEGIN', async () => {
    const database = openTestDatabase();
    database.$client.once('acquire', (client) => client.connection.stream.destroy());

    await expect(database.transaction(async () => 1)).rejects.toThrow();

    expect(database.$client.totalCount).toBe(0);
  });
});

describe('runWithConnection', () => {
  it('names DATABASE_URL in one line when it cannot connect', async () => {
    const result = runWithConnection(buildTemporaryDatabaseUrl(databaseUrl), async () => 1);

    await expect(result).rejects.toThrow(/^Cannot connect to PostgreSQL at .* correct DATABASE_URL\.$/);
  });
});
