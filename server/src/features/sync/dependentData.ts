import type { QueryExecutor } from '../../database/connection';
import { withdrawStaleEntries } from '../leaderboard/publishing';
import { deletePhotos } from '../photos/storage';
import type { SyncRecord } from './recordSchemas';

function isPumpkin(record: SyncRecord): boolean {
  return record.entityType === 'pumpkin';
}

function isPhotoTombstone(record: SyncRecord): boolean {
  return record.entityType === 'photo' && record.deleted;
}

export function hasDependentData(record: SyncRecord): boolean {
  return isPumpkin(record) || isPhotoTombstone(record);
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
