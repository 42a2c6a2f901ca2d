import { and, eq, isNotNull, isNull, ne, or, sql } from 'drizzle-orm';

import type { Database } from '@/lib/db/database';
import { photos } from '@/lib/db/recordTables';
import type { Photo } from '@/lib/domain/records';

import { getRecord, listIds, storeRecords } from './recordStorage';
import { queueChanges } from './recordWrites';

/** The server sets remoteKey to null if it has no file: in another account, or after an edit has undone a deletion. */
const NEEDS_UPLOAD = and(isNotNull(photos.localUri), or(ne(photos.uploadState, 'uploaded'), isNull(photos.remoteKey)));

/** Failed photos come last and in random order, so that one which always fails cannot block the others. */
export async function listPhotoIdsToUpload({ orm }: Database): Promise<string[]> {
  const order = [eq(photos.uploadState, 'failed'), sql`random()`];
  return listIds(
    await orm
      .select({ id: photos.id })
      .from(photos)
      .where(NEEDS_UPLOAD)
      .orderBy(...order),
  );
}

export function countPhotosToUpload({ orm }: Database): Promise<number> {
  return orm.$count(photos, NEEDS_UPLOAD);
}

export function countFailedUploads({ orm }: Database): Promise<number> {
  return orm.$count(photos, and(NEEDS_UPLOAD, eq(photos.uploadState, 'failed')));
}

export async function queueAllUploads({ orm }: Database): Promise<void> {
  await orm.update(photos).set({ uploadState: 'pending' }).where(isNotNull(photos.localUri));
}

/** Changes the fields that stay on the device, which needs no timestamp and no sync. */
export async function updatePhotoDeviceFields(
  database: Database,
  id: string,
  changes: Partial<Pick<Photo, 'localUri' | 'uploadState'>>,
): Promise<void> {
  await database.runTransaction(({ orm }) => orm.update(photos).set(changes).where(eq(photos.id, id)));
}

export async function markPhotoUploaded(database: Database, id: string, remoteKey: string): Promise<void> {
  await database.runTransaction(async (transaction) => {
    await updatePhotoDeviceFields(transaction, id, { uploadState: 'uploaded' });
    const photo = await getRecord(transaction, 'photo', id);
    if (!photo || photo.remoteKey === remoteKey) return;

    // This version must replace only its predecessor. The current time would also beat another device's edit or deletion.
    const updatedAt = new Date(Date.parse(photo.updatedAt) + 1).toISOString();
    const uploadedPhoto = { ...photo, remoteKey, updatedAt };
    await storeRecords(transaction, 'photo', [uploadedPhoto]);
    await queueChanges(transaction, 'photo', [uploadedPhoto]);
  });
}
