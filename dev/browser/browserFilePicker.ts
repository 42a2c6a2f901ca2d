import type { FilePicker } from '@/lib/platform/filePicker';

function requestFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickTextFile(maxByteCount) {
      const file = await requestFile();
      if (!file) return { status: 'cancelled' };
      if (file.size > maxByteCount) return { status: 'tooLarge', fileName: file.name };
      return { status: 'picked', fileName: file.name, text: await file.text() };
    },
  };
}
