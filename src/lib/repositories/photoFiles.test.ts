import { buildPickedPhoto } from '@dev/fakes/fakePhotoPicker';
import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { createTestDatabase } from '@dev/testing/testDatabase';

import { deleteUnreferencedFiles, saveWithAttachments } from './photoFiles';
import { getRecord, listRecords, storeTombstones } from './recordStorage';

const owner = { plantId: 'plant', pumpkinId: null };
let database;
let photoStorage;

beforeEach(async () => {
  database = await createTestDatabase();
  photoStorage = createFakePhotoStorage();
});

function savePhoto(id, saveRecord?) {
  const attachments = [{ id, picked: buildPickedPhoto({ takenAt: '2026-07-04T18:30:05' }) }];
  return saveWithAttachments(database, { photoStorage, attachments, owner }, saveRecord);
}

it('stores a picked photo with its capture time, pending upload', async () => {
  await savePhoto('photo');

  expect(await listRecords(database, 'photo')).toMatchObject([
    { plantId: 'plant', takenAt: '2026-07-04T18:30:05', uploadState: 'pending' },
  ]);
});

it('leaves no row and no file when the record cannot be saved', async () => {
  const result = savePhoto('photo', () => Promise.reject(new Error('database or disk is full')));

  await expect(result).rejects.toThrow('database or disk is full');
  expect(await listRecords(database, 'photo')).toEqual([]);
  expect(await photoStorage.listPhotoIds()).toEqual([]);
});

it('deletes only the file of a photo whose tombstone came through sync', async () => {
  await savePhoto('kept');
  await savePhoto('deleted');
  await storeTombstones(database, 'photo', [await getRecord(database, 'photo', 'deleted')]);

  await deleteUnreferencedFiles(database, photoStorage);

  expect(await photoStorage.listPhotoIds()).toEqual(['kept']);
});

it('keeps the file of a photo whose transaction is still open', async () => {
  let cleanup;

  await savePhoto('photo', async () => {
    cleanup = deleteUnreferencedFiles(database, photoStorage);
  });
  await cleanup;

  expect(await photoStorage.listPhotoIds()).toEqual(['photo']);
});
