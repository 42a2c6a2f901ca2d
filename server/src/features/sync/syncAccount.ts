import { ApiError } from '../../http/errors';
import type { StorageDependencies } from '../../storageDependencies';
import { formatCursor, parseCursor, type SyncCursor } from './cursor';
import { assignRemoteKeys, hasDependentData, updateDependentData } from './dependentData';
import { listRecordsById, readPage, upsertRecords, type Page, type WriteResult } from './queries';
import { enforceRecordLimit } from './recordLimit';
import type { SyncRecord } from './recordSchemas';
import type { SyncRequest, SyncResponse } from './routes';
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

/** Stores `records` and, atomically with them, removes the leaderboard entries and photo files that they invalidate. */
function storeRecords(
  { database, mediaDirectory }: StorageDependencies,
  accountId: string,
  records: SyncRecord[],
): Promise<WriteResult> {
  // Most batches affect nothing else, and save the two round trips of an explicit transaction.
  if (!records.some(hasDependentData)) return upsertRecords(database, accountId, records);

  return database.transaction(async (transaction) => {
    const recordsWithKeys = await assignRemoteKeys(transaction, accountId, records);
    const result = await upsertRecords(transaction, accountId, recordsWithKeys);
    await updateDependentData(transaction, mediaDirectory, accountId, result.storedRecords);
    return result;
  });
}

/** Stores the pushed changes and returns the next page. `head` is the account's position when the request began. */
export async function syncAccount(
  dependencies: StorageDependencies,
  accountId: string,
  head: SyncCursor,
  { since, changes }: SyncRequest,
): Promise<SyncResponse> {
  const { database } = dependencies;
  const startSequenceNumber = getStartSequenceNumber(since, head);

  const serverTime = new Date();
  const validChanges = validateChanges(changes, accountId, serverTime);
  const { records, rejectedChanges } = await enforceRecordLimit(database, accountId, head.sequenceNumber, validChanges);
  const { baseSequenceNumber, storedRecords } =
    records.length > 0
      ? await storeRecords(dependencies, accountId, records)
      : { baseSequenceNumber: head.sequenceNumber, storedRecords: [] };

  // If no other write lies between the cursor and this one, the page is what was just stored.
  const page: Page =
    startSequenceNumber === baseSequenceNumber
      ? { records: storedRecords, lastSequenceNumber: baseSequenceNumber + records.length, hasMore: false }
      : await readPage(database, accountId, startSequenceNumber);

  // The stored version of a record that lost can lie before the cursor, where no page would deliver it.
  const settledIds = new Set(getIds([...storedRecords, ...page.records]));
  const conflictIds = getIds(records).filter((id) => !settledIds.has(id));
  const conflictRecords = await listRecordsById(database, accountId, conflictIds);

  return {
    serverTime: serverTime.toISOString(),
    changes: [...page.records, ...conflictRecords],
    cursor: formatCursor({ epoch: head.epoch, sequenceNumber: page.lastSequenceNumber }),
    hasMore: page.hasMore,
    rejectedChanges,
  };
}
