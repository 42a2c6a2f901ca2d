// An account's files change only while its row is locked, so uploads, tombstones and deletion cannot interleave.
import type { QueryExecutor } from '../../database/connection';
import { ApiError } from '../../http/errors';
import { convertUploadedImage } from '../../http/imageUpload';
import type { StorageDependencies } from '../../storageDependencies';
import { lockAccount } from '../auth/queries';
import { listRecordsById } from '../sync/queries';
import { deletePhotoFile, getPhotoPath, linkPhotoFile, writePhotoFile } from './files';
import { copyPhotoRows, deletePhotoRows, listTombstonedPhotoIds, sumQuotaBytes, upsertPhotoRow } from './queries';

const MAX_STORAGE_GIGABYTES = 5;
const MAX_STORAGE_BYTES = MAX_STORAGE_GIGABYTES * 1024 ** 3;

/** A minimum charge per file makes the storage limit bound the number of files too. */
const MIN_QUOTA_BYTES = 16 * 1024;

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 85;

/** sharp writes no metadata unless asked to, so the result has no EXIF location. */
function encodePhoto(imageBytes: Uint8Array): Promise<Buffer> {
  return convertUploadedImage(imageBytes, (image) =>
    image
      .resize(MAX_EDGE_PX, MAX_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer(),
  );
}

export async function storePhoto(
  { database, mediaDirectory }: StorageDependencies,
  ownerId: string,
  photoId: string,
  imageBytes: Uint8Array,
): Promise<void> {
  const jpegBytes = await encodePhoto(imageBytes);
  const quotaBytes = Math.max(jpegBytes.byteLength, MIN_QUOTA_BYTES);

  await database.transaction(async (transaction) => {
    await lockAccount(transaction, ownerId);
    const [record] = await listRecordsById(transaction, ownerId, [photoId]);
    if (record?.deleted) throw new ApiError(409, 'photo_deleted', 'This photo has been deleted.');
    if ((await sumQuotaBytes(transaction, ownerId, photoId)) + quotaBytes > MAX_STORAGE_BYTES) {
      const message = `Your ${MAX_STORAGE_GIGABYTES} GB of photo backup is full. Delete some photos to make room.`;
      throw new ApiError(413, 'photo_storage_full', message);
    }
    await upsertPhotoRow(transaction, { ownerId, id: photoId, quotaBytes });
    await writePhotoFile(getPhotoPath(mediaDirectory, ownerId, photoId), jpegBytes);
  });
}

export async function deletePhotos(
  transaction: QueryExecutor,
  mediaDirectory: string,
  ownerId: string,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await deletePhotoRows(transaction, ownerId, photoIds);
  await Promise.all(photoIds.map((photoId) => deletePhotoFile(getPhotoPath(mediaDirectory, ownerId, photoId))));
}

/** Call it after the records have been merged: a tombstone from either account then deletes the other's file. */
export async function copyPhotos(
  transaction: QueryExecutor,
  mediaDirectory: string,
  sourceId: string,
  targetId: string,
): Promise<void> {
  for (const photoId of await copyPhotoRows(transaction, sourceId, targetId)) {
    const sourcePath = getPhotoPath(mediaDirectory, sourceId, photoId);
    await linkPhotoFile(sourcePath, getPhotoPath(mediaDirectory, targetId, photoId));
  }
  await deletePhotos(transaction, mediaDirectory, targetId, await listTombstonedPhotoIds(transaction, targetId));
}
