import { Directory, File, Paths } from 'expo-file-system';

import { createPhotoStorage } from './photoStorage';

// These tests run on expo-file-system's own in-memory file system.
const photoStorage = createPhotoStorage();

function createFile(directory) {
  const file = new File(directory, 'picked.jpg');
  file.write('pumpkin');
  return file;
}

afterEach(async () => {
  await photoStorage.deleteAllFiles();
  jest.restoreAllMocks();
});

it('loads a photo after the path of the document directory changes', async () => {
  const localUri = await photoStorage.storeFile('photo', createFile(Paths.cache).uri);
  const movedDirectory = new Directory('file:///mock/moved/');
  movedDirectory.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(movedDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  const uri = await photoStorage.resolveUri(localUri);

  expect(uri).toBe('file:///mock/moved/photos/photo.jpg');
  expect(await new File(uri).text()).toBe('pumpkin');
});

it('resolves a missing file to null', async () => {
  expect(await photoStorage.resolveUri('photos/missing.jpg')).toBeNull();
});

it('deletes only the files of the given photos', async () => {
  await photoStorage.storeBytes('kept', Uint8Array.of(1));
  await photoStorage.storeBytes('deleted', Uint8Array.of(2));

  await photoStorage.deleteFiles(['deleted', 'missing']);

  expect(await photoStorage.listPhotoIds()).toEqual(['kept']);
});

it('deletes a temporary file in the cache directory', () => {
  const file = createFile(Paths.cache);

  photoStorage.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(false);
});

it('does not treat a file outside the cache directory as temporary', () => {
  const file = createFile(Paths.document);

  photoStorage.deleteTemporaryFile(file.uri);

  expect(file.exists).toBe(true);
});
