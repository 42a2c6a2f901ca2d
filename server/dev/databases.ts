import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { runWithAdvisoryLock, runWithConnection } from '../src/database/connection';

const MAINTENANCE_DATABASE_NAME = 'postgres';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Returns `databaseUrl` with `defaultName` as its database, unless it already names one. */
export function addDefaultDatabaseName(databaseUrl: string, defaultName: string): string {
  return getDatabaseName(databaseUrl) ? databaseUrl : replaceDatabaseName(databaseUrl, defaultName);
}

/** Returns the URL of a uniquely named database on the same PostgreSQL server as `databaseUrl`. */
export function buildTemporaryDatabaseUrl(databaseUrl: string): string {
  return replaceDatabaseName(databaseUrl, `overtop_temporary_${randomUUID().replaceAll('-', '')}`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  await runWithAdvisoryLock(maintenanceUrl, `create_${databaseName}`, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount !== 0) return;
    await client.query(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), (client) =>
    client.query(`DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}
