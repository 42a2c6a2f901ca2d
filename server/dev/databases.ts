import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { runWithConnection } from '../src/database/connection';

const MAINTENANCE_DATABASE_NAME = 'postgres';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the URL of a uniquely named database on the same PostgreSQL server as `databaseUrl`. */
export function buildTemporaryDatabaseUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, `overtop_temporary_${randomUUID().replaceAll('-', '')}`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await runWithConnection(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0)
      await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), (client) =>
    client.query(`DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}
