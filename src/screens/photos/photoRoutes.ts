import { router } from 'expo-router';

import type { PhotoScope } from '@/lib/repositories/photoRepository';

export function openGallery(scope: PhotoScope): void {
  router.navigate({ pathname: '/photos', params: { ...scope } });
}

/** With `tag`, the viewer pages through the photos that have it. */
export function openPhotoViewer(scope: PhotoScope, photoId: string, tag?: string): void {
  router.navigate({ pathname: '/photos/[photoId]', params: { ...scope, photoId, tag } });
}

export function openComparison(scope: PhotoScope, photoId?: string): void {
  router.navigate({ pathname: '/photos/compare', params: { ...scope, photoId } });
}
