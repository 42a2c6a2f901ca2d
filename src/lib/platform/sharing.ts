import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const SHARED_DIRECTORY_NAME = 'shared';
/** Path separators, what common file systems forbid, and what a file URI would read as syntax. */
const UNSAFE_FILE_NAME_PATTERN = /[\\/:*?"<>|#%[\]^{}`\s]+/g;

export interface SharedFileInfo {
  /** The name that the receiving app shows, with its extension. It may contain growers' text. */
  fileName: string;
  mimeType: string;
}

export interface SharedContent extends SharedFileInfo {
  /** Text is written as UTF-8. */
  content: string | Uint8Array;
}

export interface SharedImage extends SharedFileInfo {
  /** A temporary file, such as the result of captureRef. Sharing takes it over, so the URI can be shared once. */
  uri: string;
}

/** Each share resolves when the share sheet closes. Neither platform reports whether the file was sent. */
export interface Sharing {
  shareContent(file: SharedContent): Promise<void>;
  shareImage(image: SharedImage): Promise<void>;
  /** Shared files stay in the cache until this is called, because an Android app may read one after the sheet closes. */
  deleteSharedFiles(): Promise<void>;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
}

function prepareSharedFile(fileName: string): File {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName.replace(UNSAFE_FILE_NAME_PATTERN, '-'));
}

export function createSharing(): Sharing {
  return {
    async shareContent({ fileName, mimeType, content }) {
      const file = prepareSharedFile(fileName);
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    async shareImage({ fileName, mimeType, uri }) {
      const file = prepareSharedFile(fileName);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType });
    },
    async deleteSharedFiles() {
      const directory = getSharedDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
