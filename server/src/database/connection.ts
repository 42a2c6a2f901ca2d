import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup';

const CLIENT_CONFIG: pg.ClientConfig = {
  connectionTimeoutMillis: 5000,
  // A host that loses power closes no connection. Without keep-alive probes, a query to it would wait forever.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // Likewise, a server process that stops within a transaction would keep its account locked for all other processes.
  idle_in_transaction_session_timeout: 60_000,
};

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({ ...CLIENT_CONFIG, connectionString: databaseUrl });
  // An 'error' event without a listener ends the process. The pool's own event covers idle connections only.
  pool.on('error', (error) => logger.debug({ error }, 'Idle PostgreSQL connection removed from the pool'));
  pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'PostgreSQL connection lost')));

  const database = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle does not release its connection when BEGIN fails, so each PostgreSQL restart could shrink the pool.
  database.transaction = async (task, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(task, config);
    } finally {
      client.release();
    }
  };
  return database;
}

/** Runs `task` on a dedicated connection. Throws StartupError if PostgreSQL does not accept the connection. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ ...CLIENT_CONFIG, connectionString: databaseUrl });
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

/** Like runWithConnection, but only one task with `lockName` runs on the database at a time, across processes. */
export function runWithAdvisoryLock<Result>(
  databaseUrl: string,
  lockName: string,
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  return runWithConnection(databaseUrl, async (client) => {
    // Closing the connection releases the lock.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [lockName]);
    return task(client);
  });
}
