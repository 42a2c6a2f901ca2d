import type { PhotoStorage } from '@/lib/platform/photoStorage';

const URI_PREFIX = 'memory://';

export interface FakePhotoStorage extends PhotoStorage {
  /** The content of each stored file by photo id, which is also its localUri. */
  files: Map<string, Uint8Array<ArrayBuffer>>;
}

export function createFakePhotoStorage(): FakePhotoStorage {
  const files: FakePhotoStorage['files'] = new Map();

  /** The content of a file outside the storage is the text of its URI. */
  function readBytes(uri: string): Uint8Array<ArrayBuffer> {
    return files.get(uri.replace(URI_PREFIX, '')) ?? new TextEncoder().encode(uri);
  }

  async function storeBytes(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    files.set(photoId, bytes);
    return photoId;
  }

  return {
    files,
    storeBytes,
    storeFile: (photoId, sourceUri) => storeBytes(photoId, readBytes(sourceUri)),
    resolveUri: async (localUri) => (files.has(localUri) ? URI_PREFIX + localUri : null),
    createUploadPart: async (uri) => new Blob([readBytes(uri)], { type: 'image/jpeg' }),
    listPhotoIds: async () => [...files.keys()],
    deleteFiles: async (photoIds) => photoIds.forEach((photoId) => files.delete(photoId)),
    deleteTemporaryFile: () => undefined,
    deleteAllFiles: async () => files.clear(),
    hasFreeSpace: () => true,
  };
}
