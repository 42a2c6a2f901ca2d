import type { FilePicker } from '@/lib/platform/filePicker';

/** Always picks `file`. Without one, the grower always cancels. */
export function createFakeFilePicker(file?: { fileName: string; text: string }): FilePicker {
  return {
    async pickTextFile(maxByteCount) {
      if (!file) return { status: 'cancelled' };
      if (Buffer.byteLength(file.text) > maxByteCount) return { status: 'tooLarge', fileName: file.fileName };
      return { status: 'picked', ...file };
    },
  };
}
