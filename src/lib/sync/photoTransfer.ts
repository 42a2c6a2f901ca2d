import { hasErrorCode, throwIfAborted } from '@/lib/api/apiError';
import { downloadPhoto, uploadPhoto } from '@/lib/api/syncApi';
import {
  listPhotoIdsToUpload,
  markPhotoUploaded,
  updatePhotoDeviceFields,
} from '@/lib/repositories/photoUploadRepository';
import { getRecord } from '@/lib/repositories/recordStorage';

import type { SyncContext, SyncDependencies } from './syncContext';

/** These errors concern one photo. Any other would also fail the photos after it. */
const PHOTO_ERROR_CODES = ['invalid_image', 'image_too_large', 'photo_deleted'];

async function uploadPhotoFile({ api, database, photoStorage, signal }: SyncContext, id: string): Promise<void> {
  const photo = await getRecord(database, 'photo', id);
  if (!photo?.localUri) return;
  const uri = await photoStorage.resolveUri(photo.localUri);
  // Android's cloud backup restores the records without their files, and no retry could upload those.
  if (uri === null) return updatePhotoDeviceFields(database, id, { localUri: null });

  throwIfAborted(signal);
  try {
    const { remoteKey } = await uploadPhoto(api, { id, uri }, signal);
    await markPhotoUploaded(database, id, remoteKey);
  } catch (error) {
    throwIfAborted(signal);
    if (photo.uploadState !== 'failed') await updatePhotoDeviceFields(database, id, { uploadState: 'failed' });
    if (!hasErrorCode(error, ...PHOTO_ERROR_CODES)) throw error;
  }
}

/** Uploads the pending photos and retries the failed ones, one at a time. */
export async function uploadPhotoFiles(context: SyncContext): Promise<void> {
  for (const id of await listPhotoIdsToUpload(context.database)) await uploadPhotoFile(context, id);
}

/** Stores the file of a photo that another device uploaded, and returns its localUri. */
export async function downloadPhotoFile(
  { api, database, photoStorage }: Omit<SyncDependencies, 'settings'>,
  id: string,
  signal?: AbortSignal,
): Promise<string> {
  const localUri = await photoStorage.storeBytes(id, await downloadPhoto(api, id, signal));
  await updatePhotoDeviceFields(database, id, { localUri, uploadState: 'uploaded' });
  // The photo can be deleted, or the device cleared, during the download.
  if (!(await getRecord(database, 'photo', id))) await photoStorage.deleteFiles([id]);
  return localUri;
}
