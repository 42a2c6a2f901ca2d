import type { QueryExecutor } from '../../database/connection';
import { lockAccount } from '../auth/queries';
import { withdrawStaleEntries } from '../leaderboard/publishing';
import { deletePhotos } from '../photos/storage';
import { listRecordsById } from './queries';
import type { SyncRecord } from './recordSchemas';

function isPumpkin(record: SyncRecord): boolean {
  return record.entityType === 'pumpkin';
}

function isPhotoTombstone(record: SyncRecord): boolean {
  return record.entityType === 'photo' && record.deleted;
}

function hasRemoteKey(record: SyncRecord): boolean {
  return record.entityType === 'photo' && !record.deleted && record.remoteKey !== null;
}

export function hasDependentData(record: SyncRecord): boolean {
  return isPumpkin(record) || isPhotoTombstone(record) || hasRemoteKey(record);
}

/**
 * A newer edit restores a deleted photo's record, but its tombstone has deleted the file. Returns `records` with a
 * null remoteKey for such photos, which makes a device that has the file upload it again.
 */
export async function clearStaleRemoteKeys(
  transaction: QueryExecutor,
  accountId: string,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const photoIds = records.filter(hasRemoteKey).map((record) => record.id);
  if (photoIds.length === 0) return records;

  await lockAccount(transaction, accountId);
  const storedPhotos = await listRecordsById(transaction, accountId, photoIds);
  const deletedPhotoIds = new Set(storedPhotos.filter(isPhotoTombstone).map((record) => record.id));
  return records.map((record) => (deletedPhotoIds.has(record.id) ? { ...record, remoteKey: null } : record));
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
