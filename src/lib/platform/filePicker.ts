import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export type FilePickResult =
  | { status: 'cancelled' }
  | { status: 'tooLarge'; fileName: string }
  | { status: 'picked'; fileName: string; text: string };

export interface FilePicker {
  /** Opens the system's picker and reads the chosen file, unless it is larger than maxByteCount. */
  pickTextFile(maxByteCount: number): Promise<FilePickResult>;
}

export function createFilePicker(): FilePicker {
  return {
    async pickTextFile(maxByteCount) {
      // No type filter: storage providers report a CSV file under many MIME types, and a filter would disable it.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return { status: 'cancelled' };

      const cachedCopy = new File(asset.uri);
      try {
        if (cachedCopy.size > maxByteCount) return { status: 'tooLarge', fileName: asset.name };
        return { status: 'picked', fileName: asset.name, text: await cachedCopy.text() };
      } finally {
        cachedCopy.delete();
      }
    },
  };
}
