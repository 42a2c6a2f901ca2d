import type { PhotoStorage } from '@/lib/platform/photoStorage';

export interface FakePhotoStorage extends PhotoStorage {
  /** The content of each stored file by photo id, which is also its localUri. */
  files: Map<string, Uint8Array<ArrayBuffer>>;
}

export function createFakePhotoStorage(): FakePhotoStorage {
  const files: FakePhotoStorage['files'] = new Map();

  async function storeBytes(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    files.set(photoId, bytes);
    return photoId;
  }

  return {
    files,
    storeBytes,
    // The content of a picked file is the text of its URI.
    storeFile: (photoId, sourceUri) => storeBytes(photoId, new TextEncoder().encode(sourceUri)),
    resolveUri: async (localUri) => (files.has(localUri) ? `memory://${localUri}` : null),
    listPhotoIds: async () => [...files.keys()],
    deleteFiles: async (photoIds) => photoIds.forEach((photoId) => files.delete(photoId)),
    deleteTemporaryFile: () => undefined,
    deleteAllFiles: async () => files.clear(),
    hasFreeSpace: () => true,
  };
}
