import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { createUnauthorizedError } from '../auth/errors';
import { accounts } from '../auth/tables';
import type { SyncCursor } from './cursor';
import type { SyncRecord } from './recordSchemas';
import { syncRecords } from './tables';

/** Last write wins; the stored record wins a tie. A record keeps its entityType for life. */
const UPDATE_IF_NEWER = sql`
  ON CONFLICT (owner_id, id) DO UPDATE
  SET sequence_number = excluded.sequence_number, updated_at = excluded.updated_at, record = excluded.record
  WHERE excluded.updated_at > sync_records.updated_at
    AND excluded.record->>'entityType' = sync_records.record->>'entityType'`;

/**
 * Reserves `count` sequence numbers and returns the position before them. The update locks the account row until
 * the transaction ends, so an account's sequence numbers become visible in order and a cursor skips nothing.
 */
export async function reserveSequenceNumbers(
  transaction: QueryExecutor,
  accountId: string,
  count: number,
): Promise<SyncCursor> {
  const [account] = await transaction
    .update(accounts)
    .set({ lastSequenceNumber: sql`${accounts.lastSequenceNumber} + ${count}` })
    .where(eq(accounts.id, accountId))
    .returning({ epoch: accounts.syncEpoch, lastSequenceNumber: accounts.lastSequenceNumber });
  if (!account) throw createUnauthorizedError();
  return { epoch: account.epoch, sequenceNumber: account.lastSequenceNumber - count };
}

/** Stores `records` under the sequence numbers after `baseSequenceNumber`, and returns the ids of those that won. */
export async function upsertRecords(
  transaction: QueryExecutor,
  ownerId: string,
  records: SyncRecord[],
  baseSequenceNumber: number,
): Promise<Set<string>> {
  if (records.length === 0) return new Set();
  const { rows } = await transaction.execute<{ id: string }>(sql`
    INSERT INTO sync_records (owner_id, id, sequence_number, updated_at, record)
    SELECT ${ownerId}, (record->>'id')::uuid, ${baseSequenceNumber} + position, (record->>'updatedAt')::timestamptz, record
    FROM jsonb_array_elements(${JSON.stringify(records)}) WITH ORDINALITY AS batch (record, position)
    ${UPDATE_IF_NEWER}
    RETURNING id`);
  return new Set(rows.map((row) => row.id));
}

/** Merges all records of one account into another. The target account's settings always win. */
export async function copyRecords(transaction: QueryExecutor, sourceId: string, targetId: string): Promise<void> {
  const recordCount = await countRecords(transaction, sourceId);
  const { sequenceNumber } = await reserveSequenceNumbers(transaction, targetId, recordCount);
  await transaction.execute(sql`
    INSERT INTO sync_records (owner_id, id, sequence_number, updated_at, record)
    SELECT ${targetId}, id, ${sequenceNumber} + row_number() OVER (ORDER BY sequence_number), updated_at,
      record || ${JSON.stringify({ ownerId: targetId })}
    FROM sync_records WHERE owner_id = ${sourceId}
    ${UPDATE_IF_NEWER} AND excluded.record->>'entityType' <> 'settings'`);
}

export function listRecordsAfter(
  executor: QueryExecutor,
  ownerId: string,
  sequenceNumber: number,
  limit: number,
): Promise<{ sequenceNumber: number; record: SyncRecord }[]> {
  return executor
    .select({ sequenceNumber: syncRecords.sequenceNumber, record: syncRecords.record })
    .from(syncRecords)
    .where(and(eq(syncRecords.ownerId, ownerId), gt(syncRecords.sequenceNumber, sequenceNumber)))
    .orderBy(syncRecords.sequenceNumber)
    .limit(limit);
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
