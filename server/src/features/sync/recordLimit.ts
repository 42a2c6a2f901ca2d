import type { QueryExecutor } from '../../database/connection';
import { countRecords, listRecordsById } from './queries';
import type { ValidatedChanges } from './validateChanges';

const MAX_RECORD_COUNT = 500_000;

/** Rejects the new records that do not fit in the account. Edits and deletions of stored records always fit. */
export async function enforceRecordLimit(
  executor: QueryExecutor,
  accountId: string,
  lastSequenceNumber: number,
  changes: ValidatedChanges,
  maxRecordCount: number = MAX_RECORD_COUNT,
): Promise<ValidatedChanges> {
  // Every record has used a sequence number, so most accounts are provably under the limit without a count.
  if (lastSequenceNumber + changes.records.length <= maxRecordCount) return changes;

  const pushedIds = changes.records.map((record) => record.id);
  const storedRecords = await listRecordsById(executor, accountId, pushedIds);
  const storedIds = new Set(storedRecords.map((record) => record.id));
  const newIds = pushedIds.filter((id) => !storedIds.has(id));
  if (newIds.length === 0) return changes;

  const availableCount = Math.max(0, maxRecordCount - (await countRecords(executor, accountId)));
  const excessIds = newIds.slice(availableCount);
  const message = `The account has reached its limit of ${maxRecordCount.toLocaleString('en-US')} records.`;
  return {
    records: changes.records.filter((record) => !excessIds.includes(record.id)),
    rejectedChanges: [...changes.rejectedChanges, ...excessIds.map((id) => ({ id, message }))],
  };
}
