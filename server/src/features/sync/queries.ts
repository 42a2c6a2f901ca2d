import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { createUnauthorizedError } from '../auth/errors';
import { accounts } from '../auth/tables';
import type { SyncRecord } from './recordSchemas';
import { MAX_BATCH_SIZE } from './routes';
import { syncRecords } from './tables';

/** Last write wins; the stored record wins a tie. A record keeps its entityType for life. */
const UPDATE_IF_NEWER = sql`
  ON CONFLICT (owner_id, id) DO UPDATE
  SET sequence_number = excluded.sequence_number, updated_at = excluded.updated_at, record = excluded.record
  WHERE excluded.updated_at > sync_records.updated_at
    AND excluded.record->>'entityType' = sync_records.record->>'entityType'`;

export interface WriteResult {
  /** The account's last sequence number before the write. Each submitted record used one number after it. */
  baseSequenceNumber: number;
  /** The submitted records that won. */
  storedRecords: SyncRecord[];
}

export interface Page {
  records: SyncRecord[];
  lastSequenceNumber: number;
  hasMore: boolean;
}

/**
 * Builds the update that reserves `count` sequence numbers after `base`. It locks the account row until the commit,
 * so an account's sequence numbers become visible in order and a cursor skips nothing.
 */
function buildReservation(accountId: string, count: number): SQL {
  return sql`
    UPDATE accounts SET last_sequence_number = last_sequence_number + ${count} WHERE id = ${accountId}
    RETURNING last_sequence_number - ${count} AS base`;
}

/** Reserves sequence numbers and stores `records` in one statement, which is atomic without a transaction. */
export async function upsertRecords(
  executor: QueryExecutor,
  ownerId: string,
  records: SyncRecord[],
): Promise<WriteResult> {
  const { rows } = await executor.execute<{ base: string; storedIndexes: number[] | null }>(sql`
    WITH reservation AS (${buildReservation(ownerId, records.length)}),
    stored AS (
      INSERT INTO sync_records (owner_id, id, sequence_number, updated_at, record)
      SELECT ${ownerId}, (record->>'id')::uuid, base + position, (record->>'updatedAt')::timestamptz, record
      FROM reservation, jsonb_array_elements(${JSON.stringify(records)}) WITH ORDINALITY AS batch (record, position)
      ${UPDATE_IF_NEWER}
      RETURNING sequence_number
    )
    SELECT base, (SELECT json_agg(sequence_number - base - 1) FROM stored) AS "storedIndexes" FROM reservation`);
  const [row] = rows;
  if (!row) throw createUnauthorizedError();
  const storedIndexes = new Set(row.storedIndexes);
  return {
    baseSequenceNumber: Number(row.base),
    storedRecords: records.filter((_, index) => storedIndexes.has(index)),
  };
}

/** Merges all records of one account, which must be locked, into another. The target account's settings always win. */
export async function copyRecords(transaction: QueryExecutor, sourceId: string, targetId: string): Promise<void> {
  const recordCount = await countRecords(transaction, sourceId);
  await transaction.execute(sql`
    WITH reservation AS (${buildReservation(targetId, recordCount)})
    INSERT INTO sync_records (owner_id, id, sequence_number, updated_at, record)
    SELECT ${targetId}, id, base + row_number() OVER (ORDER BY sequence_number), updated_at,
      record || ${JSON.stringify({ ownerId: targetId })}
    FROM reservation, sync_records WHERE owner_id = ${sourceId}
    ${UPDATE_IF_NEWER} AND excluded.record->>'entityType' <> 'settings'`);
}

export async function readPage(executor: QueryExecutor, ownerId: string, startSequenceNumber: number): Promise<Page> {
  // The subquery in LIMIT keeps the planner on the ordered index scan. Given a constant, it underestimates a large
  // account and sorts all of its remaining records for every page.
  const { rows } = await executor.execute<{ sequenceNumber: string; record: SyncRecord }>(sql`
    SELECT sequence_number AS "sequenceNumber", record FROM sync_records
    WHERE owner_id = ${ownerId} AND sequence_number > ${startSequenceNumber}
    ORDER BY sequence_number LIMIT (SELECT ${MAX_BATCH_SIZE} + 1)`);
  const pageRows = rows.slice(0, MAX_BATCH_SIZE);
  return {
    records: pageRows.map((row) => row.record),
    lastSequenceNumber: Number(pageRows.at(-1)?.sequenceNumber ?? startSequenceNumber),
    hasMore: rows.length > MAX_BATCH_SIZE,
  };
}

export async function listRecordsById(executor: QueryExecutor, ownerId: string, ids: string[]): Promise<SyncRecord[]> {
  if (ids.length === 0) return [];
  const rows = await executor
    .select({ record: syncRecords.record })
    .from(syncRecords)
    .where(and(eq(syncRecords.ownerId, ownerId), inArray(syncRecords.id, ids)));
  return rows.map((row) => row.record);
}

export function countRecords(executor: QueryExecutor, ownerId: string): Promise<number> {
  return executor.$count(syncRecords, eq(syncRecords.ownerId, ownerId));
}

/** Expires every cursor, so that each device pushes and pulls all of its records. Returns the number of accounts. */
export async function replaceSyncEpochs(executor: QueryExecutor): Promise<number> {
  const { rowCount } = await executor.update(accounts).set({ syncEpoch: sql`gen_random_uuid()` });
  return rowCount ?? 0;
}
