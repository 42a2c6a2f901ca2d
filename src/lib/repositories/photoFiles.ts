import type { Database } from '@/lib/db/database';
import { photos } from '@/lib/db/recordTables';
import type { PhotoAttachment, PhotoOwner } from '@/lib/domain/photos';
import type { Draft, Photo } from '@/lib/domain/records';
import type { PhotoStorage } from '@/lib/platform/photoStorage';

import { listIds } from './recordStorage';
import { saveRecords } from './recordWrites';

export interface AttachmentOptions {
  photoStorage: PhotoStorage;
  attachments: PhotoAttachment[];
  owner: PhotoOwner;
}

/**
 * Stores the newly picked attachments and runs saveRecord in one transaction. A failure leaves no row and no file, and
 * keeps the picked files for another attempt.
 */
export async function saveWithAttachments(
  database: Database,
  { photoStorage, attachments, owner }: AttachmentOptions,
  saveRecord?: (transaction: Database, photoIds: string[]) => Promise<void>,
): Promise<void> {
  const newAttachments = attachments.flatMap(({ id, picked }) => (picked ? [{ id, ...picked }] : []));
  try {
    await database.runTransaction(async (transaction) => {
      const drafts: Draft<Photo>[] = [];
      for (const { id, uri, takenAt } of newAttachments) {
        const localUri = await photoStorage.storeFile(id, uri);
        drafts.push({ ...owner, id, localUri, takenAt, tags: [], uploadState: 'pending', remoteKey: null });
      }
      await saveRecords(transaction, 'photo', drafts);
      await saveRecord?.(transaction, listIds(attachments));
    });
  } catch (error) {
    await photoStorage.deleteFiles(listIds(newAttachments));
    throw error;
  }
}

/** Deletes each file whose photo has no live record, whether it was deleted here, by a cascade or through sync. */
export async function deleteUnreferencedFiles({ orm }: Database, photoStorage: PhotoStorage): Promise<void> {
  // The files are listed first: the query then waits for the transaction of any photo that is being stored.
  const storedIds = await photoStorage.listPhotoIds();
  const liveIds = new Set(listIds(await orm.select({ id: photos.id }).from(photos)));
  await photoStorage.deleteFiles(storedIds.filter((id) => !liveIds.has(id)));
}
