import type { QueryExecutor } from '../../database/connection';
import { lockAccount } from '../auth/queries';
import { withdrawStaleEntries } from '../leaderboard/publishing';
import { listStoredPhotoIds } from '../photos/queries';
import { deletePhotos } from '../photos/storage';
import type { SyncRecord } from './recordSchemas';

function isPumpkin(record: SyncRecord): boolean {
  return record.entityType === 'pumpkin';
}

function isPhoto(record: SyncRecord): boolean {
  return record.entityType === 'photo';
}

function isLivePhoto(record: SyncRecord): boolean {
  return isPhoto(record) && !record.deleted;
}

function isPhotoTombstone(record: SyncRecord): boolean {
  return isPhoto(record) && record.deleted;
}

export function hasDependentData(record: SyncRecord): boolean {
  return isPumpkin(record) || isPhoto(record);
}

/**
 * Returns `records` with each photo's remoteKey set by whether its file is stored. A pushed key can be stale: an edit
 * that restores a deleted photo has the key of a deleted file, and only a null key makes a device upload it again.
 */
export async function assignRemoteKeys(
  transaction: QueryExecutor,
  accountId: string,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const photoIds = records.filter(isLivePhoto).map((record) => record.id);
  if (photoIds.length === 0) return records;

  await lockAccount(transaction, accountId);
  const storedPhotoIds = new Set(await listStoredPhotoIds(transaction, accountId, photoIds));
  return records.map((record) => {
    if (!isLivePhoto(record)) return record;
    return { ...record, remoteKey: storedPhotoIds.has(record.id) ? record.id : null };
  });
}

/** Withdraws the leaderboard entries that no longer match their pumpkin, and deletes the files of deleted photos. */
export async function updateDependentData(
  transaction: QueryExecutor,
  mediaDirectory: string,
  accountId: string,
  storedRecords: SyncRecord[],
): Promise<void> {
  const pumpkinIds = storedRecords.filter(isPumpkin).map((record) => record.id);
  await withdrawStaleEntries(transaction, accountId, pumpkinIds);
  const deletedPhotoIds = storedRecords.filter(isPhotoTombstone).map((record) => record.id);
  await deletePhotos(transaction, mediaDirectory, accountId, deletedPhotoIds);
}
