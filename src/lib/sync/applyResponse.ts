import type { PhotoRecord, RejectedChange, SyncRecord } from '@/lib/api/generated/types.gen';
import { isInList } from '@/lib/db/batchSql';
import type { Database } from '@/lib/db/database';
import { photos } from '@/lib/db/recordTables';
import { toPhotoWithoutFile } from '@/lib/domain/photos';
import type { Photo } from '@/lib/domain/records';
import { ENTITY_TYPES, listIds, listRecords, storeRecords, storeTombstones } from '@/lib/repositories/recordStorage';
import { dequeueChanges, getQueuedVersions, markChangeRejected } from '@/lib/repositories/syncRepository';

/** Dequeues or rejects each pushed record, unless it was edited during the request. */
export async function settlePushedRecords(
  transaction: Database,
  pushedRecords: SyncRecord[],
  rejectedChanges: RejectedChange[],
): Promise<void> {
  const queuedVersions = await getQueuedVersions(transaction, listIds(pushedRecords));
  const unchangedRecords = pushedRecords.filter(({ id, updatedAt }) => queuedVersions.get(id) === updatedAt);
  const messagesById = new Map(rejectedChanges.map(({ id, message }) => [id, message]));

  const acceptedIds: string[] = [];
  for (const { id } of unchangedRecords) {
    const message = messagesById.get(id);
    if (message === undefined) acceptedIds.push(id);
    else await markChangeRejected(transaction, id, message);
  }
  await dequeueChanges(transaction, acceptedIds);
}

/** A photo whose file is on this device keeps its localUri and uploadState. */
async function addDeviceFields(transaction: Database, records: PhotoRecord[]): Promise<Photo[]> {
  const localPhotos = await listRecords(transaction, 'photo', isInList(photos.id, listIds(records)));
  const localPhotosById = new Map(localPhotos.map((photo) => [photo.id, photo]));
  return records.map((record) => {
    const localPhoto = localPhotosById.get(record.id);
    if (localPhoto?.localUri) return { ...record, localUri: localPhoto.localUri, uploadState: localPhoto.uploadState };
    return toPhotoWithoutFile(record);
  });
}

/** The server has resolved all conflicts, so its versions replace every record that is not queued. */
export async function storePulledRecords(transaction: Database, pulledRecords: SyncRecord[]): Promise<void> {
  const queuedVersions = await getQueuedVersions(transaction, listIds(pulledRecords));
  const unqueuedRecords = pulledRecords.filter(({ id }) => !queuedVersions.has(id));

  for (const entityType of ENTITY_TYPES) {
    const records = unqueuedRecords.filter((record) => record.entityType === entityType);
    if (records.length === 0) continue;
    const tombstones = records.filter((record) => record.deleted);
    const liveRecords = records.filter((record) => !record.deleted);
    const rows =
      entityType === 'photo' ? await addDeviceFields(transaction, liveRecords as PhotoRecord[]) : liveRecords;
    await storeRecords(transaction, entityType, rows);
    await storeTombstones(transaction, entityType, tombstones);
  }
}
