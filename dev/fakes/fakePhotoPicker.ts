import type { PickedPhoto } from '@/lib/domain/photos';
import type { PhotoPicker, PickResult } from '@/lib/platform/photoPicker';

const EMPTY_RESULT: PickResult = { photos: [], failure: null };

export function buildPickedPhoto(overrides: Partial<PickedPhoto> = {}): PickedPhoto {
  return {
    uri: 'file:///cache/picked.jpg',
    width: 1600,
    height: 1200,
    takenAt: '2026-08-11T08:00:00',
    focalLength35mm: 26,
    ...overrides,
  };
}

/** Every pick ends with `result`, which is one photo by default. */
export function createFakePhotoPicker(result: Partial<PickResult> = { photos: [buildPickedPhoto()] }): PhotoPicker {
  return {
    pickPhotos: async () => ({ ...EMPTY_RESULT, ...result }),
    takePendingResult: async () => EMPTY_RESULT,
  };
}
