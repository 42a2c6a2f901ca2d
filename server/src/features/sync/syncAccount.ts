import type { QueryExecutor } from '../../database/connection';
import { ApiError } from '../../http/errors';
import type { StorageDependencies } from '../../storageDependencies';
import { withdrawStaleEntries } from '../leaderboard/publishing';
import { deletePhotos } from '../photos/storage';
import { formatCursor, parseCursor, type SyncCursor } from './cursor';
import { listRecordsAfter, listRecordsById, reserveSequenceNumbers, upsertRecords } from './queries';
import { enforceRecordLimit } from './recordLimit';
import type { SyncRecord } from './recordSchemas';
import { MAX_BATCH_SIZE, type SyncRequest, type SyncResponse } from './routes';
import { validateChanges } from './validateChanges';

/** Returns the sequence number to read after. Throws a 409 ApiError if `since` is not from this account's history. */
function getStartSequenceNumber(since: string | null, head: SyncCursor): number {
  if (since === null) return 0;
  const cursor = parseCursor(since);
  if (cursor.epoch !== head.epoch || cursor.sequenceNumber > head.sequenceNumber) {
    throw new ApiError(409, 'cursor_expired', 'since has expired. Push all records again, starting with since null.');
  }
  return cursor.sequenceNumber;
}

function getIds(records: SyncRecord[]): string[] {
  return records.map((record) => record.id);
}

async function updateDependentData(
  transaction: QueryExecutor,
  mediaDirectory: string,
  accountId: string,
  storedRecords: SyncRecord[],
): Promise<void> {
  const pumpkins = storedRecords.filter((record) => record.entityType === 'pumpkin');
  await withdrawStaleEntries(transaction, accountId, getIds(pumpkins));
  const photoTombstones = storedRecords.filter((record) => record.entityType === 'photo' && record.deleted);
  await deletePhotos(transaction, mediaDirectory, accountId, getIds(photoTombstones));
}

/** Stores the pushed changes and reads the next page, in one transaction. */
export function syncAccount(
  { database, mediaDirectory }: StorageDependencies,
  accountId: string,
  { since, changes }: SyncRequest,
): Promise<SyncResponse> {
  const serverTime = new Date();
  const validChanges = validateChanges(changes, accountId, serverTime);

  return database.transaction(async (transaction) => {
    const head = await reserveSequenceNumbers(transaction, accountId, validChanges.records.length);
    const startSequenceNumber = getStartSequenceNumber(since, head);

    const { records, rejectedChanges } = await enforceRecordLimit(
      transaction,
      accountId,
      head.sequenceNumber,
      validChanges,
    );
    const storedIds = await upsertRecords(transaction, accountId, records, head.sequenceNumber);
    const storedRecords = records.filter((record) => storedIds.has(record.id));
    await updateDependentData(transaction, mediaDirectory, accountId, storedRecords);

    const rows = await listRecordsAfter(transaction, accountId, startSequenceNumber, MAX_BATCH_SIZE + 1);
    const pageRows = rows.slice(0, MAX_BATCH_SIZE);
    const pageRecords = pageRows.map((row) => row.record);

    // The stored version of a record that lost can lie before the cursor, where no page would deliver it.
    const pageIds = new Set(getIds(pageRecords));
    const conflictIds = getIds(records).filter((id) => !storedIds.has(id) && !pageIds.has(id));
    const conflictRecords = await listRecordsById(transaction, accountId, conflictIds);

    return {
      serverTime: serverTime.toISOString(),
      changes: [...pageRecords, ...conflictRecords],
      cursor: formatCursor({
        epoch: head.epoch,
        sequenceNumber: pageRows.at(-1)?.sequenceNumber ?? startSequenceNumber,
      }),
      hasMore: rows.length > MAX_BATCH_SIZE,
      rejectedChanges,
    };
  });
}
