import { and, eq, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { ApiError } from '../../http/errors';
import { lockAccount } from '../auth/queries';
import { listRecordsById } from '../sync/queries';
import type { SyncRecord } from '../sync/recordSchemas';
import { syncRecords } from '../sync/tables';
import { normalizeEventName } from './events';
import type { PublishRequest } from './schemas';
import { leaderboardEntries, type EntryRow } from './tables';

// Invariant: the weightLb and resultType of an entry equal those of the owner's synced, weighed pumpkin.

type WeighOffResult = Pick<EntryRow, 'weightLb' | 'resultType'>;

/** Returns undefined unless `record` is a weighed pumpkin with a weight. */
function getWeighOffResult(record: SyncRecord): WeighOffResult | undefined {
  if (record.deleted || record.entityType !== 'pumpkin') return undefined;
  if (record.status !== 'weighed' || !record.actualWeightLb) return undefined;
  return { weightLb: record.actualWeightLb, resultType: record.resultType ?? 'official' };
}

/** The app shows `message` to the grower unchanged. */
export function createEntryRejection(message: string): ApiError {
  return new ApiError(422, 'entry_rejected', message);
}

/** Creates the pumpkin's entry, or replaces its content and keeps its id. */
export function publishEntry(executor: QueryExecutor, accountId: string, request: PublishRequest): Promise<EntryRow> {
  return executor.transaction(async (transaction) => {
    // The lock makes a concurrent sync wait, so that its withdrawStaleEntries sees the new entry.
    await lockAccount(transaction, accountId);
    const [pumpkin] = await listRecordsById(transaction, accountId, [request.pumpkinId]);
    if (!pumpkin) throw createEntryRejection('This pumpkin has not synced yet. Sync, then publish again.');
    if (pumpkin.deleted) throw createEntryRejection('This pumpkin was deleted, so it cannot be published.');

    const result = getWeighOffResult(pumpkin);
    if (!result) throw createEntryRejection('Record the weigh-off for this pumpkin before you publish it.');
    if (result.weightLb !== request.weightLb) {
      throw createEntryRejection('The weight saved for this pumpkin is different. Check it, then publish again.');
    }

    const content = { ...request, ...result, eventKey: normalizeEventName(request.competitionName) };
    const [row] = await transaction
      .insert(leaderboardEntries)
      .values({ ...content, accountId })
      .onConflictDoUpdate({
        target: [leaderboardEntries.accountId, leaderboardEntries.pumpkinId],
        set: { ...content, publishedAt: sql`now()` },
      })
      .returning();
    if (!row) throw new Error(`upsert of pumpkinId ${request.pumpkinId} returned no row`);
    return row;
  });
}

export async function withdrawEntry(executor: QueryExecutor, accountId: string, entryId: string): Promise<void> {
  const { rowCount } = await executor
    .delete(leaderboardEntries)
    .where(and(eq(leaderboardEntries.id, entryId), eq(leaderboardEntries.accountId, accountId)));
  if (rowCount === 0) throw new ApiError(404, 'not_found', 'The account has no leaderboard entry with this id.');
}

/**
 * Withdraws the entries of those `pumpkinIds` that are deleted, no longer weighed, or have another weight or
 * resultType. Call it in the transaction that stored the records. It runs no query if `pumpkinIds` is empty.
 */
export async function withdrawStaleEntries(
  transaction: QueryExecutor,
  accountId: string,
  pumpkinIds: string[],
): Promise<void> {
  if (pumpkinIds.length === 0) return;
  const rows = await transaction
    .select({ entry: leaderboardEntries, record: syncRecords.record })
    .from(leaderboardEntries)
    .innerJoin(syncRecords, and(eq(syncRecords.ownerId, accountId), eq(syncRecords.id, leaderboardEntries.pumpkinId)))
    .where(and(eq(leaderboardEntries.accountId, accountId), inArray(leaderboardEntries.pumpkinId, pumpkinIds)));

  const staleEntryIds = rows.filter(({ entry, record }) => isStaleEntry(entry, record)).map(({ entry }) => entry.id);
  if (staleEntryIds.length === 0) return;
  await transaction.delete(leaderboardEntries).where(inArray(leaderboardEntries.id, staleEntryIds));
}

function isStaleEntry(entry: EntryRow, record: SyncRecord): boolean {
  const result = getWeighOffResult(record);
  return result?.weightLb !== entry.weightLb || result.resultType !== entry.resultType;
}

/**
 * Transfers the entries of a guest account to the account that the guest signs in to. Call it after the guest's sync
 * records have been merged. If both accounts published one pumpkin, the entry that matches the merged record stays.
 */
export async function moveLeaderboardEntries(
  transaction: QueryExecutor,
  guestId: string,
  accountId: string,
): Promise<void> {
  const rows = await transaction
    .select({ pumpkinId: leaderboardEntries.pumpkinId })
    .from(leaderboardEntries)
    .where(inArray(leaderboardEntries.accountId, [guestId, accountId]));
  const pumpkinIds = rows.map(({ pumpkinId }) => pumpkinId);

  // Either version of a pumpkin can have won the merge, so the entries of both accounts are checked.
  await withdrawStaleEntries(transaction, accountId, pumpkinIds);
  const guestEntries = await transaction
    .delete(leaderboardEntries)
    .where(eq(leaderboardEntries.accountId, guestId))
    .returning();
  if (guestEntries.length === 0) return;
  await transaction
    .insert(leaderboardEntries)
    .values(guestEntries.map((entry) => ({ ...entry, accountId })))
    .onConflictDoNothing();
  await withdrawStaleEntries(transaction, accountId, pumpkinIds);
}
