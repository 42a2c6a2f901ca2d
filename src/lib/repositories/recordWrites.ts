import { replaceRows } from '@/lib/db/batchSql';
import type { Database } from '@/lib/db/database';
import { pendingChanges, syncState } from '@/lib/db/syncTables';
import type { Draft, EntityType, RecordByEntityType, StoredRecord } from '@/lib/domain/records';
import { calculateNextUpdatedAt } from '@/lib/domain/recordVersion';

import { getRequiredRecord, getVersionsById, listIds, storeRecords, storeTombstones } from './recordStorage';

// Every local edit goes through this file, which stamps it and queues it for sync in the same transaction.

export async function queueChanges(
  transaction: Database,
  entityType: EntityType,
  versions: StoredRecord[],
): Promise<void> {
  const changes = versions.map(({ id, updatedAt }) => ({ id, entityType, updatedAt, rejectionMessage: null }));
  await replaceRows(transaction, pendingChanges, changes);
}

async function stampAndQueueChanges(
  transaction: Database,
  entityType: EntityType,
  drafts: { id: string }[],
): Promise<StoredRecord[]> {
  const previousVersions = await getVersionsById(transaction, entityType, listIds(drafts));
  const [state] = await transaction.orm.select({ clockOffsetMs: syncState.clockOffsetMs }).from(syncState);
  const nowMs = Date.now() + (state?.clockOffsetMs ?? 0);
  const now = new Date(nowMs).toISOString();

  const records = drafts.map((draft) => {
    const previous = previousVersions.get(draft.id);
    if (!previous) return { ...draft, createdAt: now, updatedAt: now };
    return { ...draft, createdAt: previous.createdAt, updatedAt: calculateNextUpdatedAt(nowMs, previous.updatedAt) };
  });

  await queueChanges(transaction, entityType, records);
  return records;
}

/** Creates or replaces records. Saving the id of a deleted record restores it. */
export async function saveRecords<Type extends EntityType>(
  database: Database,
  entityType: Type,
  drafts: Draft<RecordByEntityType[Type]>[],
): Promise<void> {
  if (drafts.length === 0) return;
  await database.runTransaction(async (transaction) => {
    await storeRecords(transaction, entityType, await stampAndQueueChanges(transaction, entityType, drafts));
  });
}

/** Changes only the given fields, so the others keep their stored values. */
export async function updateRecord<Type extends EntityType>(
  database: Database,
  entityType: Type,
  id: string,
  changes: Partial<RecordByEntityType[Type]>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await database.runTransaction(async (transaction) => {
    const record = await getRequiredRecord(transaction, entityType, id);
    await saveRecords(transaction, entityType, [{ ...record, ...changes }]);
  });
}

/** Deletes only these records. deleteWithDependents also handles the records that refer to them. */
export async function deleteRecords(database: Database, entityType: EntityType, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const drafts = ids.map((id) => ({ id }));
  await database.runTransaction(async (transaction) => {
    await storeTombstones(transaction, entityType, await stampAndQueueChanges(transaction, entityType, drafts));
  });
}
