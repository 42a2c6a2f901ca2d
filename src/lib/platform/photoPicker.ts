import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import { getReducedSize, readCaptureMetadata, type PickedPhoto } from '@/lib/domain/photos';

import type { PhotoStorage } from './photoStorage';

const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true };
/** Before Android 10, the camera also asks for storage access and rejects with this code when that is denied. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

export type PhotoSource = 'camera' | 'gallery';
export type PickFailure = 'permissionDenied' | 'storageFull' | 'unreadableImage' | 'pickerFailed';

/** A cancelled picker gives no photos and no failure. One unreadable image does not discard the others. */
export interface PickResult {
  photos: PickedPhoto[];
  failure: PickFailure | null;
}

export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult>;
  /** Returns, once, the result of a picker during which Android destroyed the app's activity. */
  takePendingResult(): Promise<PickResult>;
}

/** Decoding applies the EXIF orientation, and encoding writes none of the original's metadata. */
async function saveReducedCopy(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release: () => void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const reduced = await context.resize(getReducedSize(original)).renderAsync();
    nativeObjects.push(reduced);
    return await reduced.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded original holds tens of megabytes, which would otherwise wait for garbage collection.
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/** The system's gallery picker runs outside the app and needs no permission. */
function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePickerResult> {
  if (source === 'camera') return launchCameraAsync(PICKER_OPTIONS);
  return launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

export function createPhotoPicker(photoStorage: PhotoStorage): PhotoPicker {
  function classifyFailure(error: unknown, defaultFailure: PickFailure): PickFailure {
    if (error instanceof Error && 'code' in error && error.code === PERMISSION_ERROR_CODE) return 'permissionDenied';
    return photoStorage.hasFreeSpace() ? defaultFailure : 'storageFull';
  }

  async function prepareAssets(assets: ImagePickerAsset[]): Promise<PickResult> {
    const result: PickResult = { photos: [], failure: null };
    for (const asset of assets) {
      try {
        const { uri, width, height } = await saveReducedCopy(asset.uri);
        result.photos.push({ uri, width, height, ...readCaptureMetadata(asset.exif ?? {}, new Date()) });
      } catch (error) {
        result.failure = classifyFailure(error, 'unreadableImage');
      }
      // The picker's own copy still has the location.
      photoStorage.deleteTemporaryFile(asset.uri);
    }
    return result;
  }

  return {
    async pickPhotos(source, maxCount) {
      if (!photoStorage.hasFreeSpace()) return { photos: [], failure: 'storageFull' };
      try {
        const isPermitted = source === 'gallery' || (await requestCameraPermissionsAsync()).granted;
        if (!isPermitted) return { photos: [], failure: 'permissionDenied' };
        const { assets } = await launchPicker(source, maxCount);
        // Android's fallback document picker ignores selectionLimit.
        return await prepareAssets(assets?.slice(0, maxCount) ?? []);
      } catch (error) {
        return { photos: [], failure: classifyFailure(error, 'pickerFailed') };
      }
    },
    async takePendingResult() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) return { photos: [], failure: 'pickerFailed' };
      return prepareAssets(result?.assets ?? []);
    },
  };
}
