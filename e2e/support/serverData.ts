import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { Client } from 'pg';

import { DATABASE_URL, MEDIA_DIRECTORY } from './environment';

export async function queryServerDatabase(sql: string, params: unknown[] = []) {
  const client = new Client(DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(sql, params)).rows;
  } finally {
    await client.end();
  }
}

export async function listServerRecords(userId: string, entityType: string) {
  const rows = await queryServerDatabase(
    `SELECT record FROM sync_records WHERE owner_id = $1 AND record->>'entityType' = $2 ORDER BY record->>'createdAt'`,
    [userId, entityType],
  );
  return rows.map((row) => row.record);
}

/** Returns the names of the tables in which any column of any row holds `userId`. */
export async function listTablesWithAccount(userId: string) {
  const tables = await queryServerDatabase(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.map(
    ({ tablename }) => `SELECT '${tablename}' AS name FROM "${tablename}" AS stored WHERE strpos(stored::text, $1) > 0`,
  );
  const rows = await queryServerDatabase(`${selects.join(' UNION ')} ORDER BY name`, [userId]);
  return rows.map((row) => row.name);
}

export function listMediaFiles(userId: string) {
  const directory = path.join(MEDIA_DIRECTORY, userId);
  return existsSync(directory) ? readdirSync(directory) : [];
}
