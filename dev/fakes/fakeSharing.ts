import type { SharedContent, SharedImage, Sharing } from '@/lib/platform/sharing';

export interface FakeSharing extends Sharing {
  /** What was shared since the last deleteSharedFiles, oldest first. */
  sharedContents: SharedContent[];
  sharedImages: SharedImage[];
}

export function createFakeSharing(): FakeSharing {
  const sharedContents: SharedContent[] = [];
  const sharedImages: SharedImage[] = [];
  return {
    sharedContents,
    sharedImages,
    async shareContent(file) {
      sharedContents.push(file);
    },
    async shareImage(image) {
      sharedImages.push(image);
    },
    async deleteSharedFiles() {
      sharedContents.length = 0;
      sharedImages.length = 0;
    },
  };
}
