import type { PhotoStorage } from '@/lib/platform/photoStorage';

/** Keeps the files in memory. A localUri is the photo's id. */
export function createFakePhotoStorage(): PhotoStorage {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();

  async function storeBytes(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    files.set(photoId, bytes);
    return photoId;
  }

  return {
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
