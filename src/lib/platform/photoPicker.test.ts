import { getPendingResultAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';

import { createPhotoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

// e2e/photos.spec.ts covers the real decoding, reduction and encoding.
jest.mock('expo-image-manipulator', () => {
  const size = { width: 800, height: 600 };
  function createContext(uri) {
    const image = { ...size, release: jest.fn(), saveAsync: async () => ({ ...size, uri: `reduced-${uri}` }) };
    const renderAsync = () =>
      uri === 'corrupt.jpg' ? Promise.reject(new Error('decoding failed')) : Promise.resolve(image);
    return { renderAsync, resize: () => ({ renderAsync }), release: jest.fn() };
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: createContext } };
});

const asset = { uri: 'original.jpg', exif: { DateTimeOriginal: '2026:07:04 18:30:05', FocalLenIn35mmFilm: 26 } };

function pickFromGallery(assets, storageOverrides = {}) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: assets === null, assets });
  return createPhotoPicker({ ...createFakePhotoStorage(), ...storageOverrides }).pickPhotos('gallery', 2);
}

it("returns the reduced copy with the original's capture time and focal length", async () => {
  const { photos } = await pickFromGallery([asset]);

  expect(photos).toEqual([
    { uri: 'reduced-original.jpg', width: 800, height: 600, takenAt: '2026-07-04T18:30:05', focalLength35mm: 26 },
  ]);
});

it('deletes the copy that still has its metadata', async () => {
  const deleteTemporaryFile = jest.fn();

  await pickFromGallery([asset], { deleteTemporaryFile });

  expect(deleteTemporaryFile.mock.calls).toEqual([['original.jpg']]);
});

it('reports no failure when the picker is cancelled', async () => {
  expect(await pickFromGallery(null)).toEqual({ photos: [], failure: null });
});

it('returns at most maxCount photos', async () => {
  expect((await pickFromGallery([asset, asset, asset])).photos).toHaveLength(2);
});

it('keeps the readable photos beside an unreadable one', async () => {
  const result = await pickFromGallery([{ uri: 'corrupt.jpg' }, asset]);

  expect(result).toMatchObject({ photos: [{ uri: 'reduced-original.jpg' }], failure: 'unreadableImage' });
});

it('reports a full disk', async () => {
  expect(await pickFromGallery([asset], { hasFreeSpace: () => false })).toEqual({ photos: [], failure: 'storageFull' });
});

it('reports denied camera access', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  const result = await createPhotoPicker(createFakePhotoStorage()).pickPhotos('camera', 1);

  expect(result).toEqual({ photos: [], failure: 'permissionDenied' });
});

it('prepares a result that arrived after the activity restarted', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const { photos } = await createPhotoPicker(createFakePhotoStorage()).takePendingResult();

  expect(photos).toMatchObject([{ uri: 'reduced-original.jpg' }]);
});
