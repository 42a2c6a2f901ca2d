import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup';

const CONNECTION_TIMEOUT_MS = 5000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // An 'error' event without a listener ends the process. The pool's own event covers idle connections only.
  pool.on('error', (error) => logger.debug({ error }, 'Idle PostgreSQL connection removed from the pool'));
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'PostgreSQL connection lost')));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Runs `task` on a dedicated connection. Throws StartupError if PostgreSQL does not accept the connection. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start PostgreSQL or correct DATABASE_URL.',
    );
  });
  try {
    return await task(client);
  } finally {
    await client.end();
  }
}
