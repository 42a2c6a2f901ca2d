import type { PhotoStorage } from '@/lib/platform/photoStorage';

const CACHE_NAME = 'overtop-photos';

async function storeBlob(photoId: string, blob: Blob): Promise<string> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(`/${photoId}`, new Response(blob));
  return photoId;
}

/** Keeps photos in the browser's Cache Storage, which outlives a reload. A localUri is the photo's id. */
export function createBrowserPhotoStorage(): PhotoStorage {
  return {
    storeFile: async (photoId, sourceUri) => storeBlob(photoId, await (await fetch(sourceUri)).blob()),
    storeBytes: (photoId, bytes) => storeBlob(photoId, new Blob([bytes], { type: 'image/jpeg' })),
    async resolveUri(localUri) {
      const response = await caches.match(`/${localUri}`, { cacheName: CACHE_NAME });
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
    async listPhotoIds() {
      const cache = await caches.open(CACHE_NAME);
      return (await cache.keys()).map(({ url }) => new URL(url).pathname.slice(1));
    },
    async deleteFiles(photoIds) {
      const cache = await caches.open(CACHE_NAME);
      await Promise.all(photoIds.map((photoId) => cache.delete(`/${photoId}`)));
    },
    deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
    async deleteAllFiles() {
      await caches.delete(CACHE_NAME);
    },
    hasFreeSpace: () => true,
  };
}
