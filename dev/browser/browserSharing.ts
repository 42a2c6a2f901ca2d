import type { Sharing } from '@/lib/platform/sharing';

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** A browser has no share sheet for files, so each shared file becomes a download. */
export function createBrowserSharing(): Sharing {
  const objectUrls: string[] = [];
  return {
    async shareContent({ fileName, mimeType, content }) {
      const blobPart = typeof content === 'string' ? content : new Uint8Array(content);
      const objectUrl = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
      objectUrls.push(objectUrl);
      downloadUrl(objectUrl, fileName);
    },
    async shareImage({ fileName, uri }) {
      downloadUrl(uri, fileName);
    },
    async deleteSharedFiles() {
      objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    },
  };
}
