import { createResponseError } from '@/lib/api/apiError';
import { countPhotosToUpload } from '@/lib/repositories/photoUploadRepository';
import { getRecord } from '@/lib/repositories/recordStorage';
import { deleteRecords } from '@/lib/repositories/recordWrites';
import { buildSyncResponse, createFakeServer } from '@dev/fakes/fakeServer';
import { buildPhoto } from '@dev/testing/builders';
import { insertRecords } from '@dev/testing/insertRecords';
import { createSyncContext } from '@dev/testing/syncContext';
import { buildWireRecord, listPushedRecords } from '@dev/testing/wireRecords';

import { downloadPhotoFile, uploadPhotoFiles } from './photoTransfer';
import { syncRecords } from './syncRecords';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const photo = buildPhoto({ updatedAt: '2026-01-01T08:00:00.000Z' });

let server;
let context;

function getPhoto() {
  return getRecord(context.database, 'photo', photo.id);
}

function deletePhoto() {
  return deleteRecords(context.database, 'photo', [photo.id]);
}

async function pullTagEdit() {
  const changes = [buildWireRecord('photo', { ...photo, tags: ['stem'] })];
  server.setRoutes({ 'POST /sync': () => buildSyncResponse({ changes }) });
  await syncRecords(context);
}

beforeEach(async () => {
  server = createFakeServer();
  context = await createSyncContext(server.transport);
  const localUri = await context.photoStorage.storeBytes(photo.id, JPEG_BYTES);
  await insertRecords(context.database, { photo: [{ ...photo, localUri }] });
  await syncRecords(context);
});

it.each(['localUri', 'uploadState'])('does not push %s', (fieldName) => {
  expect(listPushedRecords(server)[0]).not.toHaveProperty(fieldName);
});

it('pushes the remoteKey one millisecond after the previous version', async () => {
  await uploadPhotoFiles(context);
  await syncRecords(context);

  expect(listPushedRecords(server).at(-1)).toMatchObject({
    remoteKey: photo.id,
    updatedAt: '2026-01-01T08:00:00.001Z',
  });
});

it('uploads a photo once', async () => {
  await uploadPhotoFiles(context);
  await uploadPhotoFiles(context);

  expect(server.listRequests('POST /photos')).toHaveLength(1);
});

it('marks a photo that the server cannot decode as failed', async () => {
  server.setRoutes({ 'POST /photos': () => Promise.reject(createResponseError(422, 'invalid_image', '')) });

  await uploadPhotoFiles(context);

  expect((await getPhoto()).uploadState).toBe('failed');
});

it('dequeues a photo whose file is missing', async () => {
  await context.photoStorage.deleteAllFiles();

  await uploadPhotoFiles(context);

  expect(await countPhotosToUpload(context.database)).toBe(0);
});

it('retries a failed upload', async () => {
  server.setOnline(false);
  await expect(uploadPhotoFiles(context)).rejects.toMatchObject({ kind: 'offline' });
  server.setOnline(true);

  await uploadPhotoFiles(context);

  expect((await getPhoto()).uploadState).toBe('uploaded');
});

it('does not restore a photo that was deleted during its upload', async () => {
  server.setRoutes({ 'POST /photos': () => deletePhoto().then(() => ({ remoteKey: photo.id })) });

  await uploadPhotoFiles(context);

  expect(await getPhoto()).toBeNull();
});

it('keeps localUri and uploadState when another device edits the photo', async () => {
  await uploadPhotoFiles(context);

  await pullTagEdit();

  expect(await getPhoto()).toMatchObject({ tags: ['stem'], localUri: photo.id, uploadState: 'uploaded' });
});

it('uploads a photo again when the server has no remoteKey for it', async () => {
  await uploadPhotoFiles(context);
  await pullTagEdit();

  await uploadPhotoFiles(context);

  expect(server.listRequests('POST /photos')).toHaveLength(2);
});

it('uploads a photo again after the server has been restored from a backup', async () => {
  await uploadPhotoFiles(context);
  const handleSync = jest.fn(() => buildSyncResponse());
  handleSync.mockRejectedValueOnce(createResponseError(409, 'cursor_expired', ''));
  server.setRoutes({ 'POST /sync': handleSync });
  await syncRecords(context);

  await uploadPhotoFiles(context);

  expect(server.listRequests('POST /photos')).toHaveLength(2);
});

it('leaves no file of a photo that was deleted during its download', async () => {
  server.setRoutes({ [`GET /photos/${photo.id}`]: () => deletePhoto().then(() => JPEG_BYTES.buffer) });

  await downloadPhotoFile(context, photo.id);

  expect(await context.photoStorage.listPhotoIds()).toEqual([]);
});

it('refuses a download that is not a JPEG', async () => {
  server.setRoutes({ [`GET /photos/${photo.id}`]: () => new TextEncoder().encode('<html>').buffer });

  await expect(downloadPhotoFile(context, photo.id)).rejects.toThrow('invalid body');
});
